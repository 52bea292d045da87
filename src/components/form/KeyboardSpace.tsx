import type { ReactNode } from 'react';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export type KeyboardSpaceProps = { children: ReactNode; footer: ReactNode };

// The footer, and a line for the hint or error under the field in use.
const ROOM_UNDER_FIELD = 130;

/** Keeps the field in use and the footer above the keyboard. */
export function KeyboardSpace({ children, footer }: KeyboardSpaceProps) {
  const { bottom } = useSafeAreaInsets();
  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={ROOM_UNDER_FIELD}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: ROOM_UNDER_FIELD }}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: bottom }}>{footer}</KeyboardStickyView>
    </>
  );
}
