import fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';

import { undoImport } from '@/db/commands/importLog';
import { storedCurrency } from '@/db/reads/account';
import { FileFault } from '@/domain/import/faults';
import { openFile } from '@/domain/import/openFile';
import { LIMITS } from '@/domain/records/limits';

import { contentOf, ignoreProgress, importFile, logWith, previewFile, TODAY } from '../support/importing';
import { openTestLog } from '../support/logbook';
import { aFill, aVehicle, km, premium, storeRecords } from '../support/records';

const TABLE = `Date,Odometer (km),Litres,Total,Full tank,Station
2025-01-05,10000,40.5,70.25,yes,Café du Nord
2025-01-20,10400,19.67,35.10,no,
2025-02-03,11371,53.8,1096.30,yes,Café du Nord
`;

const FILES = {
  table: TABLE,
  fuelly: `car_name, model, km/l,  odometer, km, litres, price, fuelup_date, notes, missed_fuelup, partial_fuelup, brand
"Van","Ford Transit",10,2500.0,500,50,1.5,2025-03-20,"",0,0,"Esso"
"Bike","Honda CB",0,300.0,0,9,1.8,2025-03-10,"new, shiny",0,1,""
"Van","Ford Transit",0,2000.0,0,45,1.6,2025-03-01,"",0,0,""
`,
  spritmonitor: `Date;Odometer;Trip;Quantity;Total price;Currency;Type;Tires;Roads;Driving style;Fuel;Note;Consumption
20.04.2025;6100,00;550,00;33,00;61,00;"CHF";1;1;2;2;1;"the \\"cheap\\" one; 17\\"";6,00
12.04.2025;5800,00;0,00;10,00;9,90;"EUR";1;1;2;2;21;"";0,00
10.04.2025;5550,00;550,00;30,00;50,00;"EUR";1;1;2;2;1;"";5,45
01.04.2025;5000,00;0,00;41,00;;"EUR";3;1;2;2;1;"";0,00
`,
  fuelio: `"## Vehicle"
"Name","DistUnit","FuelUnit","Plate","TankCount","Tank1Type","Tank2Type"
"Rover","1","2","K1 ABC","1","200","0"
"## Log"
"Data","Odo (mi)","Fuel (uk gallons)","Full","Price (optional)","Missed","TankNumber","FuelType","ExcludeDistance"
"2025-02-14 08:30","1500","10","1","70","0","1","-1","100.0"
"2025-02-01","1000","9","1","63","0","1","0","0.0"
"## CostCategories"
"CostTypeID","Name"
"34","MOT"
"## Costs"
"CostTitle","Date","Odo","CostTypeID","Notes","Cost","RemindOdo","RemindDate","isTemplate","RepeatMonths","isIncome"
"Test","2027-01-20","0","34","","0.0","0","2027-01-20","0","12","0"
"Wash","2025-02-02","0","6","","8.0","0","2011-01-01","1","0","0"
"Bridge","2025-02-03","0","7","","2.5","0","2011-01-01","0","0","0"
"Bridge","2025-02-03","0","7","","2.5","0","2011-01-01","0","0","0"
`,
  drivvo: `#Refueling

"Vehicle name","Odometer (km)","Date","Fuel",  "Price / L",  "Total cost",  "Volume","Full","Second fuel","Price / L","Total cost","Volume","Full" 2,"Third fuel","Price / L","Total cost","Volume","Full" 3,"Efficiency","Gas station","Reason","Notes"
"Uno","900","25/03/2025 08:00","Etanol","4","120","30","Igen","GNV","5","50","10","Nem","","0","0","0","Nem","","Posto "Sol"","","late"
"Uno","500","02/03/2025 08:00","Etanol","4","100","25","Igen","","0","0","0","Nem","","0","0","0","Nem","","","",""

#Income

"Vehicle name","Odometer (km)","Date","Value"
"Uno","600","05/03/2025 08:00","40"
`,
  aCar: `Metadata
"aCar Version","Date Format"
"5.4.3","d/M/yyyy"

Vehicles
"Name","Year","Make","Model","License Plate","VIN","Volume Unit","Distance Unit"
"Wagon","2015","Volvo","V70","K2 DEF","TESTVIN1","IMPERIAL_GALLON","MILE"

Fill-Up Records
"Vehicle","Date","Odometer Reading","Distance Unit","Volume","Volume Unit","Price per Unit","Total Cost","Partial Fill-Up?","Fuel Category"
"Wagon","2/3/2025","61,300","mi","10.000","gal","$6.500","$65.00","No","Diesel"
"Wagon","1/2/2025","61,000","mi","9.000","gal","$6.500","$58.50","No","Diesel"

Event Records
"Vehicle","Date","Odometer Reading","Type","Sub Types","Total Cost","Place Name","Place City","Place City","Tags","Notes"
"Wagon","4/3/2025","61,400","Service","Engine Oil, Brakes, Rear","$1,210.00","Corner garage","Leeds","work","squealed"
"Wagon","5/3/2025","0","Expense","Insurance","-$40.00","","","",""
"Wagon","2/1/2025","60,900","Purchased","","$9,000.00","","","",""
"Wagon","2/6/2025","62,000","Sold","","$8,000.00","","","",""

Expense Records
"Vehicle","Date","Odometer Reading","Expenses","Total Cost","Notes"
"Wagon","6/3/2025","0","Car Wash","$8.00",""
`,
  simplyAuto: `Row ID,Vehicle ID,Odometer,Qty,Partial Tank,Missed Fill Up,Total Cost,Filling Station,Notes,Day,Month,Year,Record Type,Record Desc
1,Swift,5000,30,0,0,54,Harbour,,1,2,2025,0,Fuel Record
2,Swift,5200,10,1,0,18,,,9,2,2025,0,Fuel Record
3,Swift,5300,0,0,0,140,Corner garage,,1,3,2025,1,"Engine Oil, Tire Rotation"
4,Swift,5300,0,0,0,6,,,2,3,2025,2,Parking
5,Swift,5600,0,0,0,0,,,9,3,2025,4,adhoc
`,
  turo: `Reservation ID,Guest,Vehicle,Vehicle name,Trip start,Trip end,Trip status,Total earnings
101,Guest A,Blue one (NY #ABC123),Mazda 3 2021,2025-01-18 10:00 PM,2025-01-25 09:00 AM,Completed,"$1,006.20"
102,Guest B,Blue one (NY #ABC123),Mazda 3 2021,2025-02-01 10:00 AM,2025-02-03 09:00 AM,Guest cancellation,$35.00
103,Guest C,Blue one (NY #ABC123),Mazda 3 2021,2025-02-08 10:00 AM,2025-02-09 09:00 AM,Host cancellation,- $25.00
104,Guest D,Blue one (NY #ABC123),Mazda 3 2021,2025-02-11 10:00 AM,2025-02-12 09:00 AM,Guest cancellation,$0.00
105,Guest E,Blue one (NY #ABC123),Mazda 3 2021,2025-03-01 10:00 AM,2025-03-04 09:00 AM,Booked,$200.00
`,
  roadTrip: `ROAD TRIP CSV ";,"
Version;Language
1500;en

FUEL RECORDS
Odometer (km);Date;Fill Amount;Fill Units;Total Price;Partial Fill;Note;Reset
100;2025-1-3 9:05;30,5;L;50;;"two
lines";Reset
400;2025-1-9 19:05;10;L;17,5;Partial;;

VEHICLE
Name;Odometer;Home Currency
Saab;km;SEK
`,
};

