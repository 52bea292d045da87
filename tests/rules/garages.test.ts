import fc from 'fast-check';

import { joinGarageName, saveOwnGarage, toggleFavourite } from '@/db/commands/garages';
import { deleteEntry, putBackEntry } from '@/db/commands/recentlyDeleted';
import { garagesWithCosts, typedGarageNames } from '@/db/reads/garages';
import { dialledNumber, distinctName, favouriteOf, nameKey } from '@/domain/garages/garages';
import { metresBetween, offsetFrom } from '@/domain/garages/geo';
import { openingLines } from '@/domain/garages/openingHours';
import { LIMITS } from '@/domain/records/limits';

import { openTestLog } from '../support/logbook';
import { anOwnGarage } from '../support/maintenanceRecords';
import { withOneCar } from '../support/oneCar';
import { aJob, aVehicle, storeRecords } from '../support/records';

test('distances follow the globe, also across the date line', () => {
  expect(metresBetween({ lat: 48.8566, lng: 2.3522 }, { lat: 51.5074, lng: -0.1278 }) / 1000).toBeCloseTo(343.6, 0);
  expect(offsetFrom({ lat: 0, lng: 179.99 }, { lat: 0, lng: -179.99 }).east).toBeCloseTo(2224, 0);
});

test.each([
  ['Mo-Fr 08:00-17:30; Su,PH off', ['lu–ve 08:00–17:30', 'di, fériés fermé']],
  ['Mo,Tu 07:00-17:00, We 07:00-19:00', ['lu, ma 07:00–17:00', 'me 07:00–19:00']],
  ['Sa 08:00-12:00,13:00-17:00;', ['sa 08:00–12:00, 13:00–17:00']],
  ['24/7', ['toujours']],
  ['Mo "drop-off only"', ['lu "drop-off only"']],
  ['Monday by appointment', ['Monday by appointment']],
  ['', []],
])('the hours %j read as %j', (hours, lines) => {
  const weekday = (day) => ['di', 'lu', 'ma', 'me', 'je', 've', 'sa'][day];
  const words = { weekday, closed: 'fermé', always: 'toujours', publicHolidays: 'fériés', schoolHolidays: 'vacances' };
  expect(openingLines(hours, words)).toEqual(lines);
});

test('branches of one chain get names of their own that fit a record', () => {
  expect(distinctName('Quick Tyre', '4 Mill Lane, Ely', ['quick-tyre'])).toBe('Quick Tyre (4 Mill Lane)');
  expect(distinctName('Quick Tyre', '108,110 Mill Lane, Ely', ['Quick Tyre'])).toBe('Quick Tyre (108,110 Mill Lane)');
  const text = fc.string({ maxLength: LIMITS.nameLength, size: 'max' });
  fc.assert(
    fc.property(text, text, (name, address) => {
      const names = [];
      while (names.length < 4) names.push(distinctName(name, address, names));
      expect(new Set(names.map(nameKey)).size).toBe(4);
      expect(Math.max(...names.map(({ length }) => length))).toBeLessThanOrEqual(LIMITS.nameLength);
    }),
    { seed: 1 },
  );
});

test("past costs are the jobs that picked the garage, and a typed name only on the user's word", async () => {
  const { log } = await openTestLog();
  const [car, sold, own] = [aVehicle(), aVehicle({ archived: true }), anOwnGarage({ starred: false })];
  const [lea, unused] = ['Atelier Léa', 'Pneus du Parc'].map((name) =>
    favouriteOf({ id: name, name, lat: 0, lng: 0, services: [], hours: '', address: '' }),
  );
  await storeRecords(log, {
    vehicle: [car, sold],
    favourite: [lea, unused],
    ownGarage: [own],
    job: [
      aJob(sold, { garage: 'Its old name', garageId: lea.id, cost: 10_000 }),
      aJob(car, { garage: 'atelier lea', cost: 5001, date: '2025-03-01' }),
      aJob(car, { garage: 'Atelier Léa', cost: null }),
      aJob(car, { garage: 'Atelier Léa', garageId: own.id, cost: 700 }),
      aJob(car, { garage: '', cost: 900 }),
    ],
  });
  expect((await log.read(garagesWithCosts)).map(({ total }) => total)).toEqual([10_000, 0, 700]);
  expect(await log.read(typedGarageNames)).toEqual([{ name: 'atelier lea', visits: 2 }]);

  await log.write((tx) => joinGarageName(tx, 'atelier lea', lea));
  expect(await log.read(typedGarageNames)).toEqual([]);
  expect(await log.read(garagesWithCosts)).toMatchObject([
    { name: 'Atelier Léa', visits: 3, total: 15_001, average: 7501, lastDate: '2025-03-01' },
    { name: 'Pneus du Parc', visits: 0, total: 0, average: null, lastDate: null },
    { name: 'Corner garage', visits: 1 },
  ]);
});

test('a name from the jobs becomes a garage, which can be renamed, starred, deleted and put back', async () => {
  const log = await withOneCar();
  await log.store({ job: ['kwik-fit', 'Kwik Fit', 'Other'].map((garage) => aJob(log.car, { garage, cost: 5000 })) });
  const garage = anOwnGarage({ name: 'Kwik Fit Nroth', starred: false });
  await log.run(saveOwnGarage, garage, 'kwik-fit');
  await log.run(saveOwnGarage, { ...garage, name: 'Kwik Fit North' });
  await log.run(toggleFavourite, garage, '');

  await log.run(deleteEntry, 'ownGarage', garage.id);
  expect(await log.read(typedGarageNames)).toContainEqual({ name: 'Kwik Fit North', visits: 2 });
  await log.run(putBackEntry, garage.id);
  expect(await log.read(garagesWithCosts)).toMatchObject([{ name: 'Kwik Fit North', starred: true, total: 10_000 }]);
});

test('a phone number is dialled without its punctuation', () =>
  expect(['+44 (0)1632 960-000', '(01632) 960 000'].map(dialledNumber)).toEqual(['+441632960000', '01632960000']));
