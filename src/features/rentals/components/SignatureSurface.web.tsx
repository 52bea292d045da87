import { type PointerEvent, useRef } from 'react';

import type { Stroke } from '@/domain/rentals/signatures';

import type { SurfaceProps } from './SignatureSurface';

type PadEvent = PointerEvent<HTMLCanvasElement>;

function drawTo({ currentTarget: canvas, nativeEvent, type, pointerId }: PadEvent, strokes: Stroke[]) {
  const pen = canvas.getContext('2d');
  if (type === 'pointerdown') {
    canvas.setPointerCapture(pointerId);
    pen?.beginPath();
    strokes.push([]);
  }
  if (!pen || !canvas.hasPointerCapture(pointerId)) return;
  Object.assign(pen, { lineWidth: 4, lineCap: 'round', lineJoin: 'round' });
  pen.lineTo(
    (nativeEvent.offsetX * canvas.width) / canvas.clientWidth,
    (nativeEvent.offsetY * canvas.height) / canvas.clientHeight,
  );
  pen.stroke();
  strokes.at(-1)?.push({ x: nativeEvent.offsetX, y: nativeEvent.offsetY });
}

export function SignatureSurface({ label, onDrawn }: SurfaceProps) {
  const strokes = useRef<Stroke[]>([]);
  const draw = (event: PadEvent) => drawTo(event, strokes.current);
  return (
    <canvas
      role="img"
      aria-label={label}
      width={720}
      height={360}
      onPointerDown={draw}
      onPointerMove={draw}
      onPointerUp={({ currentTarget }) => onDrawn(currentTarget.toDataURL(), strokes.current)}
      className="h-full w-full touch-none"
    />
  );
}