const faultOf = (content) =>
  importFile(content).then(
    () => null,
    (error) => error.message,
  );

describe('formats', () => {
  test("Fuelly's cars become vehicles, and its services file joins them", async () => {
    const { book, fills, questions } = await importFile(FILES.fuelly);
    expect(fills.map(({ total, fullTank, note }) => [total, fullTank, note])).toEqual([
      [7200, 1, ''],
      [1620, 0, 'new, shiny'],
      [7500, 1, ''],
    ]);
    expect(questions).toEqual([]);
    const services = `car_name, model, odometer, price, service_date, service_type, sub_service_types, notes
Van,Ford Transit,2200,89.5,2025-03-08,service,engine_oil,
Van,Ford Transit,0,410,2025-03-02,expense,insurance,
Van,Ford Transit,1900,15000,2025-02-27,bought,,`;
    expect(await importFile(services, { into: book })).toMatchObject({
      vehicles: [{ name: 'Bike' }, { name: 'Van', purchasePrice: 1_500_000, purchaseOdometer: km(1900) }],
      jobs: [{ type: 'oil', cost: 8950 }],
      expenses: [{ category: 'insurance', amount: 41_000 }],
    });
  });

  test("Spritmonitor's quotes, AdBlue, empty costs and other currencies", async () => {
    expect(await importFile(FILES.spritmonitor, { choices: { rates: { CHF: 1.07 } } })).toMatchObject({
      vehicles: [{ fuel: 'diesel', secondFuel: null }],
      fills: [
        { total: null },
        { total: 5000 },
        {
          total: 6527,
          foreign: '{"currency":"CHF","amount":6100,"rate":1.07}',
          note: 'the "cheap" one; 17"',
          tankQuantity: 33_000,
        },
      ],
      expenses: [{ note: 'AdBlue', amount: 990 }],
      notices: [],
    });
  });

  test("Fuelio's units, excluded distance, bare reminder, template and equal tolls, also zipped", async () => {
    const result = await importFile(zipSync({ 'vehicle-1-sync.csv': strToU8(FILES.fuelio) }));
    expect(result).toMatchObject({
      vehicles: [{ name: 'Rover', plate: 'K1 ABC', fuel: 'diesel', distanceUnit: 'mi' }],
      fills: [{}, { tankDistance: 643_738, tankQuantity: 45_461 }],
      jobs: [],
      reminders: [{ type: 'inspection', dueDate: '2027-01-20', intervalMonths: 12 }],
      expenses: [{ category: 'toll' }, { category: 'toll' }],
      notices: ['14 template'],
      questions: [],
    });
  });

  test("Drivvo's website layout, second fuel, stray quotes and unknown words for yes", async () => {
    expect(await importFile(FILES.drivvo)).toMatchObject({
      vehicles: [{ name: 'Uno', fuel: 'ethanol', secondFuel: 'cng' }],
      fills: [
        { date: '2025-03-02', fullTank: 1 },
        { fuel: 'cng', fullTank: 0 },
        { fullTank: 1, station: 'Posto "Sol"', note: 'late' },
      ],
      notices: ['10 notKept'],
    });
  });

  const workOf = ({ work }) => JSON.parse(work).map(({ type, title }) => `${type}: ${title}`);

  test("aCar's date format, gallon, tasks, refund, purchase and header that is one too long", async () => {
    const result = await importFile(FILES.aCar);
    expect(result).toMatchObject({
      vehicles: [
        { name: 'Wagon', plate: 'K2 DEF', vin: 'TESTVIN1', fuel: 'diesel', distanceUnit: 'mi', purchasePrice: 900_000 },
      ],
      fills: [{ date: '2025-02-01' }, { tankDistance: 482_803, tankQuantity: 45_461, total: 6500 }],
      jobs: [{ cost: 121_000, garage: 'Corner garage', note: 'squealed' }],
      expenses: [
        { category: 'insurance', amount: -4000 },
        { category: 'cleaning', amount: 800 },
      ],
      notices: ['19 notKept'],
      questions: [],
    });
    expect(workOf(result.jobs[0])).toEqual(['oil: Engine Oil', 'brakes: Brakes, Rear']);
  });

  test("Simply Auto's four kinds of record", async () => {
    const result = await importFile(FILES.simplyAuto);
    expect(result).toMatchObject({
      app: 'Simply Auto',
      fills: [{ date: '2025-02-01', station: 'Harbour', note: '' }, { fullTank: 0 }],
      expenses: [{ category: 'parking', amount: 600 }],
      readings: [{ odometer: km(5600) }],
      questions: ['distanceUnit', 'volumeUnit'],
    });
    expect(workOf(result.jobs[0])).toEqual(['oil: Engine Oil', 'tires: Tire Rotation']);
  });

  test("Turo's earnings are payouts, for premium users, and a later export updates them", async () => {
    await expect(importFile(FILES.turo)).rejects.toThrow('premium');
    const book = await logWith({ entitlement: [premium()], vehicle: [aVehicle({ plate: 'ABC-123' })] });
    const payouts = () =>
      book.database.prepare('select date, gross, tripStart from payouts order by reference').raw().all();
    const first = await importFile(FILES.turo, { into: book });
    const earned = [
      ['2025-01-25', 100_620, '2025-01-18'],
      ['2025-02-03', 3500, null],
      ['2025-02-09', -2500, null],
    ];
    expect([first.vehicles.length, first.notices, payouts()]).toEqual([1, ['5 noEarnings', '6 notEarned'], earned]);
    expect(book.database.serialize().includes('Guest A')).toBe(false);

    const { receipt } = await importFile(FILES.turo.replace('Booked', 'Completed').replace('1,006', '1,056'), {
      into: book,
    });
    expect(payouts().map(([, gross]) => gross)).toEqual([105_620, 3500, -2500, 20_000]);
    await book.log.write((tx) => undoImport(tx, receipt, ignoreProgress));
    expect(payouts()).toEqual(earned);
  });

  test.each([
    [
      'its total and volume have changed places',
      'Odometer (km),Date,Fuel,Price / L,Volume,Total cost,Full\n900,2025-01-14,Diesel,2,30,60,Yes',
      'Total cost',
    ],
    [
      'a column was removed',
      'Odometer (km),Date,Fuel,Total cost,Volume,Full\n900,2025-01-14,Diesel,60,30,Yes',
      'Total cost',
    ],
    ['its date has moved, in any language', 'Dátum,Óra,Üzemanyag\n2025-01-14,900,Diesel', 'Óra'],
  ])('a Drivvo file is refused, by the column, if %s', (_, table, column) =>
    expect(importFile(`##Refuelling\n${table}`)).rejects.toThrow(`columnsMoved ${column}`),
  );

  test("Drivvo's note survives a discount column in any language", async () => {
    const file = `##Service
"Óra (km)","Dátum","Összeg","Fajta","Hely","Sofőr","Fizetés","Jegyzet","Cím","Kedvezmény"
"900","2025-01-14 09:00:00","50","Olaj","","","Kártya","my note","Spring","0"`;
    expect((await importFile(file)).jobs).toMatchObject([{ note: 'Olaj\nmy note\nSpring' }]);
  });

  test.each(['🚗', '👍🏽', '🇨🇭', '👩‍🔧'])('a name or plate is never cut inside %s', async (emoji) => {
    const [name, plate] = [
      'n'.repeat(LIMITS.nameLength - emoji.length + 1),
      'P'.repeat(LIMITS.plateLength - emoji.length + 1),
    ];
    const file = FILES.fuelio.replace('Rover', name + emoji).replace('K1 ABC', plate + emoji);
    expect((await importFile(file)).vehicles).toMatchObject([{ name, plate }]);
  });

  test("Road Trip's currency becomes a new account's", async () => {
    const { book, fills } = await importFile(FILES.roadTrip);
    expect(fills).toMatchObject([
      { quantity: 30_500, note: 'two\nlines' },
      { total: 1750, fullTank: 0 },
    ]);
    expect(await book.log.read(storedCurrency)).toBe('SEK');
  });

  test.each([
    'Date;Kilométrage (km);Quantité (L);Montant;Plein;Station',
    'Data;Km;Litri;Importo;Pieno;Distributore',
    'Datum;Kilometerstand (km);Liter;Betrag;Vollgetankt;Tankstelle',
    'Fecha;Kilómetros;Litros;Importe;Lleno;Gasolinera',
    'Data;Quilómetros;Litros;Valor;Depósito cheio;Posto',
    'Datum;Km-stand;Liters;Bedrag;Volle tank;Tankstation',
    'When;Km;Fuel (l);Price;Full;Place',
  ])('matches the columns of %s', async (header) => {
    const result = await importFile(TABLE.replace(/,/g, ';').replace(/.*/, header));
    expect([contentOf(result), result.questions]).toEqual([contentOf(await importFile(TABLE)), []]);
  });
});

