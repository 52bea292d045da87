import { snoozeReminder } from '@/db/commands/reminders';
import { setArchived } from '@/db/commands/vehicles';
import { atHour, dayOf, plusDays } from '@/domain/measures/calendar';
import { alertSender } from '@/features/alerts/sendAlerts';
import { reminderAlerts } from '@/features/reminders/reminderAlerts';
import { paymentAlerts } from '@/features/rentals/paymentAlerts';
import { createFormat } from '@/i18n/format';
import { loadCatalogue, translator } from '@/i18n/translator';

import { withOneCar } from '../support/oneCar';
import { aContract, aReading, aReminder, km } from '../support/records';

async function withAlerts(reminders) {
  const log = await withOneCar();
  const stored = reminders.map((fields) => aReminder(log.car, fields));
  await log.store({ reminder: stored });
  const [shown, scheduled] = [[], new Map()];
  const notifier = {
    outlivesApp: true,
    schedule: async (id, date, title, body) =>
      date <= log.clock.now ? shown.push(body) : scheduled.set(id, { date, title, body }),
    cancel: async (id) => scheduled.delete(id),
  };
  /** As at a launch of the app. */
  async function launch({ day = dayOf(log.clock.now), language = 'en', hour = 9, withRepeats = false } = {}) {
    log.clock.now = atHour(day).getTime();
    for (const [id, { date }] of scheduled) if (date <= log.clock.now) scheduled.delete(id);
    await loadCatalogue(language);
    const format = createFormat({
      t: translator.getFixedT(language),
      locale: `${language}-GB`,
      currency: 'EUR',
      today: day,
    });
    await alertSender(log.log, notifier, [reminderAlerts, paymentAlerts])({ format, hour, now: log.clock.now });
    const listed = [...scheduled].filter(([id]) => withRepeats || !/dueDay:.*:/.test(id));
    return listed.map(([, { date }]) => `${dayOf(date)} ${date.getHours()}h`).sort();
  }
  const drive = (odometer, date = '2025-11-28') =>
    log.store({ reading: [aReading(log.car, { date, odometer: km(odometer) })] });
  return { ...log, stored, shown, scheduled, launch, drive };
}

test('date alerts come at the chosen hour on the lead day and the due day, once', async () => {
  const log = await withAlerts([{ dueDate: '2026-01-20' }]);
  expect(await log.launch()).toEqual(['2026-01-06 9h', '2026-01-20 9h']);
  expect(await log.launch({ hour: 18 })).toEqual(['2026-01-06 18h', '2026-01-20 18h']);
  expect(await log.launch({ day: '2026-01-10' })).toEqual(['2026-01-20 9h']);
  expect(log.shown).toEqual([]);
});

test('an alert whose time has passed is sent at once, and only once', async () => {
  const log = await withAlerts([{ dueDate: '2025-11-01' }]);
  await log.launch();
  await log.launch();
  expect(log.shown).toEqual(['Due 1\u00a0Nov 2025']);
});

test('an overdue alert is repeated weekly, since a phone that was off drops it', async () => {
  const log = await withAlerts([{ dueDate: '2025-12-01', leadDays: 0 }]);
  const days = async (day) => (await log.launch({ day, withRepeats: true })).map((text) => text.slice(5, 10));
  expect(await days('2025-11-28')).toEqual(['12-01', '12-08', '12-15', '12-22', '12-29']);
  expect(await days('2025-12-23')).toEqual(['12-29', '01-05', '01-12']);
  expect(log.shown).toEqual([]);
  expect(await days('2026-03-04')).toEqual(['03-09', '03-16', '03-23']);
  expect(log.shown).toEqual(['Due 1\u00a0Dec 2025']);
});

test('an alert that moves into the past is sent at once, and not again at its old time', async () => {
  const log = await withAlerts([{ dueDate: '2025-11-28', leadDays: 0 }]);
  expect(await log.launch({ hour: 18 })).toEqual(['2025-11-28 18h']);
  expect([await log.launch({ hour: 9 }), log.shown.length]).toEqual([[], 1]);
});

test('a distance alert fires once for each state', async () => {
  const log = await withAlerts([{ odometer: km(20_000), intervalDistance: km(10_000) }]);
  for (const odometer of [29_000, 29_600, 29_700, 30_100, 30_200]) {
    await log.drive(odometer);
    await log.launch();
  }
  expect(log.shown.map((body) => body.split(' · ')[0].replace(/\s/g, ' '))).toEqual(['In 400 km', '100 km overdue']);
});

test('the forecast schedules one nudge', async () => {
  const log = await withAlerts([{ odometer: 0, intervalDistance: km(10_000) }]);
  await log.drive(8000, '2025-10-09');
  await log.drive(9000);
  expect(await log.launch()).toEqual(['2025-12-23 9h']);
  await log.drive(9100, '2025-12-24');
  expect(await log.launch({ day: '2025-12-24' })).toEqual([]);
});

test('a snooze holds alerts back until its day', async () => {
  const log = await withAlerts([{ dueDate: '2025-12-20' }]);
  await log.run(snoozeReminder, log.stored[0].id, '2025-12-10');
  expect(await log.launch()).toEqual(['2025-12-10 9h', '2025-12-20 9h']);
});

test('deleting or archiving cancels alerts', async () => {
  const log = await withAlerts([{ dueDate: '2026-01-20' }, { dueDate: '2026-02-20' }]);
  expect(await log.launch()).toHaveLength(4);
  await log.remove('reminder', log.stored[0]);
  expect(await log.launch()).toHaveLength(2);
  await log.run(setArchived, log.car.id, true);
  expect(await log.launch()).toEqual([]);
});

test('only the soonest 60 are scheduled, in the current language', async () => {
  const log = await withAlerts(
    Array.from({ length: 70 }, (_, index) => ({
      type: 'inspection',
      dueDate: plusDays('2026-01-01', index),
      leadDays: 0,
    })),
  );
  expect((await log.launch()).at(-1)).toBe('2026-03-01 9h');
  await log.launch({ language: 'it' });
  expect(new Set([...log.scheduled.values()].map(({ title }) => title))).toEqual(new Set(['Revisione · Clio']));
  expect(log.scheduled.size).toBe(60);
});

test("a payment alerts a day before, without the renter's name, and a draft's never does", async () => {
  const log = await withAlerts([]);
  const contracts = ['active', 'draft', 'cancelled'].map((state) => aContract(log.car, { state }));
  const instalment = contracts.map(({ id }) => ({
    ...aReading(log.car),
    contractId: id,
    dueDate: '2025-12-05',
    amount: 100,
    paidAt: null,
  }));
  await log.store({ contract: contracts, instalment });
  expect(await log.launch()).toEqual(['2025-12-04 9h']);
  expect(JSON.stringify([...log.scheduled.values()])).not.toContain(contracts[0].renterName);
});

test('a corrected typo does not use up the distance alerts', async () => {
  const log = await withAlerts([{ odometer: km(20_000), intervalDistance: km(10_000) }]);
  const reading = aReading(log.car, { date: '2025-11-28' });
  for (const odometer of [251_000, 25_100, 29_900, 30_200]) {
    await log.store({ reading: [{ ...reading, odometer: km(odometer) }] });
    await log.launch();
  }
  expect(log.shown).toEqual([
    expect.stringMatching(/^221,000/),
    expect.stringMatching(/^In 100/),
    expect.stringMatching(/^200/),
  ]);
});
