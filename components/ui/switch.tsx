import { Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useIsRightToLeft } from '@/hooks/use-preferences';
import { durationsMs } from '@/theme.config';

import { mergeClassNames } from './class-names';

const THUMB_TRAVEL = 20;

interface SwitchProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
}

export function Switch({ label, isOn, onChange, isDisabled = false }: SwitchProps) {
  const travel = useIsRightToLeft() ? -THUMB_TRAVEL : THUMB_TRAVEL;
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? travel : 0, { duration: durationsMs.fast }) }],
  }));
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
      className={mergeClassNames(
        '-my-1 h-11 justify-center active:opacity-70',
        isDisabled && 'opacity-40',
      )}
    >
      <View
        className={mergeClassNames(
          'w-[50px] flex-row rounded-full p-[3px]',
          isOn ? 'bg-accent' : 'bg-control',
        )}
      >
        <Animated.View style={thumbStyle}>
          <View
            className={mergeClassNames('h-6 w-6 rounded-full', isOn ? 'bg-on-accent' : 'bg-muted')}
          />
        </Animated.View>
      </View>
    </Pressable>
  );
}
