import type { ReportProgress } from '@/domain/files/progress';

const LONGEST_TURN_MS = 40;

/** Lets the screen draw, and shows progress, whenever the work has run for a while. */
export function progressReporter(onProgress?: (share: number) => void): ReportProgress {
  let lastTurn = Date.now();
  return async (share) => {
    if (Date.now() - lastTurn < LONGEST_TURN_MS) return;
    onProgress?.(share);
    await new Promise((resolve) => setTimeout(resolve));
    lastTurn = Date.now();
  };
}
