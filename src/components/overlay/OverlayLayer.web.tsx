import { Modal } from 'react-native';

import type { LayerProps } from './OverlayLayer';

/** The web's Modal holds the focus, gives it back, and closes on Escape. */
export function OverlayLayer({ title, onDismiss, children }: LayerProps) {
  return (
    <Modal transparent aria-label={title} onRequestClose={onDismiss}>
      {children}
    </Modal>
  );
}
