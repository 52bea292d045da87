import { checkReading } from '@/db/commands/checkReading';
import { correctReport, markRepaired, reportDraft, saveReport } from '@/db/commands/conditionReports';
import { cancelContract, deleteContract } from '@/db/commands/rentals';
import { settleContract } from '@/db/commands/rentalSettlement';
import { knownDamageOf } from '@/db/reads/rentals';
import { chargeLines } from '@/domain/rentals/charges';
import { damageKnownAt } from '@/domain/rentals/damage';
import { correctionsOf, rentalDistance, reportsAsSigned } from '@/domain/rentals/reports';

import { refusalOf } from '../support/oneCar';
import { aContract, aReading, aReport, aVehicle, km } from '../support/records';
import { RATES } from '../support/rentalRecords';
import { aDent, NO_FILES, rentedOut } from '../support/rentedOut';

const odometerOf = async (log) => (await log.rental()).vehicle.currentOdometer;

test('completing needs a return report, and a signed report is final', async () => {
  const log = await rentedOut();
  const checkout = await log.report('checkout', 1000, { signed: true });
  expect(await refusalOf(log.run(saveReport, { ...checkout, fuelLevel: 5 }, NO_FILES))).toEqual({
    code: 'reportSigned',
  });
  expect(await refusalOf(log.run(settleContract, log.contract.id))).toEqual({ code: 'returnReportMissing' });
  const back = aReport(log.contract, { phase: 'return', odometer: km(999) });
  expect(await refusalOf(log.run(saveReport, back, NO_FILES, { earlierThatDay: true }))).toMatchObject({
    code: 'odometerLow',
  });
  await log.report('return', 1500);
  expect(await refusalOf(log.run(settleContract, log.contract.id))).toBe('saved');
});

test('extra distance is never negative, and an empty allowance is unlimited', () => {
  const contract = aContract(aVehicle());
  const reports = [
    aReport(contract, { odometer: km(1000) }),
    aReport(contract, { phase: 'return', odometer: km(1650) }),
  ];
  expect(
    [km(500), km(700), null].map((allowance) => rentalDistance({ ...contract, allowance }, reports).extra),
  ).toEqual([km(150), 0, 0]);
});

test.each([false, true])('54,500 typed for 5,450 can be put right after completing (signed: %s)', async (signed) => {
  const log = await rentedOut({ ...RATES, allowance: km(400) });
  await log.report('checkout', 5000);
  const back = await log.report('return', 54_500, { signed });
  await log.run(settleContract, log.contract.id);
  const right = { ...back, odometer: km(5450) };
  await (signed ? log.run(correctReport, right, 'A typo') : log.run(saveReport, right, NO_FILES));

  expect(await odometerOf(log)).toBe(km(5450));
  const next = aReading(log.car, { date: '2025-06-09', odometer: km(5600) });
  expect(await refusalOf(log.run(checkReading, 'reading', next))).toBe('saved');
  expect(await log.totals()).toEqual({ paid: 21_250, late: 0, due: 0 });
});

test('a correction stands beside what was signed, and can be undone', async () => {
  const log = await rentedOut();
  const back = await log.report('return', 54_500, { signed: true });
  const undo = await log.run(correctReport, { ...back, odometer: km(5450) }, 'A typo');
  const { reports } = await log.rental();
  expect(reportsAsSigned(reports[0], reports)).toMatchObject([{ odometer: km(54_500) }]);
  expect(correctionsOf(reports[0])).toMatchObject([{ note: 'A typo', after: { odometer: km(5450) } }]);
  await log.run(undo);
  expect(await odometerOf(log)).toBe(km(54_500));
});

test.each(['2025-06-01', '2025-06-05'])(
  'a checkout of %s can follow a signed return, which stays as it was signed',
  async (date) => {
    const log = await rentedOut();
    await log.report('return', 1500, { signed: true });
    const checkout = await log.report('checkout', 1100, { date });
    await log.run(saveReport, { ...checkout, odometer: km(1000) }, NO_FILES);
    const { contract, reports } = await log.rental();
    expect(rentalDistance(contract, reports).driven).toBe(km(500));
    expect(reportsAsSigned(reports[1], reports)).toMatchObject([{ phase: 'return' }]);
  },
);

test('an unsigned checkout that a signed return counts from takes corrections only', async () => {
  const log = await rentedOut();
  const checkout = await log.report('checkout', 1000);
  await log.report('return', 1500, { signed: true });
  expect(await refusalOf(log.run(saveReport, checkout, NO_FILES))).toEqual({ code: 'reportSigned' });
  await log.run(correctReport, { ...checkout, odometer: km(900) }, '');
  const { reports } = await log.rental();
  expect(reportsAsSigned(reports[1], reports)[0].odometer).toBe(km(1000));
});

test('damage is carried on until it is marked repaired, and only what is new is charged', async () => {
  const log = await rentedOut();
  const next = await log.book({ start: '2025-06-07T10:00', end: '2025-06-09T10:00' });
  const zonesOf = (damage) => damage.map(({ zone }) => zone);
  const known = async () => zonesOf(await log.read(knownDamageOf, log.car.id));
  await log.report('checkout', 1000, { zones: [aDent('front'), aDent('roof')] });
  expect(damageKnownAt(await log.rental(), 'return')).toMatchObject([
    { zone: 'front', since: '2025-06-01' },
    { zone: 'roof' },
  ]);
  await log.report('return', 1100, { zones: [aDent('front'), aDent('rear'), aDent('roof', { note: 'A second one' })] });
  expect(zonesOf(chargeLines(await log.rental()))).toEqual(['rear', 'roof']);

  const undo = await log.run(markRepaired, log.car.id, 'rear');
  expect(zonesOf((await log.rental(next)).damageBefore)).toEqual(['front', 'roof']);
  expect(zonesOf(chargeLines(await log.rental()))).toEqual(['rear', 'roof']);
  await log.run(undo);
  await log.report('checkout', 1200, { of: next, zones: [aDent('front', { condition: 'ok' })] });
  expect(await known()).toEqual(['rear', 'roof']);

  // Release 1 calls every zone OK that wasn't looked at.
  await log.store({ report: [aReport(next, { phase: 'return', zones: [aDent('rear', { condition: 'ok' })] })] });
  expect(await known()).toEqual(['rear', 'roof']);
});

test("a deleted contract takes its reports' drafts along", async () => {
  const log = await rentedOut();
  const draft = reportDraft(aReport(log.contract));
  await log.run((tx) => draft.write(tx.db, { fuelLevel: '50' }));
  await log.run(cancelContract, log.contract.id);
  await log.run(deleteContract, log.contract.id);
  expect(await log.read(draft.read)).toBeNull();
});
