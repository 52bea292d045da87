import { apiAt, envelope, PASSWORD } from '../../support/api';
import { aVehicle } from '../../support/records';
import { button, expect, fillIn, openTab, shown } from './app';

/** Fills in and sends the sign-in or the registration form, whichever is open. */
export async function submitCredentials(page, email, password = PASSWORD) {
  await fillIn(page, { Email: email, Password: password });
  await button(page, /^(Sign in|Create account)$/).click();
}

export async function signIn(page, email) {
  await page.goto('/');
  await button(page, 'Sign in with email').click();
  await submitCredentials(page, email);
}

export async function expectSynced(page) {
  await openTab(page, 'More');
  await expect(shown(page, 'Up to date · synced just now')).toBeVisible();
}

export async function userWithCar(server, name = 'Clio') {
  const user = await apiAt(server.url).newUser();
  await user.push([envelope('vehicle', aVehicle({ name }))]);
  return user;
}

export const kindsHeld = async (user) => (await user.pull()).body.records.map(({ kind }) => kind).sort();
export const comeToFront = (page) => page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
export const inDialog = (page, name) => button(page.locator('[aria-modal]').last(), name);

export async function addExpense(page, amount) {
  await openTab(page, 'Home');
  await button(page, 'Expense').click();
  await fillIn(page, { Amount: amount });
  await button(page, 'Save').click();
}

export async function inSettings(page, row) {
  await openTab(page, 'More');
  await button(page, 'Settings').click();
  await button(page, row).click();
}
