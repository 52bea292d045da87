import { readFileSync } from 'node:fs';

import { PDFDocument } from '@cantoo/pdf-lib';

import { invoicePdf } from '../support/invoices';
import { aVisit } from '../support/maintenanceRecords';
import { aReading, aReminder, aSeries, aVehicle, km, premium } from '../support/records';
import { button, choose, expect, field, fillIn, openWith, shown, test } from './support/app';
import { aPhoto, attach, daysAgo, save, today } from './support/steps';

const car = aVehicle({ initialOdometer: km(20_000), vin: 'VF1TEST0000000001' });
const group = (page, name) => page.getByRole('group', { name, exact: true });
const toggle = (page, name) => page.getByRole('switch', { name });
const overdue = (type, fields = {}) => aReminder(car, { type, date: daysAgo(400), intervalMonths: 12, ...fields });
const MAINTENANCE = `/vehicle/${car.id}?tab=maintenance`;

test('one visit clears several reminders, counts once, and can be corrected', async ({ page }) => {
  await openWith(page, { vehicle: [car], reminder: [overdue('service'), overdue('oil')] }, { path: '/reminders' });
  await button(group(page, 'Service'), 'Mark done').click();
  await button(page, 'Also done: Oil change').click();
  await button(page, /^Service Completes/).click();
  await fillIn(page, { Price: 240 });
  await button(page, /^Oil change Completes/).click();
  await fillIn(page, { Price: '92,4x' });
  await button(page, 'Add work').click();
  await button(page.getByRole('dialog'), 'Brakes').click();
  await fillIn(group(page, 'Brakes'), { Price: 280, Title: 'front pads' });
  await toggle(page, 'Create next reminder').click();
  await button(page, 'Save').click();
  await expect(group(page, 'Oil change')).toContainText("This can't be read as a number");
  await fillIn(page, { Price: '92,40' });
  await expect(field(page, 'Cost')).toHaveAttribute('placeholder', '612.40');
  await save(page);
  await expect(button(page, 'Mark done')).toHaveCount(3);
  await expect(shown(page, 'Overdue')).toBeHidden();

  await page.goto(MAINTENANCE);
  await button(page, /^Service, Oil change, front pads.*€612\.40/).click();
  await button(page, /^Oil change Completes/).click();
  await button(page, 'Remove').click();
  await save(page);
  await expect(button(page, /^Service, front pads.*€520\.00/)).toBeVisible();
  await button(page, 'Add maintenance').click();
  await choose(page, 'Type', 'Repair');
  await fillIn(page, { Cost: 0 });
  await save(page);
  await expect(button(page, /^Repair.*€0\.00/)).toBeVisible();
  await button(page, 'Search').click();
  await page.keyboard.type('brake pads');
  await expect(shown(page, 'Brakes · front pads')).toBeVisible();
  await expect(shown(page, 'Driven since')).toBeVisible();
  await page.goto('/reminders');
  await expect(group(page, 'Oil change')).toContainText('ago');
});

test('the odometer follows an earlier date, in Mark done and in "Last done on"', async ({ page }) => {
  const reading = [
    aReading(car, { date: daysAgo(70), odometer: km(27_000) }),
    aReading(car, { date: today, odometer: km(30_000) }),
  ];
  const reminder = [overdue('oil', { odometer: km(20_000), intervalDistance: km(10_000) })];
  await openWith(page, { vehicle: [car], reading, reminder }, { path: `/reminder/${reminder[0].id}` });
  await button(page, 'Mark done').click();
  await expect(field(page, 'Odometer')).toHaveValue('30000');
  await fillIn(page, { Date: daysAgo(60) });
  await expect(field(page, 'Odometer')).toHaveValue('');
  await save(page);
  await expect(shown(page, /At 37,000.km/)).toBeVisible();

  await page.goto('/reminder/form');
  await expect(field(page, 'Last done at')).toHaveValue('30000');
  await fillIn(page, { 'Last done on': daysAgo(60) });
  await expect(field(page, 'Last done at')).toHaveValue('27000');
});

test('Mark done beside a monthly insurance asks which payment it was', async ({ page }) => {
  const records = {
    vehicle: [car],
    series: [aSeries(car, { startDate: daysAgo(100) })],
    reminder: [overdue('insurance', { title: 'Breakdown cover' })],
  };
  await openWith(page, records, { path: '/reminders' });
  await button(page, 'Mark done').click();
  await expect(button(page, /^€50\.00, logged on/).first()).toBeVisible();
  await button(page, 'Enter another payment').click();
  await fillIn(page, { Amount: 85 });
  await save(page);
  await button(page, 'History').click();
  await expect(button(page, /^Breakdown cover.*€85\.00/)).toBeVisible();
});

