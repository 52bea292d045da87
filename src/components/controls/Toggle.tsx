import { Switch } from 'react-native';

import { usePalette } from '../theme/useScheme';

export type SwitchProps = { label: string; value: boolean; onChange: (value: boolean) => void };

export function Toggle({ label, value, onChange }: SwitchProps) {
  const { accent, muted } = usePalette();
  return (
    <Switch
      aria-label={label}
      value={value}
      onValueChange={onChange}
      trackColor={{ true: accent, false: muted }}
      thumbColor="white"
    />
  );
}
