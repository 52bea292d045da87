import { useFocusEffect } from 'expo-router';
import { useCallback, useContext, useEffect, useState } from 'react';
import { View } from 'react-native';

import { AppIcon } from '../display/AppIcon';
import { AppText } from '../display/AppText';
import { ScrollDirection } from '../layout/scrollDirection';
import type { ButtonProps } from './ActionButton';
import { TouchTarget } from './TouchTarget';

/** A screen's main way to add something. It gives way while the user reads down a list, and is back at its end, on a scroll up or on coming back. */
export function FloatingPill({ label, onPress }: ButtonProps) {
  const direction = useContext(ScrollDirection);
  const [givesWay, setGivesWay] = useState(false);
  useEffect(() => direction.listen(setGivesWay), [direction]);
  useFocusEffect(useCallback(() => setGivesWay(false), []));
  return (
    <View
      pointerEvents={givesWay ? 'none' : 'box-none'}
      style={{ opacity: givesWay ? 0 : 1 }}
      className="absolute inset-x-4 bottom-4 items-center"
    >
      <TouchTarget
        onPress={onPress}
        onFocus={() => setGivesWay(false)}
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
