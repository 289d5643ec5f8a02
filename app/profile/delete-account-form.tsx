import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { OptionRow } from '@/components/ui/option-row';
import { SheetBody, SheetFooter } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { showToast } from '@/components/ui/toast';
import { useAuth } from '@/hooks/use-auth';
import { useIsOnline } from '@/hooks/use-is-online';
import { useServices } from '@/hooks/use-services';
import { ApiRequestError } from '@/lib/api/api-request-error';

function FailureBanner({ error }: { error: Error | null }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (!isOnline || (error instanceof ApiRequestError && error.code === 'network')) {
    return (
      <Banner
        tone="warning"
        icon="cloud-off-outline"
        message={t('profile.deleteAccount.offline')}
      />
    );
  }
  return (
    error && <Banner tone="error" icon="alert-circle" message={t('profile.deleteAccount.failed')} />
  );
}

interface DeleteAccountFormProps {
  onExport: () => void;
  onCancel: () => void;
}

export function DeleteAccountForm({ onExport, onCancel }: DeleteAccountFormProps) {
  const { t } = useTranslation();
  const auth = useAuth();
  const { crashReporter } = useServices();
  const [isAcknowledged, setIsAcknowledged] = useState(false);
  const deletion = useMutation({
    mutationFn: () => auth.deleteAccount(),
    onSuccess: () => showToast(t('profile.deleteAccount.done')),
    onError: (error) => {
      if (!(error instanceof ApiRequestError)) crashReporter.captureError(error);
    },
  });
  return (
    <>
      <SheetBody>
        <View className="gap-3">
          <Text color="secondary">{t('profile.deleteAccount.message')}</Text>
          <Button
            label={t('profile.deleteAccount.exportFirst')}
            icon="tray-arrow-up"
            variant="secondary"
            size="small"
            isDisabled={deletion.isPending}
            onPress={onExport}
          />
          <OptionRow
            role="checkbox"
            title={t('profile.deleteAccount.acknowledge')}
            isSelected={isAcknowledged}
            onPress={() => setIsAcknowledged(!isAcknowledged)}
          />
        </View>
      </SheetBody>
      <SheetFooter>
        <View className="flex-1 gap-2">
          <FailureBanner error={deletion.error} />
          <Button
            label={t('profile.deleteAccount.confirm')}
            variant="destructive"
            isDisabled={!isAcknowledged}
            isLoading={deletion.isPending}
            onPress={() => deletion.mutate()}
          />
          <Button
            label={t('common.cancel')}
            variant="text"
            isDisabled={deletion.isPending}
            onPress={onCancel}
          />
        </View>
      </SheetFooter>
    </>
  );
}
