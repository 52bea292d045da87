import type { ReportProgress } from '@/domain/files/progress';

const LONGEST_TURN_MS = 40;
/** Drawing the progress takes time from the work. */
const REDRAW_MS = 250;

/** Lets the screen draw, and shows progress, whenever the work has run for a while. */
export function progressReporter(onProgress?: (share: number) => void): ReportProgress {
  let lastTurn = Date.now();
  let lastDrawn = lastTurn;
  return async (share) => {
    if (Date.now() - lastTurn < LONGEST_TURN_MS) return;
    if (Date.now() - lastDrawn >= REDRAW_MS) {
      onProgress?.(share);
      lastDrawn = Date.now();
    }
    await new Promise((resolve) => setTimeout(resolve));
    lastTurn = Date.now();
  };
}
