import type { ReactNode } from 'react';
import { View } from 'react-native';

/** Holds a screen's main action, under what scrolls. */
export function PageFooter({ children }: { children: ReactNode }) {
  return <View className="gap-2 border-t border-line bg-surface px-4 py-3">{children}</View>;
}
