import { fireEvent, screen, within } from 'expo-router/testing-library';

import { fills, jobs, vehicles } from '@/db/schema';
import { atHour, dayOf, plusDays, plusMonths } from '@/domain/measures/calendar';
import { readLog } from '@/store/profile/currentProfile';

import { aFill, anExpense, aReminder, aVehicle, km, premium } from '../support/records';
import { fillIn, openWith, press, see, settle } from './support/app';
import { tray } from './support/notificationsModule';
import { disk } from './support/sqliteModule';

const today = dayOf(Date.now());
const count = (table) => readLog((db) => db.$count(table));
const withFullTankAt = (odometer) => {
  const car = aVehicle();
  return { vehicle: [car], fill: [aFill(car, { odometer: km(odometer), date: plusDays(today, -40) })] };
};

test('acceptance check 1: Free tier limit', async () => {
  await openWith({ vehicle: [aVehicle(), aVehicle({ name: 'Kangoo' })] }, '/vehicles');
  await see('Free plan is full');
  await press('Add vehicle');
  await see(/The free plan holds 2 vehicles/);
  expect(await count(vehicles)).toBe(2);
});

test('acceptance check 2: Consumption', async () => {
  await openWith(withFullTankAt(10_000));
  await press(/^Fuel$/);
  await fillIn({ Odometer: '10,500', Volume: '40', 'Total price': '72,40' });
  await see('8.0 L/100 km');
  await press('Save');
  await press(/^Latest expenses/);
  await see('€72.40');
  await press('Fuel', 'tab');
  await see(/40.00.L/);
  await see('8.0 L/100 km');
});

test('acceptance check 3: Odometer check', async () => {
  await openWith(withFullTankAt(12_000), '/fuel');
  await fillIn({ Odometer: '11900', Volume: '40', 'Total price': '70' });
  await press('Save');
  await see(/^Odometer lower than last reading \(12,000/);
  expect(screen.getByLabelText('Volume')).toHaveDisplayValue('40');
  expect(await count(fills)).toBe(1);
});

test('acceptance check 4: Km reminder', async () => {
  const car = aVehicle({ initialOdometer: km(20_000) });
  await openWith({
    vehicle: [car],
    reminder: [aReminder(car, { intervalDistance: km(10_000), odometer: km(20_000) })],
  });
  await see('Upcoming');
  await press(/^Update odometer/);
  await fillIn({ Odometer: '29600' });
  await press('Save');
  await see('Due');
  await settle(1000);
  expect(tray.shown).toEqual([
    expect.objectContaining({ title: 'Oil change · Clio', body: expect.stringMatching(/^In 400.km/) }),
  ]);
});

test('acceptance check 5: Mark done', async () => {
  const car = aVehicle();
  await openWith(
    {
      vehicle: [car],
      reminder: [aReminder(car, { type: 'inspection', intervalMonths: 24, date: plusMonths(today, -25) })],
    },
    '/reminders',
  );
  await see('Overdue');
  await press('Mark done');
  await press('Save');
  await see('Upcoming');
  await see(/In 24 months/);
  await settle(1000);
  expect(await count(jobs)).toBe(1);
  const due = plusMonths(today, 24);
  expect([...tray.scheduled.values()].map(({ date }) => date.getTime())).toEqual(
    [-14, 0, 7, 14, 21, 28].map((days) => atHour(plusDays(due, days), 9).getTime()),
  );
});

test('acceptance check 6: Category totals', async () => {
  const car = aVehicle();
  await openWith(
    {
      vehicle: [car],
      expense: [anExpense(car, { date: today }), anExpense(car, { date: today, category: 'tax', amount: 3000 })],
    },
    '/statistics',
  );
  await see('€50.00');
  await see('€30.00');
  const chart = screen.getByRole('img', { name: /€80\.00$/ });
  expect(within(chart).getAllByText('80')).not.toHaveLength(0);
});

test('a double tap on Save makes one record', async () => {
  await openWith(withFullTankAt(10_000), '/fuel');
  await fillIn({ Odometer: '10500', Volume: '40', 'Total price': '70' });
  const save = screen.getByRole('button', { name: 'Save' });
  fireEvent.press(save);
  fireEvent.press(save);
  await see(/^Saved/);
  expect(await count(fills)).toBe(2);
});

test('a failed write is shown, keeps what was typed, and can be tried again', async () => {
  await openWith(withFullTankAt(10_000), '/fuel');
  await fillIn({ Odometer: '10500', Volume: '40', 'Total price': '70' });
  disk.full = true;
  await press('Save');
  await see(/storage is full, so nothing was saved/);
  expect(await count(fills)).toBe(1);
  disk.full = false;
  await press('Save');
  await see('Saved · 8.0 L/100 km');
});

test('with notifications refused, a banner shows and the reminder is still on Home', async () => {
  tray.allowed = false;
  const car = aVehicle();
  await openWith({ vehicle: [car], reminder: [aReminder(car, { intervalDays: 10, date: plusDays(today, -9) })] });
  await see(/^Notifications are off/);
  await see('Tomorrow');
});

test('a tapped notification opens its reminder from a cold start', async () => {
  const car = aVehicle();
  const reminder = aReminder(car, { title: 'Timing belt', intervalMonths: 60, date: today });
  tray.lastResponse = { notification: { request: { content: { data: { path: `/reminder/${reminder.id}` } } } } };
  await openWith({ vehicle: [car], reminder: [reminder] });
  await see('Mark done');
  expect(screen).toHavePathname(`/reminder/${reminder.id}`);
});

test('a plan that lapses while the app is open closes the gate and hides nothing', async () => {
  const cars = ['A', 'B', 'C'].map((name) => aVehicle({ name }));
  await openWith(
    { vehicle: cars, entitlement: [premium({ plan: 'monthly', expiresAt: Date.now() + 120_000 })] },
    '/vehicles',
  );
  expect(screen.queryByText('Free plan is full')).toBeNull();
  await settle(140_000);
  await see('Free plan is full');
  for (const { name } of cars) await see(name);
});
