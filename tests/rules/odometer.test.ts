import fc from 'fast-check';

import { saveFill, saveReading } from '@/db/commands/fills';
import { saveJob } from '@/db/commands/jobs';
import { saveVehicle } from '@/db/commands/vehicles';
import { markedReadings } from '@/db/reads/readings';
import { openReminders } from '@/db/reads/reminders';
import { rowById } from '@/db/rows';
import { plusDays } from '@/domain/measures/calendar';
import { readingsOutOfOrder, unlikelyJump } from '@/domain/vehicles/odometer';

import { refusalOf, withOneCar } from '../support/oneCar';
import { aFill, aJob, aReading, aReminder, km } from '../support/records';

const current = async ({ read, car }) => (await read(rowById, 'vehicle', car.id)).currentOdometer / 1000;
const at = (date, odometer) => ({ date, odometer: km(odometer) });

test('"previous" means by date', async () => {
  const log = await withOneCar();
  await log.run(saveJob, aJob(log.car, at('2025-01-11', 123)));
  await log.run(saveFill, aFill(log.car, at('2025-01-10', 122)));
  expect(await current(log)).toBe(123);
});

test('an entry must fit between the readings of earlier and later days', async () => {
  const { run, car, store } = await withOneCar();
  await store({ reading: [aReading(car, at('2025-01-10', 100)), aReading(car, at('2025-01-20', 200))] });
  const enter = (date, odometer) => refusalOf(run(saveReading, aReading(car, at(date, odometer))));
  expect(await enter('2025-01-21', 199)).toEqual({
    code: 'odometerLow',
    reading: at('2025-01-20', 200),
    sameDay: false,
  });
  expect(await enter('2025-01-15', 201)).toEqual({
    code: 'odometerHigh',
    reading: at('2025-01-20', 200),
    sameDay: false,
  });
  expect(await enter('2025-11-29', 300)).toEqual({ code: 'futureDate' });
  expect(await enter('2025-01-10', 90)).toBe('saved');
  expect(await enter('2025-01-21', 200)).toBe('saved');
});

test('a lower reading on the day of the latest one needs "it was earlier that day"', async () => {
  const { run, car, store } = await withOneCar();
  await store({ reading: [aReading(car, at('2025-01-10', 100)), aReading(car, at('2025-01-20', 200))] });
  const enter = (odometer, options) => refusalOf(run(saveFill, aFill(car, at('2025-01-20', odometer)), options));
  expect(await enter(150)).toMatchObject({ code: 'odometerLow', sameDay: true });
  expect(await enter(99)).toMatchObject({ code: 'odometerLow', sameDay: false });
  expect(await enter(99, { earlierThatDay: true })).toMatchObject({ code: 'odometerLow' });
  expect(await enter(150, { earlierThatDay: true })).toBe('saved');
});

test("the vehicle form's odometer is a floor from the day it was added, and no limit on older history", async () => {
  const log = await withOneCar({ addedOn: '2025-06-01', initialOdometer: km(12_000) });
  const enter = (date, odometer) => refusalOf(log.run(saveFill, aFill(log.car, at(date, odometer))));
  expect(await enter('2025-06-01', 11_900)).toMatchObject({ code: 'odometerLow' });
  expect(await enter('2025-05-31', 11_900)).toBe('saved');
  expect(await current(log)).toBe(12_000);
  await enter('2025-07-01', 12_500);
  expect(
    await refusalOf(log.run(saveVehicle, { ...log.car, initialOdometer: km(13_000) }, { currency: 'EUR' })),
  ).toMatchObject({ code: 'odometerHigh' });
});

test('a corrected typo is gone', async () => {
  const log = await withOneCar();
  const fill = aFill(log.car, at('2025-11-01', 301_464));
  await log.store({
    fill: [fill],
    reminder: [aReminder(log.car, { odometer: km(150_000), intervalDistance: km(10_000) })],
  });
  await log.run(saveFill, { ...fill, odometer: km(154_754) });
  expect(await current(log)).toBe(154_754);
  expect((await log.read(openReminders, { today: '2025-11-28' }))[0].outlook.state).toBe('upcoming');
});

test('a reading that arrives out of order is marked, jobs first, and its fuel joins the next tank', async () => {
  const log = await withOneCar();
  const fills = [1000, 1500, 20_000, 2500].map((odometer, index) =>
    aFill(log.car, at(`2025-01-0${2 * index + 1}`, odometer)),
  );
  const job = aJob(log.car, at('2025-01-02', 1600));
  await log.store({ fill: fills, job: [job] });
  expect((await log.read(markedReadings, { vehicleId: log.car.id })).map(({ id }) => id).sort()).toEqual(
    [fills[2].id, job.id].sort(),
  );
  expect(await current(log)).toBe(2500);
  expect(await log.read(rowById, 'fill', fills[3].id)).toMatchObject({ tankDistance: km(1000), tankQuantity: 80_000 });

  await log.run(saveFill, { ...fills[2], odometer: km(2000) });
  expect(await log.read(rowById, 'fill', fills[3].id)).toMatchObject({ tankDistance: km(500), tankQuantity: 40_000 });
});

test('the marks are the fewest that leave the rest in order', () => {
  const inOrder = (readings) =>
    readings.every((reading, index) => reading.odometer >= (readings[index - 1]?.odometer ?? 0));
  const property = fc.property(fc.array(fc.nat(6), { maxLength: 8 }), (values) => {
    const readings = values.map((odometer, index) => ({
      id: String(index),
      kind: 'fill',
      date: plusDays('2025-01-01', index),
      odometer,
    }));
    const subsets = Array.from({ length: 2 ** values.length }, (_, bits) =>
      readings.filter((_, index) => bits & (1 << index)),
    );
    const marked = readingsOutOfOrder(readings);
    expect(inOrder(readings.filter(({ id }) => !marked.has(id)))).toBe(true);
    expect(values.length - marked.size).toBe(Math.max(...subsets.filter(inOrder).map(({ length }) => length)));
  });
  fc.assert(property, { seed: 3, numRuns: 300 });
});

test('an extra digit is an unlikely jump, a long trip is not', () => {
  const around = { earlier: at('2025-01-01', 29_600), sameDay: null, later: null, floor: at('2020-01-01', 0) };
  expect([unlikelyJump(at('2025-01-14', 302_250), around), unlikelyJump(at('2025-01-02', 31_000), around)]).toEqual([
    km(272_650),
    null,
  ]);
});

test('so is one in a first entry from before the vehicle was added', () => {
  const around = { earlier: null, sameDay: null, later: null, floor: at('2025-01-04', 50_000) };
  expect([unlikelyJump(at('2025-01-01', 495_000), around), unlikelyJump(at('2025-01-01', 49_500), around)]).toEqual([
    km(445_000),
    null,
  ]);
});
