import { plusMonths } from '@/domain/measures/calendar';

import { aFill, aReminder, aVehicle, km } from '../support/records';
import { button, choose, expect, field, fillIn, openTab, openWith, shown, test } from './support/app';
import { daysAgo, notified, pickFromMenu, recordNotifications, save, startWithVehicle, today } from './support/steps';

const car = aVehicle();
const withFullTankAt = (odometer, date = daysAgo(40)) => ({
  vehicle: [car],
  fill: [aFill(car, { odometer: km(odometer), date, station: 'Ring road' })],
});

test('acceptance check 2: Consumption', async ({ page }) => {
  await startWithVehicle(page, { Make: 'Renault', Model: 'Clio', Odometer: 10_000 });
  for (const [Odometer, price] of [
    ['10,000', '50'],
    ['10,500', '72,40'],
  ]) {
    await button(page, 'Add fuel').click();
    await fillIn(page, { Odometer, Volume: 40, 'Total price': price });
    await save(page);
  }
  await page.reload();
  await expect(button(page, /^\d+ \w+ · 40.00.L 10,500.km €72.40 8.0 L\/100 km/)).toBeVisible();
  await expect(button(page, /^\d+ \w+ · 40.00.L 10,000.km/)).toBeVisible();
  await expect(button(page, '€50.00. Why is there no consumption?')).toHaveText('€50.00—');
  await openTab(page, 'Expenses');
  await expect(button(page, /^Fuel .* €72.40/)).toBeVisible();
});

test('acceptance check 3: Odometer check', async ({ page }) => {
  await openWith(page, withFullTankAt(12_000));
  await button(page, 'Fuel').click();
  await fillIn(page, { Odometer: 11_900, Volume: 40, 'Total price': 71 });
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText(/Odometer lower than last reading \(12,000.km on/);
  await expect(field(page, 'Odometer')).toBeFocused();
  await expect(field(page, 'Volume')).toHaveValue('40');

  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await expect(shown(page, '€0.00')).toBeVisible();
});

test('acceptance check 4: Km reminder', async ({ page }) => {
  await recordNotifications(page);
  await openWith(page, { vehicle: [{ ...car, initialOdometer: km(20_000) }] }, { path: '/reminders' });
  await button(page, 'Add reminder').click();
  await choose(page, 'Type', 'Oil change');
  await fillIn(page, { Every: '', 'Or every': '10,000', 'Last done at': '20,000', 'Distance of notice': 500 });
  await save(page);
  await expect(shown(page, 'Upcoming')).toBeVisible();

  await openTab(page, 'Home');
  await button(page, /^Update odometer/).click();
  await fillIn(page, { Odometer: 29_600 });
  await save(page);
  await expect(button(page, /^Oil change In 400.km.* Due$/)).toBeVisible();
  await expect.poll(() => notified(page)).toEqual([expect.stringMatching(/^Oil change · Clio: In 400.km/)]);
  await page.evaluate(() => window.notified[0].onclick());
  await expect(page).toHaveURL(/\/reminder\//);
});

test('acceptance check 5: Mark done', async ({ page }) => {
  await openWith(
    page,
    {
      vehicle: [car],
      reminder: [aReminder(car, { type: 'inspection', intervalMonths: 24, date: plusMonths(today, -25) })],
    },
    { path: '/reminders' },
  );
  await button(page, 'Mark done').click();
  await button(page, 'Back').click();
  await expect(shown(page, 'Overdue')).toBeVisible();

  await button(page, 'Mark done').click();
  await expect(button(page, 'Type, Inspection')).toBeVisible();
  await fillIn(page, { Cost: 80 });
  await save(page);
  await expect(page.getByRole('group', { name: 'Inspection' })).toHaveText([/In 24 months/]);
  await expect(shown(page, 'Upcoming')).toBeVisible();
  await page.goto(`/vehicle/${car.id}?tab=maintenance`);
  await expect(button(page, /^Inspection .*€80.00/)).toBeVisible();
});

test('acceptance check 6: Category totals', async ({ page }) => {
  await openWith(page, { vehicle: [car] });
  for (const [category, Amount] of [
    ['Insurance', 50],
    ['Tax', 30],
  ]) {
    await button(page, 'Expense').click();
    await choose(page, 'Category', category);
    await fillIn(page, { Amount });
    await save(page);
  }
  await openTab(page, 'Statistics');
  await expect(button(page, 'Insurance €50.00')).toBeVisible();
  await expect(page.getByRole('img', { name: /€80.00$/ }).locator('.font-strong')).toHaveText('80');
  await button(page, 'Tax €30.00').click();
  await expect(button(page, /^Tax .*Clio €30.00/)).toBeVisible();
});

test('a fill-up takes two taps and three numbers, and shows its consumption first', async ({ page }) => {
  await openWith(page, withFullTankAt(10_000));
  await button(page, 'Fuel').click();
  await expect(field(page, 'Odometer')).toBeFocused();
  await page.keyboard.type('10500\n40\n72.40');
  await expect(shown(page, '8.0 L/100 km')).toBeVisible();
  await expect(field(page, 'Price per litre')).toHaveAttribute('placeholder', '1.81');
  await button(page, 'Ring road').click();
  await button(page, 'Save').dblclick();
  await expect(button(page, /^Fuel \d\d\/\d\d\/\d\d · 40.00.L · Ring road €72.40/)).toHaveCount(1);
});

test('invalid input is explained under its field, and a lower reading can be earlier that day', async ({ page }) => {
  await openWith(page, withFullTankAt(10_000, today), { path: '/fuel' });
  await fillIn(page, { Odometer: '9900', Volume: '4o' });
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText([/can't be read as a number/, /Enter the price/]);
  await fillIn(page, { Volume: 30 });
  await page.getByRole('radio', { name: 'Free' }).click();
  await button(page, 'Save').click();
  await button(page, 'It was earlier that day').click();
  await expect(shown(page, '40.0 L/100 km')).toBeVisible();
});

test('a linked expense is edited, deleted and brought back through its fill-up', async ({ page }) => {
  await openWith(page, withFullTankAt(10_000, today));
  await pickFromMenu(page, 'Fuel', 'Edit');
  await expect(field(page, 'Volume')).toHaveValue('40');
  await fillIn(page, { 'Total price': '', 'Price per litre': '2,179' });
  await save(page);
  await expect(button(page, /^Fuel .*€87.16/)).toBeVisible();
  await pickFromMenu(page, 'Fuel', 'Delete');
  await expect(shown(page, '€0.00')).toBeVisible();
  await button(page, 'Undo').click();
  await button(page, /^Fuel .*€87.16/).click();
  await expect(field(page, 'Price per litre')).toHaveValue('2.179');
});
