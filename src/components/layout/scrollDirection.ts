import { createContext } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

// Less is a trembling finger.
const LEAST_MOVE = 12;

/** Passes on whether the user is reading down a page's list, so that the floating pill can give way. */
export function newScrollDirection() {
  let last = 0;
  let wasHidden = false;
  let listener: ((isReadingOn: boolean) => void) | undefined;
  return {
    listen(next: typeof listener) {
      listener = next;
    },
    onScroll({
      nativeEvent: {
        contentOffset: { y },
        contentSize,
        layoutMeasurement,
      },
    }: NativeSyntheticEvent<NativeScrollEvent>) {
      // A browser reports a hidden page as at its top, and its return as a move.
      const isHidden = layoutMeasurement.height === 0;
      if (wasHidden && !isHidden) last = y;
      wasHidden = isHidden;
      if (isHidden) return;
      const isAtAnEnd = y <= 0 || y + layoutMeasurement.height >= contentSize.height - LEAST_MOVE;
      if (!isAtAnEnd && Math.abs(y - last) < LEAST_MOVE) return;
      listener?.(!isAtAnEnd && y > last);
      last = y;
    },
  };
}

export const ScrollDirection = createContext(newScrollDirection());
