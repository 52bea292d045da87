import { LIMITS } from '@/domain/records/limits';

import { goesTo, importFile, logWith, previewFile } from '../support/importing';
import { aFill, aVehicle, km } from '../support/records';
import { workbookOf } from '../support/workbook';

async function unasked(content, options = {}) {
  const result = await importFile(content, options);
  expect(result.draft).toMatchObject({ doubts: [], isSettled: true });
  return result;
}
const preview = async (content) => previewFile(content, (await logWith({})).log);

describe('columns', () => {
  test('the values settle vague headers, and a price in pence', async () => {
    const { fills } = await unasked(
      'Date,Price,Miles,Amount,Cost,Mileage\n2025-01-14,139.9,310,30,41.97,"47,600"\n2025-01-28,141.9,350,35,49.67,"47,950"',
    );
    expect(fills[1]).toMatchObject({ odometer: 77_168_045, quantity: 35_000, total: 4967, unitPrice: 1_419_000 });
  });

  test.each([
    [
      'the volume and the total have changed places',
      'Date,Odometer,Litres,Total\n2025-01-14,1000,72,40\n2025-01-28,1500,63,35',
      'quantity',
    ],
    ['two columns may be the odometer', 'Date,Start km,End km\n2025-01-14,1000,1200\n2025-01-28,1500,1650', 'odometer'],
    ['no vehicle has that consumption', 'Date,Odometer,Litres\n2025-01-14,1000,40\n2025-01-28,1010,35', 'quantity'],
    ['a distance may be a trip or a reading', 'Date,Km,Litres\n2025-01-14,600,40', 'trip'],
    ['a figure may be fuel or money', 'Date,Odometer,Fuel\n2025-01-14,1000,50\n2025-01-28,1400,50', 'quantity'],
    [
      'a price stays the same whatever was filled',
      'Date,Gallons,Price\n2025-01-14,2.1,3.49\n2025-01-28,2.9,3.39',
      'total',
    ],
    ['there are two dates', 'Date,Cost,Date,Cost\n2025-01-14,40,2025-03-01,5', 'date'],
    ['costs are spread over columns', 'Date,Total,Parking,Tolls\n2025-01-14,40,,\n2025-01-15,,4,7', 'total'],
    ['a column of ticks has no name', 'Date,Odometer,Litres,F\n2025-01-14,1000,40,x\n2025-01-28,1500,35,', 'full'],
    ['nothing says what was paid for', 'Date,Odometer,Cost\n2025-01-14,1000,70\n2025-01-28,1500,65', 'title'],
  ])('it asks when %s', async (_, file, field) => {
    expect(await preview(file)).toMatchObject({ isSettled: false, doubts: expect.arrayContaining([field]) });
  });

  test.each([
    ['12.21,1.905,152,6.41 13.66,1.954,178,6.99 15.24,1.9,204,8.02 18.98,1.854,247,10.24 22.1,1.917,282,11.53'],
    [
      '11.91,0.29,228,41.08 13.29,0.296,250,44.91 14.69,0.303,281,48.47 15.16,0.3,297,50.53 16.82,0.306,301,54.98 15.66,0.307,307,51',
    ],
    [
      '6.27,46.59,743,1755.56 6.09,51.18,840,1855.99 5.7,50.07,878,1872.32 5.64,37.01,656,1404.16 5.93,40.53,683,1491.71 5.72,41.87,732,1495.51 5.74,43.03,749,1625.97',
    ],
  ])('trips or totals that rise by chance are not taken for an odometer (%#)', async (figures) => {
    const rows = figures.split(' ').map((row, index) => `2025-01-1${index},${row}`);
    const { isSettled, opened } = await preview(['A,B,C,E,F', ...rows].join('\n'));
    expect(isSettled && 'odometer' in opened.tables[0].columns).toBe(false);
  });

  test('a header may state cents, a plate name the car, and a note say partial', async () => {
    const { fills, vehicles } = await unasked(
      'Date,Plate,Litres,totalCents,Note\n2025-01-14,AB1,30,5400,\n2025-01-15,CD2,10,1800,Partial fill',
    );
    expect([vehicles.length, fills]).toMatchObject([2, [{ total: 5400 }, { total: 1800 }]]);
    const noted = await unasked('Date,Odometer,Litres,Note\n2025-01-14,1000,30,Party\n2025-01-25,1200,10,partial');
    expect(noted.fills).toMatchObject([{ fullTank: 1 }, { fullTank: 0 }]);
  });

  test('a unit price that may be in cents is asked about when no total shows it', async () => {
    const file = 'Date,Litres,Price per litre\n2025-01-14,40,139.9';
    expect((await preview(file)).unanswered).toEqual(['priceUnit']);
    expect((await unasked(file, { answers: { priceUnit: 'hundredths' } })).total).toBe(5596);
  });
});

