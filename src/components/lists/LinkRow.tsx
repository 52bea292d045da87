import { View } from 'react-native';

import { TouchTarget } from '../controls/TouchTarget';
import { AppIcon, type IconName } from '../display/AppIcon';
import { AppText, type Tone } from '../display/AppText';

type LinkProps = { label: string; onPress: () => void; icon?: IconName; value?: string; tone?: Tone };

/** A line of More or Settings. */
export function LinkRow({ label, onPress, icon, value, tone = 'ink' }: LinkProps) {
  return (
    <TouchTarget
      onPress={onPress}
      className="mx-4 min-h-[3.75rem] flex-row items-center gap-3 border-b border-line py-3"
    >
      {icon && <AppIcon name={icon} size={22} tone={tone === 'ink' ? 'muted' : tone} />}
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
        <AppText weight="strong" tone={tone} className="max-w-full shrink">
          {label}
        </AppText>
        {value !== undefined && (
          <AppText size="small" tone="muted" className="max-w-full shrink">
            {value}
          </AppText>
        )}
      </View>
      <AppIcon name="chevron-forward" />
    </TouchTarget>
  );
}
