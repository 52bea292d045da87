import { showExplanation } from '@/components/overlay/showExplanation';
import { showToastMessage } from '@/components/overlay/toast';
import { currentFormat } from '@/store/selectors';

import type * as Phone from './shareText';

/** A browser without a share sheet copies the text, or else shows it. */
export const shareText: typeof Phone.shareText = async (text) => {
  const { t } = currentFormat();
  try {
    if (navigator.share) return await navigator.share({ text });
    await navigator.clipboard.writeText(text);
    showToastMessage(t('rental.chase.copied'));
  } catch (error) {
    if ((error as Error).name !== 'AbortError') await showExplanation(t('rental.chase.action'), text);
  }
};
