import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

import { apiAt, newEmail, PASSWORD } from '../support/api';
import { aVehicle } from '../support/records';
import { CLI } from '../support/serverProcess';
import {
  addExpense,
  comeToFront,
  expectSynced,
  inDialog,
  inSettings,
  kindsHeld,
  signIn,
  submitCredentials,
  userWithCar,
} from './support/account';
import { button, expect, fillIn, openTab, openWith, shown, test } from './support/app';

const PHOTO = join(__dirname, '../../assets/icon.png');

async function addJobWithPhoto(page) {
  await button(page, 'Maintenance').click();
  await fillIn(page, { Cost: 90 });
  await button(page, 'Add an invoice photo or PDF').click();
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose a photo').click();
  await (await chooser).setFiles(PHOTO);
  await button(page, /^Remove /).waitFor();
  await button(page, 'Save').click();
}

const openJob = (page) =>
  button(page, /€90\.00/)
    .first()
    .click();

test('acceptance check 9: Offline sync', async ({ page, context, browser, server }) => {
  const { email } = await userWithCar(server);
  const second = await browser.newPage();
  for (const device of [page, second]) {
    await signIn(device, email);
    await expectSynced(device);
    await openTab(device, 'Home');
  }

  await context.setOffline(true);
  await addExpense(page, '42.50');
  await expect(shown(page, '€42.50')).toBeVisible();
  await addJobWithPhoto(page);
  await openTab(page, 'More');
  await expect(shown(page, 'Offline · 3 changes waiting')).toBeVisible();

  await context.setOffline(false);
  await expectSynced(page);
  await comeToFront(second);
  await expect(shown(second, '€42.50')).toBeVisible();
  await openJob(second);
  const photo = button(second, /^Open /).locator('img');
  await expect.poll(() => photo.evaluate((image) => image.naturalWidth)).toBeGreaterThan(0);
  await second.close();
});

test("takes a device's data into a new account, and sign-out warns and clears it", async ({ page, server }) => {
  const email = newEmail();
  await openWith(page, { vehicle: [aVehicle()] }, { path: '/more' });
  await button(page, /On this device only/).click();
  await button(page, "I don't have an account yet").click();
  await submitCredentials(page, 'nobody', 'short');
  await expect(page.getByRole('alert')).toHaveText([/Enter an address/, /at least 8 characters/]);
  await submitCredentials(page, email);
  await expectSynced(page);
  const api = apiAt(server.url);
  expect(await kindsHeld(api.as((await api.auth('login', { email, password: PASSWORD })).body))).toEqual(['vehicle']);

  await page.route('**/sync/push', (route) => route.abort());
  await addExpense(page, 7);
  await inSettings(page, 'Sign out');
  await expect(shown(page, /1 change has not synced and will be lost/)).toBeVisible();
  await inDialog(page, 'Sign out').click();
  await button(page, 'Use on this device only').click();
  await expect(shown(page, 'Add your first vehicle')).toBeVisible();
  expect(await page.evaluate(() => Object.keys(localStorage).filter((key) => key.startsWith('tokens')))).toEqual([]);
});

test('returns to Sign-in with the outbox kept, and never hands it to another user', async ({ page, server }) => {
  const [owner, other] = [await userWithCar(server), await userWithCar(server, 'Kangoo')];
  async function loseSessionWithUnsentExpense() {
    await expectSynced(page);
    const tokens = await page.evaluate(() => Object.entries(localStorage).find(([key]) => key.startsWith('tokens'))[1]);
    await apiAt(server.url).auth('logout', JSON.parse(tokens));
    await addExpense(page, 7);
    await expect(page).toHaveURL(/sign-in/);
  }
  await signIn(page, owner.email);
  await loseSessionWithUnsentExpense();
  await submitCredentials(page, other.email);
  await expect(shown(page, /1 change has not synced and will be lost/)).toBeVisible();
  await inDialog(page, 'Cancel').click();
  await expect(shown(page, /records on this device were kept/)).toBeVisible();
  await submitCredentials(page, owner.email);
  await expect.poll(() => kindsHeld(owner)).toEqual(['expense', 'vehicle']);

  await loseSessionWithUnsentExpense();
  await submitCredentials(page, other.email);
  await inDialog(page, 'Erase and switch').click();
  await expect(shown(page, 'Kangoo')).toBeVisible();
  await expect(page.getByText(/Clio|€7\.00/)).toHaveCount(0);
  await expectSynced(page);
  expect(await kindsHeld(other)).toEqual(['vehicle']);
});

test('shows a failed upload with the banner and the retry icon', async ({ page, server }) => {
  await signIn(page, (await userWithCar(server)).email);
  await page.route('**/attachments', (route) => route.fulfill({ status: 413, json: { code: 'quotaExceeded' } }));
  await addJobWithPhoto(page);
  await expect(shown(page, /1 item could not be synced. Your account is full/)).toBeVisible();
  await page.unroute('**/attachments');
  await openJob(page);
  await button(page, 'Retry upload').click();
  await expect(button(page, 'Retry upload')).toBeHidden();
});

test('deleting the account erases it on both devices', async ({ page, browser, server }) => {
  const user = await userWithCar(server);
  const second = await browser.newPage();
  for (const device of [page, second]) await signIn(device, user.email);
  await expectSynced(second);
  await inSettings(page, 'Delete account');
  await inDialog(page, 'Delete').click();
  await expect(page).toHaveURL(/welcome/);
  await comeToFront(second);
  await expect(second).toHaveURL(/welcome/);
  expect((await user.pull()).status).toBe(410);
  await second.close();
});

test("a sign-in gives up after 15 s, and a forgotten password is reset with the operator's code", async ({
  page,
  server,
}) => {
  const { email } = await userWithCar(server);
  await page.addInitScript(() => {
    // The browser's own timer can't be moved on, so 15 s are shortened.
    const { send } = XMLHttpRequest.prototype;
    XMLHttpRequest.prototype.send = function (body) {
      if (this.timeout === 15_000 && body.includes('correct horse')) this.timeout = 1500;
      send.call(this, body);
    };
  });
  await page.route('**/auth/login', () => undefined);
  await signIn(page, email);
  await expect(button(page, 'Sign in')).toHaveAttribute('aria-busy', 'true');
  await expect(shown(page, /The server did not answer/)).toBeVisible();

  await button(page, 'Forgot your password?').click();
  await button(page, 'Continue').click();
  await expect(shown(page, /This server sends no mail/)).toBeVisible();
  const printed = execFileSync(process.execPath, [CLI, 'reset-code', email], { env: server.env, encoding: 'utf8' });
  await fillIn(page, { Code: printed.match(/\d{8}/)[0], Password: 'a new password' });
  await button(page, 'Save').click();
  await expect(shown(page, 'Clio')).toBeVisible();
});
