import { getLocales } from 'expo-localization';

import { currencyOfRegion } from '@/domain/measures/currencies';

export const deviceLocales = () => getLocales();

export const deviceRegion = () => getLocales()[0].regionCode;

/** Browsers name no currency. */
export const deviceCurrency = () => getLocales()[0].currencyCode ?? currencyOfRegion(deviceRegion());
