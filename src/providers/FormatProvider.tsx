import type { ReactNode } from 'react';

import { createFormat } from '@/i18n/format';
import { translator } from '@/i18n/translator';
import { useTranslation } from '@/libraries/reactI18next';
import { useStored } from '@/store/appStore';
import { FormatContext, selectFormatChoices } from '@/store/selectors';

/** One subscription to the language and the settings serves every `useFormat`. */
export function FormatProvider({ children }: { children: ReactNode }) {
  const { t } = useTranslation(undefined, { i18n: translator });
  const format = createFormat({ ...useStored(selectFormatChoices), t });
  return <FormatContext value={format}>{children}</FormatContext>;
}
