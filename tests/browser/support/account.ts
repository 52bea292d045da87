import { PASSWORD } from '../../support/api';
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
