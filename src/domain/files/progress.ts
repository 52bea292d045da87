/** Long work calls this often, with how far it is (0 to 1), so that the screen gets a turn. */
export type ReportProgress = (share: number) => Promise<void> | void;

const ITEMS_A_TURN = 500;

export async function forEachWithProgress<T>(
  items: readonly T[],
  reportProgress: ReportProgress,
  visit: (item: T, index: number) => void,
) {
  for (const [index, item] of items.entries()) {
    if (index % ITEMS_A_TURN === 0) await reportProgress(index / items.length);
    visit(item, index);
  }
}

/** For a step that takes this part of the whole. */
export const progressBetween =
  (reportProgress: ReportProgress, from: number, to: number): ReportProgress =>
  (share) =>
    reportProgress(from + share * (to - from));
