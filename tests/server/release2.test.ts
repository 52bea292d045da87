import { copyFileSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { outboxCounts } from '@/db/outbox';
import { rowById } from '@/db/rows';
import { downloadFile } from '@/sync/files';

import { serverForTests } from '../support/accountServer';
import { restoreOn } from '../support/archives';
import { openDevice } from '../support/device';
import { INVOICE } from '../support/everyRecord';
import { openTestLog } from '../support/logbook';

// Written by release 2.0.0 from one log with a record of each kind and a file. They never change: a later version
// that can't open them needs a migration. The device's database also has one expense that hasn't synced.
const fixture = (name) => join(__dirname, '../fixtures/release-2', name);
const EXPECTED = JSON.parse(readFileSync(fixture('records.json'), 'utf8'));

const DATA_DIR = mkdtempSync(join(tmpdir(), 'vehicle-log-'));
copyFileSync(fixture('server.sqlite'), join(DATA_DIR, 'vehicle-log.db'));
const server = serverForTests(() => ({ DATA_DIR, DATABASE_URL: '' }));
afterAll(() => rmSync(DATA_DIR, { recursive: true }));

async function expectWhole(logbook) {
  for (const [kind, records] of Object.entries(EXPECTED))
    for (const record of records)
      expect(await logbook.read((db) => rowById(db, kind, record.id))).toMatchObject(record);
}

it("opens the second release's database whole, with its outbox", async () => {
  const { log } = await openTestLog({ today: '2025-06-01', file: readFileSync(fixture('log.sqlite')) });
  await expectWhole(log);
  expect(await log.read(outboxCounts)).toMatchObject({ queued: 1 });
});

it("restores the second release's archive whole", async () => {
  const device = { logbook: (await openTestLog({ today: '2025-06-01' })).log, storage: new Map() };
  await restoreOn(device, readFileSync(fixture('backup.zip')));
  await expectWhole(device.logbook);
  expect(Buffer.from(device.storage.get(EXPECTED.attachment[0].id))).toEqual(Buffer.from(INVOICE));
});

it("gives a new device all that the second release's server holds", async () => {
  const device = await openDevice(server, { email: 'owner@example.com' });
  await device.sync();
  await expectWhole(device.logbook);
  await downloadFile(device, EXPECTED.attachment[0]);
  expect(device.storage.get(EXPECTED.attachment[0].id)).toEqual(Buffer.from(INVOICE));
});
