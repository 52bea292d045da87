import { roundTo } from '../../input/typedNumber';
import { type QuantityUnit, toMetres, toThousandths } from '../../measures/units';
import type { DistanceUnit } from '../../records/vocabulary';
import { quantityUnitIn } from '../words';
import type { FigureField, NumberMeaning } from './headerMeanings';
import { judgeConsumption } from './judgeConsumption';
import { mostly, shareOf } from './sampleColumns';
import { agree, differences, known, ratios, type Series, usual, variationOf } from './series';

/** `1,234` is read one way as a distance and another as a quantity or price. */
export type NumberColumn = {
  index: number;
  meanings: NumberMeaning[];
  distanceUnit: DistanceUnit | null;
  quantityUnit: ReturnType<typeof quantityUnitIn>;
  distances: Series;
  quantities: Series;
  prices: Series;
  /** From each reading to the same vehicle's next one on a later day. */
  steps: number[];
};

/** A choice of columns, how well the values bear it out, and the fields whose values speak against it. */
export type Fit = {
  chosen: Partial<Record<FigureField, NumberColumn>>;
  weight: number;
  proven: FigureField[];
  odd: FigureField[];
};

const NOTHING: Fit = { chosen: {}, weight: 0, proven: [], odd: [] };

const LONGEST_USUAL_TRIP = 1200;
const LOWEST_USUAL_QUANTITY = 4;
const HIGHEST_USUAL_QUANTITY = 150;
const HIGHEST_QUANTITY = 1500;
/** For a litre or more, in any currency. Below it, the total and the quantity may have changed places. */
const LOWEST_USUAL_PRICE = 0.9;
const LOWEST_PRICE = 0.02;
/** The most by which a fuel's price differs from one fill-up to the next. */
const USUAL_PRICE_CHANGE = 0.08;

function odometerFit(odometer: NumberColumn): Fit {
  const { steps } = odometer;
  const rises = shareOf(steps, (step) => step >= 0) >= 0.8 && steps.some((step) => step > 1);
  const isOdd = !rises && steps.some((step) => step !== 0);
  return {
    chosen: { odometer },
    weight: rises ? Math.min(3, steps.length) : 0,
    proven: [],
    odd: isOdd ? ['odometer'] : [],
  };
}

/** A dashboard shows tenths at most, so hundredths are likely money or fuel. */
const hasHundredths = ({ distances }: NumberColumn) =>
  mostly(known(distances), (distance) => roundTo(distance, 1) !== distance);

const tripFit = (trip: NumberColumn): Fit => ({
  chosen: { trip },
  weight: usual(trip.distances) > LONGEST_USUAL_TRIP ? -2 : 0,
  proven: [],
  odd: hasHundredths(trip) ? ['trip'] : [],
});

/** An odometer rises with the date, and trips are its differences. */
export function distanceFits(columns: NumberColumn[]): Fit[] {
  const odometers = columns
    .map(odometerFit)
    .filter(({ chosen, weight }) => weight > 0 || chosen.odometer?.meanings.includes('odometer'));
  const withTrips = odometers.flatMap((fit) => {
    const { odometer } = fit.chosen;
    const driven = differences(odometer?.distances ?? []);
    return columns.flatMap((trip): Fit[] => {
      const both = { ...fit, chosen: { odometer, trip } };
      if (trip === odometer) return [];
      if (agree(driven, trip.distances)) return [{ ...both, weight: fit.weight + 4, proven: ['odometer', 'trip'] }];
      return trip.meanings.includes('trip') && known(ratios(driven, trip.distances)).length === 0 ? [both] : [];
    });
  });
  return [NOTHING, ...odometers, ...withTrips, ...columns.map(tripFit)];
}

const quantitiesOf = ({ quantity, total, unitPrice }: Fit['chosen']) =>
  quantity?.quantities ?? (total && unitPrice ? ratios(total.prices, unitPrice.prices) : []);

/** A total moves with the quantity, and a unit price doesn't. */
function movesWrongly({ quantity, total, unitPrice }: Fit['chosen']) {
  const money = total ?? unitPrice;
  if (!quantity || !money) return false;
  const [own, perUnit] = [variationOf(money.prices, 2), variationOf(ratios(money.prices, quantity.quantities), 2)];
  if (!total) return perUnit < own / 2;
  // Some people always fill up for a round amount, and tariffs for charging differ widely.
  if (own < perUnit / 2 && !mostly(known(total.prices), Number.isInteger)) return true;
  return (
    quantity.quantityUnit !== 'kWh' &&
    perUnit > Math.max(USUAL_PRICE_CHANGE, 0.8 * Math.max(own, variationOf(quantity.quantities)))
  );
}

/** Their product is the same either way round, but a fuel's price changes less than the quantity does. */
function maySwapPriceAndQuantity({ quantity, unitPrice }: Fit['chosen']) {
  if (!quantity || !unitPrice || quantity.quantityUnit === 'kWh') return false;
  const [ofPrice, ofQuantity] = [variationOf(unitPrice.prices, 2), variationOf(quantity.quantities, 2)];
  return quantity.meanings.includes('quantity')
    ? ofPrice > Math.max(USUAL_PRICE_CHANGE, 2 * ofQuantity)
    : ofPrice > ofQuantity || usual(quantity.quantities) < LOWEST_USUAL_QUANTITY;
}

