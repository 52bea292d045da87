import { clsx } from 'clsx';
import { Pressable, type PressableProps } from 'react-native';

/** Anything that can be pressed: a button by default, a thumb high, and dimmed under the finger. */
export function TouchTarget({ className, ...props }: PressableProps) {
  return (
    <Pressable
      role="button"
      className={clsx('min-h-11 active:opacity-60', props.disabled && 'opacity-40', className)}
      {...props}
    />
  );
}
