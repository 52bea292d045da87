import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { TouchTarget } from '../controls/TouchTarget';
import { showExplanation } from '../overlay/showExplanation';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';

type Props = {
  label: string;
  value: string;
  /** Shown on a tap: why there is no figure, or how it was worked out. */
  explanation?: string | false | null;
  className?: string;
  children?: ReactNode;
};

export function LabelledFigure({ label, value, explanation, className, children }: Props) {
  const Box = explanation ? TouchTarget : View;
  return (
    <Box
      accessible
      onPress={explanation ? () => showExplanation(label, explanation) : undefined}
      className={clsx('max-w-full grow', className)}
    >
      <AppText size="caption" tone="muted">
        {label}
      </AppText>
      <View className="flex-row items-center gap-1">
        <AppText weight="heavy" className="shrink">
          {value}
        </AppText>
        {!!explanation && <AppIcon name="information-circle-outline" size={16} />}
      </View>
      {children}
    </Box>
  );
}
