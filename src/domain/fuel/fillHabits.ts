import { searchText } from '../input/searchText';
import type { FillRecord } from '../records/schemas';
import { pumpFiguresOf } from './fillRules';
import { missingPumpFigure } from './pumpFigures';

// What a new fill-up starts from. `recent` are the vehicle's latest fill-ups of one fuel, newest first.

const RUN = 3;

/** Follows the latest three in a row that were alike. */
export function startsFull(recent: FillRecord[]) {
  const opensRun = ({ fullTank }: FillRecord, index: number) =>
    recent.slice(index, index + RUN).filter((fill) => fill.fullTank === fullTank).length === RUN;
  return recent.find(opensRun)?.fullTank ?? true;
}

/** The place that was used most, which may be the unnamed one. */
export function usualPlace(recent: FillRecord[]) {
  const visits = (place: string) => recent.filter(({ station }) => station === place).length;
  return recent.map(({ station }) => station).sort((a, b) => visits(b) - visits(a))[0] ?? '';
}

/** The last price of a kWh there, in the account's currency. */
export function lastTariffAt(place: string, recent: FillRecord[]) {
  const last = recent.find(({ station, total }) => total && searchText(station) === searchText(place));
  if (!last || last.foreign) return null;
  const figures = pumpFiguresOf(last, 'kWh');
  return figures.unitPrice ?? missingPumpFigure(figures)?.value ?? null;
}
