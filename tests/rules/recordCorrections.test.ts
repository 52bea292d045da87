import fc from 'fast-check';

import { setYearlyBudget } from '@/db/commands/budgets';
import { saveOwnGarage } from '@/db/commands/garages';
import { saveJob } from '@/db/commands/jobs';
import { savePaper } from '@/db/commands/papers';
import { deleteEntry, putBackEntry } from '@/db/commands/recentlyDeleted';
import { saveRentalRates } from '@/db/commands/rentals';
import { saveTireSet } from '@/db/commands/tires';
import { yearlyBudget } from '@/db/reads/budgets';
import { savedGarages } from '@/db/reads/garages';
import { papersOf } from '@/db/reads/papers';
import { openReminders } from '@/db/reads/reminders';
import { tireOverview } from '@/db/reads/tires';
import { rowById } from '@/db/rows';
import { plusDays } from '@/domain/measures/calendar';
import { derivedId } from '@/domain/records/ids';

import { anOwnGarage, aPaper, aTireSet, aVisit } from '../support/maintenanceRecords';
import { withOneCar } from '../support/oneCar';
import { km, premium } from '../support/records';
import { someRates } from '../support/rentalRecords';

const today = '2025-11-28';
const car = { id: derivedId('car') };
const LEADS = { leadDays: 14, leadDistance: km(500) };
const [paperId, setId, garageId] = ['paper', 'tireSet', 'ownGarage'].map((name) => derivedId(name));

const paperOf = (id, renewsId) => (tx, number) =>
  savePaper(
    tx,
    aPaper(car, {
      id,
      renewsId,
      type: ['insurance', 'warranty'][number % 2],
      title: number % 5 === 0 ? 'Cover' : '',
      expiresOn: number % 3 === 0 ? null : plusDays(today, number),
    }),
    { reminder: LEADS },
  );

/** Each `save` types values that follow from a number. A visit and a renewal come after what they name. */
const ENTRIES = [
  { kind: 'paper', id: paperId, save: paperOf(paperId, null) },
  { kind: 'paper', id: derivedId('renewal'), save: paperOf(derivedId('renewal'), paperId) },
  {
    kind: 'tireSet',
    id: setId,
    save: (tx, number) => saveTireSet(tx, aTireSet(car, { id: setId, fittedAt: number % 2 ? km(number) : null })),
  },
  {
    kind: 'ownGarage',
    id: garageId,
    save: (tx, number) => saveOwnGarage(tx, anOwnGarage({ id: garageId, name: `Garage ${number}` })),
  },
  {
    kind: 'job',
    id: derivedId('visit'),
    async save(tx, number) {
      const shown = await rowById(tx.db, 'job', derivedId('visit'));
      const garage = shown?.garage ?? (await rowById(tx.db, 'ownGarage', garageId))?.name ?? '';
      const fields = { id: derivedId('visit'), odometer: km(100 + number), cost: number, garageId, garage };
      await saveJob(tx, aVisit(car, [{ type: 'tires', tireSetId: setId }], fields), { plans: [null] });
    },
  },
];

const steps = fc.array(
  fc.record({
    slot: fc.nat(ENTRIES.length - 1),
    act: fc.constantFrom('save', 'save', 'delete', 'budget', 'budgetAndUndo', 'rates'),
    number: fc.integer({ min: 1, max: 30 }),
  }),
  { minLength: 10, maxLength: 30 },
);

const setBudget = (tx, number) => setYearlyBudget(tx, number % 2 ? car.id : null, number % 3 ? number : null);
const setRates = (tx, number) => saveRentalRates(tx, someRates(car, { id: derivedId('rates'), dailyRate: number }));

const seenIn = async (log) => ({
  papers: await log.read(papersOf, car.id),
  open: (await log.read(openReminders, { today })).map(({ type, title, dueDate }) => [type, title, dueDate]),
  tires: await log.read(tireOverview, car.id),
  garages: await log.read(savedGarages),
  // A visit to a garage that is gone keeps the name that it had then.
  visits: log.database.prepare('select cost, garage from jobs join ownGarages on ownGarages.id = garageId').all(),
  budgets: [await log.read(yearlyBudget, null), await log.read(yearlyBudget, car.id)],
  rates: log.database.prepare('select dailyRate from rentalRates').all(),
});

test('any run of corrections to papers, tire sets, garages, budgets and rates ends as if typed at once', async () => {
  const property = fc.asyncProperty(steps, async (run) => {
    const [stepwise, atOnce] = [await withOneCar(car), await withOneCar(car)];
    for (const log of [stepwise, atOnce]) await log.store({ entitlement: [premium()] });
    const [typed, deleted, settings] = [new Map(ENTRIES.map((entry) => [entry, 1])), new Set(), new Map()];
    for (const { save } of ENTRIES) await stepwise.run(save, 1);

    for (const { slot, act, number } of run) {
      const entry = ENTRIES[slot];
      if (deleted.delete(entry)) await stepwise.run(putBackEntry, entry.id);
      else if (act === 'delete') await stepwise.run(deleteEntry, entry.kind, entry.id).then(() => deleted.add(entry));
      else if (act === 'save') await stepwise.run(entry.save, number).then(() => typed.set(entry, number));
      else if (act === 'budgetAndUndo') await stepwise.run(await stepwise.run(setBudget, number));
      else {
        const [key, command] = act === 'budget' ? [number % 2, setBudget] : [act, setRates];
        await stepwise.run(command, number);
        settings.set(key, [command, number]);
      }
    }

    for (const [entry, number] of typed) if (!deleted.has(entry)) await atOnce.run(entry.save, number);
    for (const [command, number] of settings.values()) await atOnce.run(command, number);
    expect(await seenIn(stepwise)).toEqual(await seenIn(atOnce));
  });
  const renamedWhileDeleted = [
    { slot: 4, act: 'delete', number: 1 },
    { slot: 3, act: 'save', number: 2 },
    { slot: 4, act: 'save', number: 1 },
  ];
  await fc.assert(property, {
    seed: 13,
    examples: [[renamedWhileDeleted]],
    endOnFailure: true,
    numRuns: Number(process.env.RUNS ?? 20),
  });
}, 120_000);
