import { expect, test as base } from '@playwright/test';

import { openTestLog } from '../../support/logbook';
import { storeRecords } from '../../support/records';
import { startServerProcess } from '../../support/serverProcess';

export { expect };

export const test = base.extend({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
    async ({}, provide) => {
      const server = await startServerProcess();
      await provide(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ server }, provide) => provide(server.url),
  page: async ({ page }, provide) => {
    const crashes = [];
    page.on('pageerror', (error) => crashes.push(error.message));
    // React reports here what made a screen give way to its error page.
    page.on('console', (message) => /^\w*Error: /.test(message.text()) && crashes.push(message.text()));
    await provide(page);
    expect(crashes).toEqual([]);
  },
});

export const button = (page, name) => page.getByRole('button', { name, exact: typeof name === 'string' });
export const field = (page, label) => page.getByLabel(label, { exact: true }).filter({ visible: true });
export const shown = (page, text) =>
  page
    .getByText(text, { exact: typeof text === 'string' })
    .filter({ visible: true })
    .first();
export const openTab = (page, name) => page.getByRole('tab', { name, exact: true }).click();

/** Types into fields by their labels. */
export async function fillIn(page, values) {
  for (const [label, value] of Object.entries(values)) await field(page, label).fill(String(value));
}

/** Picks an option in the sheet that a field or chip opens. */
export async function choose(page, label, option) {
  await button(page, new RegExp(`^${label}`)).click();
  await page.getByRole('dialog').getByRole('radio', { name: option }).first().click();
}

// The browser's SQLite keeps each database in a pooled file, behind a header that holds its name.
const POOL_HEADER_BYTES = 4096;
const POOL_FILES = 6;

let poolHeader;

/** Lets the app make an empty log, and answers with the header of its file. */
async function readPoolHeader(page) {
  await page.goto('/vehicles');
  await page.getByRole('heading').nth(1).waitFor();
  await page.goto('/health');
  const base64 = await page.evaluate(async (size) => {
    const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
    for await (const handle of pool.values()) {
      const header = (await handle.getFile()).slice(0, size);
      if ((await header.text()).includes('log-test.db\0')) return new Uint8Array(await header.arrayBuffer()).toBase64();
    }
  }, POOL_HEADER_BYTES);
  return Buffer.from(base64, 'base64');
}

/** Gives the browser this database file, as if the app had written it. */
export async function installDatabase(page, bytes, settings = {}) {
  await page.goto('/health');
  await page.evaluate(() => localStorage.setItem('account', '{"profileKey":"test"}'));
  poolHeader ??= await readPoolHeader(page);
  const install = async ([base64, chosen, files]) => {
    localStorage.setItem('settings', JSON.stringify(chosen));
    const root = await navigator.storage.getDirectory();
    await root.getDirectoryHandle('expo-sqlite', { create: true });
    await root.removeEntry('expo-sqlite', { recursive: true });
    const pool = await root.getDirectoryHandle('expo-sqlite', { create: true });
    for (let index = 1; index < files; index++) await pool.getFileHandle(`spare${index}`, { create: true });
    const file = await (await pool.getFileHandle('log', { create: true })).createWritable();
    await file.write(Uint8Array.fromBase64(base64));
    await file.close();
  };
  const content = Buffer.concat([poolHeader, bytes]).toString('base64');
  // The app's worker takes a moment to let go of the files.
  await expect(() => page.evaluate(install, [content, settings, POOL_FILES])).toPass();
}

/** Opens the app with these records, by kind, already stored. */
export async function openWith(page, records, { path = '/', settings = {} } = {}) {
  const { log, database } = await openTestLog();
  await storeRecords(log, records);
  await installDatabase(page, database.serialize(), settings);
  await page.goto(path);
}
