/** Long work calls this often, with how far it is (0 to 1), so that the screen gets a turn. */
export type Pace = (share: number) => Promise<void> | void;

const ITEMS_A_TURN = 500;

export async function forEachPaced<T>(items: readonly T[], pace: Pace, visit: (item: T, index: number) => void) {
  for (const [index, item] of items.entries()) {
    if (index % ITEMS_A_TURN === 0) await pace(index / items.length);
    visit(item, index);
  }
}

/** For a step that takes this part of the whole. */
export const paceBetween =
  (pace: Pace, from: number, to: number): Pace =>
  (share) =>
    pace(from + share * (to - from));
