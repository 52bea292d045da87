import { clsx } from 'clsx';
import { ActivityIndicator } from 'react-native';

import { AppIcon, type IconName } from '../display/AppIcon';
import { AppText } from '../display/AppText';
import { usePalette } from '../theme/useScheme';
import { TouchTarget } from './TouchTarget';

const LOOKS = {
  main: { box: 'min-h-[3.25rem] bg-accent', tone: 'on-accent' },
  tint: { box: 'bg-accent-tint', tone: 'accent' },
  outline: { box: 'min-h-[3.25rem] border border-line', tone: 'ink' },
  plain: { box: '', tone: 'accent' },
  danger: { box: 'bg-bad-tint', tone: 'bad' },
} as const;

export type ButtonProps = { label: string; onPress: () => void };

type ActionProps = ButtonProps & {
  look?: keyof typeof LOOKS;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  className?: string;
};

export function ActionButton({ label, onPress, look = 'main', icon, busy, disabled, className }: ActionProps) {
  const { box, tone } = LOOKS[look];
  const palette = usePalette();
  return (
    <TouchTarget
      onPress={busy ? undefined : onPress}
      disabled={disabled}
      aria-busy={busy}
      className={clsx('flex-row items-center justify-center gap-2 rounded-lg px-4 py-2', box, className)}
    >
      {busy ? <ActivityIndicator aria-hidden color={palette[tone]} /> : icon && <AppIcon name={icon} tone={tone} />}
      <AppText weight={look === 'main' ? 'heavy' : 'strong'} tone={tone} className="shrink text-center">
        {label}
      </AppText>
    </TouchTarget>
  );
}
