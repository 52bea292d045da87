import fc from 'fast-check';

import { plusDays } from '@/domain/measures/calendar';

import { openTestLog } from '../support/logbook';
import { aFill, aJob, aReading, aVehicle, km, storeRecords } from '../support/records';

const SLOTS = 14;
const car = aVehicle({ secondFuel: 'lpg' });
const mostly = (usual, rare) => fc.oneof({ arbitrary: usual, weight: 7 }, { arbitrary: rare, weight: 1 });

// Few days and few odometer values, so that ties, top-ups and typos all come up.
const entry = fc.record({
  day: fc.nat(9),
  drift: mostly(fc.nat(1), fc.integer({ min: -6, max: 6 })),
  fuel: mostly(fc.constant('petrol'), fc.constant('lpg')),
  quantity: fc.integer({ min: 1, max: 4 }).map((tens) => tens * 10_000),
  total: fc.constantFrom(null, 0, 5000, 7250),
  fullTank: mostly(fc.constant(true), fc.constant(false)),
  missedBefore: mostly(fc.constant(false), fc.constant(true)),
});
const steps = fc.array(fc.record({ slot: fc.nat(SLOTS - 1), entry: mostly(entry, fc.constant(null)) }), {
  minLength: 15,
  maxLength: 40,
});

function recordIn(slot, fields) {
  const kind = slot < 11 ? 'fill' : slot < 13 ? 'job' : 'reading';
  const id = `00000000-0000-4000-8000-1000000000${String(slot).padStart(2, '0')}`;
  if (!fields) return { kind, id };
  const place = {
    id,
    date: plusDays('2025-01-20', 5 * fields.day),
    odometer: km(5000 + 300 * (Math.floor(fields.day * 0.8) + fields.drift)),
  };
  const make = { fill: aFill, job: aJob, reading: aReading }[kind];
  return { kind, id, record: make(car, { ...fields, cost: fields.total || null, ...place }) };
}

const DERIVED = ['vehicles', 'fills', 'jobs', 'readings', 'expenses', 'monthTotals', 'tankGroups', 'tankMonths'];
const figuresIn = (database) =>
  DERIVED.map((table) => database.prepare(`select * from ${table} order by 1, 2, 3, 4`).all());

test('any order of adds, edits and deletes ends in the same figures as entering the final log once', async () => {
  const property = fc.asyncProperty(steps, async (changes) => {
    const [stepwise, atOnce] = [await openTestLog(), await openTestLog()];
    await storeRecords(stepwise.log, { vehicle: [car] });
    const last = new Map();
    for (const change of changes) {
      const { kind, id, record } = recordIn(change.slot, change.entry);
      await stepwise.log.write((tx) => (record ? tx.put(kind, [record]) : tx.remove(kind, [id])));
      last.set(id, { kind, record });
    }
    const final = (wanted) =>
      [...last.values()].filter(({ kind, record }) => kind === wanted && record).map(({ record }) => record);
    await storeRecords(atOnce.log, {
      vehicle: [car],
      fill: final('fill'),
      job: final('job'),
      reading: final('reading'),
    });
    expect(figuresIn(stepwise.database)).toEqual(figuresIn(atOnce.database));
  });
  await fc.assert(property, { seed: 4, numRuns: Number(process.env.RUNS ?? 120) });
});
