import { createSelector } from '@reduxjs/toolkit';

import { isAllowed, type PremiumNeed } from '@/domain/account/plan';
import { createFormat } from '@/i18n/format';
import { localeOf } from '@/i18n/languages';
import { translator } from '@/i18n/translator';
import { deviceCurrency, deviceLocales } from '@/lib/device/deviceLocale';

import { appStore, type StoreState, useStored } from './appStore';

const selectFormat = createSelector(
  [
    (state: StoreState) => state.settings.language,
    (state: StoreState) => state.settings.volumeUnit,
    (state: StoreState) => state.settings.economyUnit,
    (state: StoreState) => state.runtime.currency,
    (state: StoreState) => state.runtime.today,
  ],
  (language, volumeUnit, economyUnit, currency, today) =>
    createFormat({
      t: translator.getFixedT(language),
      locale: localeOf(language, deviceLocales()),
      currency: currency ?? deviceCurrency(),
      ...{ volumeUnit, economyUnit, today },
    }),
);

/** Text, figures and today's date, as the user has set them. */
export const useFormat = () => useStored(selectFormat);

export const currentFormat = () => selectFormat(appStore.getState());

export const useSettings = () => useStored((state) => state.settings);

export const useIsAllowed = (need: PremiumNeed) => useStored(({ runtime }) => isAllowed(need, runtime, runtime.now));

export const isAllowedNow = (need: PremiumNeed) => isAllowed(need, appStore.getState().runtime, Date.now());
