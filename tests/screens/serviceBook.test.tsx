import { PDFDocument } from '@cantoo/pdf-lib';
import { printToFileAsync } from 'expo-print';

import { dayOf, plusDays } from '@/domain/measures/calendar';
import { historyPdf } from '@/features/maintenance/documents/historyPdf';
import { reminderAlerts } from '@/features/reminders/deferred';
import { currentProfile, readLog } from '@/store/profile/currentProfile';
import { eraseProfile, startApp, startProfile } from '@/store/profile/profileLifecycle';
import { currentFormat } from '@/store/selectors';

import { aVisit } from '../support/maintenanceRecords';
import { aContract, anExpense, aReminder, aVehicle, km, premium, storeRecords } from '../support/records';
import { cachedFile } from './support/fileSystemModule';

const today = dayOf(Date.now());
const car = aVehicle({ initialOdometer: km(29_600), vin: 'VF1TEST0000000001' });

async function startWith(records) {
  await startApp();
  await startProfile();
  await storeRecords(await currentProfile().logbook, records);
}
afterEach(() => eraseProfile());

test('the alert at the end of a snooze opens with the distance that is due', async () => {
  const reminder = aReminder(car, {
    date: today,
    odometer: km(20_000),
    intervalMonths: 12,
    intervalDistance: km(10_000),
    snoozedUntil: plusDays(today, 3),
  });
  await startWith({ vehicle: [car], reminder: [reminder] });
  const alerts = await readLog((db) => reminderAlerts(db, { format: currentFormat(), hour: 9, now: Date.now() }));
  expect(alerts.find(({ cause }) => cause === 'snooze').words().body).toMatch(/^In 400.km/);
});

test('the service history needs Premium', async () => {
  await startWith({ vehicle: [car] });
  await expect(historyPdf(car.id, {})).rejects.toMatchObject({ reason: { code: 'premium' } });
});

test('the service history holds the visits as text, prices by choice, and no other spending or renter', async () => {
  const job = aVisit(car, [{ type: 'repair', title: '<i>Exhaust</i>', cost: 12_345 }], {
    cost: 12_345,
    note: 'Private',
  });
  await startWith({
    vehicle: [car],
    job: [job],
    expense: [anExpense(car, { amount: 77_777 })],
    contract: [aContract(car)],
    entitlement: [premium()],
  });
  const printed = await PDFDocument.create();
  printed.addPage();
  printToFileAsync.mockImplementation(async () => ({ uri: cachedFile('printed.pdf', await printed.save()) }));
  async function pageWith(choices) {
    await historyPdf(car.id, choices);
    return printToFileAsync.mock.lastCall[0].html;
  }

  const whole = await pageWith({ withPrices: true, withNotes: true });
  expect(whole).toMatch(/VF1TEST0000000001.*&#60;i&#62;Exhaust.*€123\.45.*Private/s);
  expect(whole).not.toMatch(/777\.77|First renter/);
  expect(await pageWith({})).not.toMatch(/€|Private/);
});
