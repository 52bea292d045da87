import { savePaper } from '@/db/commands/papers';

import { twoCars } from '../support/garage';
import { aPaper, aTireSet } from '../support/maintenanceRecords';
import { withOneCar } from '../support/oneCar';
import { button, choose, expect, fillIn, installDatabase, openTab, openWith, shown, test } from './support/app';
import { goTo } from './support/pressing';
import { today } from './support/steps';

test('acceptance check 11: Language', async ({ page }) => {
  await openWith(page, twoCars());
  await expect(shown(page, 'Coming up')).toBeVisible();
  await page.evaluate(() => (window.sameVisit = true));
  await openTab(page, 'More');
  await button(page, /^Language/).click();
  await expect(page.getByRole('radio')).toHaveText([
    /English/,
    'Français',
    'Italiano',
    'Deutsch',
    'Español',
    'Português',
    'Nederlands',
  ]);
  await page.getByRole('radio', { name: 'Italiano' }).click();

  await expect(button(page, 'Impostazioni')).toBeVisible();
  await page.getByRole('tab').first().click();
  await expect(button(page, /^Revisione 4 giorni fa/)).toBeVisible();
  await expect(button(page, /\d\d\/\d\d\/\d\d .*190,00.€/)).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('lang', 'it');
  expect(await page.evaluate(() => window.sameVisit)).toBe(true);
  await page.reload();
  await expect(button(page, /^Revisione/)).toBeVisible();
});

test("an unnamed tire set and an untitled paper's reminder follow the language", async ({ page }) => {
  const log = await withOneCar({ today });
  await log.run(savePaper, aPaper(log.car, { type: 'warranty', expiresOn: today }), {
    reminder: { leadDays: 14, leadDistance: 0 },
  });
  await log.store({ tireSet: [aTireSet(log.car, { name: '' })] });
  await installDatabase(page, log.database.serialize(), { language: 'de' });
  await page.goto('/reminders');
  await expect(shown(page, 'Garantie')).toBeVisible();
  await goTo(page, `/tires?vehicleId=${log.car.id}`);
  await expect(page.getByRole('group', { name: 'Sommerreifen' })).toBeVisible();
});

test.describe('on a French device', () => {
  test.use({ locale: 'fr-FR' });

  test('the first screen starts in French and has the picker', async ({ page }) => {
    await page.goto('/');
    await choose(page, 'Langue, Français', 'English');
    await expect(button(page, 'Use on this device only')).toBeVisible();
  });
});

test('a date saved at UTC−4 is the same day at UTC+13 and UTC−10', async ({ page, context }) => {
  const device = await context.newCDPSession(page);
  const travelTo = (timezoneId) => device.send('Emulation.setTimezoneOverride', { timezoneId });
  await travelTo('America/Puerto_Rico');
  await openWith(page, { vehicle: twoCars().vehicle });
  await button(page, 'Expense').click();
  await fillIn(page, { Amount: 5, Date: '2025-09-08' });
  await button(page, 'Save').click();
  for (const zone of ['Pacific/Tongatapu', 'Pacific/Honolulu']) {
    await expect(shown(page, '08/09/25')).toBeVisible();
    await travelTo(zone);
    await page.reload();
  }
  await expect(shown(page, '08/09/25')).toBeVisible();
});
