import { clsx } from 'clsx';
import { View } from 'react-native';

import { Glyph, type GlyphName } from './Glyph';
import { Txt } from './Txt';

export const TINTS = {
  muted: 'bg-band',
  accent: 'bg-accent-tint',
  due: 'bg-due-tint',
  bad: 'bg-bad-tint',
  good: 'bg-good-tint',
};
export type Mood = keyof typeof TINTS;

const FILLS: Record<Mood, string> = {
  muted: 'bg-accent',
  accent: 'bg-accent',
  due: 'bg-due',
  bad: 'bg-bad',
  good: 'bg-good',
};

export function StateTag({ label, mood = 'muted' }: { label: string; mood?: Mood }) {
  return (
    <View className={clsx('max-w-full rounded-md px-2 py-[3px]', TINTS[mood])}>
      <Txt size="tiny" weight="strong" tone={mood}>
        {label}
      </Txt>
    </View>
  );
}

export function GlyphDisc({ icon, large }: { icon: GlyphName; large?: boolean }) {
  return (
    <View
      className={clsx(
        'items-center justify-center rounded-full bg-accent-tint',
        large ? 'h-[72px] w-[72px]' : 'h-[40px] w-[40px]',
      )}
    >
      <Glyph name={icon} size={large ? 34 : 20} tone="accent" />
    </View>
  );
}

/** Without a label it only repeats what the text beside it says. */
export function Meter({ share, mood = 'accent', label }: { share: number; mood?: Mood; label?: string }) {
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

export function LabelledFigure({ label, value, className }: { label: string; value: string; className?: string }) {
  return (
    <View accessible className={clsx('max-w-full grow', className)}>
      <Txt size="caption" tone="muted">
        {label}
      </Txt>
      <Txt weight="heavy">{value}</Txt>
    </View>
  );
}
