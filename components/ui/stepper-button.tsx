import { useEffect, useEffectEvent, useState } from 'react';
import { Pressable } from 'react-native';

import { mergeClassNames } from './class-names';
import { Icon } from './icon';

const HOLD_DELAY_MS = 400;
const REPEAT_INTERVAL_MS = 100;

interface StepperButtonProps {
  icon: 'plus' | 'minus';
  label: string;
  isDisabled: boolean;
  onStep: () => void;
}

/** Steps once on a tap and repeatedly while held. */
export function StepperButton({ icon, label, isDisabled, onStep }: StepperButtonProps) {
  const [isHeld, setIsHeld] = useState(false);
  const repeatStep = useEffectEvent(() => (isDisabled ? setIsHeld(false) : onStep()));

  useEffect(() => {
    if (!isHeld) return;
    const timer = setInterval(() => repeatStep(), REPEAT_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isHeld]);

  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      delayLongPress={HOLD_DELAY_MS}
      onPress={() => onStep()}
      onLongPress={() => setIsHeld(true)}
      onPressOut={() => setIsHeld(false)}
      className={mergeClassNames(
        'h-11 w-11 items-center justify-center rounded-field bg-control active:opacity-60',
        isDisabled && 'opacity-40',
      )}
    >
      <Icon name={icon} color="foreground" />
    </Pressable>
  );
}
