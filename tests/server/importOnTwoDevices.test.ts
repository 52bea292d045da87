import { undoImport } from '@/db/commands/importLog';
import { rowById } from '@/db/rows';

import { serverForTests } from '../support/accountServer';
import { openDevice } from '../support/device';
import { ignoreProgress, importFile } from '../support/importing';

const server = serverForTests();
const FILE = 'Date,Description,Odometer,Litres,Total\n2025-01-02,,1000,40,80\n2025-01-09,Oil change,1200,,100\n';

const importOn = ({ logbook, database }, file) => importFile(file, { into: { log: logbook, database } });
const counts = (device) => ['vehicles', 'fills', 'jobs'].map((table) => device.rows(table).length);

let phone, tablet;
beforeEach(async () => {
  const user = await server.newUser();
  [phone, tablet] = [await openDevice(server, user), await openDevice(server, user)];
});

it('one log imported on two devices is one car, and keeps a correction made in between', async () => {
  const { jobs } = await importOn(phone, FILE);
  await phone.logbook.write(async (tx) =>
    tx.put('job', [{ ...(await rowById(tx.db, 'job', jobs[0].id)), type: 'repair' }]),
  );
  tablet.skew = 1000;
  await importOn(tablet, `${FILE}2025-01-16,,1500,35,70`);
  for (const device of [phone, tablet, phone]) await device.sync();
  for (const device of [phone, tablet])
    expect([counts(device), device.rows('jobs')[0].type]).toEqual([[1, 2, 1], 'repair']);
});

it("undoing the import on one device doesn't take the other's", async () => {
  const { receipt } = await importOn(phone, FILE);
  await phone.logbook.write((tx) => undoImport(tx, receipt, ignoreProgress));
  await importOn(tablet, FILE);
  for (const device of [phone, tablet, tablet, phone]) await device.sync();
  expect([counts(phone), counts(tablet)]).toEqual([
    [1, 1, 1],
    [1, 1, 1],
  ]);
});
