import { clsx } from 'clsx';
import { View } from 'react-native';

import { AppText } from './AppText';

export function LabelledFigure({ label, value, className }: { label: string; value: string; className?: string }) {
  return (
    <View accessible className={clsx('max-w-full grow', className)}>
      <AppText size="caption" tone="muted">
        {label}
      </AppText>
      <AppText weight="heavy">{value}</AppText>
    </View>
  );
}
