import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from './icon-button';
import { Text } from './text';

interface TabHeaderProps {
  title: string;
  overline?: string;
  action?: ReactNode;
}

export function TabHeader({ title, overline, action }: TabHeaderProps) {
  return (
    <View className="min-h-[68px] flex-row items-center gap-3 px-4 py-3">
      <View className="flex-1">
        {overline && (
          <Text variant="secondaryCompact" color="muted">
            {overline}
          </Text>
        )}
        <Text role="heading" variant="title">
          {title}
        </Text>
      </View>
      {action}
    </View>
  );
}

interface HeaderProps {
  title?: string;
  /** An editor is closed; any other screen is gone back from. */
  dismissal?: 'back' | 'close';
  action?: ReactNode;
}

export function Header({ title, dismissal = 'back', action }: HeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View className="flex-row items-center gap-2 px-4 py-3">
      <View className="grow items-start">
        <IconButton
          icon={dismissal === 'back' ? 'chevron-left' : 'close'}
          label={t(`common.${dismissal}`)}
          onPress={() => navigation.goBack()}
        />
      </View>
      {title && (
        <Text role="heading" variant="rowCompact" numberOfLines={2} className="shrink text-center">
          {title}
        </Text>
      )}
      <View className="grow items-end">
        <View className="min-w-11 items-end">{action}</View>
      </View>
    </View>
  );
}
