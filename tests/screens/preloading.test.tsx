import { act, screen } from 'expo-router/testing-library';

import { fills } from '@/db/schema';
import { atHour, dayOf, plusDays } from '@/domain/measures/calendar';
import { currentProfile, readLog } from '@/store/profile/currentProfile';

import { aFill, aVehicle, km, storeRecords } from '../support/records';
import { fillIn, openWith, press, see, settle } from './support/app';

const drawnAhead = async (label) => {
  await settle(500);
  expect(screen.queryByLabelText(label)).toBeNull();
  return screen.findByLabelText(label, { includeHiddenElements: true });
};

test('a form that is drawn ahead asks for the keyboard only when it opens', async () => {
  await openWith({ vehicle: [aVehicle()] });
  expect((await drawnAhead('Odometer')).props.autoFocus).toBe(false);
  await press(/^Fuel$/);
  expect(screen.getByLabelText('Odometer').props.autoFocus).toBe(true);
});

test('a form that is drawn ahead follows what syncs in, and the day', async () => {
  const car = aVehicle();
  await openWith({ vehicle: [car] });
  await drawnAhead('Odometer');
  const partial = [100, 200, 300].map((odometer) => aFill(car, { odometer: km(odometer), fullTank: false }));
  await act(async () => storeRecords(await currentProfile().logbook, { fill: partial }));
  await drawnAhead('Odometer');
  await press(/^Fuel$/);
  // Only a partial fill-up may do without it.
  expect(screen.getByLabelText('Odometer').props.placeholder).toBe('Optional');
  await press('Back');
  await drawnAhead('Odometer');

  const tomorrow = plusDays(dayOf(Date.now()), 1);
  jest.setSystemTime(atHour(tomorrow));
  await settle(10_000);
  await drawnAhead('Odometer');
  await press(/^Fuel$/);
  await fillIn({ Odometer: 400, Volume: 40, 'Total price': 70 });
  await press('Save');
  await see(/^Saved/);
  const stored = await readLog((db) => db.select().from(fills));
  expect(stored.find(({ odometer }) => odometer === km(400))).toMatchObject({ date: tomorrow, fullTank: false });
});

test('a screen that is drawn ahead never stands in for another entry or vehicle', async () => {
  const [clio, kangoo] = [aVehicle(), aVehicle({ name: 'Kangoo' })];
  await openWith(
    { vehicle: [clio, kangoo], fill: [aFill(kangoo, { odometer: km(777), station: 'Harbour' })] },
    '/vehicles',
  );
  await drawnAhead('Options for Clio');
  await press(/Kangoo/);
  await drawnAhead('Volume');
  await press(/Harbour/);
  await see('Edit fuel');
  expect(screen.getByLabelText('Odometer')).toHaveDisplayValue('777');
});

test('a save that was prepared in a pause stores what was typed last, once, and a discarded one nothing', async () => {
  await openWith({ vehicle: [aVehicle()] });
  const typeAndPause = async (values) => {
    await press(/^Fuel$/);
    await fillIn(values);
    await settle(500);
  };
  await typeAndPause({ Odometer: 100, Volume: 40, 'Total price': 70 });
  await press('Save');
  await typeAndPause({ Odometer: 600, Volume: 40, 'Total price': 7 });
  await fillIn({ 'Total price': 71 });
  await press('Save');
  await typeAndPause({ Odometer: 1100, Volume: 40, 'Total price': 72 });
  await press('Back');
  await press('Discard');
  const stored = await readLog((db) => db.select().from(fills).orderBy(fills.odometer));
  expect(stored.map(({ total }) => total)).toEqual([7000, 7100]);
});

test('a screen out of sight has the new figures before a swipe brings it back', async () => {
  await openWith({ vehicle: [aVehicle()] });
  await press(/^Latest expenses/);
  await press('Add expense');
  await fillIn({ Amount: 12 });
  await press('Save');
  await settle(600);
  expect(screen.queryByText(/all vehicles/)).toBeNull();
  expect(screen.getByText(/all vehicles/, { includeHiddenElements: true })).toBeOnTheScreen();
  expect(screen.root).toHaveTextContent(/all vehicles\D12\.00/);
});
