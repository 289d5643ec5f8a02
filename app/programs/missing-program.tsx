import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';

export function MissingProgram() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      picture={{ icon: 'calendar-remove-outline' }}
      title={t('programs.missingTitle')}
      message={t('programs.missingMessage')}
      action={{
        label: t('programs.backToPrograms'),
        onPress: () => navigation.navigate('Tabs', { screen: 'Programs' }, { pop: true }),
      }}
    />
  );
}
