import { createContext, useContext } from 'react';

import { isAllowed, type PremiumNeed } from '@/domain/account/plan';
import { createFormat, type Format } from '@/i18n/format';
import { localeOf } from '@/i18n/languages';
import { translator } from '@/i18n/translator';
import { deviceCurrency, deviceLocales } from '@/lib/device/deviceLocale';
import { createSelector } from '@/libraries/reduxToolkit';

import { appStore, type StoreState, useStored } from './appStore';

export const selectFormatChoices = createSelector(
  [
    (state: StoreState) => state.settings.language,
    (state: StoreState) => state.settings.volumeUnit,
    (state: StoreState) => state.settings.economyUnit,
    (state: StoreState) => state.runtime.currency,
    (state: StoreState) => state.runtime.today,
  ],
  (language, volumeUnit, economyUnit, currency, today) => ({
    locale: localeOf(language, deviceLocales()),
    currency: currency ?? deviceCurrency(),
    ...{ volumeUnit, economyUnit, today },
  }),
);

export const FormatContext = createContext<Format | null>(null);

/** For code outside components. */
export const currentFormat = () => createFormat({ ...selectFormatChoices(appStore.getState()), t: translator.t });

/** Text, figures and today's date, as the user has set them. */
export const useFormat = () => useContext(FormatContext) ?? currentFormat();

export const useSettings = () => useStored((state) => state.settings);

export const useIsAllowed = (need: PremiumNeed) => useStored(({ runtime }) => isAllowed(need, runtime, runtime.now));

export const isAllowedNow = (need: PremiumNeed) => isAllowed(need, appStore.getState().runtime, Date.now());
