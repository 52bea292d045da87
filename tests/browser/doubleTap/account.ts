import { apiAt, envelope, newEmail, PASSWORD, rewritten } from '../../support/api';
import { aVehicle } from '../../support/records';
import { comeToFront } from '../support/account';
import { button, expect, fillIn, shown } from '../support/app';
import { filledForm, goTo, inSheet, press, pressAll } from '../support/pressing';

/** These store no record. Each sends its one request. */
export default function account({ page: watched, server }) {
  const emails = [newEmail(), newEmail(), newEmail()];
  let sent = [];
  watched.on('request', (request) => {
    const { pathname } = new URL(request.url());
    if (request.method() !== 'GET' && !pathname.startsWith('/sync')) sent.push(pathname);
  });
  const sends = (route, name, ready, outcome) => ({
    name,
    writes: 0,
    ready(page, round) {
      sent = [];
      return ready(page, round);
    },
    async once(page, round) {
      await outcome(page, round);
      expect(sent.filter((each) => each === route)).toHaveLength(1);
    },
  });

  async function credentials(page, round, isNew = false) {
    await goTo(page, isNew ? '/register' : '/sign-in');
    await fillIn(page, { Email: emails[round], Password: PASSWORD });
    return button(page, isNew ? 'Create account' : 'Sign in');
  }
  async function askTo(page, row, answer) {
    await goTo(page, '/settings');
    await pressAll(page, row);
    return inSheet(page, answer);
  }
  async function settingsForm(page, row, values) {
    await goTo(page, '/settings');
    return filledForm(page, row, values);
  }
  const isSignedIn = (page) => expect(page.getByRole('tab', { name: 'More' })).toBeVisible();
  const isSignedOut = (page) => expect(button(page, 'Sign in with email')).toBeVisible();
  const isSaved = (page) => expect(button(page, 'Sign out')).toBeVisible();
  const signIn = async (page, round) => press(await credentials(page, round)).then(() => isSignedIn(page));
  const askToSignOut = (page) => askTo(page, 'Sign out', 'Sign out');
  const signOut = async (page) => press(await askToSignOut(page)).then(() => isSignedOut(page));
  const syncNow = (page) => button(page, /@example\.com/);

  return {
    records: {},
    actions: [
      sends(
        '/auth/register',
        'Create an account',
        (page, round) => credentials(page, round, true),
        (page) => isSignedIn(page).then(() => signOut(page)),
      ),
      sends(
        '/auth/logout',
        'Sign out',
        (page, round) => signIn(page, round).then(() => askToSignOut(page)),
        isSignedOut,
      ),
      sends('/auth/login', 'Sign in', credentials, (page, round) =>
        isSignedIn(page).then(() => round < 2 && signOut(page)),
      ),
      sends(
        '/account/password',
        'Change the password',
        (page) => settingsForm(page, 'Change password', { 'Current password': PASSWORD, 'New password': PASSWORD }),
        isSaved,
      ),
      sends(
        '/account/email',
        'Change the address',
        (page) => settingsForm(page, /^Email address/, { Email: (emails[2] = newEmail()), Password: PASSWORD }),
        isSaved,
      ),
      {
        name: 'Sync now, which also retries',
        path: '/more',
        writes: 0,
        ready: syncNow,
        once: (page) => expect(syncNow(page)).toContainText('Up to date'),
      },
      {
        name: 'Dismiss the news of a deleted vehicle',
        path: '/',
        writes: 0,
        async ready(page) {
          const api = apiAt(server.url);
          const elsewhere = api.as((await api.auth('login', { email: emails[2], password: PASSWORD })).body);
          const car = envelope('vehicle', aVehicle());
          await elsewhere.push([car]);
          await comeToFront(page);
          await shown(page, 'Clio').waitFor();
          await elsewhere.push([rewritten(car, { data: null })]);
          await comeToFront(page);
          return button(page, 'Got it');
        },
        async once(page) {
          await expect(button(page, 'Got it')).toBeHidden();
          await expect(button(page, 'Add vehicle')).toBeVisible();
        },
      },
      sends(
        '/account',
        'Delete the account',
        async (page, round) => {
          if (round > 0) await signIn(page, round - 1);
          return askTo(page, 'Delete account', 'Delete');
        },
        isSignedOut,
      ),
    ],
  };
}