describe('layouts', () => {
  test('a column for each kind of cost gives an entry for each amount, once the user confirms', async () => {
    const result = await importFile(`Date,Fuel (€),Insurance (€),Repairs (€),Parking (€),Total,Note
2025-01-03,60.00,,,0,60.00,
2025-01-08,,420.00,,,420.00,Yearly
2025-01-12,55.20,,,4.50,59.70,
2025-01-19,,,310.00,,310.00,Clutch`);
    expect(result).toMatchObject({
      draft: { doubts: ['total'] },
      notices: [],
      jobs: [{ type: 'repair', cost: 31_000, note: 'Clutch' }],
      expenses: [
        { category: 'fuel', amount: 6000 },
        { category: 'insurance', amount: 42_000, note: 'Yearly' },
        { category: 'parking', amount: 450 },
        { category: 'fuel', amount: 5520 },
      ],
    });
  });

  test("items below a visit's date join it, and a sum below them doesn't", async () => {
    const { jobs, notices } = await unasked(`Date,Odometer,Description,Cost,Garage
2025-03-14,45200,Oil change,49.99,Corner
,,Front pads,80,
2025-09-22,50100,Tires,310,
,,Total,439.99,`);
    expect(jobs).toMatchObject([{ cost: 12_999, garage: 'Corner' }, { cost: 31_000 }]);
    expect(JSON.parse(jobs[0].work)).toMatchObject([{ type: 'oil' }, { type: 'brakes' }]);
    expect(notices).toEqual(['3 sameVisit', '5 noDate']);
  });

  test('a job is kept without an odometer or a price that is no number', async () => {
    const { jobs, notices } = await unasked(
      'Date,Odometer,Work,Cost\n2025-01-14,45200,Oil,50\n2025-02-14,about 46k,Brakes,90\n2025-03-14,47000,Battery,warranty',
    );
    expect(jobs).toMatchObject([{}, { odometer: null, cost: 9000 }, { odometer: km(47_000), cost: null }]);
    expect(notices).toEqual(['3 odometerUnread', '4 priceUnread']);
  });

  test('dates without a year are named as the cause', async () => {
    const { plan } = await preview('Date,Odometer,Litres\n12 Jan,45000,40\n3 Feb,45550,38');
    expect(plan.notices[0]).toMatchObject({ reason: 'badDate', detail: '12 Jan' });
  });
});

describe('dates', () => {
  const datesOf = async (...cells) =>
    (await unasked(`Date,Cost\n${cells.map((cell) => `${cell},5`).join('\n')}`)).expenses.map(({ date }) => date);

  test.each([
    ['250105', '250131'],
    ['50125', '310125'],
    ['05012025', '31012025'],
    ['25-01-05', '25-01-31'],
    ['05/01/25', '31/01/25'],
    ['Sun 05.01.2025', 'Fri 31.01.2025'],
  ])('%s and %s are in January 2025', async (...cells) => {
    expect(await datesOf(...cells)).toEqual(['2025-01-05', '2025-01-31']);
  });

  test.each(['250114\n250215', '25/01/14\n25/02/15'])('it asks whether the year comes first in %j', async (dates) => {
    const { unanswered, log } = await preview(`Date,Cost\n${dates.replace(/$/gm, ',5')}`);
    expect([unanswered, log.dateOrders]).toEqual([['dateOrder'], ['dayFirst', 'yearFirst']]);
  });

  test('a date may stand in three columns', async () => {
    const { fills } = await unasked('Jahr;Monat;Tag;km;Liter\n25;Jan;5;1000;40\n2025.0;2.0;3.0;1500;35');
    expect(fills.map(({ date }) => date)).toEqual(['2025-01-05', '2025-02-03']);
  });
});

