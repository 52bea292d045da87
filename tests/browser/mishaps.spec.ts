import { aFill, aVehicle, km } from '../support/records';
import { startServerProcess } from '../support/serverProcess';
import { button, expect, field, fillIn, openWith, shown, test } from './support/app';
import { daysAgo, save } from './support/steps';

const car = aVehicle();
const records = { vehicle: [car], fill: [aFill(car, { odometer: km(1000), date: daysAgo(40) })] };

test('a second tab says so, and opens when the first closes', async ({ page, context }) => {
  await openWith(page, records);
  await expect(shown(page, 'Coming up')).toBeVisible();
  const second = await context.newPage();
  await second.goto('/');
  await expect(shown(second, 'Open in another tab')).toBeVisible();
  await page.close();
  await expect(shown(second, 'Coming up')).toBeVisible();
});

test('a link to a deleted record or to nothing ends in a clear screen', async ({ page }) => {
  await openWith(page, records);
  for (const path of [
    '/vehicle/gone',
    '/fuel?id=gone',
    '/maintenance?completes=gone',
    '/reminder/gone',
    '/rentals/gone',
    '/file?id=../x',
    '/nowhere',
  ]) {
    await page.goto(path);
    await expect(shown(page, 'Nothing here')).toBeVisible();
  }
  await button(page, 'Go back').click();
  await expect(shown(page, 'Coming up')).toBeVisible();
});

test('a reload in the middle of a save leaves all of the entry or none of it', async ({ page }) => {
  page.on('dialog', (dialog) => dialog.accept());
  await openWith(page, records);
  for (const [index, delay] of [0, 8, 16, 24, 40].entries()) {
    await page.goto('/fuel');
    await fillIn(page, { Odometer: 1500 + 500 * index, Volume: 40, 'Total price': 70 });
    const reloaded = page.waitForEvent('load');
    await button(page, 'Save').evaluate(
      (control, wait) => (control.click(), setTimeout(() => location.reload(), wait)),
      delay,
    );
    await reloaded;
  }
  await page.goto('/fuel');
  await fillIn(page, { Odometer: 4000, Volume: 40, 'Total price': 70 });
  await save(page);
  await page.goto(`/vehicle/${car.id}`);
  await expect(button(page, /^\d+ \w+ · .* 4,000.km/)).toBeVisible();
  await expect(async () => {
    const saved = await button(page, /^\d+ \w+ · /).count();
    await expect(shown(page, 'Total cost').locator('..')).toContainText(`€${70 * saved}.00`, { timeout: 500 });
  }).toPass();
});

test('with storage full a save fails in words, keeps the form, and works once there is room', async ({
  page,
  context,
  baseURL,
}) => {
  const browser = await context.newCDPSession(page);
  await openWith(page, records, { path: '/health' });
  await browser.send('Storage.overrideQuotaForOrigin', { origin: baseURL, quotaSize: 1 });
  await page.goto('/fuel');
  await button(page, 'More details').click();
  await fillIn(page, { Odometer: 1500, Volume: 40, 'Total price': 70, Note: 'é'.repeat(5000) });
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('storage is full');
  await expect(field(page, 'Volume')).toHaveValue('40');

  await browser.send('Storage.overrideQuotaForOrigin', { origin: baseURL });
  await save(page);
  await page.reload();
  await expect(shown(page, '8.0 L/100 km')).toBeVisible();
});

test.describe('with the server down', () => {
  test.use({ serviceWorkers: 'allow' });

  test('the app still opens, saves and draws its charts', async ({ page }) => {
    const server = await startServerProcess();
    await page.goto(server.url);
    await button(page, 'Use on this device only').click();
    await button(page, 'Try a sample vehicle').click();
    await page.evaluate(() => navigator.serviceWorker.ready.then(() => undefined));
    await server.stop();

    await page.reload();
    await button(page, 'Expense').click();
    await fillIn(page, { Amount: 7.77 });
    await save(page);
    await page.goto(`${server.url}/statistics`);
    await expect(button(page, 'Other €7.77')).toBeVisible();
    await expect(
      page
        .getByRole('img', { name: /^Costs/ })
        .getByText(/^\d+$/)
        .first(),
    ).toBeVisible();
  });
});
