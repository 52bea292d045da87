import { createHash } from 'node:crypto';

import { getTableName } from 'drizzle-orm';

import { RequestFailure } from '@/api/client';
import { completeReminder } from '@/db/commands/reminders';
import { catchUpSeries, saveSeries } from '@/db/commands/series';
import { queuedEnvelopes } from '@/db/outbox';
import { rowById } from '@/db/rows';
import { recordTables } from '@/db/schema';
import { withPriceFrom } from '@/domain/costs/recurring';
import { plusDays } from '@/domain/measures/calendar';
import { derivedId } from '@/domain/records/ids';
import { successorId } from '@/domain/reminders/reminderSchedule';

import { backUp, serverForTests } from '../support/accountServer';
import { answerOf, noAnswer, openDevice } from '../support/device';
import { aFill, aJob, anExpense, aReminder, aSeries, aVehicle, km, storeRecords } from '../support/records';

// SYNC_SEEDS=1000 runs the long set; a failing seed is in its test's name.
const SEEDS = Array.from({ length: Number(process.env.SYNC_SEEDS ?? 20) }, (_, index) => index + 1);
const STEPS = 70;
const DAY = 24 * 3_600_000;

const server = serverForTests();
const realNow = Date.now;
afterEach(() => void (Date.now = realNow));

function chanceFrom(seed) {
  let draws = 0;
  const below = (limit) => createHash('md5').update(`${seed}/${draws++}`).digest().readUInt32BE() % limit;
  return { below, pick: (list) => list[below(list.length)], newId: () => derivedId(seed, draws++) };
}

/** Something that a user might do on one device. */
function randomEdit({ below, pick, newId }, device) {
  const any = (table, where = () => true) =>
    pick(device.rows(table).filter((row) => row.source !== 'fill' && row.source !== 'job' && where(row)));
  const vehicle = any('vehicles');
  const reading = () => ({ date: plusDays('2025-01-01', below(60)), odometer: km(below(5000)) });
  const add = (kind, make, fields) => (tx) => tx.put(kind, [make(vehicle, { id: newId(), ...fields })]);
  const on = (table, work, where) => {
    const row = any(table, where);
    return async (tx) => row && work(tx, row);
  };
  const change = (kind, fields) =>
    on(`${kind}s`, async (tx, { id }) => tx.put(kind, [{ ...(await rowById(tx.db, kind, id)), ...fields }]));
  const remove = (kind) => on(`${kind}s`, (tx, { id }) => tx.remove(kind, [id]));

  if (!vehicle || below(25) === 0) return (tx) => tx.put('vehicle', [aVehicle({ id: newId() })]);
  if (below(60) === 0) return remove('vehicle');
  return pick([
    () => add('fill', aFill, { ...reading(), fullTank: below(4) > 0 }),
    () => add('fill', aFill, reading()),
    () => add('job', aJob, { ...reading(), cost: 1 + below(9999) }),
    () => add('expense', anExpense),
    () => add('series', aSeries, { startDate: plusDays('2025-03-01', below(100)) }),
    () => add('reminder', aReminder, { intervalMonths: 6, date: '2025-01-01' }),
    () => change('vehicle', { name: `Car ${below(999)}` }),
    () => change('fill', reading()),
    () => change('expense', { amount: 1 + below(9999) }),
    () => change('reminder', { title: `Task ${below(999)}` }),
    () => remove(pick(['fill', 'job', 'expense', 'reminder'])),
    () =>
      on('series', async (tx, { id }) =>
        saveSeries(tx, withPriceFrom(await rowById(tx.db, 'series', id), below(4), 1 + below(9999))),
      ),
    () =>
      on(
        'reminders',
        (tx, { id, vehicleId }) => completeReminder(tx, id, { id: newId(), vehicleId, ...reading() }),
        (row) => !row.doneOn,
      ),
  ])();
}

