import fc from 'fast-check';

import { deleteEntry, putBackEntry } from '@/db/commands/recentlyDeleted';
import { plusDays } from '@/domain/measures/calendar';
import { readingsOutOfOrder } from '@/domain/vehicles/odometer';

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
  hasOdometer: mostly(fc.constant(true), fc.constant(false)),
  missedBefore: mostly(fc.constant(false), fc.constant(true)),
});
const steps = fc.array(
  fc.record({ slot: fc.nat(SLOTS - 1), entry: fc.option(entry, { freq: 3 }), putsBack: fc.boolean() }),
  {
    minLength: 15,
    maxLength: 40,
  },
);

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
  return {
    kind,
    id,
    record: make(car, {
      ...fields,
      cost: fields.total || null,
      ...place,
      ...(!fields.hasOdometer && kind === 'fill' && { odometer: null }),
    }),
  };
}

const DERIVED = [
  'vehicles',
  'fills',
  'jobs',
  'readings',
  'expenses',
  'monthTotals',
  'tankGroups',
  'tankMonths',
  'fuelMonths',
];
const figuresIn = (database) =>
  DERIVED.map((table) => database.prepare(`select * from ${table} order by 1, 2, 3, 4`).all());

test('any order of adds, edits, deletes and put-backs ends in the same figures as entering the final log once', async () => {
  const property = fc.asyncProperty(steps, async (changes) => {
    const [stepwise, atOnce] = [await openTestLog(), await openTestLog()];
    await storeRecords(stepwise.log, { vehicle: [car] });
    const last = new Map();
    for (const change of changes) {
      const { kind, id, record } = recordIn(change.slot, change.entry);
      const former = last.get(id);
      if (!record && change.putsBack && former?.deleted) {
        await stepwise.log.write((tx) => putBackEntry(tx, id));
        last.set(id, { kind, record: former.deleted });
      } else {
        await stepwise.log.write((tx) => (record ? tx.put(kind, [record]) : deleteEntry(tx, kind, id)));
        last.set(id, { kind, record, deleted: !record && (former?.record ?? former?.deleted) });
      }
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
  await fc.assert(property, { seed: 4, numRuns: Number(process.env.RUNS ?? 60) });
});

test('in a long log, checking the neighbours of a change marks the same readings as checking them all', async () => {
  const typo = fc.record({
    position: fc.nat(119),
    error: fc.constantFrom(0, 0, 150, -150, 350, -350, 900, 50_000, -4000),
  });
  const property = fc.asyncProperty(
    fc.array(typo, { minLength: 4, maxLength: 10 }),
    fc.boolean(),
    async (typos, isClustered) => {
      const { log, database } = await openTestLog();
      const fills = Array.from({ length: 120 }, (_, index) =>
        aFill(car, { date: plusDays('2024-01-01', Math.floor(index * 0.7)), odometer: km(5000 + 100 * index) }),
      );
      await storeRecords(log, { vehicle: [car], fill: fills });
      for (const { position, error } of typos) {
        const fill = fills[isClustered ? 60 + (position % 8) : position];
        await storeRecords(log, { fill: [{ ...fill, odometer: fill.odometer + km(error) }] });
        const readings = database.prepare('select * from odometerLog').all();
        expect(new Set(readings.filter(({ marked }) => marked).map(({ id }) => id))).toEqual(
          readingsOutOfOrder(readings),
        );
      }
    },
  );
  await fc.assert(property, { seed: 15, numRuns: Number(process.env.RUNS ?? 25) });
});
