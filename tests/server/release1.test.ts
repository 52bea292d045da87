import { copyFileSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { totalCost } from '@/db/reads/totals';
import { downloadFile } from '@/sync/files';

import { serverForTests } from '../support/accountServer';
import { openDevice } from '../support/device';
import { INVOICE } from '../support/everyRecord';
import { anExpense, storeRecords } from '../support/records';

// Written by release 1.0.0: one account with a record of each kind, a tombstone and a file. It never changes.
const STORED = join(__dirname, '../fixtures/release-1/server.sqlite');

const DATA_DIR = mkdtempSync(join(tmpdir(), 'vehicle-log-'));
copyFileSync(STORED, join(DATA_DIR, 'vehicle-log.db'));
const server = serverForTests(() => ({ DATA_DIR, DATABASE_URL: '' }));
afterAll(() => rmSync(DATA_DIR, { recursive: true }));

it("gives a new device the first release's records and file, and takes new ones", async () => {
  const device = await openDevice(server, { email: 'owner@example.com' });
  await device.sync();
  expect(device.rows('versions')).toHaveLength(19);
  expect((await device.logbook.read((db) => totalCost(db, {}))).amount).toBe(52_850);

  const [invoice] = device.rows('attachments');
  await downloadFile(device, invoice);
  expect(device.storage.get(invoice.id)).toEqual(Buffer.from(INVOICE));

  await storeRecords(device.logbook, { expense: [anExpense(device.rows('vehicles')[0])] });
  await device.sync();
  expect((await server.as(device.tokens).pull()).body.records).toHaveLength(20);
});