describe('kinds of table', () => {
  test('one table may hold fuel, work, bills and refunds', async () => {
    const result = await unasked(`Date,Category,Description,Odometer,Qty,Amount
2025-01-02,Fuel,,1000,40,72
2025-01-05,Insurance,Yearly,,,400
2025-01-09,Oil,Top-up,1200,1,12
2025-01-16,Fuel,Service station,1500,35,63
2025-01-20,Insurance,,,,(25.00)
2025-01-21,Tax,Refund,,,10
2025-01-22,Gadgets,Phone holder,,,15`);
    expect(result).toMatchObject({
      fills: [{}, { tankDistance: km(500), tankQuantity: 35_000 }],
      jobs: [{ type: 'oil', cost: 1200 }],
      notices: ['7 refund'],
    });
    expect(result.expenses.map(({ category, amount, note }) => [category, amount, note])).toEqual([
      ['insurance', 40_000, 'Yearly'],
      ['insurance', -2500, ''],
      ['tax', -1000, 'Refund'],
      ['other', 1500, 'Gadgets\nPhone holder'],
    ]);
  });

  test('a list of parts is no fuel, and the rows of one visit are its pieces of work', async () => {
    const { fills, jobs } = await unasked(`Date,Km,Item,Qty,Unit price,Total
2025-01-14,1000,Engine oil,4,12,48
2025-01-14,1000,Brake pads,2,30,60
2025-06-14,9000,Warranty repair,1,0,0`);
    expect([fills, jobs]).toMatchObject([
      [],
      [
        { type: 'oil', cost: 10_800, costSummed: 1 },
        { type: 'repair', cost: 0 },
      ],
    ]);
    expect(JSON.parse(jobs[0].work)).toMatchObject([
      { title: 'Engine oil', cost: 4800 },
      { type: 'brakes', cost: 6000 },
    ]);
  });

  test('a second table below the first has its own columns', async () => {
    const result = await unasked(
      'Date,Km,Litres,Total\n2025-01-02,1000,40,72\n2025-01-16,1500,35,63\n\nDate,Cost,Km,Work\n2025-01-20,90,1600,Oil change',
    );
    expect(result).toMatchObject({ fills: [{}, {}], jobs: [{ cost: 9000, odometer: km(1600) }] });
  });

  test('amounts that are mostly negative are asked about', async () => {
    const file = 'Date,Description,Amount\n2025-01-14,Parking,-4.50\n2025-01-15,Toll,-7.00\n2025-01-16,Toll,2.00';
    expect((await preview(file)).unanswered).toEqual(['minus']);
    expect((await unasked(file, { answers: { minus: 'cost' } })).total).toBe(950);
  });

  test('a fill-up with only a price keeps its cost, and the next tank gets no figure', async () => {
    const result = await unasked('Date,Km,Litres,Total\n2025-01-02,1000,40,72\n2025-01-09,,,50\n2025-01-16,1900,35,63');
    expect(result).toMatchObject({ total: 18_500, fills: [{}, { tankDistance: null }], notices: ['3 onlyPrice'] });
  });

  test('each other currency needs a rate, and keeps its amount', async () => {
    const file =
      'Date,Description,Cost\n2025-01-14,Toll,€10\n2025-01-15,Toll,CHF 40\n2025-01-16,Parking,$5\n2025-01-17,Toll,CHF -10';
    expect(await preview(file)).toMatchObject({ isSettled: false, currencies: ['CHF', 'USD'] });
    const { expenses } = await unasked(file, { into: await logWith({}), choices: { rates: { CHF: 1.07, USD: 0.9 } } });
    expect(expenses.map(({ amount, foreign }) => [amount, JSON.parse(foreign)?.amount])).toEqual([
      [1000, undefined],
      [4280, 4000],
      [450, 500],
      [-1070, 1000],
    ]);
  });
});

