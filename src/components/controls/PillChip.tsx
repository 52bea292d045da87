import { clsx } from 'clsx';
import { View } from 'react-native';

import { AppIcon, type IconName } from '../display/AppIcon';
import { AppText } from '../display/AppText';
import { TouchTarget } from './TouchTarget';

type ChipProps = {
  label: string;
  onPress: () => void;
  highlighted?: boolean;
  /** Makes it one of a group of choices. */
  checked?: boolean;
  icon?: IconName;
  opensList?: boolean;
  accessibleName?: string;
  className?: string;
};

export function PillChip({
  label,
  onPress,
  checked,
  highlighted = checked,
  icon,
  opensList,
  accessibleName,
  className,
}: ChipProps) {
  const tone = highlighted ? 'accent' : 'ink';
  return (
    <TouchTarget
      role={checked === undefined ? 'button' : 'radio'}
      aria-checked={checked}
      aria-label={accessibleName}
      onPress={onPress}
      className={clsx('min-w-11 max-w-full justify-center', className)}
    >
      <View
        className={clsx(
          'min-h-[2.375rem] flex-row items-center justify-center gap-1 rounded-full border px-3 py-1',
          highlighted ? 'border-accent-tint bg-accent-tint' : 'border-line bg-surface',
        )}
      >
        {icon && <AppIcon name={icon} size={16} tone={tone} />}
        <AppText size="small" weight={highlighted ? 'strong' : 'regular'} tone={tone} className="shrink">
          {label}
        </AppText>
        {opensList && <AppIcon name="chevron-down" size={14} tone={tone} />}
      </View>
    </TouchTarget>
  );
}
