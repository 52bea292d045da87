import type { InputFault } from '@/domain/input/inputReader';
import { LIMITS, megabytes } from '@/domain/records/limits';
import { Refusal } from '@/domain/records/refusal';

import type { Format } from './format';

/** An error whose message is already in the user's words. */
export class ExplainedError extends Error {}

export const inputFaultText = ({ t, number }: Format, { code, limit = 0 }: InputFault) =>
  t(`input.${code}`, { limit: limit < 10_000 ? String(limit) : number(limit) });

export const isStorageFull = (error: unknown): boolean =>
  error instanceof Error &&
  (/full|quota|no space|disk I\/O/i.test(`${error.name} ${error.message}`) || isStorageFull(error.cause));

export function failureText({ t }: Format, error: unknown): string {
  if (error instanceof ExplainedError) return error.message;
  if (error instanceof Refusal)
    return t(`refusal.${error.reason.code}`, { limit: megabytes(LIMITS.attachmentBytes), years: LIMITS.contractYears });
  return t(isStorageFull(error) ? 'failure.storageFull' : 'failure.unexpected');
}
