import { firstDayOf, monthOf, plusDays, plusMonths } from '@/domain/measures/calendar';

import { apiAt, envelope, rewritten } from '../support/api';
import { aFill, aReading, aSeries, aVehicle, km } from '../support/records';
import { signIn } from './support/account';
import { button, choose, expect, field, fillIn, openWith, shown, test } from './support/app';
import { daysAgo, save, saveAndAnswer, today } from './support/steps';

const fuelTab = (car) => ({ path: `/vehicle/${car.id}` });
const row = (page, text) => button(page, new RegExp(`^\\d+ \\S+ · ${text}`));

test('correcting the volume changes what was worked out, and never a typed total', async ({ page }) => {
  const car = aVehicle();
  await openWith(page, { vehicle: [car] }, fuelTab(car));
  for (const [Odometer, typed, total] of [
    [1000, { 'Total price': '70.00' }, '€70.00'],
    [1500, {}, '€77.00'],
  ]) {
    await button(page, 'Add fuel').click();
    await fillIn(page, { Odometer, Volume: 40, ...typed, 'Price per litre': 1.75 });
    await save(page);
    await row(page, '40.00').click();
    await expect(field(page, 'Price per litre')).toHaveValue('1.75');
    await fillIn(page, { Volume: 44 });
    await save(page);
    await expect(button(page, new RegExp(total))).toBeVisible();
  }
});

test("picking a charge's own vehicle again changes nothing, and another without that fuel asks", async ({ page }) => {
  const hybrid = aVehicle({ secondFuel: 'electricity' });
  const charge = aFill(hybrid, { fuel: 'electricity', quantity: 11_000, total: 330 });
  await openWith(page, { vehicle: [hybrid, aVehicle({ name: 'Kangoo' })], fill: [charge] }, fuelTab(hybrid));
  await row(page, '11.00.kWh').click();
  await choose(page, 'Vehicle', 'Clio');
  await fillIn(page, { Energy: 29.6291 });
  await save(page);
  await row(page, '29.629.kWh').click();
  await choose(page, 'Vehicle', 'Kangoo');
  await saveAndAnswer(page, 'Electricity is not one of its fuels', 'Save');
  await expect(row(page, '29.629.kWh')).toBeHidden();
});

test("an error follows the input, and leads to a typo in the vehicle's own odometer", async ({ page }) => {
  const car = aVehicle({ initialOdometer: km(52_500), addedOn: daysAgo(1) });
  await openWith(page, { vehicle: [car] }, fuelTab(car));
  await button(page, 'Add fuel').click();
  for (const [retyped, hint] of [
    [53_000, 'Last: 52,500'],
    [530_000, 'Is it right'],
  ]) {
    await fillIn(page, { Odometer: 52_000, Volume: 40, 'Total price': 70 });
    await button(page, 'Save').click();
    await expect(page.getByRole('alert')).toContainText('Odometer lower than last reading');
    await fillIn(page, { Odometer: retyped });
    await expect(page.getByRole('alert')).toBeHidden();
    await expect(shown(page, new RegExp(hint))).toBeVisible();
  }

  await fillIn(page, { Odometer: 52_000 });
  await button(page, 'Save').click();
  await button(page, /^Correct 52,500/).click();
  await expect(page.getByRole('heading', { name: 'Edit vehicle' })).toBeVisible();
  await fillIn(page, { Odometer: 51_500, 'Odometer at purchase': 60_000 });
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText(/more than the odometer shows today/);
  await fillIn(page, { 'Odometer at purchase': '' });
  await button(page, 'Save').click();
  await expect(field(page, 'Volume')).toHaveValue('40');
  await expect(page.getByRole('alert')).toBeHidden();
  await save(page);
  await expect(row(page, '40.00.L 52,000')).toBeVisible();
});

