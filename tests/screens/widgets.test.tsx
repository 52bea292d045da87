import { act } from 'expo-router/testing-library';

import { atHour, dayOf, firstDayOf, monthOf, plusDays, shiftMonth } from '@/domain/measures/calendar';
import { writeLog } from '@/store/profile/currentProfile';
import { eraseProfile } from '@/store/profile/profileLifecycle';
import { changeSettings } from '@/store/settings/savedSettings';

import { anExpense, aReminder, aVehicle, km } from '../support/records';
import { openWith, settle } from './support/app';

const mockStore = jest.fn(async () => undefined);
jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  requireOptionalNativeModule: (name) => (name === 'HomeWidgets' ? { store: mockStore } : null),
}));

const today = dayOf(Date.now());
const stored = () => mockStore.mock.lastCall[0];
/** Picks a card as the Swift and Kotlin do. */
const cardOn = (day, kind) => JSON.parse(stored())[kind].findLast(({ from }) => from <= day);

async function after(change) {
  await act(change);
  await settle();
  await settle(2000);
}

test('acceptance check 11: Language (widgets)', async () => {
  await openWith({ vehicle: [aVehicle({ name: 'Panda' })] });
  await settle(2000);
  expect(cardOn(today, 'expenses').title).toBe('Monthly expenses');
  await after(() => changeSettings({ language: 'it' }));
  expect(cardOn(today, 'expenses').title).toBe('Spese del mese');
  expect(cardOn(today, 'upcoming')).toMatchObject({ title: 'Prossime manutenzioni', note: 'Nessun promemoria' });
});

test('the widgets follow each change, turn over without the app, and are cleared at sign-out', async () => {
  const [clio, van, sold] = [
    aVehicle({ initialOdometer: km(29_600) }),
    aVehicle({ name: 'Van' }),
    aVehicle({ name: 'Sold', archived: true }),
  ];
  await openWith({
    vehicle: [clio, van, sold],
    expense: [clio, van, sold].map((vehicle) => anExpense(vehicle, { date: today, amount: 1000 })),
    reminder: [
      aReminder(clio, { odometer: km(20_000), intervalDistance: km(10_000) }),
      aReminder(van, { type: 'inspection', date: today, intervalDays: 30 }),
      aReminder(van, { type: 'tires', date: today, intervalDays: 300 }),
    ],
  });
  await settle(2000);
  expect(cardOn(today, 'upcoming').rows).toMatchObject([
    { title: 'Oil change', detail: 'Due · In 400\u00a0km · Clio', tone: 'due' },
    { title: 'Inspection', tone: 'muted' },
  ]);
  expect(cardOn(plusDays(today, 31), 'upcoming').rows[0]).toMatchObject({ title: 'Inspection', tone: 'bad' });
  expect(cardOn(today, 'vehicle')).toMatchObject({ figure: '29,600\u00a0km', link: `vehiclelog://vehicle/${clio.id}` });
  expect(cardOn(today, 'expenses')).toMatchObject({ figure: '€20.00', note: expect.stringContaining('all vehicles') });

  const nextMonth = firstDayOf(shiftMonth(monthOf(today), 1));
  const monthName = atHour(nextMonth).toLocaleString('en', { month: 'long' });
  expect(cardOn(nextMonth, 'expenses')).toMatchObject({ figure: '€0.00', note: expect.stringContaining(monthName) });
  expect(cardOn(plusDays(today, 500), 'expenses')).toMatchObject({ figure: '', note: expect.stringMatching(/^Open/) });

  await after(() => writeLog((tx) => tx.put('expense', [anExpense(van, { date: today, amount: 550 })])));
  expect(cardOn(today, 'expenses').figure).toBe('€25.50');
  await after(() => changeSettings({ activeVehicleId: van.id }));
  expect(cardOn(today, 'vehicle')).toMatchObject({ title: 'Van', rows: [{ title: 'Inspection' }] });

  await after(eraseProfile);
  expect(stored()).not.toMatch(/Clio|Van|€|Inspection/);
});