describe('a file saved again', () => {
  const european = TABLE.replace(/,/g, ';').replace(/(\d)\.(\d)/g, '$1,$2');
  const dated = (spelling) => TABLE.replace(/(\d{4})-(\d\d)-(\d\d)/g, spelling);
  test.each(
    Object.entries({
      'decimal commas': european,
      'thousands marks and units': european.replace('11371', '11.371 km').replace('1096,30', '1.096,30'),
      tabs: TABLE.replace(/,/g, '\t'),
      'Windows-1252': Buffer.from(TABLE, 'latin1'),
      'UTF-16': Buffer.from(`\ufeff${TABLE}`, 'utf16le'),
      'old Mac line ends': TABLE.replace(/\n/g, '\r'),
      'a title and empty rows': `sep=,\nMy fuel,,,\n\n${TABLE.replace(/\n/g, '\n,,,\n')}`,
      capitals: TABLE.replace(/^.*|yes/g, (words) => words.toUpperCase()),
      'the day first': dated('$3/$2/$1'),
      'the month first': dated('$2/$3/$1'),
      'month names': dated((_, year, month, day) => `${day} ${month === '01' ? 'janv.' : 'févr.'} ${year}`),
      'serial dates': dated((day) => String(Date.parse(day) / 86_400_000 + 25_569)),
    }),
  )('with %s gives the same result', async (_, content) => {
    const result = await importFile(content);
    expect([contentOf(result), result.questions, result.notices]).toEqual([contentOf(await importFile(TABLE)), [], []]);
  });

  test.each(['fuelio', 'drivvo', 'roadTrip'])(
    'with a title in each section of %s gives the same result',
    async (name) => {
      const titled = FILES[name].replace(/^("?#.*|FUEL RECORDS|VEHICLE)$/gm, '$1\n# Exported: 2025\nMy log');
      expect(contentOf(await importFile(titled))).toEqual(contentOf(await importFile(FILES[name])));
    },
  );

  test('asks where a date or an amount has two readings', async () => {
    const file = 'Date;Km-Stand;Litres;Total\n03/04/2025;100;40;1,234';
    const result = await importFile(file, { answers: { dateOrder: 'monthFirst', decimalMark: '.' } });
    expect(result).toMatchObject({
      questions: ['dateOrder', 'decimalMark'],
      fills: [{ date: '2025-03-04', total: 123_400 }],
    });
  });
});

describe('rows and files that are not taken', () => {
  test('each bad row is listed, and the tank after a lost fill-up gets no figure', async () => {
    const { notices, fills } = await importFile(`Date,Odometer,Litres,Total
2025-01-01,1000,40,70
2025-01-08,1500,lots,70
2025-01-15,2000,40,#REF!
2025-01-22,2500,40,70
2025-02-30,3000,40,70
2025-03-08,,40,70
2025-03-15,4000,40,5,70
2031-01-01,5000,40,70
Total,,280,490`);
    expect(notices).toEqual([
      '3 badNumber',
      '4 priceUnread',
      '6 badDate',

      '8 extraCells',
      '9 futureDate',
      '10 badDate',
    ]);
    expect(fills.map(({ tankDistance }) => tankDistance)).toEqual([null, null, km(500), null]);
  });

  test('a log kept by the trip meter gets odometers', async () => {
    const { fills } = await importFile('Date,Trip (km),Litres\n2025-01-20,450,30\n2025-01-10,500,35\n2025-01-01,,40');
    expect(fills.map(({ tankDistance }) => tankDistance)).toEqual([null, km(500), km(450)]);
  });

  test('a file that is no log, or is over a limit, names the cause', async () => {
    expect(await faultOf(' \n')).toBe('empty');
    expect(await faultOf('Dear Sam,\nhere is the recipe.')).toBe('notALog');
    expect(await faultOf('Date,Odometer,Litres\n')).toBe('noRows');
    expect(await faultOf(`${TABLE}2025-03-01,12000,40,70,yes,"Shell\n2025-04-01,12500,40,70,yes,`)).toBe('openQuote 5');
    expect(await faultOf(zipSync({ 'xl/workbook.xml': strToU8('<x/>') }))).toBe('workbookDamaged');
    expect(await faultOf(zipSync({ 'content.xml': strToU8('<x/>') }))).toBe('workbook');
    expect(await faultOf(new Uint8Array(LIMITS.importBytes + 1))).toBe('tooLarge');
    expect(await faultOf(TABLE + '2025-03-01,1,1\n'.repeat(LIMITS.importRows))).toBe('tooManyRows');
  });

  test('line numbers hold across a long file with notes that span lines', async () => {
    const row = (index) => `2025-01-01,${index},40,"a ""${index}""\n${'b'.repeat(60)}"\n`;
    const text = `Date,Odometer,Litres,Note\n${Array.from({ length: 9000 }, (_, index) => row(index)).join('')}`;
    const { tables, notices } = await openFile(text, TODAY, ignoreProgress);
    expect([notices, tables[0].rows.length]).toEqual([[], 9000]);
    expect(
      tables[0].rows.filter(({ line, cells }, index) => line !== 2 + 2 * index || cells[1] !== String(index)),
    ).toEqual([]);
  });

  test('a damaged file is either imported or refused with a cause', async () => {
    const junk = fc.constantFrom(
      '',
      '"',
      ',',
      ';',
      '\n',
      '\\',
      '#',
      '-',
      '9999999999',
      '1e308',
      '.',
      '\0',
      'é',
      '## Log\n',
    );
    const cuts = fc.array(fc.tuple(fc.nat(), fc.nat(12), junk), { minLength: 1, maxLength: 6 });
    const book = await openTestLog({ today: TODAY });
    await storeRecords(book.log, { entitlement: [premium()] });
    const property = fc.asyncProperty(fc.constantFrom(...Object.values(FILES)), cuts, async (file, damage) => {
      const text = damage.reduce((rest, [place, length, added]) => {
        const at = place % rest.length;
        return rest.slice(0, at) + added + rest.slice(at + length);
      }, file);
      const draft = await previewFile(text, book.log).catch((error) => error);
      if (!draft.plan) return void expect(draft).toBeInstanceOf(FileFault);
      const rates = Object.fromEntries(draft.currencies.map((currency) => [currency, 0.9]));
      const outcome = await importFile(text, { into: book, choices: { rates } });
      expect(outcome.fills.length).toBeLessThanOrEqual(outcome.receipt.added);
      await book.log.write((tx) => undoImport(tx, outcome.receipt, ignoreProgress));
    });
    await fc.assert(property, { seed: 8, numRuns: 400 });
  });
});

describe('writing', () => {
  const count = ({ database }, table) => database.prepare(`select count(*) from ${table}`).pluck().get();

  test('a second import adds nothing, whatever units are chosen', async () => {
    const file = TABLE.replace('Litres', 'Gallons');
    const first = await importFile(file);
    const second = await importFile(file, { into: first.book, answers: { gallon: 'ukGal' } });
    expect([contentOf(second), second.notices]).toEqual([
      contentOf(first),
      ['2 alreadyStored', '3 alreadyStored', '4 alreadyStored'],
    ]);
  });

  test('a failure half way stores nothing', async () => {
    const book = await logWith({});
    const reportProgress = () => {
      if (count(book, 'fills') > 0) throw new Error('disk full');
    };
    await expect(importFile(FILES.fuelio, { into: book, reportProgress })).rejects.toThrow('disk full');
    expect([count(book, 'vehicles'), count(book, 'fills')]).toEqual([0, 0]);
  });

  test('past the free places a car comes in archived, and not otherwise', async () => {
    const book = await logWith({ vehicle: [aVehicle()] });
    const inUse = { vehicleId: null, archived: false, fuel: 'petrol' };
    await expect(importFile(FILES.fuelly, { into: book, choices: { targets: [inUse, inUse] } })).rejects.toThrow(
      'premium',
    );
    const { vehicles, fills } = await importFile(FILES.fuelly, { into: book });
    expect([vehicles.map(({ name, archived }) => `${name} ${archived}`), fills.length]).toEqual([
      ['Bike 1', 'Clio 0', 'Van 0'],
      3,
    ]);
  });

  test('undo leaves a vehicle as it was', async () => {
    const uno = aVehicle({ name: 'uno', fuel: 'ethanol' });
    const book = await logWith({ vehicle: [uno], fill: [aFill(uno)] });
    const { receipt, vehicles } = await importFile(FILES.drivvo, { into: book });
    expect([vehicles[0].secondFuel, count(book, 'fills')]).toEqual(['cng', 4]);
    await book.log.write((tx) => undoImport(tx, receipt, ignoreProgress));
    expect(book.database.prepare('select secondFuel, currentOdometer from vehicles').all()).toEqual([
      { secondFuel: null, currentOdometer: 0 },
    ]);
    expect([count(book, 'fills'), count(book, 'expenses')]).toEqual([1, 1]);
  });

  test("a file in another currency keeps its amounts only on the user's word", async () => {
    expect(await previewFile(FILES.roadTrip, (await logWith({})).log)).toMatchObject({
      isSettled: false,
      currencies: ['SEK'],
    });
    await expect(importFile(FILES.roadTrip, { into: await logWith({}) })).rejects.toThrow('invalid');
    expect(
      (await importFile(FILES.roadTrip, { into: await logWith({}), choices: { rates: { SEK: 'same' } } })).total,
    ).toBe(6750);
  });
});
