import { router } from 'expo-router';

import type { PremiumNeed } from '@/domain/account/plan';
import { isAllowedNow } from '@/store/selectors';

let answer: (() => void) | undefined;

/** Opens the Paywall if it must, and answers whether the user may go on. */
export async function ensurePremium(need: PremiumNeed) {
  if (isAllowedNow(need)) return true;
  if (answer) return false;
  await new Promise<void>((resolve) => {
    answer = resolve;
    router.push({ pathname: '/premium', params: { need } });
  });
  return isAllowedNow(need);
}

export function paywallClosed() {
  answer?.();
  answer = undefined;
}
