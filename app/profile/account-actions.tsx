import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { usePalette } from '@/components/ui/theme';

import { DeleteAccountForm } from './delete-account-form';
import { useSignOut } from './use-sign-out';

export function AccountActions() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const palette = usePalette();
  const { confirmSignOut, isSigningOut } = useSignOut();
  const [isDeleteSheetOpen, setIsDeleteSheetOpen] = useState(false);
  const closeDeleteSheet = () => setIsDeleteSheetOpen(false);

  function openExport() {
    closeDeleteSheet();
    navigation.navigate('Export');
  }

  return (
    <>
      <ListGroup title={t('profile.sections.account')}>
        <ListRow
          icon="logout"
          title={t('profile.signOut.action')}
          endAccessory={isSigningOut && <ActivityIndicator aria-hidden color={palette.accent} />}
          onPress={confirmSignOut}
        />
        <ListRow
          icon="trash-can-outline"
          title={t('profile.deleteAccount.action')}
          isDestructive
          endAccessory={null}
          onPress={() => setIsDeleteSheetOpen(true)}
        />
      </ListGroup>
      <Sheet
        isOpen={isDeleteSheetOpen}
        onClose={closeDeleteSheet}
        title={t('profile.deleteAccount.title')}
      >
        <DeleteAccountForm onExport={openExport} onCancel={closeDeleteSheet} />
      </Sheet>
    </>
  );
}
