import { randomInt, randomUUID } from 'node:crypto';

import { hash, verify } from '@node-rs/argon2';

import { type AuthRequest, authRequests, RESET_CODE_DIGITS } from '@/domain/account/credentials';

import type { OperatorCommand } from '../command';
import type { ServerDb } from '../database';
import { checked, Rejection } from '../problems';
import { countAttempt, forgetAttempts } from './attempts';
import { sha256 } from './sessions';

const RESET_CODE_MS = 3_600_000;

const loginOf = (email: string) => `password:${email}`;

// Keyboards differ in how they encode an accented letter.
const hashOf = (password: string) => hash(password.normalize('NFKC'));

export const passwordUser = (db: ServerDb, email: string) =>
  db.selectFrom('users').select(['id', 'password_hash']).where('login', '=', loginOf(email)).executeTakeFirst();

export async function createPasswordUser(db: ServerDb, { email, password }: AuthRequest<'register'>) {
  const created = await db
    .insertInto('users')
    .values({ id: randomUUID(), login: loginOf(email), password_hash: await hashOf(password) })
    .onConflict((conflict) => conflict.column('login').doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!created) throw new Rejection('emailTaken', 'This email already has an account.');
  return created.id;
}

export async function checkPassword(db: ServerDb, { email, password }: AuthRequest<'login'>) {
  const user = await passwordUser(db, email);
  if (user) await countAttempt(db, user.id, 'login');
  if (!user?.password_hash || !(await verify(user.password_hash, password.normalize('NFKC'))))
    throw new Rejection('wrongCredentials', 'The email or the password is wrong.');
  await forgetAttempts(db, user.id);
  return user.id;
}

export async function issueResetCode(db: ServerDb, userId: string) {
  const code = String(randomInt(10 ** RESET_CODE_DIGITS)).padStart(RESET_CODE_DIGITS, '0');
  const issued = { code_hash: sha256(code), expires_at: Date.now() + RESET_CODE_MS };
  await db
    .insertInto('reset_codes')
    .values({ user_id: userId, ...issued })
    .onConflict((conflict) => conflict.column('user_id').doUpdateSet(issued))
    .execute();
  return code;
}

/** Uses the code up, and signs every device out. */
export async function replacePassword(db: ServerDb, { email, code, password }: AuthRequest<'reset'>) {
  const wrongCode = new Rejection('wrongCode', 'The code is wrong or has expired.');
  const user = await passwordUser(db, email);
  if (!user) throw wrongCode;
  await countAttempt(db, user.id, 'reset');
  const password_hash = await hashOf(password);
  await db.transaction().execute(async (tx) => {
    const { numDeletedRows } = await tx
      .deleteFrom('reset_codes')
      .where((row) => row.and({ user_id: user.id, code_hash: sha256(code) }))
      .where('expires_at', '>', Date.now())
      .executeTakeFirstOrThrow();
    if (!numDeletedRows) throw wrongCode;
    await tx.updateTable('users').set({ password_hash }).where('id', '=', user.id).execute();
    await tx.deleteFrom('sessions').where('user_id', '=', user.id).execute();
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
