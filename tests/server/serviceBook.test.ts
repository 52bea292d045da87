import { saveJob } from '@/db/commands/jobs';
import { deleteEntry } from '@/db/commands/recentlyDeleted';
import { openReminders } from '@/db/reads/reminders';

import { serverForTests } from '../support/accountServer';
import { openDevice } from '../support/device';
import { aJob, aReminder, aVehicle, storeRecords } from '../support/records';

const server = serverForTests();

test('a reminder that one device opens again is open on the other, and both completing it makes one successor', async () => {
  const user = await server.newUser();
  const devices = [await openDevice(server, user), await openDevice(server, user)];
  async function dueDates() {
    for (const device of [...devices, ...devices]) await device.syncWithFiles();
    const lists = await Promise.all(
      devices.map(({ logbook }) => logbook.read((db) => openReminders(db, { today: '2025-06-15' }))),
    );
    return lists.map((open) => open.map(({ dueDate }) => dueDate));
  }
  const car = aVehicle();
  const markDone = ({ logbook }, job) =>
    logbook.write(async (tx) => {
      const [{ id }] = await openReminders(tx.db, { today: tx.today });
      await saveJob(tx, job, { plans: [{ completes: id }] });
    });
  const oilOn = (date) => aJob(car, { type: 'oil', date });

  await storeRecords(devices[0].logbook, {
    vehicle: [car],
    reminder: [aReminder(car, { date: '2024-01-01', intervalMonths: 12 })],
  });
  const mistake = oilOn('2025-02-01');
  await markDone(devices[0], mistake);
  expect(await dueDates()).toEqual([['2026-02-01'], ['2026-02-01']]);
  await devices[1].logbook.write((tx) => deleteEntry(tx, 'job', mistake.id));
  expect(await dueDates()).toEqual([['2025-01-01'], ['2025-01-01']]);
  for (const device of devices) await markDone(device, oilOn('2025-03-01'));
  expect(await dueDates()).toEqual([['2026-03-01'], ['2026-03-01']]);
});
