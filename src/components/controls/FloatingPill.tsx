import { View } from 'react-native';

import { AppIcon } from '../display/AppIcon';
import { AppText } from '../display/AppText';
import type { ButtonProps } from './ActionButton';
import { TouchTarget } from './TouchTarget';

/** A screen's main way to add something. Lists leave room for it. */
export function FloatingPill({ label, onPress }: ButtonProps) {
  return (
    <View pointerEvents="box-none" className="absolute inset-x-4 bottom-4 items-center">
      <TouchTarget
        onPress={onPress}
        className="min-h-12 max-w-full flex-row items-center gap-2 rounded-full bg-accent px-6 py-3 shadow-md"
      >
        <AppIcon name="add" tone="on-accent" />
        <AppText weight="heavy" tone="on-accent" className="shrink">
          {label}
        </AppText>
      </TouchTarget>
    </View>
  );
}
