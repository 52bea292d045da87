import { roundTo } from '../input/typedNumber';
import { fromStoredUnitPrice, fromThousandths, type QuantityUnit, toStoredUnitPrice } from '../measures/units';
import type { FillRecord } from '../records/schemas';
import type { Fuel } from '../records/vocabulary';
import { allPumpFigures, type PumpFigures } from './pumpFigures';

// In thousandths of a litre, kWh or kg. Few cars take more at once.
const LARGE_QUANTITY = 150_000;
const USUAL_QUANTITY = 40_000;

// Where a litre costs about one or two units, so that a first fill-up can be judged too.
const CURRENCIES_LIKE_EURO = ['EUR', 'GBP', 'USD', 'CHF', 'CAD', 'AUD', 'NZD', 'SGD'];
const usualPriceInEuros = (fuel: Fuel) => (fuel === 'electricity' ? 0.15 : 1.6);

// A charge at home may cost a tenth of one on the road.
const timesDearest = (fuel: Fuel) => (fuel === 'electricity' ? 20 : 5);

export type LikelyTypo = { name: keyof PumpFigures; typed: number; likely: number };

type Context = {
  fuel: Fuel;
  unit: QuantityUnit;
  /** The one that was paid in. */
  currency: string;
  /** The vehicle's latest fill-ups of this fuel. A total in another currency is null. */
  recent: { quantity: number; total: number | null }[];
};

const median = (values: number[]) => [...values].sort((a, b) => a - b)[Math.floor(values.length / 2)];

/** A typed figure whose decimal mark was probably left out, such as a price in pence. */
export function likelyTypo(typed: PumpFigures, { fuel, unit, currency, recent }: Context): LikelyTypo | null {
  const { quantity, unitPrice } = allPumpFigures(typed);

  /** A worked-out figure that is too large comes from the total. */
  function typoIn(figure: keyof PumpFigures, times: number): LikelyTypo {
    const name = typed[figure] ? figure : 'total';
    const value = typed[name] ?? 0;
    const decimals = { total: 2, quantity: 3, unitPrice: 4 }[name];
    return { name, typed: value, likely: roundTo(value / 10 ** Math.max(1, Math.round(Math.log10(times))), decimals) };
  }

  const usualQuantity = median(recent.map((fill) => fill.quantity)) ?? fromThousandths(USUAL_QUANTITY, unit);
  if (quantity && quantity > Math.max(fromThousandths(LARGE_QUANTITY, unit), 4 * usualQuantity))
    return typoIn('quantity', quantity / usualQuantity);

  const ownPrice = median(recent.flatMap((fill) => (fill.total ? fill.total / fill.quantity : [])));
  const commonPrice = CURRENCIES_LIKE_EURO.includes(currency)
    ? fromStoredUnitPrice(toStoredUnitPrice(usualPriceInEuros(fuel), 'L'), unit)
    : null;
  const usualPrice = ownPrice ?? commonPrice;
  return unitPrice && usualPrice && unitPrice > timesDearest(fuel) * usualPrice
    ? typoIn('unitPrice', unitPrice / usualPrice)
    : null;
}

export const isSameFill = (a: FillRecord, b: FillRecord) =>
  a.id !== b.id &&
  (['vehicleId', 'date', 'odometer', 'fuel', 'quantity'] as const).every((name) => a[name] === b[name]);
