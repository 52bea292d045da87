import { clsx } from 'clsx';
import { View } from 'react-native';

import { AppText } from './AppText';

export const TINTS = {
  muted: 'bg-band',
  accent: 'bg-accent-tint',
  due: 'bg-due-tint',
  bad: 'bg-bad-tint',
  good: 'bg-good-tint',
};
export type Mood = keyof typeof TINTS;

export function StateTag({ label, mood = 'muted' }: { label: string; mood?: Mood }) {
  return (
    <View className={clsx('max-w-full rounded-md px-2 py-[3px]', TINTS[mood])}>
      <AppText size="tiny" weight="strong" tone={mood}>
        {label}
      </AppText>
    </View>
  );
}
