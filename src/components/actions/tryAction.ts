import type { Removed, Transaction } from '@/db/transaction';
import { Refusal } from '@/domain/records/refusal';
import { failureText } from '@/i18n/failureText';
import { showToastMessage } from '@/providers/ToastHost';
import { writeLog } from '@/store/profile/currentProfile';
import { currentFormat, isAllowedNow } from '@/store/selectors';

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

export async function deleteWithUndo(work: (tx: Transaction) => Promise<Removed | Removed[]>) {
  const { t } = currentFormat();
  const removed = await tryAction(() => writeLog(work));
  if (!removed) return false;
  const undo = () => void tryWrite((tx) => tx.putBack([removed].flat()));
  showToastMessage(t('common.deleted'), { action: { label: t('common.undo'), onPress: undo } });
  return true;
}
