import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useServices } from '@/hooks/use-services';

import type { TabParams } from './routes';

const TAB_ICONS: Record<keyof TabParams, IconName> = {
  Today: 'calendar-today',
  Workouts: 'dumbbell',
  Catalog: 'book-open-variant',
  Programs: 'timeline-check',
  Profile: 'account-circle',
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const { haptics } = useServices();

  function selectTab(route: (typeof state.routes)[number]) {
    haptics.play('selection');
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name);
  }

  return (
    <View
      role="tablist"
      className="flex-row border-t border-border bg-card"
      style={{ paddingBottom: insets.bottom }}
    >
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabParams;
        const color = index === state.index ? 'accent' : 'muted';
        return (
          <Pressable
            key={route.key}
            role="tab"
            aria-label={t(`common.tabs.${name}`)}
            aria-selected={index === state.index}
            onPress={() => selectTab(route)}
            className="flex-1 items-center gap-0.5 py-2 active:opacity-60"
          >
            <Icon name={TAB_ICONS[name]} size={24} color={color} />
            <Text variant="tab" color={color} numberOfLines={1}>
              {t(`common.tabs.${name}`)}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
