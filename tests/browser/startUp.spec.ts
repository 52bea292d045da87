import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { basename, dirname, join } from 'node:path';

import { firstDayOf, monthOf, plusMonths } from '@/domain/measures/calendar';

import { openTestLog } from '../support/logbook';
import { anExpense, aSeries, aVehicle, storeRecords } from '../support/records';
import { button, expect, installDatabase, openTab, openWith, shown, test } from './support/app';
import { today } from './support/steps';

const DEFERRED_CODE = /deferredExports-\w+\.js$/;
const car = aVehicle();

test('Home shows its figures with under 2 MB of code, and the rest follows once it can be fetched', async ({
  page,
}) => {
  await openWith(page, { vehicle: [car], expense: [anExpense(car, { date: today })] }, { path: '/health' });
  await page.route(DEFERRED_CODE, (route) => route.abort());
  await page.goto('/');
  await expect(shown(page, '€50.00')).toBeVisible();
  const scripts = await page.locator('body script[src]').evaluateAll((tags) => tags.map(({ src }) => src));
  const sizes = await Promise.all(scripts.map(async (url) => (await (await page.request.get(url)).body()).length));
  expect(sizes.reduce((sum, size) => sum + size)).toBeLessThan(2_000_000);

  await page.unroute(DEFERRED_CODE);
  await page.waitForResponse(DEFERRED_CODE);
  await openTab(page, 'Vehicles');
  await expect(button(page, /Clio AB-123/)).toBeVisible();
});

test('the first figures include the recurring expenses that fell due since the last launch', async ({ page }) => {
  const lastLaunch = plusMonths(firstDayOf(monthOf(today)), -1);
  const { log, database } = await openTestLog({ today: lastLaunch });
  await storeRecords(log, { vehicle: [car], series: [aSeries(car, { startDate: lastLaunch })] });
  await installDatabase(page, database.serialize());
  await page.addInitScript(() => {
    window.totals = new Set();
    new MutationObserver(() =>
      window.totals.add(/all vehicles(€[\d.]{4,5})/.exec(document.body?.textContent)?.[1]),
    ).observe(document, { subtree: true, childList: true, characterData: true });
  });
  await page.goto('/');
  await expect(shown(page, '€50.00')).toBeVisible();
  expect(await page.evaluate(() => [...window.totals].filter(Boolean))).toEqual(['€50.00']);
});

test('the address of a script, which browsers keep for good, is that of one build only', async ({ page }) => {
  await page.goto('/');
  const { pathname } = new URL(await page.locator('script[src*="/index-"]').first().getAttribute('src'), page.url());
  const folder = join(__dirname, '../../dist/web', dirname(pathname));
  const digest = createHash('sha256');
  for (const name of readdirSync(folder)
    .filter((each) => each.endsWith('.js'))
    .sort())
    digest.update(readFileSync(join(folder, name), 'utf8').replaceAll(`js/${basename(folder)}/`, 'js/web/'));
  expect(basename(folder)).toBe(digest.digest('hex').slice(0, 16));
});
