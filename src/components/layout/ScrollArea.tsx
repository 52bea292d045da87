import { type ReactNode, type Ref, useContext } from 'react';
import { ScrollView } from 'react-native';

import { ScrollDirection } from './scrollDirection';

/** Leaves room at its end for a floating pill. */
export function ScrollArea({ children, ref }: { children: ReactNode; ref?: Ref<ScrollView> }) {
  return (
    <ScrollView
      ref={ref}
      tabIndex={0}
      onScroll={useContext(ScrollDirection).onScroll}
      scrollEventThrottle={100}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="pb-24"
    >
      {children}
    </ScrollView>
  );
}
