import { useTranslation } from 'react-i18next';

import { ErrorState } from '@/components/ui/error-state';
import { Screen } from '@/components/ui/screen';
import { ScreenBody } from '@/components/ui/screen-body';

interface FailureScreenProps {
  cause: 'openFailed' | 'readFailed' | 'crashed';
  onRetry: () => void;
}

export function FailureScreen({ cause, onRetry }: FailureScreenProps) {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenBody>
        <ErrorState message={t(`common.${cause}`)} onRetry={onRetry} />
      </ScreenBody>
    </Screen>
  );
}
