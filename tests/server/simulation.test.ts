import { getTableName } from 'drizzle-orm';

import { RequestFailure } from '@/api/client';
import { catchUpSeries } from '@/db/commands/catchUpSeries';
import { queuedEnvelopes } from '@/db/outbox';
import { rowById } from '@/db/rows';
import { recordTables } from '@/db/schema';
import { isVehicleTombstone } from '@/domain/records/envelope';
import { successorId } from '@/domain/reminders/reminderSchedule';

import { backUp, serverForTests } from '../support/accountServer';
import { archiveOf, restoreOn } from '../support/archives';
import { answerOf, noAnswer, openDevice } from '../support/device';
import { aJob, aReminder, aSeries, aVehicle, storeRecords } from '../support/records';
import { chanceFrom, contentOf, randomEdit } from '../support/simulatedOwner';

// SYNC_SEEDS=1000 runs the long set; a failing seed is in its test's name.
const FIRST_SEEDS = Array.from({ length: Number(process.env.SYNC_SEEDS ?? 20) }, (_, index) => index + 1);
// In 885 a slow clock is corrected between a device's sign-in and its first sync.
const SEEDS = [...new Set([...FIRST_SEEDS, 885])];
const STEPS = 70;
const DAY = 24 * 3_600_000;

const server = serverForTests();
const realNow = Date.now;
afterEach(() => void (Date.now = realNow));

/** Three devices edit, restore and sync over a bad network. Answers with them at rest, and with what truly happened. */
async function simulate(seed) {
  const chance = chanceFrom(seed);
  const { below, pick, newId } = chance;
  let time = Date.parse('2025-06-15T12:00:00Z');
  Date.now = () => time;
  const tick = () => (time += 1000 + below(120_000));

  const user = await server.newUser();
  const devices = [];
  for (const skew of [0, DAY, -DAY]) devices.push(await openDevice(server, user, { skew, newId }));

  // The user's writes in the true order of events, whatever their stamps say.
  const history = { writes: [], restored: [], attached: new Map() };
  async function writesOf(device, work) {
    const queued = () => device.logbook.read((db) => queuedEnvelopes(db, 10_000));
    const before = new Set((await queued()).map(({ id, writeId }) => id + writeId));
    tick();
    await work();
    return (await queued()).filter(({ id, writeId }) => !before.has(id + writeId));
  }
  const edit = async (device) =>
    history.writes.push(
      ...(await writesOf(device, () => device.logbook.write(randomEdit(chance, device, history.attached), 'restore'))),
    );

  const shared = aVehicle({ id: newId() });
  const first = {
    vehicle: [shared, aVehicle({ id: newId() })],
    job: [aJob(shared, { id: newId(), note: 'First job' })],
    series: [aSeries(shared, { id: newId(), note: 'First series' })],
    reminder: [aReminder(shared, { id: newId(), intervalMonths: 6, date: '2025-01-01' })],
  };
  history.writes.push(...(await writesOf(devices[0], () => storeRecords(devices[0].logbook, first))));
  // One device may start without an account, never having seen the server's clock, and sign in later.
  const [latecomer, signsInAt] = [devices[1 + below(3)], below(STEPS)];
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
  // An upload finds no record when another device has just deleted it.
  const ignoringLoss = (error) => {
    if (!(error instanceof RequestFailure) || (error.status && ![404, 429, 503].includes(error.status))) throw error;
  };

  let restoreServer, archive;
  for (let step = 0; step < STEPS; step++) {
    const device = pick(devices);
    const roll = below(21);
    if (step === signsInAt) await latecomer?.signIn();
    if (roll < 11) await edit(device);
    else if (roll < 17)
      await (device === latecomer && step < signsInAt ? edit(device) : device.syncWithFiles().catch(ignoringLoss));
    else if (roll < 18) await device.restart();
    else if (roll < 20)
      await delayed
        .splice(below(delayed.length + 1), 1)[0]?.()
        .catch(() => undefined);
    else if (archive && seed % 2 === 1)
      history.restored.push(...(await writesOf(device, () => restoreOn(device, archive))));
    else
      archive = await archiveOf({
        ...device,
        storage: new Map(device.rows('attachments').map(({ id, name }) => [id, contentOf(name)])),
      });
    if (seed % 4 === 0 && step === 20) restoreServer = await backUp(server.db, user.id);
    if (step === 50) await restoreServer?.();
    tick();
  }

  time += 3 * DAY;
  const newPhone = await openDevice(server, user);
  for (const device of [...devices, ...devices, ...devices, newPhone]) {
    Object.assign(device, { skew: 0, network: (_, deliver) => deliver() });
    await device.syncWithFiles();
    await device.logbook.write(catchUpSeries);
  }
  return { devices, newPhone, ...history };
}

