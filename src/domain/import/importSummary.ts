import { estimatedFuelUse } from '../fuel/estimate';
import { inChainOrder, reachOf, summariseTanks, tanksOf } from '../fuel/tanks';
import type { Day } from '../measures/calendar';
import { groupedBy } from './mendChains';
import { judgeConsumption } from './ownTables/judgeConsumption';
import type { Planned, PlannedRecords } from './plannedRecords';
import type { SortedRecords } from './sortRecords';
import { IMPORTED_KINDS, type ImportedKind } from './storedRecords';

const FIRST_ROWS = 3;

const sum = (amounts: (number | null)[]) => amounts.reduce<number>((total, amount) => total + (amount ?? 0), 0);

export type PlannedRow = { [K in ImportedKind]: { kind: K; record: Planned<K> } }[ImportedKind];

function firstRowsOf(records: PlannedRecords) {
  const byLine = (a: { line: number }, b: { line: number }) => a.line - b.line;
  return IMPORTED_KINDS.flatMap((kind) =>
    [...records[kind]]
      .sort(byLine)
      .slice(0, FIRST_ROWS)
      .map((record) => ({ kind, record }) as PlannedRow),
  )
    .sort((a, b) => byLine(a.record, b.record))
    .slice(0, FIRST_ROWS);
}

/** As the vehicle's screen would show them, if these were all its fill-ups. */
function fuelFiguresOf(fills: Planned<'fill'>[], markedIds: Set<string>) {
  const byFuel = groupedBy(fills, ({ fuel }) => fuel);
  return [...byFuel].map(([fuel, ofFuel]) => {
    const chain = inChainOrder(
      ofFuel.map(({ id, date, odometer, quantity, fullTank, missedBefore, excludedDistance }) => ({
        id,
        date,
        odometer,
        quantity,
        fullTank,
        missedBefore,
        excludedDistance,
        marked: markedIds.has(id),
      })),
    );
    const tanks = Array.from(groupedBy([...tanksOf(chain).values()], reachOf), ([reach, group]) => ({
      distance: sum(group.map(({ distance }) => distance)),
      quantity: sum(group.map(({ quantity }) => quantity)),
      reach,
      confirmed: false,
      tanks: group.length,
    }));
    const average = summariseTanks(tanks, byFuel.size === 1).average ?? estimatedFuelUse(chain);
    const isImpossible = !!average && judgeConsumption(average, fuel === 'electricity') === 'impossible';
    return { fuel, average, isImpossible, quantity: sum(ofFuel.map(({ quantity }) => quantity)) };
  });
}

/** The counts, days, totals and first rows of a preview. */
export function importSummary({ records, markedIds }: SortedRecords) {
  const { fill, job, expense, reading, reminder, payout } = records;
  let [from, to]: (Day | null)[] = [null, null];
  for (const list of [fill, job, expense, reading, payout]) {
    for (const { date } of list) {
      if (!from || date < from) from = date;
      if (!to || date > to) to = date;
    }
  }
  return {
    days: from && to ? { from, to } : null,
    kinds: [
      { kind: 'fill', count: fill.length, amount: sum(fill.map(({ total }) => total)) },
      { kind: 'job', count: job.length, amount: sum(job.map(({ cost }) => cost)) },
      { kind: 'expense', count: expense.length, amount: sum(expense.map(({ amount }) => amount)) },
      { kind: 'payout', count: payout.length, amount: sum(payout.map(({ gross }) => gross)) },
      { kind: 'reading', count: reading.length, amount: null },
      { kind: 'reminder', count: reminder.length, amount: null },
    ] as const,
    fuels: fuelFiguresOf(fill, markedIds),
    firstRows: firstRowsOf(records),
  };
}

export type ImportSummary = ReturnType<typeof importSummary>;
