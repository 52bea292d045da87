import { clsx } from 'clsx';
import { useRef } from 'react';
import { type GestureResponderEvent, Pressable, type PressableProps } from 'react-native';

import { takeTap } from './tapGuard';

type Props = Omit<PressableProps, 'onPress'> & {
  /** While a promise that it returns is pending, further presses are ignored. */
  onPress?: () => unknown;
  /** For a control that is meant to be tapped quickly in a row, such as a stepper. */
  repeats?: boolean;
};

/** Anything that can be pressed: a button by default, a thumb high, dimmed under the finger, and run once by a double tap. */
export function TouchTarget({ className, onPress, repeats, ...props }: Props) {
  const isRunning = useRef(false);
  function press(event: GestureResponderEvent) {
    if (isRunning.current || !(repeats || takeTap(event))) return;
    const result = onPress?.();
    if (!(result instanceof Promise)) return;
    isRunning.current = true;
    void result.finally(() => (isRunning.current = false));
  }
  return (
    <Pressable
      role="button"
      onPress={onPress && press}
      className={clsx('min-h-11 active:opacity-60', props.disabled && 'opacity-40', className)}
      {...props}
    />
  );
}
