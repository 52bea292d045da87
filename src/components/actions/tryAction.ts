import type { Undo } from '@/db/commands/undo';
import type { Transaction } from '@/db/transaction';
import { Refusal } from '@/domain/records/refusal';
import { failureText } from '@/i18n/failureText';
import { writeLog } from '@/store/profile/currentProfile';
import { currentFormat, isAllowedNow } from '@/store/selectors';

import { leaveScreen } from '../layout/leaveScreen';
import { showToastMessage } from '../overlay/toast';
import { ensurePremium } from './premiumOffer';

/** When the write path asks for Premium, offers it and then carries on. */
export async function withPremiumOffer<T>(action: () => Promise<T>): Promise<T> {
  try {
    return await action();
  } catch (error) {
    const need = error instanceof Refusal && error.reason.code === 'premium' && error.reason.need;
    if (need && !isAllowedNow(need) && (await ensurePremium(need))) return action();
    throw error;
  }
}

/** Runs what the user asked for outside a form. A failure is shown, and answers undefined. */
export async function tryAction<T>(action: () => Promise<T>): Promise<T | undefined> {
  try {
    return await withPremiumOffer(action);
  } catch (error) {
    showToastMessage(failureText(currentFormat(), error), { failed: true });
    return undefined;
  }
}

/** Answers whether it was written. */
export const tryWrite = async (work: (tx: Transaction) => PromiseLike<unknown>) =>
  (await tryAction(() => writeLog(work).then(() => true))) ?? false;

/** A toast, with Undo if there is a way back. */
export function showDone(text: string, undo?: Undo | null) {
  showToastMessage(
    text,
    undo ? { action: { label: currentFormat().t('common.undo'), onPress: () => tryWrite(undo) } } : {},
  );
}

/** Closes a form that has been saved. */
export function leaveWithMessage(text: string, undo?: Undo | null) {
  leaveScreen();
  showDone(text, undo);
}

/** Answers whether it was written. */
export async function writeWithUndo(text: string, work: (tx: Transaction) => Promise<Undo>) {
  const undo = await tryAction(() => writeLog(work));
  if (undo) showDone(text, undo);
  return !!undo;
}

export const deleteWithUndo = (work: (tx: Transaction) => Promise<Undo>) =>
  writeWithUndo(currentFormat().t('common.deleted'), work);
