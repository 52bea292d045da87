import { clsx } from 'clsx';
import { ActivityIndicator, View } from 'react-native';

import { Glyph, type GlyphName } from './Glyph';
import { Tap } from './Tap';
import { usePalette } from './theme/useScheme';
import { type Tone, Txt } from './Txt';

const LOOKS = {
  main: { box: 'min-h-[3.25rem] bg-accent', tone: 'on-accent' },
  tint: { box: 'bg-accent-tint', tone: 'accent' },
  outline: { box: 'min-h-[3.25rem] border border-line', tone: 'ink' },
  plain: { box: '', tone: 'accent' },
  danger: { box: 'bg-bad-tint', tone: 'bad' },
} as const;

type Press = { label: string; onPress: () => void };

type ActionProps = Press & {
  look?: keyof typeof LOOKS;
  icon?: GlyphName;
  busy?: boolean;
  disabled?: boolean;
  className?: string;
};

export function ActionButton({ label, onPress, look = 'main', icon, busy, disabled, className }: ActionProps) {
  const { box, tone } = LOOKS[look];
  const palette = usePalette();
  return (
    <Tap
      onPress={busy ? undefined : () => onPress()}
      disabled={disabled}
      aria-busy={busy}
      className={clsx('flex-row items-center justify-center gap-2 rounded-lg px-4 py-2', box, className)}
    >
      {busy ? <ActivityIndicator aria-hidden color={palette[tone]} /> : icon && <Glyph name={icon} tone={tone} />}
      <Txt weight={look === 'main' ? 'heavy' : 'strong'} tone={tone} className="shrink text-center">
        {label}
      </Txt>
    </Tap>
  );
}

type GlyphButtonProps = Press & { icon: GlyphName; tone?: Tone; size?: number; disabled?: boolean };

export function GlyphButton({ icon, label, onPress, tone = 'ink', size = 22, disabled }: GlyphButtonProps) {
  return (
    <Tap
      aria-label={label}
      onPress={() => onPress()}
      disabled={disabled}
      className="min-w-11 items-center justify-center"
    >
      <Glyph name={icon} size={size} tone={tone} />
    </Tap>
  );
}

/** A screen's main way to add something. Lists leave room for it. */
export function FloatingPill({ label, onPress }: Press) {
  return (
    <View pointerEvents="box-none" className="absolute inset-x-4 bottom-4 items-center">
      <Tap
        onPress={() => onPress()}
        className="min-h-12 max-w-full flex-row items-center gap-2 rounded-full bg-accent px-6 py-3 shadow-md"
      >
        <Glyph name="add" tone="on-accent" />
        <Txt weight="heavy" tone="on-accent" className="shrink">
          {label}
        </Txt>
      </Tap>
    </View>
  );
}
