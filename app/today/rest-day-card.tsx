import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { IconBadge } from '@/components/ui/icon-badge';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';

export function RestDayCard({ isToday }: { isToday: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card className="flex-row items-center gap-3 py-3">
      <IconBadge icon="weather-night" size={48} />
      <View className="flex-1">
        <Text role="heading" variant="subheading">
          {t('today.restDay')}
        </Text>
        <Text variant="secondary" color="muted">
          {t(isToday ? 'today.noWorkoutToday' : 'today.noWorkoutThatDay')}
        </Text>
      </View>
      <IconButton
        icon="plus"
        label={t('today.createWorkout')}
        onPress={() => navigation.navigate('WorkoutEditor')}
      />
    </Card>
  );
}
