import { useRef } from 'react';
import SignatureCanvas, { type SignatureViewRef } from 'react-native-signature-canvas';

import type { Stroke } from '@/domain/rentals/signatures';

/** Reports the drawing as a PNG data address after each stroke. */
export type SurfaceProps = { label: string; onDrawn: (dataUrl: string, strokes: Stroke[]) => void };

const PAD_ONLY =
  'html, body { height: 100%; } .m-signature-pad { height: 100%; border: 0; box-shadow: none; } .m-signature-pad--footer { display: none; }';

export function SignatureSurface({ onDrawn }: SurfaceProps) {
  const pad = useRef<SignatureViewRef>(null);
  const strokes = useRef<Stroke[]>([]);
  return (
    <SignatureCanvas
      ref={pad}
      webStyle={PAD_ONLY}
      backgroundColor="white"
      onEnd={() => pad.current?.getData()}
      onGetData={(json) => {
        strokes.current = (JSON.parse(json) as { points: Stroke }[]).map(({ points }) => points);
        pad.current?.readSignature();
      }}
      onOK={(dataUrl) => onDrawn(dataUrl, strokes.current)}
    />
  );
}
