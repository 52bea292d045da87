import { clsx } from 'clsx';
import { View } from 'react-native';

import { AppIcon, type IconName } from './AppIcon';

export function IconCircle({ icon, large }: { icon: IconName; large?: boolean }) {
  return (
    <View
      className={clsx(
        'items-center justify-center rounded-full bg-accent-tint',
        large ? 'h-[72px] w-[72px]' : 'h-[40px] w-[40px]',
      )}
    >
      <AppIcon name={icon} size={large ? 34 : 20} tone="accent" />
    </View>
  );
}
