import { randomUUID } from 'node:crypto';

import { hash, verify } from '@node-rs/argon2';

import { type AccountRequest, type AuthRequest, authRequests } from '@/domain/account/credentials';

import type { OperatorCommand } from '../command';
import type { ServerDb } from '../database';
import { checked, Rejection } from '../problems';
import { type Caller, countAttempt, forgetAttempts, forgetWrongPasswords } from './attempts';
import { forgetCodes, newCode, wrongCode } from './codes';
import { sha256 } from './sessions';

export const loginOf = (email: string) => `password:${email}`;

export const emailTaken = () => new Rejection('emailTaken', 'This email already has an account.');

// Keyboards differ in how they encode an accented letter.
const hashOf = (password: string) => hash(password.normalize('NFKC'));

export const passwordUser = (db: ServerDb, email: string) =>
  db.selectFrom('users').select(['id', 'email_confirmed_at']).where('login', '=', loginOf(email)).executeTakeFirst();

export async function createPasswordUser(db: ServerDb, { email, password }: AuthRequest<'register'>) {
  const created = await db
    .insertInto('users')
    .values({ id: randomUUID(), login: loginOf(email), password_hash: await hashOf(password) })
    .onConflict((conflict) => conflict.column('login').doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!created) throw emailTaken();
  return created.id;
}

async function isPasswordOf(db: ServerDb, caller: Caller, password: string) {
  await countAttempt(db, caller, 'login');
  const user = await db.selectFrom('users').select('password_hash').where('id', '=', caller.userId).executeTakeFirst();
  if (!user?.password_hash || !(await verify(user.password_hash, password.normalize('NFKC')))) return false;
  await forgetWrongPasswords(db, caller);
  return true;
}

export async function checkPassword(db: ServerDb, { email, password }: AuthRequest<'login'>, ip: string) {
  const user = await passwordUser(db, email);
  if (!user || !(await isPasswordOf(db, { userId: user.id, ip }, password)))
    throw new Rejection('wrongCredentials', 'The email or the password is wrong.');
  return user.id;
}

/** For a signed-in user, to whom a 401 would say that the session is over. */
export async function requireOwnPassword(db: ServerDb, caller: Caller, password = '') {
  if (!(await isPasswordOf(db, caller, password)))
    throw new Rejection('wrongPassword', 'The current password is wrong.');
}

/** Signs every other device out. */
export async function changePassword(
  db: ServerDb,
  caller: Caller & { sessionId: string },
  { currentPassword, password }: AccountRequest<'password'>,
) {
  const { userId, sessionId } = caller;
  await requireOwnPassword(db, caller, currentPassword);
  const password_hash = await hashOf(password);
  await db.transaction().execute(async (tx) => {
    await tx.updateTable('users').set({ password_hash }).where('id', '=', userId).execute();
    await tx.deleteFrom('sessions').where('user_id', '=', userId).where('id', '!=', sessionId).execute();
    await forgetCodes(tx, userId);
  });
}

export async function issueResetCode(db: ServerDb, userId: string) {
  const { code, issued } = newCode();
  await db
    .insertInto('reset_codes')
    .values({ user_id: userId, ...issued })
    .onConflict((conflict) => conflict.column('user_id').doUpdateSet(issued))
    .execute();
  return code;
}

/** Uses the code up, and signs every device out. */
export async function replacePassword(db: ServerDb, { email, code, password }: AuthRequest<'reset'>, ip: string) {
  const user = await passwordUser(db, email);
  if (!user) throw wrongCode();
  await countAttempt(db, { userId: user.id, ip }, 'reset');
  const password_hash = await hashOf(password);
  await db.transaction().execute(async (tx) => {
    const { numDeletedRows } = await tx
      .deleteFrom('reset_codes')
      .where((row) => row.and({ user_id: user.id, code_hash: sha256(code) }))
      .where('expires_at', '>', Date.now())
      .executeTakeFirstOrThrow();
    if (!numDeletedRows) throw wrongCode();
    await tx.updateTable('users').set({ password_hash }).where('id', '=', user.id).execute();
    await tx.deleteFrom('sessions').where('user_id', '=', user.id).execute();
    await forgetCodes(tx, user.id);
    await forgetAttempts(tx, user.id);
  });
  return user.id;
}

export const resetCodeCommand: OperatorCommand = {
  usage: 'reset-code EMAIL',
  async run(db, [email]) {
    const user = await passwordUser(db, checked(authRequests.forgot, { email }).email);
    if (!user) throw new Error('No account has this email and a password.');
    await forgetAttempts(db, user.id);
    return `Code ${await issueResetCode(db, user.id)} works once, for an hour, under "Forgot your password?" in the app.`;
  },
};
