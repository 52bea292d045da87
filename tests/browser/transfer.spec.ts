import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import AxeBuilder from '@axe-core/playwright';
import { strFromU8, unzipSync } from 'fflate';

import { SINGLETON_IDS } from '@/domain/records/ids';

import { twoCars } from '../support/garage';
import { aVehicle } from '../support/records';
import { workbookOf } from '../support/workbook';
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
  await expect(shown(page, /leaves these columns open: Odometer/)).toBeVisible();
  await choose(page, 'Odometer', 'Not in the file');
  await expect(shown(page, /^40.50.L · Partial · Müller/)).toBeVisible();
  await choose(page, 'Odometer', 'Zähler');
  await expect(shown(page, /^10,000.km · 40.50.L · Müller/)).toBeVisible();
  await expect(shown(page, /^7.0 L\/100/)).toBeVisible();
  await expect(shown(page, '2 fill-ups')).toBeVisible();
  await expect(shown(page, 'Line 6')).toBeVisible();
  await expect(button(page, 'Import')).toBeDisabled();
  await page.getByRole('radio', { name: 'The day' }).click();
  await expect(page.getByRole('radio', { name: 'The day' })).toBeChecked();
  await expect(button(page, 'Import')).toBeDisabled();
  await button(page, 'The columns are right').click();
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

test("a workbook's sheets go to the chosen vehicle, at the typed rate", async ({ page }) => {
  await openWith(
    page,
    { currency: [{ id: SINGLETON_IDS.currency, code: 'EUR' }], vehicle: [aVehicle(), aVehicle({ name: 'Kangoo' })] },
    { path: '/import' },
  );
  const workbook = workbookOf({
    Fuel: [
      ['Date', 'Odometer (km)', 'Litres', 'Total', 'Currency'],
      [new Date('2025-01-02'), 1000, 40, 72, 'EUR'],
      [new Date('2025-01-16'), 1500, 35, 80, 'CHF'],
    ],
    Bills: [
      ['Date', 'Description', 'Cost'],
      [new Date('2025-03-01'), 'Insurance', 412],
    ],
  });
  await pickFile(page, 'Choose a file', 'car.xlsx', workbook);
  await choose(page, 'Goes to', 'Kangoo');
  await expect(button(page, /^Goes to.*Kangoo/)).toBeVisible();
  await expect(button(page, 'Import')).toBeDisabled();
  await page.getByLabel('Rate for 1 CHF').pressSequentially('1,07');
  await expect(shown(page, '€157.60')).toBeVisible();
  await expect(button(page, 'Import')).toBeEnabled();
  expect((await new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa']).analyze()).violations).toEqual([]);
  await button(page, 'Import').click();

  await button(page, /^Next sheet/).click();
  await expect(shown(page, '1 expense')).toBeVisible();
  await choose(page, 'Sheet', 'Fuel');
  await expect(shown(page, /This file adds nothing/)).toBeVisible();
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