test('a price in pence, a missing decimal mark and a double each get a question', async ({ page }) => {
  const car = aVehicle();
  await openWith(page, { vehicle: [car] }, fuelTab(car));
  for (const [values, question, answer] of [
    [{ Odometer: 1000, Volume: 40, 'Price per litre': 142.9 }, 'Did you mean 1.429?', 'Use 1.429'],
    [{ Odometer: 1500, Volume: 4012, 'Total price': 58 }, 'Did you mean 40.12?', 'Use 40.12'],
  ]) {
    await button(page, 'Add fuel').click();
    await fillIn(page, values);
    await saveAndAnswer(page, question, answer);
  }
  await expect(row(page, '40.12.L .*8.02 L/100 km')).toBeVisible();
  await expect(shown(page, '€115.16')).toBeVisible();

  await button(page, 'Add fuel').click();
  await fillIn(page, { Odometer: 1500, Volume: 40.12, 'Total price': 58 });
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toContainText('This is already in your log');
  await button(page, 'Cancel').click();
  await expect(field(page, 'Volume')).toHaveValue('40.12');
});

test("correcting a vehicle's fuel and unit asks whether the earlier entries were meant that way", async ({ page }) => {
  const car = aVehicle();
  await openWith(
    page,
    { vehicle: [car], fill: [1000, 1500].map((at) => aFill(car, { odometer: km(at) })) },
    fuelTab(car),
  );
  await button(page, 'Edit vehicle').click();
  await choose(page, 'Fuel type', 'Diesel');
  await page.getByRole('radio', { name: 'mi' }).click();
  await button(page, 'Save').click();
  await button(page, 'Yes, change them').click();
  await expect(page.getByRole('dialog')).toContainText(/1,500.km becomes 1,500.mi.*932.1.mi/);
  await button(page, 'Yes, keep the figures').click();
  await expect(row(page, '40.00.L 1,500.mi €70.00 4.97 L/100 km')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(row(page, '40.00.L 1,500.km €70.00 8.0 L/100 km')).toBeVisible();
});

test('ending a series says which months go, and can be undone', async ({ page }) => {
  const car = aVehicle();
  const series = aSeries(car, { startDate: plusMonths(firstDayOf(monthOf(today)), -3) });
  await openWith(page, { vehicle: [car], series: [series] }, { path: `/vehicle/${car.id}?tab=expenses` });
  await button(page, /^Insurance Monthly · next/).click();
  await fillIn(page, { Ends: plusDays(series.startDate, -1) });
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText(/The end must be after the start/);
  await fillIn(page, { Ends: plusMonths(series.startDate, 1) });
  await saveAndAnswer(page, /Removed \(2\): 1\s/, 'Continue');
  await expect(button(page, 'Options for Insurance')).toHaveCount(2);
  await button(page, 'Undo').click();
  await expect(button(page, 'Options for Insurance')).toHaveCount(4);
});

test("an open form keeps another device's edit, and Home asks for an update when the account has newer records", async ({
  page,
  server,
}) => {
  const user = await apiAt(server.url).newUser();
  const car = aVehicle();
  const fill = envelope('fill', aFill(car, { date: today }));
  await user.push([envelope('vehicle', car), fill]);
  await signIn(page, user.email);
  await button(page, /^Fuel \d/).click();
  await fillIn(page, { 'Total price': 71 });

  await page.route('**/sync/pull*', async (route) => {
    const answer = await (await route.fetch()).json();
    await route.fulfill({ json: { ...answer, records: [...answer.records, envelope('wash', aReading(car))] } });
  });
  await user.push([rewritten(fill, { data: { ...fill.data, station: 'From the tablet' } })]);
  const pulled = page.waitForResponse('**/sync/pull*');
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await (await pulled).finished();
  await save(page);
  await expect(button(page, /From the tablet €71.00/)).toBeVisible();
  await expect(shown(page, /^Update the app to see everything/)).toBeVisible();

  await page.route('**/sync/push', (route) =>
    route.fulfill({
      status: 400,
      json: {
        code: 'invalid',
        ids: route
          .request()
          .postDataJSON()
          .records.map(({ id }) => id),
      },
    }),
  );
  await button(page, 'Expense').click();
  await fillIn(page, { Amount: 5 });
  await save(page);
  await expect(shown(page, new RegExp(`^The server at ${new URL(server.url).host} needs an update`))).toBeVisible();
});

test('Statistics moves to the new month at midnight', async ({ page }) => {
  await page.clock.install({ time: new Date(2026, 0, 31, 23, 50) });
  await openWith(page, { vehicle: [aVehicle()] }, { path: '/statistics' });
  await expect(shown(page, 'Jan 2026')).toBeVisible();
  await page.clock.fastForward('15:00');
  await expect(shown(page, 'Feb 2026')).toBeVisible();
});