test('a paper opens offline, and its reminder leads to the renewal', async ({ page, context }) => {
  await openWith(page, { vehicle: [car] }, { path: MAINTENANCE });
  await button(page, 'Papers').click();
  await expect(shown(page, car.vin)).toBeVisible();
  await button(page, 'Add paper').click();
  await choose(page, 'Type', 'Insurance papers');
  await fillIn(page, { Number: 'P-1', 'Expires on': daysAgo(-3) });
  await button(page, 'Add a photo or PDF').click();
  await attach(page, 'Choose a photo', await aPhoto(page));
  await button(page, /^Open /).waitFor();
  await save(page);
  await context.route(/\/(attachments|sync)\//, (route) => route.abort());
  await button(page, /^Open /).click();
  await expect(button(page, 'Share')).toBeVisible();

  await page.goto('/reminders');
  await button(group(page, 'Insurance papers'), 'Mark done').click();
  await fillIn(page, { Number: 'P-2', 'Expires on': daysAgo(-368) });
  await save(page);
  await expect(group(page, 'Insurance papers')).toContainText('In 12 months');
  await page.goto('/papers');
  await expect(page.getByRole('main')).toContainText(/P-2.*Earlier papers.*P-1/s);
});

test('a tire swap is a piece of work, and each set shows its distance', async ({ page }) => {
  await openWith(page, { vehicle: [car] }, { path: MAINTENANCE });
  await button(page, 'Tires').click();
  await button(page, 'Add tire set').click();
  await toggle(page, 'Already put on').click();
  await save(page);
  await button(page, 'Add tire set').click();
  await choose(page, 'Season', 'Winter tires');
  await save(page);
  await button(group(page, 'Winter tires'), 'Put on').click();
  await fillIn(page, { Odometer: 28_000 });
  await save(page);
  await expect(group(page, 'Summer tires')).toContainText(/8,000.km/);
  await expect(group(page, 'Winter tires')).toContainText('On the car');
  await button(page, 'Remind me').click();
  await expect(button(page, /^Seasonal tire swap/)).toBeVisible();
});

test('the service history is one PDF with the invoices, and names the one that is locked', async ({ page }) => {
  const visit = aVisit(car, [{ type: 'repair', title: '<b>Łódź</b>' }], { date: today });
  await openWith(page, { vehicle: [car], job: [visit], entitlement: [premium()] }, { path: MAINTENANCE });
  await button(page, /^Repair/).click();
  const pdf = async (name, ...content) => ({ name, mimeType: 'application/pdf', buffer: await invoicePdf(...content) });
  const files = [await pdf('two.pdf', 2), await pdf('locked.pdf', 1, { userPassword: 'x' }), await aPhoto(page)];
  for (const [index, file] of files.entries()) {
    await button(page, 'Add an invoice photo or PDF').click();
    await attach(page, index < 2 ? 'Choose a PDF' : 'Choose a photo', file);
    await expect(button(page, /^Open /)).toHaveCount(index + 1);
  }
  await save(page);

  await button(page, 'Service history').click();
  const download = page.waitForEvent('download');
  await button(page, 'Create PDF').click();
  expect((await PDFDocument.load(readFileSync(await (await download).path()))).getPageCount()).toBe(1 + 2 + 1);
  await expect(shown(page, /couldn't be appended.*Invoice 2.*locked\.pdf/s)).toBeVisible();
});

test('reminders are copied to other cars, show their plates, and six fit on a screen', async ({ page }) => {
  const vehicle = [car, ...['EF-456-GH', 'JK-789-LM'].map((plate) => aVehicle({ plate }))];
  const reminder = [overdue('inspection'), overdue('oil', { date: daysAgo(360) })];
  await openWith(page, { vehicle, reminder }, { path: '/reminders' });
  await button(page, 'Copy to other vehicles').click();
  await save(page, 'Copy reminders');
  await expect(button(page, 'Mark done')).toHaveCount(6);
  await expect(button(page, 'Mark done').last()).toBeInViewport({ ratio: 1 });
  await expect(group(page, 'Inspection').filter({ hasText: 'JK-789-LM' })).toContainText('In 12 months');
});
