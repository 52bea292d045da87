import { randomInt } from 'node:crypto';

import { RESET_CODE_DIGITS } from '@/domain/account/credentials';

import type { ServerDb } from '../database';
import { Rejection } from '../problems';
import { sha256 } from './sessions';

const CODE_MS = 3_600_000;

/** A code to hand out, and what to store of it. */
export function newCode() {
  const code = String(randomInt(10 ** RESET_CODE_DIGITS)).padStart(RESET_CODE_DIGITS, '0');
  return { code, issued: { code_hash: sha256(code), expires_at: Date.now() + CODE_MS } };
}

export const wrongCode = () => new Rejection('wrongCode', 'The code is wrong or has expired.');

/** A code that was asked for under the old password or address is void. */
export async function forgetCodes(tx: ServerDb, userId: string) {
  for (const table of ['reset_codes', 'email_codes'] as const)
    await tx.deleteFrom(table).where('user_id', '=', userId).execute();
}
