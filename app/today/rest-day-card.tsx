import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';

export function RestDayCard({ isToday }: { isToday: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card className="flex-row items-center gap-3 py-3">
      <View className="h-12 w-12 items-center justify-center rounded-full bg-accent/tint">
        <Icon name="weather-night" size={26} color="accent" />
      </View>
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
