import type { Columns } from '../model';
import { FIGURE_FIELDS, type FigureField } from './headerMeanings';
import { ratios, variationOf } from './series';
import { distanceFits, type Fit, joinedFit, type NumberColumn, pumpFits } from './weighColumns';

const MOST_WEIGHED = 10;
/** A choice that scores within this of the best is as good. */
const MARGIN = 1;
/** The values overrule the headers if they favour another choice by this much. */
const OVERRULING = 2;

const isOther = (column?: NumberColumn) => column?.meanings.includes('other');
const isShare = (column?: NumberColumn) => column?.meanings.includes('share');
const isUnnamed = (column: NumberColumn) => column.meanings.length === 0 || isShare(column);

const usesOther = (chosen: Fit['chosen']) => Object.values(chosen).some(isOther);

function headerWeight(field: FigureField, column?: NumberColumn) {
  if (!column) return 0;
  if (field !== 'total' && isShare(column)) return -4.5;
  return column.meanings.includes(field) ? 3 : isUnnamed(column) ? -1.25 : isOther(column) ? -4.5 : -3;
}

/** No column has two meanings, and trips count only for fill-ups. */
const goTogether = ({ chosen: distance }: Fit, { chosen: pump }: Fit) =>
  !Object.values(distance).some((column) => Object.values(pump).includes(column)) &&
  !!(distance.odometer ?? pump.quantity ?? pump.unitPrice ?? !distance.trip);

function scored(fit: Fit) {
  const byValues = fit.weight - (fit.odd.length > 0 ? 2.5 : 0);
  return {
    ...fit,
    byValues,
    score: FIGURE_FIELDS.reduce((sum, field) => sum + headerWeight(field, fit.chosen[field]), byValues),
  };
}

/** A field that got no column, though one is left that may hold it. */
function mayBeLeftOver(field: FigureField, { chosen }: Fit, unused: NumberColumn[], mayBeFuel: boolean) {
  const { odometer, trip, quantity, unitPrice, total } = chosen;
  if (field === 'total' && total) {
    const costs = unused.filter(({ meanings }) => meanings.includes('total') || meanings.includes('share'));
    return costs.some(({ prices }) => prices.some((price, row) => price > 0 && !total.prices[row]));
  }
  if (chosen[field] || (!mayBeFuel && (field === 'quantity' || field === 'unitPrice'))) return false;
  if (field === 'trip' && odometer) return false;
  const movesWithQuantity = ({ prices }: NumberColumn) =>
    variationOf(ratios(prices, quantity?.quantities ?? [])) < 0.7 * variationOf(prices);
  if (field === 'total' && unused.some(movesWithQuantity)) return true;
  const isLacking = { odometer: quantity && !trip, trip: false, quantity: true, unitPrice: false, total: !unitPrice }[
    field
  ];
  return unused.some(
    (column) =>
      column.meanings.includes(field) ||
      (isLacking && (field === 'total' ? isUnnamed(column) : column.meanings.length === 0)),
  );
}

/** The choice that headers and values together favour, and the fields of it that the user has to confirm. */
export function findNumberColumns(all: NumberColumn[], mayBeFuel: boolean) {
  const rank = (column: NumberColumn) => (isOther(column) ? 2 : Number(isUnnamed(column)));
  const weighed = [...all].sort((a, b) => rank(a) - rank(b)).slice(0, MOST_WEIGHED);
  const pumps = pumpFits(weighed, mayBeFuel).filter(
    ({ chosen, proven }) =>
      proven.length > 0 || !(usesOther(chosen) || isShare(chosen.quantity) || isShare(chosen.unitPrice)),
  );
  const fits = distanceFits(weighed)
    .filter(({ chosen }) => !isOther(chosen.trip))
    .flatMap((distance) =>
      pumps.filter((pump) => goTogether(distance, pump)).map((pump) => scored(joinedFit(distance, pump))),
    );
  const best = fits.reduce((leader, fit) => (fit.score > leader.score ? fit : leader));

  const equals = fits.filter(({ score }) => score >= best.score - MARGIN);
  // Miles a gallon times gallons is a product too, so such a column may not take the distance for money.
  const overruling = fits.filter(
    ({ byValues, chosen }) =>
      byValues >= best.byValues + OVERRULING &&
      (!usesOther(chosen) || (chosen.odometer === best.chosen.odometer && chosen.trip === best.chosen.trip)),
  );
  const unused = all.filter((column) => !Object.values(best.chosen).includes(column));
  const { trip, quantity } = best.chosen;
  const mayBeOdometer =
    !best.chosen.odometer &&
    trip?.meanings.includes('odometer') &&
    fits.some(({ chosen, odd }) => chosen.odometer === trip && chosen.quantity === quantity && odd.length === 0);
  const columns: Columns = {};
  const doubts = FIGURE_FIELDS.filter((field) => {
    const column = best.chosen[field];
    if (column) columns[field] = column.index;
    return (
      best.odd.includes(field) ||
      (field === 'trip' && mayBeOdometer) ||
      (column && !column.meanings.includes(field) && !(isUnnamed(column) && best.proven.includes(field))) ||
      equals.some(({ chosen }) => chosen[field] !== column) ||
      (column && overruling.some(({ chosen }) => chosen[field] && chosen[field] !== column)) ||
      mayBeLeftOver(field, best, unused, mayBeFuel)
    );
  });
  return { columns, doubts };
}
