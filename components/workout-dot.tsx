import { View } from 'react-native';

import { getWorkoutColor } from './workout-color';

/** The workout's colour, in the space of a row's icon. */
export function WorkoutDot({ workoutId }: { workoutId: string }) {
  return (
    <View
      className="m-[5px] h-3 w-3 rounded-full"
      style={{ backgroundColor: getWorkoutColor(workoutId) }}
    />
  );
}
