import { View } from 'react-native';

import { AppIcon } from '../display/AppIcon';
import { AppText } from '../display/AppText';
import type { DateTimeInputProps } from './DateTimeInput';

/** The browser's own input lies over the text, and shows while it has the focus. */
export function DateTimeInput({ mode, label, value, shown, latest, onChange }: DateTimeInputProps) {
  return (
    <View className="min-h-11 flex-1 flex-row items-center gap-2">
      <AppText aria-hidden tone={value ? 'ink' : 'muted'} className="flex-1">
        {shown}
      </AppText>
      <AppIcon name="chevron-forward" />
      <input
        type={mode}
        aria-label={label}
        value={value}
        max={latest ?? (mode === 'date' ? '2999-12-31' : undefined)}
        onChange={(event) => onChange(event.target.value)}
        onClick={(event) => event.currentTarget.showPicker()}
        className="absolute inset-0 h-full w-full cursor-pointer bg-surface font-regular text-[1rem] text-ink opacity-0 outline-none focus:opacity-100"
      />
    </View>
  );
}
