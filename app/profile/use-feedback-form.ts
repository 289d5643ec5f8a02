import { revalidateLogic, useForm, useStore } from '@tanstack/react-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { showToast } from '@/components/ui/toast';
import { useAccount } from '@/hooks/use-account';
import { useDatabaseMutation } from '@/hooks/use-database';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useServices } from '@/hooks/use-services';
import { useTextValidators } from '@/hooks/use-text-validators';
import type { FeedbackMessage } from '@/lib/api/generated/types.gen';
import { limits } from '@/lib/api/limits';
import { queueFeedback } from '@/lib/db/account/feedback-repository';

const DEFAULT_VALUES: Pick<FeedbackMessage, 'category' | 'body'> = {
  category: 'question',
  body: '',
};

export function useFeedbackForm() {
  const { t } = useTranslation();
  const { appVersion } = useServices();
  const { sync } = useAccount();
  const { validateOptionalText } = useTextValidators(limits.feedback.bodyLength);
  const queueMutation = useDatabaseMutation(queueFeedback);
  const form = useForm({
    defaultValues: DEFAULT_VALUES,
    validationLogic: revalidateLogic(),
    onSubmit: ({ value: { category, body } }) =>
      queueMutation.mutate(
        { category, body: body.trim(), appVersion },
        { onSuccess: handleQueued },
      ),
  });
  const { category, body } = useStore(form.store, ({ values }) => values);
  useDiscardGuard(body.trim() !== '');

  function handleQueued() {
    form.reset();
    Keyboard.dismiss();
    const { isOffline } = sync.store.getState();
    showToast(t(isOffline ? 'profile.feedback.states.offline' : 'profile.feedback.thanks'));
    void sync.syncNow();
  }

  const validateBody = ({ value }: { value: string }) =>
    value.trim() === '' ? t('profile.feedback.required') : validateOptionalText({ value });

  return { form, category, validateBody, isQueueing: queueMutation.isPending };
}
