import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

/** Leaves room at its end for a floating pill. */
export function ScrollArea({ children }: { children: ReactNode }) {
  return (
    <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerClassName="pb-24">
      {children}
    </ScrollView>
  );
}