function contentsOf(device) {
  const tables = ['versions', ...Object.values(recordTables).map(getTableName)];
  const shared = ({ uploadState: _state, withParent: _flag, ...row }) => row;
  return Object.fromEntries(tables.map((table) => [table, device.rows(table).map(shared)]));
}

const repeatsIn = (list) => list.filter((item, index) => list.indexOf(item) !== index);

it.each(SEEDS)('seed %i: all devices end equal, no record loses a file, and no amount counts twice', async (seed) => {
  const { devices, newPhone, writes, restored, attached } = await simulate(seed);
  const contents = contentsOf(newPhone);
  for (const device of devices) expect(contentsOf(device)).toEqual(contents);

  const latest = new Map(writes.filter(({ updatedAt }) => updatedAt > 0).map((write) => [write.id, write]));
  const deletedVehicles = writes.filter(isVehicleTombstone).map(({ id }) => id);
  const wasOnDeletedVehicle = (matches) =>
    [...writes, ...restored].some((write) => matches(write) && deletedVehicles.includes(write.vehicleId));
  expect(
    contents.versions.filter(({ id, vehicleId }) => deletedVehicles.includes(vehicleId) && id !== vehicleId),
  ).toEqual([]);
  expect(contents.vehicles.filter(({ id }) => deletedVehicles.includes(id))).toEqual([]);
  for (const { id, kind, data } of latest.values()) {
    const isThis = (write) => write.id === id;
    if (kind === 'attachment' || restored.some(isThis) || wasOnDeletedVehicle(isThis)) continue;
    const row = await newPhone.logbook.read((db) => rowById(db, kind, id));
    // An occurrence follows its series in all that wasn't set by hand.
    const expected = data?.seriesId
      ? { period: data.period, ...(data.amount !== data.generated.amount && { amount: data.amount }) }
      : data;
    if (!wasOnDeletedVehicle((write) => write.id === data?.seriesId))
      expect(row).toEqual(expected && expect.objectContaining(expected));
  }

  const { attachments, jobs, fills, series, expenses, vehicles } = contents;
  for (const [name, note] of attached) {
    const owner = jobs.find((job) => job.note === note);
    // An archive brings a deleted job back with the files that it had then.
    if (!owner || restored.some(({ data }) => data?.note === note)) continue;
    // What waits in Recently deleted goes with its vehicle.
    const last = latest.get(writes.find(({ data }) => data?.name === name).id);
    if (!last.data && deletedVehicles.includes(last.vehicleId)) continue;
    expect(attachments.filter((file) => file.name === name)).toMatchObject([
      { name, ownerId: owner.id, vehicleId: owner.vehicleId },
    ]);
  }
  expect(attachments.map(({ id }) => id)).toEqual(
    expect.arrayContaining(vehicles.flatMap(({ photoId }) => photoId ?? [])),
  );
  for (const { id, name } of attachments)
    expect([id, (await server.as(newPhone.tokens).download(id)).body]).toEqual([id, contentOf(name)]);

  const amounts = expenses.filter(({ source }) => source === 'own').map(({ note, date }) => `${note} on ${date}`);
  expect(repeatsIn([...amounts, ...[...jobs, ...fills, ...series].map(({ note }) => note)])).toEqual([]);
  // However many devices marked a reminder done, all generated the one successor that it names.
  const successors = new Set([...writes, ...contents.versions].map(({ id }) => successorId(id)));
  expect(contents.versions.filter(({ id, updatedAt }) => updatedAt === 0 && !successors.has(id))).toEqual([]);
  for (const device of [...devices, newPhone]) device.database.close();
});
