import { join } from 'node:path';

import Sqlite from 'better-sqlite3';

import { SINGLETON_IDS } from '@/domain/records/ids';

import { apiAt, envelope, newEmail, PASSWORD, rewritten } from '../support/api';
import { openMailbox } from '../support/mailbox';
import { aVehicle } from '../support/records';
import { startServerProcess } from '../support/serverProcess';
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
import { button, expect, fillIn, openWith, shown, test } from './support/app';

const currency = (code) => ({ id: SINGLETON_IDS.currency, code });

for (const chosen of ['EUR', 'USD'])
  test(`a dollar log asks before it joins a euro account, and ${chosen} is chosen`, async ({ page, server }) => {
    const user = await userWithCar(server);

    await user.push([envelope('currency', currency('EUR'))]);
    await openWith(page, { vehicle: [aVehicle()], currency: [currency('USD')] }, { path: '/sign-in' });
    // Without the question, the one that is not chosen would win as the later write.
    if (chosen === 'USD') await user.push([envelope('currency', currency('EUR'), { updatedAt: Date.now() })]);
    await submitCredentials(page, user.email);
    await inDialog(page, 'Cancel').click();
    await expect(shown(page, /You were not signed in/)).toBeVisible();
    await submitCredentials(page, user.email);
    await inDialog(page, new RegExp(`^Use ${chosen}`)).click();
    await expectSynced(page);
    const { records } = (await user.pull()).body;
    expect(records.map(({ data }) => data.code ?? data.name).sort()).toEqual(['Clio', 'Clio', chosen]);
  });

test('the sample car stays out of the account, and a car deleted elsewhere is told of', async ({
  page,
  context,
  server,
}) => {
  const user = await userWithCar(server);
  await page.goto('/');
  await button(page, 'Use on this device only').click();
  await button(page, /sample/i).click();
  await shown(page, 'Sample car').waitFor();
  await page.goto('/sign-in');
  await submitCredentials(page, user.email);
  await expectSynced(page);
  expect(await kindsHeld(user)).toEqual(['currency', 'vehicle']);

  await context.route('**/sync/**', (route) => route.abort());
  await addExpense(page, 7);
  await shown(page, '€7.00').waitFor();
  await user.push([rewritten((await user.pull()).body.records[0], { data: null })]);
  await context.unroute('**/sync/**');
  await comeToFront(page);
  await expect(shown(page, /^Clio was deleted on another device.* 1 entry that you logged here/)).toBeVisible();
  await button(page, 'Got it').click();
  await expect(button(page, 'Got it')).toBeHidden();
});

test('a device that a new password signed out still erases a deleted account', async ({ page, server }) => {
  const user = await userWithCar(server);
  await signIn(page, user.email);
  await expectSynced(page);
  await user.change('password', { currentPassword: PASSWORD, password: 'a new password' });
  await comeToFront(page);
  await expect(page).toHaveURL(/sign-in/);
  await user.erase();
  await page.goto('/');
  await expect(page).toHaveURL(/welcome/);
});

test('the records can be kept when the server has lost their account', async ({ page, server }) => {
  const { id, email } = await userWithCar(server);
  await signIn(page, email);
  await expectSynced(page);
  const database = new Sqlite(join(server.env.DATA_DIR, 'vehicle-log.db'));
  database.prepare('delete from users where id = ?').run(id);
  database.close();
  await comeToFront(page);
  await button(page, "I don't have an account yet").click();
  await submitCredentials(page, email);
  await inDialog(page, 'Keep the records').click();
  await expectSynced(page);
  const api = apiAt(server.url);
  expect(await kindsHeld(api.as((await api.auth('login', { email, password: PASSWORD })).body))).toEqual(['vehicle']);
});

test('a user is asked to confirm the address, corrects it, and changes the password', async ({ page }) => {
  const mailbox = await openMailbox();
  const mailing = await startServerProcess(mailbox.settings);
  try {
    const [user, email, password] = [await userWithCar(mailing), newEmail(), 'a new password'];
    await page.goto(`${mailing.url}/sign-in`);
    await submitCredentials(page, user.email);
    await button(page, 'Confirm or correct').click();
    await fillIn(page, { Email: email, Password: PASSWORD });
    await button(page, 'Send a code').dblclick({ delay: 40 });
    await shown(page, /^A code is on its way/).waitFor();
    expect(mailbox.lines.filter((line) => line.startsWith('RCPT'))).toEqual([`RCPT TO:<${email}>`]);
    await fillIn(page, { Code: mailbox.lastCode() });
    await button(page, 'Confirm').click();
    await expect(shown(page, 'Address confirmed')).toBeVisible();
    await expect(button(page, 'Confirm or correct')).toBeHidden();

    await inSettings(page, 'Change password');
    await fillIn(page, { 'Current password': 'wrong', 'New password': password });
    await button(page, 'Save').click();
    await expect(shown(page, 'The current password is wrong.')).toBeVisible();
    await fillIn(page, { 'Current password': PASSWORD });
    await button(page, 'Save').dblclick({ delay: 40 });
    await expect(shown(page, 'Password changed')).toBeVisible();
    await expect(shown(page, email)).toBeVisible();
    expect((await apiAt(mailing.url).auth('login', { email, password })).status).toBe(200);
  } finally {
    await mailing.stop();
    mailbox.close();
  }
});
