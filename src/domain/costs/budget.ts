/** How a year stands. The shares are parts of one meter, which ends at the budget or at what goes beyond it. */
export function budgetStanding(spent: number, expected: number, budget: number | null) {
  const year = spent + expected;
  const whole = Math.max(budget ?? 0, spent, year, 1);
  const spentShare = Math.max(0, spent) / whole;
  return {
    year,
    /** Negative when the year is over its budget. */
    left: budget === null ? null : budget - year,
    spentShare,
    expectedShare: Math.max(0, year / whole - spentShare),
    budgetShare: (budget ?? whole) / whole,
  };
}
