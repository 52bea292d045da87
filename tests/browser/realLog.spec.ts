import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { button, choose, expect, fillIn, openTab, shown, test } from './support/app';
import { save, startWithVehicle } from './support/steps';

const FILE = process.env.REAL_LOG ?? join(__dirname, '../../../shared/data/real-log.json');
const JOB_NAMES = { repair: 'Repair', tires: 'Tires', other: 'Other' };

test.use({ locale: 'en-US' });
test.skip(!existsSync(FILE), 'The real log is not part of the project; set REAL_LOG to its path');

test("an owner's two years, entered through the forms, give the figures of the owner's own app", async ({ page }) => {
  test.setTimeout(480_000);
  const { fills, maintenance, expenses, expected } = JSON.parse(readFileSync(FILE, 'utf8'));
  await startWithVehicle(page, { Make: 'Ferrari', Model: 'Portofino M' });

  for (const fill of fills) {
    // Beside the spot of the last Save, where a tap would have to wait.
    await button(page, 'Add fuel').click({ position: { x: 16, y: 24 } });
    await fillIn(page, { Date: fill.date, Odometer: fill.odometer, Volume: fill.volume, 'Total price': fill.total });
    if (!fill.fullTank) await page.getByRole('switch', { name: 'Full tank' }).click();
    if (fill.missedBefore) {
      await button(page, 'More details').click();
      await page.getByRole('switch', { name: 'Missed a fill-up before this' }).click();
    }
    await save(page);
  }
  await openTab(page, 'Maintenance');
  for (const job of maintenance) {
    await button(page, 'Add maintenance').click();
    await choose(page, 'Type', JOB_NAMES[job.type]);
    await fillIn(page, { Date: job.date, Odometer: job.odometer, Cost: job.cost ?? '', Notes: job.notes });
    await save(page);
  }
  await openTab(page, 'Expenses');
  for (const expense of expenses) {
    await button(page, 'Add expense').click();
    await fillIn(page, { Date: expense.date, Amount: expense.amount, Note: expense.note });
    await save(page);
  }

  const measured = fills.filter(({ sourceMpg }) => sourceMpg).reverse();
  expect(measured).toHaveLength(expected.tanksWithFigure);
  await page.setViewportSize({ width: 390, height: 12_000 });
  for (const open of [() => openTab(page, 'Fuel'), () => page.reload()]) {
    await open();
    await expect(shown(page, '$23,565.80')).toBeVisible();
    await expect(shown(page, /^Average consumption/).locator('..')).toContainText(`${expected.averageMpg} mpg`);
    const rows = button(page, /\d mpg$/);
    await expect(rows).toHaveCount(measured.length);
    const figures = (await rows.allInnerTexts()).map((text) => Number(/([\d.]+) mpg/.exec(text)[1]));
    // The source has four decimals, the screen two.
    figures.forEach((figure, index) => expect(Math.abs(figure - measured[index].sourceMpg)).toBeLessThan(0.006));
  }
});
