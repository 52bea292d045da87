import { ScrollView } from 'react-native';

import type { KeyboardSpaceProps } from './KeyboardSpace';

/** A browser keeps the field in use in sight by itself. */
export function KeyboardSpace({ children, footer }: KeyboardSpaceProps) {
  return (
    <>
      <ScrollView contentContainerClassName="pb-6">{children}</ScrollView>
      {footer}
    </>
  );
}
