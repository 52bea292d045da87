import { AppIcon, type IconName } from '../display/AppIcon';
import type { Tone } from '../display/AppText';
import type { ButtonProps } from './ActionButton';
import { TouchTarget } from './TouchTarget';

type IconButtonProps = ButtonProps & {
  icon: IconName;
  tone?: Tone;
  size?: number;
  disabled?: boolean;
  repeats?: boolean;
};

export function IconButton({ icon, label, onPress, tone = 'ink', size = 22, disabled, repeats }: IconButtonProps) {
  return (
    <TouchTarget
      aria-label={label}
      onPress={onPress}
      disabled={disabled}
      repeats={repeats}
      className="min-w-11 items-center justify-center"
    >
      <AppIcon name={icon} size={size} tone={tone} />
    </TouchTarget>
  );
}
