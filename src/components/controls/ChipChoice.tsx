import { View } from 'react-native';

import type { IconName } from '../display/AppIcon';
import { PillChip } from './PillChip';

export type Choice<T> = { value: T; label: string; detail?: string; icon?: IconName; destructive?: boolean };

export type ChoiceProps<T> = { label: string; options: Choice<T>[]; value: T; onChange: (value: T) => void };

export function ChipChoice<T>({ label, options, value, onChange }: ChoiceProps<T>) {
  return (
    <View role="radiogroup" aria-label={label} className="shrink flex-row flex-wrap gap-x-2">
      {options.map((option) => (
        <PillChip
          key={String(option.value)}
          label={option.label}
          checked={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}
