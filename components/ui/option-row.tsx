import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import { Icon } from './icon';
import { ListRow } from './list-row';

const MARK_ICONS = {
  radio: { on: 'check-circle', off: 'circle-outline' },
  checkbox: { on: 'checkbox-marked', off: 'checkbox-blank-outline' },
} as const;

interface OptionRowProps {
  title: string;
  subtitle?: string;
  startAccessory?: ReactNode;
  role?: keyof typeof MARK_ICONS;
  isSelected: boolean;
  onPress: () => void;
}

export function OptionRow({ role = 'radio', isSelected, onPress, ...rowProps }: OptionRowProps) {
  const mark = MARK_ICONS[role][isSelected ? 'on' : 'off'];
  return (
    <Pressable
      role={role}
      aria-label={rowProps.title}
      aria-checked={isSelected}
      onPress={() => onPress()}
      className="active:opacity-60"
    >
      <ListRow
        {...rowProps}
        endAccessory={<Icon name={mark} size={24} color={isSelected ? 'accent' : 'muted'} />}
      />
    </Pressable>
  );
}
