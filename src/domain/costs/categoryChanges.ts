import { COST_CATEGORIES, type CostCategory } from '../records/vocabulary';

type CategoryCosts = { key: CostCategory; amount: number }[];

/** The categories whose cost differs between two periods, the largest change either way first. */
export function categoryChanges(earlier: CategoryCosts, later: CategoryCosts) {
  return COST_CATEGORIES.map((category) => {
    const [before = 0, after = 0] = [earlier, later].map((costs) => costs.find(({ key }) => key === category)?.amount);
    return { category, before, after, change: after - before };
  })
    .filter(({ change }) => change !== 0)
    .sort((a, b) => Math.abs(b.change) - Math.abs(a.change));
}
