import { clsx } from 'clsx';
import { View } from 'react-native';

import { takeTap } from './tapGuard';
import type { SwitchProps } from './Toggle';

/** The web's Switch is too small for a thumb. */
export function Toggle({ label, value, onChange }: SwitchProps) {
  return (
    <View className="h-11 justify-center">
      <input
        type="checkbox"
        role="switch"
        aria-label={label}
        checked={value}
        onChange={({ nativeEvent, target }) =>
          takeTap({ nativeEvent: nativeEvent as MouseEvent }) && onChange(target.checked)
        }
        className="absolute inset-0 z-10 h-full w-full cursor-pointer appearance-none rounded-full"
      />
      <View className={clsx('w-[50px] rounded-full p-[3px]', value ? 'items-end bg-accent' : 'bg-muted')}>
        <View className="h-[24px] w-[24px] rounded-full bg-surface" />
      </View>
    </View>
  );
}