it.each(SEEDS)('seed %i: three devices end equal, with the latest write of each record', async (seed) => {
  const chance = chanceFrom(seed);
  const { below, pick, newId } = chance;
  let time = Date.parse('2025-06-15T12:00:00Z');
  Date.now = () => time;
  const tick = () => (time += 1000 + below(120_000));

  const user = await server.newUser();
  const devices = [];
  for (const skew of [0, DAY, -DAY]) devices.push(await openDevice(server, user, { skew, newId }));

  // What should stand at the end, by the true order of events and not by any stamp.
  const latest = new Map();
  const noted = new Set();
  async function note(device) {
    for (const write of await device.logbook.read((db) => queuedEnvelopes(db, 10_000))) {
      const before = latest.get(write.id);
      const isFinal = before?.kind === 'vehicle' && !before.data;
      if (!noted.has(write.id + write.writeId) && !isFinal && (write.updatedAt > 0 || !before))
        latest.set(write.id, write);
      noted.add(write.id + write.writeId);
    }
  }
  async function edit(device) {
    tick();
    await device.logbook.write(randomEdit(chance, device), 'restore');
    await note(device);
  }

  const shared = aVehicle({ id: newId() });
  await storeRecords(devices[0].logbook, {
    vehicle: [shared],
    series: [aSeries(shared, { id: newId() })],
    reminder: [aReminder(shared, { id: newId(), intervalMonths: 6, date: '2025-01-01' })],
  });
  await note(devices[0]);
  // One device may start without an account, never having seen the server's clock.
  const latecomer = devices[1 + below(3)];
  for (const device of devices) if (device !== latecomer) await device.sync();

  const delayed = [];
  for (const device of devices) {
    device.network = async (request, deliver) => {
      const fault = below(14);
      if (fault === 0) throw pick([noAnswer(), answerOf(503), answerOf(429)]);
      if (fault < 4 && request.url === '/sync/push') delayed.push(deliver);
      if (fault === 1) throw noAnswer();
      if (fault === 4) await deliver();
      if (fault === 5) await edit(device);
      const answer = await deliver();
      if (fault === 2 || fault === 6) throw noAnswer();
      if (fault === 7 && request.url === '/sync/push') {
        // An edit while the answer is on its way. That takes minutes here, so the answer's time is moved along.
        await edit(device);
        answer.data = JSON.stringify({ ...JSON.parse(answer.data), serverTime: time });
      }
      return answer;
    };
  }
  const ignoringLoss = (error) => {
    if (!(error instanceof RequestFailure) || (error.status && ![429, 503].includes(error.status))) throw error;
  };

  let restore;
  for (let step = 0; step < STEPS; step++) {
    const device = pick(devices);
    const roll = below(20);
    if (roll < 11) await edit(device);
    else if (roll < 17) await device.sync().catch(ignoringLoss);
    else if (roll < 18) await device.restart();
    else
      await delayed
        .splice(below(delayed.length + 1), 1)[0]?.()
        .catch(() => undefined);
    if (seed % 4 === 0 && step === 20) restore = await backUp(server.db, user.id);
    if (step === 50) await restore?.();
    tick();
  }

  time += 3 * DAY;
  for (const device of [...devices, ...devices]) {
    Object.assign(device, { skew: 0, network: (_, deliver) => deliver() });
    await device.sync();
    await device.logbook.write(catchUpSeries);
  }

  const [first, ...others] = devices;
  const tables = ['versions', ...Object.values(recordTables).map(getTableName)];
  const contents = (device) => Object.fromEntries(tables.map((table) => [table, device.rows(table)]));
  for (const other of others) expect(contents(other)).toEqual(contents(first));

  const versions = new Map(first.rows('versions').map((version) => [version.id, version]));
  const standing = [...latest.values()].filter(({ id, vehicleId }) => id === vehicleId || latest.get(vehicleId).data);
  expect([...versions.keys()].sort()).toEqual(standing.map(({ id }) => id).sort());
  for (const { id, kind, data, updatedAt } of standing) {
    expect(versions.get(id).outbox).toBeNull();
    if (updatedAt === 0) continue;
    expect(await first.logbook.read((db) => rowById(db, kind, id))).toEqual(data && expect.objectContaining(data));
  }

  const occurrences = first
    .rows('expenses')
    .flatMap(({ seriesId, period }) => (seriesId ? [`${seriesId}/${period}`] : []));
  expect(new Set(occurrences).size).toBe(occurrences.length);
  // However many devices marked a reminder done, all generated the one successor that it names.
  const successors = new Set([...latest.values()].map(({ id }) => successorId(id)));
  expect(standing.filter(({ id, updatedAt }) => updatedAt === 0 && !successors.has(id))).toEqual([]);
  for (const device of devices) device.database.close();
});
