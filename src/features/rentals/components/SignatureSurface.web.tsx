import type { PointerEvent } from 'react';

import type { SurfaceProps } from './SignatureSurface';

type PadEvent = PointerEvent<HTMLCanvasElement>;

function drawTo({ currentTarget: canvas, nativeEvent, type, pointerId }: PadEvent) {
  const pen = canvas.getContext('2d');
  if (type === 'pointerdown') {
    canvas.setPointerCapture(pointerId);
    pen?.beginPath();
  }
  if (!pen || !canvas.hasPointerCapture(pointerId)) return;
  Object.assign(pen, { lineWidth: 4, lineCap: 'round', lineJoin: 'round' });
  pen.lineTo(
    (nativeEvent.offsetX * canvas.width) / canvas.clientWidth,
    (nativeEvent.offsetY * canvas.height) / canvas.clientHeight,
  );
  pen.stroke();
}

export function SignatureSurface({ label, onDrawn }: SurfaceProps) {
  return (
    <canvas
      role="img"
      aria-label={label}
      width={720}
      height={360}
      onPointerDown={drawTo}
      onPointerMove={drawTo}
      onPointerUp={({ currentTarget }) => onDrawn(currentTarget.toDataURL())}
      className="h-full w-full touch-none"
    />
  );
}
