import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PressableCard } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useFormatters } from '@/hooks/use-formatters';
import { useUser } from '@/hooks/use-user';

import { DisplayNameForm } from './display-name-form';

function Avatar({ displayName }: { displayName: string | null }) {
  // Spreading keeps a surrogate pair whole.
  const [initial] = [...(displayName ?? '')];
  return (
    <View aria-hidden className="h-14 w-14 items-center justify-center rounded-full bg-accent">
      {initial ? (
        <Text variant="heading" color="onAccent">
          {initial.toUpperCase()}
        </Text>
      ) : (
        <Icon name="account" size={30} color="onAccent" />
      )}
    </View>
  );
}

export function AccountCard() {
  const { t } = useTranslation();
  const { formatList } = useFormatters();
  const { displayName, email } = useUser();
  const [isEditing, setIsEditing] = useState(false);
  const closeEditor = () => setIsEditing(false);
  const labelParts = [t('profile.name.edit'), displayName, email].filter((part) => part !== null);
  return (
    <>
      <PressableCard
        label={formatList(labelParts)}
        onPress={() => setIsEditing(true)}
        className="flex-row items-center gap-3.5"
      >
        <Avatar displayName={displayName} />
        <View className="flex-1">
          <Text variant="subheading" numberOfLines={2}>
            {displayName ?? t('profile.name.add')}
          </Text>
          {email && (
            <Text variant="secondaryCompact" color="muted" numberOfLines={2}>
              {email}
            </Text>
          )}
        </View>
        <Icon name="pencil-outline" color="muted" />
      </PressableCard>
      <Sheet isOpen={isEditing} onClose={closeEditor} title={t('profile.name.edit')}>
        <DisplayNameForm onSaved={closeEditor} />
      </Sheet>
    </>
  );
}
