import { useRef } from 'react';
import { Switch } from 'react-native';

import { usePalette } from '../theme/useScheme';
import { takeTap, type TapEvent } from './tapGuard';

export type SwitchProps = { label: string; value: boolean; onChange: (value: boolean) => void };

export function Toggle({ label, value, onChange }: SwitchProps) {
  const { accent, muted } = usePalette();
  // A switch's change doesn't say where it was touched, and a screen reader's has no touch.
  const touch = useRef<TapEvent>(undefined);
  function flip(next: boolean) {
    if (takeTap(touch.current)) onChange(next);
    touch.current = undefined;
  }
  return (
    <Switch
      aria-label={label}
      value={value}
      onTouchStart={({ nativeEvent }) => (touch.current = { nativeEvent })}
      onValueChange={flip}
      trackColor={{ true: accent, false: muted }}
      thumbColor="white"
    />
  );
}
