import { clsx } from 'clsx';
import { Text, type TextProps, type TextStyle } from 'react-native';

const SIZES = {
  hero: 'text-[2rem] leading-[2.375rem]',
  title: 'text-[1.25rem] leading-[1.625rem]',
  heading: 'text-[1.125rem] leading-[1.5rem]',
  body: 'text-[1rem] leading-[1.375rem]',
  small: 'text-[0.875rem] leading-[1.25rem]',
  caption: 'text-[0.8125rem] leading-[1.125rem]',
  tiny: 'text-[0.75rem] leading-[1rem]',
};

const WEIGHTS = { regular: 'font-regular', strong: 'font-strong', heavy: 'font-heavy' };

export const TEXT_TONES = {
  ink: 'text-ink',
  muted: 'text-muted',
  accent: 'text-accent',
  'on-accent': 'text-on-accent',
  surface: 'text-surface',
  due: 'text-due',
  bad: 'text-bad',
  good: 'text-good',
};

export type Tone = keyof typeof TEXT_TONES;

export const TABULAR: TextStyle = { fontVariant: ['tabular-nums'] };

type Props = TextProps & { size?: keyof typeof SIZES; weight?: keyof typeof WEIGHTS; tone?: Tone };

export function AppText({ size = 'body', weight = 'regular', tone = 'ink', className, ...props }: Props) {
  return (
    <Text style={TABULAR} className={clsx(SIZES[size], WEIGHTS[weight], TEXT_TONES[tone], className)} {...props} />
  );
}