describe('trips', () => {
  const TRIPS = 'Date,Trip (km),Litres\n2025-02-14,500,40\n2025-02-28,400,32\n';
  const car = aVehicle();
  const chainAfter = async (records, ...files) => {
    const options = { into: await logWith({ vehicle: [car], ...records }), choices: goesTo(car) };
    for (const file of files.slice(0, -1)) await unasked(file, options);
    return (await unasked(files.at(-1), options)).fills.map(({ odometer, tankDistance }) => [
      odometer / 1000,
      tankDistance / 1000,
    ]);
  };

  test('count on from the last fill-up, also when the file has grown', async () => {
    const fill = [aFill(car, { date: '2025-02-01', odometer: km(9000) })];
    expect(await chainAfter({ fill }, TRIPS, `${TRIPS}2025-03-14,300,24`)).toEqual([
      [9000, 0],
      [9500, 500],
      [9900, 400],
      [10_200, 300],
    ]);
  });

  test('end at a later reading, and invent no tank before it', async () => {
    const fill = [aFill(car, { date: '2025-06-01', odometer: km(9000) })];
    expect(await chainAfter({ fill }, TRIPS)).toEqual([
      [8600, 0],
      [9000, 400],
      [9000, 0],
    ]);
  });

  test('give no figure across a row without a distance', async () => {
    expect((await chainAfter({}, `${TRIPS}2025-03-14,,30\n2025-03-28,450,36`)).at(-1)).toEqual([1350, 0]);
  });
});

describe('workbooks', () => {
  const SHEETS = {
    Summary: [['My car'], ['Spent', 240]],
    Fuel: [
      ['Fuel log'],
      [],
      [null, 'Date', 'Odometer (km)', 'Litres', 'Total', 'Full'],
      [null, new Date('2025-01-02'), 100.125, 40.123, 0.1 + 72.2, true],
      [null, new Date('2025-02-01T23:30Z'), 600, 35, 63, false],
    ],
    Garage: [
      ['Date', 'Work', 'Cost'],
      [new Date('2025-03-01'), 'Tires & wheels', 105],
    ],
  };

  test('the sheets that hold a log are offered, and read as typed', async () => {
    const { draft, fills } = await unasked(workbookOf(SHEETS));
    expect(draft.sheets.map(({ name }) => name)).toEqual(['Fuel', 'Garage']);
    expect(fills).toMatchObject([
      { date: '2025-01-02', odometer: 100_125, quantity: 40_123, total: 7230, fullTank: 1 },
      { date: '2025-02-01', fullTank: 0 },
    ]);
    expect((await unasked(workbookOf(SHEETS), { sheet: 1 })).jobs).toMatchObject([
      { type: 'tires', note: 'Tires & wheels' },
    ]);
  });

  test('the limits hold once it is unpacked', async () => {
    const withSheet = (xml) =>
      importFile(
        workbookOf(SHEETS, { 'xl/worksheets/sheet1.xml': `<worksheet><sheetData>${xml}</sheetData></worksheet>` }),
      );
    await expect(withSheet(' '.repeat(LIMITS.importBytes))).rejects.toThrow('workbookTooLarge');
    await expect(withSheet('<row r="900000"><c r="XFD900000"><v>1</v></c></row>')).rejects.toThrow('workbookTooLarge');
    const rows = [...SHEETS.Garage, ...Array(LIMITS.importRows).fill([1])];
    await expect(importFile(workbookOf({ Garage: rows }))).rejects.toThrow('tooManyRows');
  });
});
