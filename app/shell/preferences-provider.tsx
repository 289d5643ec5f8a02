import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { useStore } from 'zustand';

import { ThemeProvider } from '@/components/ui/theme';
import { FormattersContext } from '@/hooks/use-formatters';
import { PreferencesContext } from '@/hooks/use-preferences';
import { useServices } from '@/hooks/use-services';
import { createI18n } from '@/lib/i18n/create-i18n';
import { createFormatters } from '@/lib/i18n/formatters';
import { getFormattingTag, isRightToLeft } from '@/lib/i18n/languages';
import { savePreferences, type PreferencesStore } from '@/lib/preferences';

interface PreferencesProviderProps {
  store: PreferencesStore;
  children: ReactNode;
}

/** Turns the preferences into the language, formats, direction and theme of its descendants. */
export function PreferencesProvider({ store, children }: PreferencesProviderProps) {
  const services = useServices();
  const preferences = useStore(store);
  const { locale, weightUnit, theme } = preferences;
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const colorScheme = theme === 'system' ? systemScheme : theme;
  const systemBarStyle = colorScheme === 'dark' ? 'light' : 'dark';

  const i18n = useMemo(() => createI18n(locale), [locale]);
  const formatters = useMemo(() => {
    const { deviceLocale } = services;
    const languageTag = getFormattingTag(locale, deviceLocale.getLanguageTags());
    const is24Hour = deviceLocale.uses24HourClock();
    return createFormatters({ t: i18n.t, languageTag, weightUnit, is24Hour });
  }, [services, i18n, locale, weightUnit]);

  useEffect(() => {
    // Changing the direction reloads the app, which must then start in the new language.
    savePreferences(services, preferences)
      .then(() => services.layoutDirection.apply(isRightToLeft(preferences.locale) ? 'rtl' : 'ltr'))
      .catch(services.crashReporter.captureError);
  }, [services, preferences]);

  useEffect(() => {
    const channelNames = i18n.t('common.channels', { returnObjects: true });
    services.notifier.setChannelNames(channelNames).catch(services.crashReporter.captureError);
  }, [services, i18n]);

  return (
    <PreferencesContext value={store}>
      <I18nextProvider i18n={i18n}>
        <FormattersContext value={formatters}>
          <StatusBar style={systemBarStyle} />
          <NavigationBar style={systemBarStyle} />
          <ThemeProvider colorScheme={colorScheme}>{children}</ThemeProvider>
        </FormattersContext>
      </I18nextProvider>
    </PreferencesContext>
  );
}
