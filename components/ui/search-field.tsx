import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from './icon';
import { IconButton } from './icon-button';
import { TextInput } from './text-input';

interface SearchFieldProps {
  label: string;
  placeholder?: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, placeholder = label, value, onChangeText }: SearchFieldProps) {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center rounded-field border border-border-strong bg-card ps-3.5">
      <Icon name="magnify" color="muted" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={placeholder}
        value={value}
        onChangeText={onChangeText}
        weight="regular"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={{ flex: 1, minHeight: 46, paddingHorizontal: 10 }}
      />
      {value !== '' && (
        <IconButton
          icon="close"
          label={t('common.clearSearch')}
          color="muted"
          className="bg-transparent"
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}
