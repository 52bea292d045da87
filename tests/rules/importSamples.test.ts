import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { fuelSummaries } from '@/db/reads/fuelSummaries';
import { tankOf } from '@/domain/fuel/tanks';
import { roundTo } from '@/domain/input/typedNumber';
import { economyOf, fromMetres, fromThousandths } from '@/domain/measures/units';

import { contentOf, goesTo, importFile } from '../support/importing';

// Real owners' exports, which are not part of the project.
const FOLDER = join(__dirname, '../../../shared/data/exports');
const sample = (name) => readFileSync(join(FOLDER, name));

const figures = (fills, unit, decimals = 2) =>
  fills.filter(tankOf).map((fill) => roundTo(economyOf(tankOf(fill), fill.fuel, unit), decimals));

async function average({ book, vehicles }, unit) {
  const [summary] = await book.log.read((db) => fuelSummaries(db, vehicles[0].id));
  return roundTo(economyOf(summary.average, summary.fuel, unit), 2);
}

(existsSync(FOLDER) ? describe : describe.skip)('sample exports', () => {
  test('Road Trip gives the log that its owner kept', async () => {
    const result = await importFile(sample('roadtrip-us.csv'));
    const real = JSON.parse(sample('../real-log.json').toString());
    expect(
      result.fills.map((fill) => [
        fill.date,
        fromMetres(fill.odometer, 'mi'),
        fromThousandths(fill.quantity, 'usGal'),
        fill.total / 100,
        !!fill.fullTank,
        !!fill.missedBefore,
      ]),
    ).toEqual(
      real.fills.map((fill) => [fill.date, fill.odometer, fill.volume, fill.total, fill.fullTank, fill.missedBefore]),
    );
    expect(result.fills).toHaveLength(107);
    expect(figures(result.fills, 'usMpg')).toHaveLength(104);
    expect(await average(result, 'usMpg')).toBe(20.63);
    expect(result.total).toBe(2_356_580);
    expect(result.jobs.map(({ type, note }) => [type, note])).toEqual(
      real.maintenance.map(({ type, notes }) => [type, notes]),
    );
    expect(result.vehicles).toMatchObject([
      { name: '2022 Portofino M', distanceUnit: 'mi', purchaseDate: '2023-01-30' },
    ]);
    expect(result.questions).toEqual(['gallon']);
  });

  test('Fuelly takes doubled rows once, and agrees with its figures', async () => {
    const result = await importFile(sample('fuelly-us.csv'));
    const theirs = sample('fuelly-us.csv')
      .toString()
      .split('\n')
      .map((line) => Number(line.split(',')[2]))
      .filter(Boolean)
      .reverse();
    const ours = figures(result.fills, 'usMpg', 4);
    expect(result.fills).toHaveLength(62);
    expect(ours).toHaveLength(61);
    ours.forEach((figure, index) => expect(Math.abs(figure - theirs[index])).toBeLessThan(0.011));
    expect(await average(result, 'usMpg')).toBe(16.58);
    expect(result.notices).toEqual(['24 doubled', '26 doubled']);
  });

  test('Spritmonitor marks only the mistyped odometer', async () => {
    const result = await importFile(sample('spritmonitor-de.csv'));
    expect(result.fills).toHaveLength(334);
    expect(result.notices).toEqual(['25 marked', '50 doubled']);
    expect(result.fills.filter((fill) => fill.marked)).toMatchObject([{ date: '2016-01-28', odometer: 21_690_000 }]);
    expect(
      figures(
        result.fills.filter(({ date }) => date === '2016-02-01'),
        'per100km',
      ),
    ).toEqual([6.52]);
    expect(result.fills.filter(({ total }) => total === null).length).toBeGreaterThan(0);
    expect(result.questions).toEqual([]);
  });

  test('Fuelio keeps two fuels, the job with its reminder, and reports the income', async () => {
    const result = await importFile(sample('fuelio-invented.csv'));
    const of = (fuel) =>
      figures(
        result.fills.filter((fill) => fill.fuel === fuel),
        'per100km',
      );
    expect(result.vehicles).toMatchObject([{ name: 'Panda', fuel: 'petrol', secondFuel: 'lpg', year: 2019 }]);
    expect([result.fills.length, of('petrol'), of('lpg')]).toEqual([8, [6.5, 5.5, 6], [9]]);
    expect(result.jobs).toMatchObject([{ cost: 18_990, type: 'service', note: 'Tagliando\nOlio e filtri\nCandele' }]);
    expect(result.reminders).toMatchObject([{ dueDate: '2026-03-01', dueOdometer: 56_000_000, doneOn: null }]);
    expect(result.expenses).toMatchObject([{ category: 'insurance', amount: 41_200 }]);
    expect(result.notices).toEqual(['24 income']);
  });

  test('Drivvo joins the items of a service', async () => {
    const result = await importFile(sample('drivvo-invented.csv'));
    expect([result.fills.length, figures(result.fills, 'kmPer')]).toEqual([5, [16, 12.5, 15]]);
    expect(result.fills[0].station).toBe('Posto São João');
    expect(result.expenses).toMatchObject([{ category: 'insurance', amount: 83_050 }]);
    expect(result.jobs).toMatchObject([{ cost: 22_000, type: 'oil' }]);
    expect(JSON.parse(result.jobs[0].work)).toMatchObject([
      { title: 'Oil Change', cost: 22_000 },
      { title: 'Oil Filter', cost: null },
    ]);
    expect([result.notices, result.questions]).toEqual([[], []]);
  });

  test("LubeLogger's three files go to the chosen vehicle, and ask only what they leave open", async () => {
    const answers = { distanceUnit: 'mi', volumeUnit: 'usGal', dateOrder: 'monthFirst' };
    const fuel = await importFile(sample('lubelogger-fuel.csv'), { answers });
    const choices = goesTo(fuel.vehicles[0]);
    const service = await importFile(sample('lubelogger-service.csv'), { answers, choices, into: fuel.book });
    const tax = await importFile(sample('lubelogger-tax.csv'), { answers, choices, into: fuel.book });
    expect([fuel.questions, service.questions, tax.questions]).toEqual([
      ['distanceUnit', 'volumeUnit'],
      ['dateOrder', 'distanceUnit'],
      ['dateOrder'],
    ]);
    expect(tax.vehicles).toHaveLength(1);
    expect(tax.fills.map(({ date }) => date)).toEqual(['2020-05-08', '2020-05-30']);
    expect(tax.jobs.map(({ cost }) => cost)).toEqual([2060, 4045]);
    expect(tax.expenses.map(({ date, category }) => `${date} ${category}`)).toEqual([
      '2020-01-01 tax',
      '2020-01-02 tax',
    ]);
  });

  const table = (name) => sample(`../tables/${name}.csv`);
  const volumeOf = ({ fills }) => fills.reduce((sum, { quantity }) => sum + quantity, 0) / 1000;

  test.each([
    ...['fuelio-no-sections', 'fuel-amount-unit', 'price-before-litres', 'split-date', 'yymmdd'].map((name) => [
      name,
      3,
      105,
      18_900,
      7,
      11_000,
    ]),
    ['kwh-header', 2, 85, 2125, 18, 10_250],
    ['no-odometer-partial', 3, 99, 17_820, 8, 10_800],
    ['fixed-amount-fills', 6, 300, 54_000, 10, 12_500],
  ])('the table %s gives its figures without a question about its columns', async (name, ...wanted) => {
    const result = await importFile(table(name), { answers: name === 'yymmdd' ? { dateOrder: 'yearFirst' } : {} });
    const { fills, total, vehicles, draft } = result;
    expect([
      fills.length,
      volumeOf(result),
      total,
      await average(result, 'per100km'),
      vehicles[0].currentOdometer / 1000,
    ]).toEqual(wanted);
    expect(draft.isSettled).toBe(true);
  });

  test.each([
    ['ev-no-odometer', { total: 1288, fills: [{ fuel: 'electricity', quantity: 20_500 }, { quantity: 31_000 }] }],
    ['own-maintenance', { total: 32_000, jobs: [{ type: 'oil' }, { type: 'brakes', garage: 'Corner garage' }] }],
    ['odometer-only', { readings: [{}, {}, { odometer: 10_150_000 }] }],
    ['drivvo-discount-note', { expenses: [{ note: 'Парковка\nmy note' }] }],
    [
      'acar-sections',
      { questions: [], jobs: [{ cost: 6000 }], fills: [{}, { tankDistance: 482_803, tankQuantity: 37_854 }] },
    ],
    ['fuelio-unit-mix', { fills: [{}, { odometer: 1_126_541, tankDistance: 482_803, tankQuantity: 37_854 }] }],
  ])('the table %s gives its entries', async (name, wanted) => {
    expect(await importFile(table(name))).toMatchObject({ ...wanted, draft: { isSettled: true } });
  });

  test('a second sheet of trips counts on from the first', async () => {
    const { book, vehicles } = await importFile(table('trip-sheet-1'));
    const result = await importFile(table('trip-sheet-2'), { into: book, choices: goesTo(vehicles[0]) });
    expect([result.fills.map(({ marked }) => marked), await average(result, 'per100km')]).toEqual([
      Array(7).fill(0),
      8,
    ]);
    expect(result.vehicles).toMatchObject([{ currentOdometer: 4_250_000 }]);
  });

  test.each([
    'roadtrip-us',
    'fuelly-us',
    'spritmonitor-de',
    'fuelio-invented',
    'drivvo-invented',
    'lubelogger-service',
    'lubelogger-tax',
  ])('a second import of %s adds nothing', async (name) => {
    const first = await importFile(sample(`${name}.csv`));
    const second = await importFile(sample(`${name}.csv`), { into: first.book });
    expect(contentOf(second)).toEqual(contentOf(first));
  });
});
