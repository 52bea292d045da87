import { readFileSync } from 'node:fs';

import { plusMonths } from '@/domain/measures/calendar';

import { twoCars } from '../support/garage';
import { aFill, aJob, aReminder, aVehicle, km } from '../support/records';
import { button, choose, expect, field, fillIn, openTab, openWith, shown, test } from './support/app';
import { aPhoto, attach, daysAgo, pickFromMenu, save, saveAndAnswer, today } from './support/steps';

test('a new electric car is picked from the list, offered reminders without oil, and charged in kWh', async ({
  page,
}) => {
  await page.goto('/');
  await button(page, 'Use on this device only').click();
  await button(page, 'Add vehicle').click();
  await choose(page, 'Pick from the list of makes', 'BYD');
  await fillIn(page, { Model: 'dol', Year: 1949, Plate: 'X'.repeat(16) });
  await button(page, 'Dolphin').click();
  await choose(page, 'Fuel type', 'Electricity');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText([/less than 1950/, /at most 15 characters/]);
  await fillIn(page, { Year: 2024, Plate: 'EV 1' });
  await save(page);

  await button(page, 'Set up reminders').click();
  await expect(shown(page, /typical, not the maker's/)).toBeVisible();
  await page.getByRole('switch', { name: 'Brakes' }).click();
  await fillIn(page.getByRole('group', { name: 'Inspection' }), { Every: 36 });
  await button(page, 'Add reminders').click();
  await expect(page.getByRole('alert')).toHaveText(/Fill this in/);
  await fillIn(page, { Odometer: 85_000 });
  await save(page, 'Add reminders');
  await openTab(page, 'Reminders');
  await expect(page.getByRole('group')).toHaveText([/Service.*In 20,000.km/, /Inspection.*In 36 months/, /Tires/]);
  await expect(shown(page, /^Notifications are off/)).toBeVisible();
  await pickFromMenu(page, 'Service', 'Snooze');
  await button(page, /^7 days/).click();
  await expect(shown(page, /snoozed until/)).toBeVisible();

  await openTab(page, 'Fuel');
  for (const Odometer of [85_100, 85_400]) {
    await button(page, 'Add charge').click();
    await fillIn(page, { Odometer, Energy: 48, 'Price per kWh': '0,30' });
    await save(page);
  }
  await expect(button(page, /48.00.kWh.*€14.40 16.0 kWh\/100 km/)).toBeVisible();
});

test('a recurring expense catches up, takes a new price, and is the same after a restart', async ({ page }) => {
  const car = aVehicle();
  await openWith(page, { vehicle: [car] }, { path: `/vehicle/${car.id}?tab=expenses` });
  await button(page, 'Add expense').click();
  await choose(page, 'Category', 'Insurance');
  await fillIn(page, { Amount: 50, Date: plusMonths(today, -2) });
  await choose(page, 'Repeats', 'Monthly');
  await save(page);
  await button(page, /^Insurance \d.*Monthly/)
    .nth(1)
    .click();
  await fillIn(page, { Amount: 56 });
  await saveAndAnswer(page, /Changed \(1\)/, 'Continue');
  await page.reload();
  await expect(button(page, /^Insurance \d.*Monthly/)).toHaveText([/€56.00/, /€56.00/, /€50.00/]);
  await expect(shown(page, '€54.00')).toBeVisible();

  await button(page, /^Insurance \d.*Monthly/)
    .nth(1)
    .click();
  await fillIn(page, { Amount: 58 });
  await page.getByRole('switch', { name: 'New price from this one on' }).uncheck();
  await save(page);
  await expect(button(page, /^Insurance \d.*Monthly/)).toHaveText([/€56.00/, /€58.00/, /€50.00/]);
});

test('a job keeps its invoices and makes the next reminder; a bad file is refused with the form intact', async ({
  page,
}) => {
  const car = aVehicle();
  await openWith(page, { vehicle: [car] }, { path: `/vehicle/${car.id}?tab=maintenance` });
  await button(page, 'Add maintenance').click();
  await fillIn(page, { Cost: 190, Odometer: 5000, Garage: 'Corner garage' });
  const pdf = (buffer) => ({ name: 'bill.pdf', mimeType: 'application/pdf', buffer: Buffer.from(buffer) });
  const add = async (source, file) => {
    await button(page, 'Add an invoice photo or PDF').click();
    await attach(page, source, file);
  };
  for (const [source, file, message] of [
    ['Choose a PDF', pdf('plain text'), /type of file/],
    ['Choose a PDF', pdf(Buffer.alloc(15 * 1024 * 1024 + 1)), /larger than 15 MB/],
    ['Choose a photo', { name: 'torn.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('torn') }, /can't be read/],
  ]) {
    await add(source, file);
    await expect(page.getByRole('alert')).toHaveText(message);
  }
  await add('Choose a PDF', pdf('%PDF-1.4 invoice'));
  await add('Choose a photo', await aPhoto(page));
  await expect(button(page, 'Open invoice.png')).toBeVisible();
  await page.getByRole('switch', { name: 'Create next reminder' }).click();
  await save(page);

  await page.reload();
  await button(page, /^Service .*Corner garage · 2 files €190.00/).click();
  await button(page, 'Open invoice.png').click();
  await expect
    .poll(() => page.getByRole('img', { name: 'invoice.png' }).evaluate((image) => image.naturalWidth))
    .toBe(390);
  await button(page, 'Back').click();
  await button(page, 'Open bill.pdf').click();
  const download = page.waitForEvent('download', (file) => file.suggestedFilename() === 'bill.pdf');
  await button(page, 'Share').click();
  expect(readFileSync(await (await download).path(), 'utf8')).toBe('%PDF-1.4 invoice');
  await page.goto('/reminders');
  await button(page, /^Service/).click();
  await expect(shown(page, /At 25,000.km/)).toBeVisible();
});

test("a vehicle's records are searched and filtered; archiving and deleting say what they do", async ({ page }) => {
  const records = twoCars();
  await openWith(page, records, { path: '/vehicles' });
  await button(page, /^Renault Clio/).click();
  await button(page, 'Search').click();
  await page.getByRole('searchbox').fill('SUPER');
  await expect(button(page, /^\d+ .* Supermarket/)).toHaveCount(7);
  await expect(button(page, /Ring road/)).toHaveCount(0);
  await page.getByRole('searchbox').fill('');
  await choose(page, 'Filter', 'Partial');
  await expect(button(page, /^\d+ \w+ · /)).toHaveText([/20.00/]);
  await openTab(page, 'Maintenance');
  await page.getByRole('searchbox').fill('brak');
  await expect(button(page, /^Brakes/)).toBeVisible();
  await openTab(page, 'Fuel');
  await button(page, 'Close search').click();

  await pickFromMenu(page, 'Clio', 'Archive');
  await button(page.getByRole('dialog'), 'Archive').click();
  await expect(button(page, 'Add fuel')).toBeHidden();
  await button(page, 'Un-archive').click();
  await expect(page.getByRole('dialog')).toContainText('Insurance · Monthly · €50.00');
  await button(page, 'Resume').click();
  await expect(button(page, 'Add fuel')).toBeVisible();
  await pickFromMenu(page, 'Clio', 'Delete vehicle');
  await expect(page.getByRole('dialog')).toContainText(
    /Fill-ups: 14\s+Maintenance jobs: 1\s+Expenses: 6\s+Reminders: 3/,
  );
  await button(page.getByRole('dialog'), 'Delete').click();
  await expect(shown(page, 'Free plan: 1 of 2 used')).toBeVisible();
});

test('a long tank asks whether a fill-up was missed, and a reading out of order leads to its entry', async ({
  page,
}) => {
  const car = aVehicle();
  const fill = [1000, 150_000, 1500, 2000, 2500, 3000, 4000].map((odometer, index) =>
    aFill(car, { odometer: km(odometer), date: daysAgo(20 - index) }),
  );
  await openWith(page, { vehicle: [car], fill }, { path: `/vehicle/${car.id}` });
  await button(page, 'I missed one').click();
  await expect(button(page, /4,000.km · New start/)).toBeVisible();
  await button(page, 'Review').click();
  await button(page.getByRole('dialog'), /^150,000/).click();
  await fillIn(page, { Odometer: 1250 });
  await save(page);
  await expect(button(page, 'Review')).toBeHidden();
});

test('the sample vehicle is marked, and units and currency change the display only', async ({ page }) => {
  await page.goto('/');
  await button(page, 'Use on this device only').click();
  await button(page, 'Try a sample vehicle').dblclick();
  await expect(shown(page, /^This is a sample/)).toBeVisible();
  await page.goto('/settings');
  await choose(page, 'Volume', 'US gallons');
  await choose(page, 'Consumption', 'km/L');
  await choose(page, 'Currency', 'AUD');
  await expect(page.getByRole('dialog')).toContainText('Nothing is converted');
  await button(page, 'Change currency').click();
  await expect(button(page, 'Currency AUD')).toBeVisible();
  await page.goto('/vehicles');
  await expect(shown(page, 'Free plan: 1 of 2 used')).toBeVisible();
  await button(page, /^Sample car Sample/).click();
  await button(page, /10.408.gal .*A\$70.53 15.41 km\/L/)
    .first()
    .click();
  await expect(field(page, 'Price per gallon')).toBeVisible();
});

test('only recent work completes a due reminder by default, and a deleted reminder closes its screen', async ({
  page,
}) => {
  const car = aVehicle();
  await openWith(page, { vehicle: [car], reminder: [aReminder(car, { type: 'service', dueDate: today })] });
  await button(page, 'Maintenance').click();
  const offer = page.getByRole('switch', { name: /^Complete the reminder/ });
  await expect(offer).toBeChecked();
  await fillIn(page, { Date: '2022-05-01' });
  await expect(offer).not.toBeChecked();
  await save(page);
  await button(page, /^Service Today/).click();
  await pickFromMenu(page, 'Service', 'Delete');
  await expect(button(page, 'Set up reminders')).toBeVisible();
});

test('new reminders count from the work that is logged, and stop with the vehicle', async ({ page }) => {
  const [car, van] = [aVehicle(), aVehicle({ name: 'Kangoo', initialOdometer: km(5000) })];
  const records = {
    vehicle: [car, van],
    job: [
      aJob(car, { date: daysAgo(200), odometer: km(84_600) }),
      aJob(car, { type: 'brakes', date: daysAgo(100), odometer: km(88_000) }),
    ],
    fill: [aFill(car, { date: daysAgo(1), odometer: km(91_600) })],
  };
  await openWith(page, records, { path: `/reminder/form?vehicleId=${car.id}` });
  const startsFrom = async (scope, date, odometer) => {
    await expect(field(scope, 'Last done on')).toHaveValue(date);
    await expect(field(scope, 'Last done at')).toHaveValue(odometer);
  };
  await startsFrom(page, daysAgo(200), '84600');
  await choose(page, 'Type', 'Brakes');
  await startsFrom(page, daysAgo(100), '88000');
  await choose(page, 'Vehicle', 'Kangoo');
  await startsFrom(page, daysAgo(0), '5000');

  page.on('dialog', (leaving) => leaving.accept());
  await page.goto(`/vehicle/${car.id}?tab=reminders`);
  await button(page, 'Set up reminders').first().click();
  await startsFrom(page.getByRole('group', { name: 'Service' }), daysAgo(200), '84600');
  await save(page, 'Add reminders');
  await expect(page.getByRole('group', { name: 'Brakes' })).toContainText(/In 2[01] months/);

  await pickFromMenu(page, 'Clio', 'Archive');
  await button(page.getByRole('dialog'), 'Archive').click();
  await expect(page.getByRole('group', { name: 'Brakes' })).toContainText(/30,000.km or 24 months.*Stopped/);
});
