import type { AccountRequest, LoginDetails } from '@/domain/account/credentials';

import type { ServerDb } from '../database';
import type { ServerSettings } from '../settings';
import { type Caller, countAttempt } from './attempts';
import { mailCode } from './codeMail';
import { forgetCodes, newCode, wrongCode } from './codes';
import { emailTaken, loginOf, passwordUser, requireOwnPassword } from './passwords';
import { notSignedIn, sha256 } from './sessions';

export async function loginDetailsOf(db: ServerDb, settings: ServerSettings, userId: string): Promise<LoginDetails> {
  const user = await db
    .selectFrom('users')
    .select(['login', 'email_confirmed_at'])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow(notSignedIn);
  const email = user.login.startsWith(loginOf('')) ? user.login.slice(loginOf('').length) : null;
  return { email, confirmed: user.email_confirmed_at !== null, sendsMail: !!settings.SMTP_URL };
}

async function checkFree(db: ServerDb, userId: string, email: string) {
  if (((await passwordUser(db, email))?.id ?? userId) !== userId) throw emailTaken();
}

async function setEmail(tx: ServerDb, userId: string, email: string, email_confirmed_at: number | null) {
  await checkFree(tx, userId, email);
  await tx
    .updateTable('users')
    .set({ login: loginOf(email), email_confirmed_at })
    .where('id', '=', userId)
    .execute();
  await forgetCodes(tx, userId);
}

/** Mails a code that makes this the account's confirmed address. A server that sends no mail takes it at once. */
export async function proposeEmail(
  db: ServerDb,
  settings: ServerSettings,
  caller: Caller & { language: string },
  { email, currentPassword }: AccountRequest<'email'>,
) {
  const { userId, language } = caller;
  const isChange = email !== (await loginDetailsOf(db, settings, userId)).email;
  if (isChange) await requireOwnPassword(db, caller, currentPassword);
  if (!settings.SMTP_URL) {
    if (isChange) await db.transaction().execute((tx) => setEmail(tx, userId, email, null));
    return;
  }
  await checkFree(db, userId, email);
  await countAttempt(db, caller, 'mail');
  const { code, issued } = newCode();
  await db
    .insertInto('email_codes')
    .values({ user_id: userId, email, ...issued })
    .onConflict((conflict) => conflict.column('user_id').doUpdateSet({ email, ...issued }))
    .execute();
  await mailCode(settings, { purpose: 'confirm', to: email, code, language });
}

/** Needs the session as well as the code, so the owner of a mistyped address can do nothing with it. */
export async function confirmEmail(db: ServerDb, caller: Caller, { code }: AccountRequest<'confirm'>) {
  await countAttempt(db, caller, 'confirm');
  await db.transaction().execute(async (tx) => {
    const { email } = await tx
      .deleteFrom('email_codes')
      .where((row) => row.and({ user_id: caller.userId, code_hash: sha256(code) }))
      .where('expires_at', '>', Date.now())
      .returning('email')
      .executeTakeFirstOrThrow(wrongCode);
    await setEmail(tx, caller.userId, email, Date.now());
  });
}
