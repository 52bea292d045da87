import { mostly } from './sampleColumns';

/** A column's figures, oldest first. NaN stands for an empty cell, and for the step from one vehicle to the next. */
export type Series = number[];

export const known = (series: Series) => series.filter((value) => value > 0 && value < Infinity);

/** NaN if there is nothing to go by, so that every comparison with it is false. */
export const medianOf = (values: number[]) => [...values].sort((a, b) => a - b)[Math.floor(values.length / 2)] ?? NaN;

export const usual = (series: Series) => medianOf(known(series));

export const ratios = (above: Series, below: Series) => above.map((value, row) => value / (below[row] ?? NaN));

export const differences = (series: Series) => series.map((value, row) => value - (series[row - 1] ?? NaN));

const FEWEST_TO_VARY = 5;

/** By what share a figure usually differs from the one before it. */
export function variationOf(series: Series, fewest = FEWEST_TO_VARY) {
  const values = known(series);
  return values.length < fewest ? NaN : medianOf(differences(values.map(Math.log)).slice(1).map(Math.abs));
}

/** Whether two series are the same wherever both are known, but for rounding and the odd typo. */
export const agree = (one: Series, other: Series, tolerance = 0.02) =>
  mostly(known(ratios(one, other)), (ratio) => Math.abs(ratio - 1) <= tolerance);
