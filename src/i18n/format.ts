import type { TFunction } from 'i18next';

import { roundTo } from '@/domain/input/typedNumber';
import { atHour, type Day, daysFrom, firstDayOf, type Month, plusDays, yearOf } from '@/domain/measures/calendar';
import {
  economyOf,
  fromCents,
  fromMetres,
  fromThousandths,
  type FuelUse,
  quantityUnitOf,
  type UnitChoices,
} from '@/domain/measures/units';
import type { ForeignAmount } from '@/domain/records/fields';
import type { DistanceUnit, EconomyUnit, Fuel } from '@/domain/records/vocabulary';

export type FormatChoices = Omit<UnitChoices, 'distanceUnit'> & {
  t: TFunction;
  locale: string;
  currency: string;
  today: Day;
};

/** Stands where a figure can't be worked out. */
export const NO_FIGURE = '—';

export const joinDetails = (...parts: (string | number | null | undefined | false)[]) =>
  parts.filter(Boolean).join(' · ');

// Making an Intl formatter costs far more than using one.
const formatters = new Map<string, unknown>();
function formatter<Options, F>(Kind: new (locale: string, options: Options) => F, locale: string, options: Options) {
  const key = JSON.stringify([locale, options]);
  if (!formatters.has(key)) formatters.set(key, new Kind(locale, options));
  return formatters.get(key) as F;
}

const DAYS_SHOWN_AS_DAYS = 60;
const DAYS_A_MONTH = 365.25 / 12;

/** Turns stored values into text, in the user's language, units and currency. */
export function createFormat(choices: FormatChoices) {
  const { t, locale, currency, volumeUnit, economyUnit, today } = choices;
  const digits = (value: number, least: number, most: number, options?: Intl.NumberFormatOptions) =>
    formatter(Intl.NumberFormat, locale, {
      minimumFractionDigits: least,
      maximumFractionDigits: most,
      ...options,
      // iOS would round halves to even.
    }).format(Math.sign(value) * roundTo(Math.abs(value), options?.style === 'percent' ? most + 2 : most) || 0);
  const number = (value: number, least = 0, most = least) => digits(value, least, most);
  const price = (amount: number, least: number, most = least) =>
    digits(amount, least, most, { style: 'currency', currency });
  const date = (day: Day, options: Intl.DateTimeFormatOptions) =>
    formatter(Intl.DateTimeFormat, locale, options).format(atHour(day));
  // A line doesn't break between the day and its month.
  const dayInYear = (value: Day, year?: 'numeric') =>
    date(value, { day: 'numeric', month: 'short', year }).replace(' ', '\u00a0');
  const day = (value: Day) => dayInYear(value, 'numeric');
  // Every row and chart point has some of these.
  const labels: Record<string, string> = {};
  const quantityUnit = (fuel: Fuel) => (labels[fuel] ??= t(`unit.${quantityUnitOf(fuel, volumeUnit)}`));
  const economyNumber = (fuelUse: FuelUse, fuel: Fuel) => number(economyOf(fuelUse, fuel, economyUnit), 1, 2);

  function translatedEconomy(fuel: Fuel, unit: EconomyUnit) {
    const measure = t(`unit.${quantityUnitOf(fuel, 'L')}`);
    const isLiquid = quantityUnitOf(fuel, 'L') === 'L';
    if (unit === 'per100km' || unit === 'kmPer') return t(`economy.${unit}`, { measure });
    return isLiquid ? t('economy.mpg') : t('economy.milesPer', { measure });
  }

  const economyLabel = (fuel: Fuel, unit: EconomyUnit = economyUnit) =>
    (labels[`${fuel} ${unit}`] ??= translatedEconomy(fuel, unit));

  return {
    ...choices,
    number,
    /** Whole currency units, for prices finer than a cent. */
    price,
    /** For a litre, gallon, kWh or kg. */
    unitPrice: (amount: number, fuel: Fuel) => `${price(amount, 2, 3)}/${quantityUnit(fuel)}`,
    money: (cents: number) => price(fromCents(cents), 2),
    foreignMoney: (paid: ForeignAmount) =>
      digits(fromCents(paid.amount), 2, 2, { style: 'currency', currency: paid.currency, currencyDisplay: 'code' }),
    roundMoney: (cents: number) => price(fromCents(cents), 0),
    currencySymbol: () => price(0, 0).replace(/[\d\s]/g, ''),
    percent: (share: number) => digits(share, 0, 0, { style: 'percent' }),
    distance: (metres: number, unit: DistanceUnit) => `${number(fromMetres(metres, unit), 0, 1)}\u00a0${unit}`,
    quantityUnit,
    quantity: (stored: number, fuel: Fuel) =>
      `${number(fromThousandths(stored, quantityUnitOf(fuel, volumeUnit)), 2, 3)}\u00a0${quantityUnit(fuel)}`,
    economyLabel,
    economyNumber,
    economy: (fuelUse: FuelUse | null | undefined, fuel: Fuel) =>
      fuelUse ? `${economyNumber(fuelUse, fuel)} ${economyLabel(fuel)}` : NO_FIGURE,

    /** As it would be typed: no grouping, and the language's decimal mark. */
    typed: (value: number | null, least = 0, most = 4) =>
      value === null ? '' : digits(value, least, most, { useGrouping: false }),

    day,
    dayInYear: (value: Day) => dayInYear(value),
    nearDay: (value: Day) => (yearOf(value) === yearOf(today) ? dayInYear(value) : day(value)),
    namedDay: (value: Day) =>
      value === today ? t('common.today') : value === plusDays(today, -1) ? t('common.yesterday') : day(value),
    /** dd/MM/yy in every language. */
    compactDay: (value: Day) => `${value.slice(8)}/${value.slice(5, 7)}/${value.slice(2, 4)}`,
    month: (month: Month, style: 'long' | 'short' = 'long') =>
      (labels[`${month} ${style}`] ??= date(firstDayOf(month), { month: style, year: 'numeric' })),
    monthName: (month: Month, style: 'long' | 'short' | 'narrow' = 'long') => date(firstDayOf(month), { month: style }),
    /** Starts a line with a capital, which most languages don't give their months. */
    heading: (text: string) => text.charAt(0).toUpperCase() + text.slice(1),
    /** From `HH:mm`. */
    clockTime: (time: string) =>
      formatter(Intl.DateTimeFormat, locale, { hour: 'numeric', minute: '2-digit', timeZone: 'UTC' }).format(
        new Date(`2000-01-01T${time}:00Z`),
      ),

    relativeDay(value: Day) {
      const days = daysFrom(today, value);
      if (Math.abs(days) <= 1)
        return t(days === 0 ? 'common.today' : days > 0 ? 'common.tomorrow' : 'common.yesterday');
      if (Math.abs(days) <= DAYS_SHOWN_AS_DAYS)
        return t(days > 0 ? 'relative.inDays' : 'relative.daysAgo', { count: Math.abs(days) });
      return t(days > 0 ? 'relative.inMonths' : 'relative.monthsAgo', {
        count: Math.round(Math.abs(days) / DAYS_A_MONTH),
      });
    },
  };
}

export type Format = ReturnType<typeof createFormat>;
