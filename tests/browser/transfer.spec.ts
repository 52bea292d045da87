import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { strFromU8, unzipSync } from 'fflate';

import { twoCars } from '../support/garage';
import { button, choose, expect, openWith, shown, test } from './support/app';
import { pickFile } from './support/pickFile';

const ARCHIVE = readFileSync(join(__dirname, '../fixtures/release-1/backup.zip'));

const TABLE = `Tankbuch

Datum;Zähler;Liter;Betrag;Tankstelle
01/02/2025;10.000;40,5;70,25;Müller
03/02/2025;10.500;35;60,00;Müller
04/02/2025;10.900;viel;60,00;
`;

test('a table is previewed, corrected, imported and undone', async ({ page }) => {
  await openWith(page, {});
  await button(page, 'Import from another app').click();
  await pickFile(page, 'Choose a file', 'recipe.txt', 'Flour, eggs and milk');
  await expect(page.getByRole('alert')).toContainText("This isn't a log");

  await pickFile(page, 'Choose a file', 'tanken.csv', Buffer.from(TABLE, 'latin1'));
  await expect(shown(page, /No column was found for: Odometer/)).toBeVisible();
  await choose(page, 'Odometer', 'Zähler');
  await expect(shown(page, '2 fill-ups')).toBeVisible();
  await expect(shown(page, 'Line 6')).toBeVisible();
  await expect(button(page, 'Import')).toBeDisabled();
  await page.getByRole('radio', { name: 'The day' }).click();
  await button(page, 'Import').click();
  await expect(shown(page, '2 entries imported')).toBeVisible();

  await button(page, 'Undo the import').click();
  await expect(shown(page, 'The import was undone.')).toBeVisible();
  await button(page, 'Import').click();
  await button(page, 'Done').click();
  await expect(shown(page, /Müller/)).toBeVisible();
  await page.goto('/vehicles');
  await expect(shown(page, 'Free plan: 1 of 2 used')).toBeVisible();
});

test('an archive is restored, and downloads again with the same records and files', async ({ page }) => {
  await openWith(page, {}, { path: '/import' });
  await pickFile(page, 'Choose a file', 'backup.zip', ARCHIVE);
  await button(page, 'Restore').click();
  await expect(shown(page, /records restored/)).toBeVisible();

  await page.goto('/settings');
  await button(page, 'Download my data').click();
  const download = page.waitForEvent('download');
  await button(page, 'Download the archive').click();
  const again = readFileSync(await (await download).path());
  const partsOf = (zip) =>
    Object.fromEntries(
      Object.entries(unzipSync(zip, { filter: ({ name }) => !/manifest|currency|entitlement/.test(name) })).map(
        ([name, content]) => [name, name.endsWith('.json') ? JSON.parse(strFromU8(content)) : content],
      ),
    );
  // Fields that were added since come with their defaults.
  expect(partsOf(again)).toMatchObject(partsOf(ARCHIVE));
  expect(Object.keys(partsOf(again)).sort()).toEqual(Object.keys(partsOf(ARCHIVE)).sort());

  await pickFile(page, 'Restore an archive', 'again.zip', again);
  await button(page, 'Restore').click();
  await expect(shown(page, 'Your log already has every record in this archive.')).toBeVisible();
});

test('the CSV export is behind the Paywall, and then holds the chosen records', async ({ page }) => {
  await openWith(page, twoCars(), { path: '/settings' });
  await button(page, 'Export').click();
  await button(page, 'Get Premium').click();
  await page.getByRole('radio', { name: 'All' }).click();
  await choose(page, 'Vehicle', 'Clio');
  const download = page.waitForEvent('download');
  await button(page, 'Export CSV').click();
  const csv = readFileSync(await (await download).path(), 'utf8');
  expect(csv.match(/Ring road/g)).toHaveLength(7);
  expect(csv).toContain('EUR');
  expect(csv).not.toContain('Kangoo');
});
