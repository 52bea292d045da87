import fc from 'fast-check';
import Papa from 'papaparse';

import { csvContent } from '@/db/reads/csvContent';
import { totalCost } from '@/db/reads/totals';
import { widgetFacts } from '@/db/reads/widgets';
import { sumOfAmounts } from '@/domain/costs/amounts';
import { CSV_HEADERS } from '@/domain/csv/csvWords';
import { writeCsv } from '@/domain/csv/writeCsv';
import { firstDayOf, monthOf, plusDays } from '@/domain/measures/calendar';
import { COST_CATEGORIES } from '@/domain/records/vocabulary';
import { dashboardFigures } from '@/features/home/dashboardFigures';
import { costReport } from '@/features/statistics/costReport';
import { monthlyReport } from '@/features/statistics/monthlyReport';
import { monthlyReportDocument } from '@/features/statistics/monthlyReportDocument';
import { periodFigures } from '@/features/statistics/periodFigures';
import { widgetTimelines } from '@/features/widgets/widgetCards';
import { createFormat } from '@/i18n/format';
import { currentFormat } from '@/store/selectors';

import { withOneCar } from '../support/oneCar';
import { aFill, aJob, anExpense, aSeries, aVehicle } from '../support/records';

const today = '2027-10-20';
const month = monthOf(today);
const scope = { from: month, to: month };

const entry = fc.record({
  kind: fc.constantFrom('fill', 'job', 'expense', 'refund', 'series'),
  owner: fc.nat(2),
  date: fc.nat(30).map((days) => plusDays(today, -days)),
  cents: fc.integer({ min: 1, max: 200_000 }),
  category: fc.constantFrom(...COST_CATEGORIES),
  isAbroad: fc.boolean(),
});

function recordsOf(vehicle, { kind, date, cents, category, isAbroad }) {
  const foreign = isAbroad ? { currency: 'CHF', amount: cents * 2, rate: null } : null;
  if (kind === 'fill') return { fill: [aFill(vehicle, { date, total: cents, foreign })] };
  if (kind === 'job') return { job: [aJob(vehicle, { date, cost: cents, foreign })] };
  if (kind === 'series')
    return {
      series: [
        aSeries(vehicle, {
          startDate: date,
          repeat: 'quarterly',
          category,
          prices: [{ fromPeriod: 0, amount: cents }],
        }),
      ],
    };
  return { expense: [anExpense(vehicle, { date, category, amount: kind === 'refund' ? -cents : cents, foreign })] };
}

async function csvTotal(content) {
  const style = { language: 'en', locale: 'en-IE', currency: 'EUR', volumeUnit: 'L' };
  const { data } = Papa.parse(await writeCsv(content, style, () => undefined), { header: true, skipEmptyLines: true });
  return data.reduce((sum, row) => sum + Math.round(100 * Number(row[CSV_HEADERS.total.split('|')[0]])), 0);
}

const printedTotal = ({ body }) => /<b>Total<\/b><\/td><td><b>(.*?)<\/b>/.exec(body.markup)[1];

test('Home, Statistics, the report, the widget, the CSV and the PDFs give one total', async () => {
  const format = createFormat({ ...currentFormat(), today, currency: 'EUR' });
  const signs = new Set();
  const property = fc.asyncProperty(fc.array(entry, { minLength: 1, maxLength: 10 }), async (entries) => {
    const log = await withOneCar({ today });
    const vehicles = [log.car, aVehicle({ name: 'Van' }), aVehicle({ name: 'Old', archived: true })];
    // What is only expected must stay out of every total.
    await log.store({ vehicle: vehicles, series: [aSeries(log.car, { startDate: plusDays(today, 1) })] });
    for (const each of entries) await log.store(recordsOf(vehicles[each.owner], each));
    const cents = entries
      .filter(({ owner, date }) => !vehicles[owner].archived && date.startsWith(month))
      .reduce((sum, each) => sum + (each.kind === 'refund' ? -each.cents : each.cents), 0);
    signs.add(Math.sign(cents));

    const days = { from: firstDayOf(month), to: today };
    const statistics = await log.read(periodFigures, { scope, period: { kind: 'month', month }, today });
    const report = await log.read(monthlyReport, { scope, month, withDriving: true });
    const amounts = {
      home: (await log.read(dashboardFigures, { activeId: null, wantsAll: false, today })).total,
      statistics: statistics.total,
      bar: statistics.bars.at(-1).amount,
      vehicles: sumOfAmounts(statistics.byVehicle),
      chosenDays: (await log.read(totalCost, days)).amount,
      report: report.total,
      csv: await csvTotal(await log.read(csvContent, scope)),
      csvOfChosenDays: await csvTotal(await log.read(csvContent, days)),
    };
    const texts = {
      widget: widgetTimelines(format, await log.read(widgetFacts, today), null).expenses[0].figure,
      costPdf: printedTotal(await log.read(costReport, format, scope, '')),
      monthlyPdf: printedTotal(monthlyReportDocument(format, report, { scope, vehicles, unit: 'km' })),
    };
    expect(Object.entries(amounts).filter(([, amount]) => amount !== cents)).toEqual([]);
    expect(Object.entries(texts).filter(([, text]) => text !== format.money(cents))).toEqual([]);
  });
  await fc.assert(property, { seed: 17, numRuns: 25 });
  expect(signs).toContain(-1);
});
