import { useRef } from 'react';
import SignatureCanvas, { type SignatureViewRef } from 'react-native-signature-canvas';

/** Reports the drawing as a PNG data address after each stroke. */
export type SurfaceProps = { label: string; onDrawn: (dataUrl: string) => void };

const PAD_ONLY =
  'html, body { height: 100%; } .m-signature-pad { height: 100%; border: 0; box-shadow: none; } .m-signature-pad--footer { display: none; }';

export function SignatureSurface({ onDrawn }: SurfaceProps) {
  const pad = useRef<SignatureViewRef>(null);
  return (
    <SignatureCanvas
      ref={pad}
      webStyle={PAD_ONLY}
      backgroundColor="white"
      onEnd={() => pad.current?.readSignature()}
      onOK={onDrawn}
    />
  );
}
