import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { createFormat } from '@/i18n/format';
import { translator } from '@/i18n/translator';
import { useStored } from '@/store/appStore';
import { FormatContext, selectFormatChoices } from '@/store/selectors';

/** One subscription to the language and the settings serves every `useFormat`. */
export function FormatProvider({ children }: { children: ReactNode }) {
  const { t } = useTranslation(undefined, { i18n: translator });
  const format = createFormat({ ...useStored(selectFormatChoices), t });
  return <FormatContext value={format}>{children}</FormatContext>;
}
