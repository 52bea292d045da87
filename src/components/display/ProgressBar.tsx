import { clsx } from 'clsx';
import { View } from 'react-native';

import type { Mood } from './StateTag';

const FILLS: Record<Mood, string> = {
  muted: 'bg-accent',
  accent: 'bg-accent',
  due: 'bg-due',
  bad: 'bg-bad',
  good: 'bg-good',
};

/** Without a label it only repeats what the text beside it says. */
export function ProgressBar({ share, mood = 'accent', label }: { share: number; mood?: Mood; label?: string }) {
  const percent = Math.round(100 * Math.min(1, Math.max(0, share)));
  return (
    <View
      {...(label
        ? {
            accessible: true,
            role: 'progressbar',
            'aria-label': label,
            'aria-valuemin': 0,
            'aria-valuemax': 100,
            'aria-valuenow': percent,
          }
        : { 'aria-hidden': true })}
      className="h-1.5 overflow-hidden rounded-full bg-line"
    >
      <View className={clsx('h-full rounded-full', FILLS[mood])} style={{ width: `${percent}%` }} />
    </View>
  );
}
