import { atHour } from '@/domain/measures/calendar';

import { openTestLog } from '../support/logbook';
import { budgetedYear, FINANCED_PURCHASE, threeYearsOfCosts } from '../support/planningRecords';
import { aJob, anExpense, aReminder, aSeries, aVehicle, premium, storeRecords } from '../support/records';
import { button, choose, expect, fillIn, installDatabase, shown, test } from './support/app';
import { pickFromMenu, save, saveAndAnswer } from './support/steps';

const TODAY = '2027-10-01';

async function openOnFixedDay(page, records, path) {
  const { log, database } = await openTestLog({ today: TODAY });
  await storeRecords(log, records);
  await page.clock.install({ time: atHour(TODAY) });
  await installDatabase(page, database.serialize());
  await page.goto(path);
}

test('a budget is set, shown against the forecast, changed, deleted and put back', async ({ page }) => {
  const car = aVehicle();
  await openOnFixedDay(page, { vehicle: [car], ...budgetedYear(car), budget: [] }, '/statistics');
  await button(page, /^Set a budget/).click();
  await fillIn(page, { 'Yearly budget': '4,000' });
  await save(page);
  await expect(shown(page, '€2,900.00')).toBeVisible();
  await expect(shown(page, 'Heading for €3,585: €415 under your budget of €4,000')).toBeVisible();
  await expect(button(page, 'Recurring Insurance, 3 × €50.00 €150')).toBeVisible();
  await expect(button(page, 'Planned work Inspection, 20 Nov · as last time €80')).toBeVisible();

  const chart = page.getByRole('img', { name: /^Costs/ });
  await chart.click({ position: { x: (await chart.boundingBox()).width - 10, y: 80 } });
  await expect(shown(page, 'Dec 2027 · €205 expected')).toBeVisible();
  await button(page, 'Running costs €5.00 a day over the last year €455').click();
  await expect(page.getByRole('dialog')).toContainText('€1,825.00 in 365 days is €5.00 a day, with 91 days left');
  await button(page, 'Close').click();

  await button(page, /^Change the budget/).click();
  await fillIn(page, { 'Yearly budget': 3000 });
  await save(page);
  await expect(shown(page, '€585 over')).toBeVisible();
  await button(page, /^Change the budget/).click();
  await button(page, 'Delete').click();
  await expect(shown(page, 'Heading for €3,585')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(shown(page, '€585 over')).toBeVisible();
});

test('a negative month hangs below the zero line, and chosen days narrow the total', async ({ page }) => {
  const car = aVehicle();
  const expense = [
    anExpense(car, { date: '2027-09-10', amount: 10_000 }),
    anExpense(car, { date: TODAY, amount: -5000 }),
  ];
  await openOnFixedDay(page, { vehicle: [car], expense }, '/statistics');
  const chart = page.getByRole('img', { name: /October 2027: -€50.00$/ });
  const [up, down] = [await chart.locator('.rounded-t').boundingBox(), await chart.locator('.rounded-b').boundingBox()];
  expect(down.y).toBeCloseTo(up.y + up.height, 0);
  expect(down.height).toBeCloseTo(up.height / 2, 0);
  await expect(button(page, 'Insurance -€50.00')).toBeVisible();

  await button(page, 'Choose dates').click();
  await fillIn(page, { From: '2027-09-10', To: '2027-09-09' });
  await expect(page.getByRole('alert')).toContainText('The end must be after the start');
  await fillIn(page, { To: '2027-09-10' });
  await button(page, 'Insurance €100.00').click();
  await expect(button(page, /^Options for/)).toHaveCount(1);
});

test('the monthly report is free on screen, and Premium adds the distance and the PDF', async ({ page }) => {
  const car = aVehicle();
  await openOnFixedDay(page, { vehicle: [car], ...budgetedYear(car) }, '/statistics');
  await button(page, /^Monthly report/).click();
  await expect(shown(page, 'Against September 2027')).toBeVisible();
  await button(page, 'Previous period').click();
  await expect(shown(page, 'From €50.00 to €415.00')).toBeVisible();
  await expect(button(page, 'Distance and consumption With Premium')).toBeVisible();

  await button(page, 'Export PDF report').click();
  await button(page, 'Get Premium').click();
  await expect(page.frameLocator('iframe').locator('body')).toContainText(
    /Total€415.00.*Against August 2027.*6.67 L\/100 km600.km/s,
  );
});

test('a vehicle is sold, shows what it cost to own, and is taken back', async ({ page }) => {
  const car = aVehicle({ ...FINANCED_PURCHASE, purchasePrice: 180_000 });
  const van = aVehicle({ name: 'Van', addedOn: '2027-06-01' });
  const records = { vehicle: [car, van], ...threeYearsOfCosts(car), entitlement: [premium()] };
  records.job.push(aJob(car, { date: '2027-04-02', odometer: null, cost: 0 }));
  await openOnFixedDay(page, records, `/vehicle/${car.id}`);
  await pickFromMenu(page, 'Clio', 'Sell');
  await fillIn(page, { Date: '2027-03-01', 'Sale price': '1,100', Odometer: 1000 });
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('Odometer lower than last reading');
  await fillIn(page, { Odometer: 100_000 });
  await saveAndAnswer(page, /Maintenance after the sale \(1\).*Removed \(8\)/s, 'Continue');
  await button(page, 'Correct the sale').click();
  await fillIn(page, { 'Sale price': '11,000', 'Purchase price': '18,000' });
  await save(page);

  await pickFromMenu(page, 'Clio', 'Cost of ownership');
  for (const text of ['€466.67', /^€0.28 a km over 60,000.km$/, '€16,800'])
    await expect(shown(page, text)).toBeVisible();
  await expect(button(page, 'Finance Paid beyond the €10,000 borrowed €800 5%')).toBeVisible();
  await button(page, 'Vehicles side by side').click();
  await expect(page.getByRole('group', { name: 'Clio' })).toContainText('€466.67');
  await button(page.getByRole('group', { name: 'Van' }), 'Loss in value —').click();
  await expect(page.getByRole('dialog')).toContainText('needs a purchase date and price');

  await page.goto('/statistics');
  const withArchived = page.getByRole('switch', { name: /^Include archived vehicles/ });
  await expect(withArchived).not.toBeChecked();
  await page.goto('/statistics?kind=year');
  await expect(shown(page, '€900.00')).toBeVisible();
  await withArchived.click();
  await expect(shown(page, '€0.00')).toBeVisible();

  await page.goto(`/vehicle/${car.id}`);
  await button(page, 'Take back the sale').click();
  await expect(page.getByRole('dialog')).toContainText('Added (8)');
  await button(page.getByRole('dialog'), 'Take back the sale').click();
  await expect(button(page, 'Add fuel')).toBeVisible();
  // The two logs differ in length, so their joint rate names no days.
  await page.goto('/statistics?kind=year');
  await expect(button(page, /^Running costs €[\d.]+ a day €/)).toBeVisible();
});

test('Home shows what is overdue on any vehicle, a large payment, and all vehicles on request', async ({ page }) => {
  const cars = Array.from({ length: 12 }, (_, index) => aVehicle({ name: `Car ${index + 10}`, plate: '' }));
  const yearly = { repeat: 'yearly', startDate: '2026-10-15' };
  const records = {
    vehicle: cars,
    reminder: cars
      .slice(1, 5)
      .map((car) => aReminder(car, { type: 'inspection', date: '2025-09-01', intervalMonths: 24 })),
    series: [64_000, 500].map((amount) => aSeries(cars[5], { ...yearly, prices: [{ fromPeriod: 0, amount }] })),
  };
  await openOnFixedDay(page, records, '/');
  await expect(button(page, /^Inspection Car 1\d .*Overdue$/)).toHaveCount(3);
  await expect(button(page, '1 more is overdue')).toBeVisible();
  await expect(button(page, /In 14 days/)).toHaveText([/Car 15.*€640.00$/]);

  await choose(page, 'Active vehicle', 'All vehicles');
  await expect(button(page, /^Insurance 15\/10\/26 · Car 15/)).toHaveCount(2);
  await page.reload();
  await button(page, 'Fuel').click();
  await fillIn(page, { Odometer: 500, Volume: 40, 'Total price': 70 });
  await save(page);
  await expect(button(page, /^Fuel 01\/10\/27 · Car 10/)).toBeVisible();
});
