import { View } from 'react-native';

import type { PanelProps } from './SlidingPanel';

export function SlidingPanel({ handle, children }: PanelProps) {
  return (
    <View className="shrink">
      {handle}
      {children}
    </View>
  );
}