function pumpFit(chosen: Fit['chosen']): Fit[] {
  const { quantity, total, unitPrice } = chosen;
  const quantities = quantitiesOf(chosen);
  if (quantities.length === 0) return unitPrice ? [] : [{ ...NOTHING, chosen, weight: total ? 1.5 : 0 }];
  const prices = total ? ratios(total.prices, quantities) : (unitPrice?.prices ?? []);
  const hasAll = quantity && total && unitPrice && known(ratios(prices, unitPrice.prices)).length > 0;
  // The pump may show cents or pence.
  if (
    hasAll &&
    ![1, 100].some((scale) =>
      agree(
        prices.map((price) => price * scale),
        unitPrice.prices,
      ),
    )
  )
    return [];

  const price = usual(prices);
  const isUsualPrice = quantity?.quantityUnit === 'kWh' ? price < 1 : price >= LOWEST_USUAL_PRICE;
  const odd: FigureField[] = [];
  const mayBeMoney = !total && quantity?.meanings.includes('total');
  const mayBeCharges = quantity?.meanings.length === 0 && price < LOWEST_USUAL_PRICE;
  if (usual(quantities) > HIGHEST_QUANTITY || mayBeCharges || mayBeMoney || maySwapPriceAndQuantity(chosen))
    odd.push('quantity');
  if (price < LOWEST_PRICE || (!hasAll && movesWrongly(chosen))) odd.push(total ? 'total' : 'unitPrice');
  const isLikelyTotal = !total && price > usual(quantities);
  const weight =
    (hasAll ? 5 : 0) +
    (isUsualPrice ? 2 : 0) -
    (isLikelyTotal ? 1.5 : 0) -
    (usual(quantities) > HIGHEST_USUAL_QUANTITY ? 2 : 0);
  return [{ chosen, weight, odd, proven: hasAll ? ['quantity', 'unitPrice', 'total'] : [] }];
}

/** Quantity times price is the total. */
export function pumpFits(columns: NumberColumn[], mayBeFuel: boolean): Fit[] {
  const besides = (...taken: (NumberColumn | undefined)[]) => [
    undefined,
    ...columns.filter((column) => !taken.includes(column)),
  ];
  if (!mayBeFuel) return besides().flatMap((total) => pumpFit({ total }));
  return besides().flatMap((quantity) =>
    besides(quantity).flatMap((total) =>
      besides(quantity, total).flatMap((unitPrice) => pumpFit({ quantity, total, unitPrice })),
    ),
  );
}

/** Other rows, such as jobs, may stand between two fill-ups. */
function drivenBetweenFills(odometers: Series, quantities: Series) {
  let last = NaN;
  return odometers.map((odometer, row) => {
    if (!quantities[row]) return NaN;
    const driven = odometer - last;
    last = odometer;
    return driven;
  });
}

/** One for each of the units that the headers allow. */
function verdictsOn(consumption: Series, { odometer, trip, quantity }: Fit['chosen']) {
  const [stated, measure] = [(odometer ?? trip)?.distanceUnit, quantity?.quantityUnit];
  const measures: QuantityUnit[] = measure === 'gallons' ? ['usGal'] : measure ? [measure] : ['L', 'usGal'];
  const figure = usual(consumption);
  return measures.map((unit) => {
    const fuelUse = {
      quantity: toThousandths(100 * figure, unit),
      distance: toMetres(100, stated ?? (unit.endsWith('Gal') ? 'mi' : 'km')),
    };
    return judgeConsumption(fuelUse, unit === 'kWh');
  });
}

const isImpossible = (verdicts: ReturnType<typeof verdictsOn>) => verdicts.every((verdict) => verdict === 'impossible');

/** Trips that happen to rise look like an odometer, but the fuel follows them and not their differences. */
function mayBeTrips(chosen: Fit['chosen'], consumption: Series) {
  if (!chosen.odometer || chosen.trip) return false;
  const asTrips = ratios(quantitiesOf(chosen), chosen.odometer.distances);
  return !isImpossible(verdictsOn(asTrips, chosen)) && variationOf(asTrips, 2) < variationOf(consumption, 2) / 2;
}

/** The consumption must be one that a vehicle can have. */
export function joinedFit(distance: Fit, pump: Fit): Fit {
  const chosen = { ...distance.chosen, ...pump.chosen };
  const fit = {
    chosen,
    weight: distance.weight + pump.weight,
    proven: [...distance.proven, ...pump.proven],
    odd: [...distance.odd, ...pump.odd],
  };
  const { odometer, trip, total } = chosen;
  const quantities = quantitiesOf(chosen);
  const driven = odometer ? drivenBetweenFills(odometer.distances, quantities) : (trip?.distances ?? []);
  const consumption = ratios(quantities, driven);
  if (!usual(consumption)) return fit;

  const verdicts = verdictsOn(consumption, chosen);
  if (isImpossible(verdicts)) return { ...fit, odd: [...fit.odd, 'quantity', odometer ? 'odometer' : 'trip'] };
  const isUsual = verdicts.includes('usual');
  if (!isUsual && !odometer) fit.odd.push('trip');
  if (
    total &&
    variationOf(ratios(total.prices, driven)) < variationOf(consumption) / 2 &&
    variationOf(consumption) > 0.15
  )
    fit.odd.push('quantity');
  if (mayBeTrips(chosen, consumption)) fit.odd.push('odometer');
  // A few trips or totals may mostly rise by chance.
  const isPlainOdometer = odometer?.steps.every((step) => step >= 0) && !hasHundredths(odometer);
  if (isUsual && isPlainOdometer && pump.proven.length > 0) fit.proven.push('odometer');
  const followsDistance = variationOf(consumption) < 0.7 * variationOf(driven);
  return { ...fit, weight: fit.weight + (isUsual ? 3 : 1) + (followsDistance ? 1.5 : 0) };
}
