import { fromCents, fromStoredUnitPrice, fromThousandths, type QuantityUnit } from '../measures/units';
import type { RefusalReason } from '../records/refusal';
import type { DataOf, FillRecord, VehicleRecord } from '../records/schemas';
import { missingPumpFigure, type PumpFigures, pumpFiguresAgree } from './pumpFigures';
import { type ChainLink, tanksOf } from './tanks';

/** A charge and a partial fill-up may do without one. */
export const needsOdometer = ({ fuel, fullTank }: Pick<FillRecord, 'fuel' | 'fullTank'>) =>
  fullTank && fuel !== 'electricity';

export const fillFault = (fill: DataOf<'fill'>): RefusalReason | null =>
  fill.foreign && !fill.total ? { code: 'invalid' } : null;

/** What the pump showed, in the currency that was paid. */
export function pumpFiguresOf({ quantity, total, unitPrice, foreign }: DataOf<'fill'>, unit: QuantityUnit) {
  return {
    quantity: fromThousandths(quantity, unit),
    total: total ? fromCents(foreign?.amount ?? total) : null,
    unitPrice: unitPrice && fromStoredUnitPrice(unitPrice, unit),
  };
}

/** Leaves out what was worked out, and a unit price that an edit on another device has made wrong. */
export function figuresAsTyped(fill: DataOf<'fill'>, unit: QuantityUnit): PumpFigures {
  const { workedOut } = fill;
  const all = pumpFiguresOf(fill, unit);
  const typed = workedOut && { ...all, [workedOut]: null };
  if (typed && missingPumpFigure(typed)?.value === all[workedOut]) return typed;
  return all.total && all.unitPrice && pumpFiguresAgree(all.quantity, all.total, all.unitPrice)
    ? all
    : { ...all, unitPrice: null };
}

/** Why a fill-up shows no consumption. */
export function missingFigureCause(fill: ChainLink, chain: ChainLink[]) {
  if (fill.odometer === null) return 'noOdometer';
  if (fill.marked) return 'marked';
  if (!fill.fullTank) return 'partial';
  const tanks = tanksOf(chain);
  if (chain.some(({ id, odometer }) => odometer === fill.odometer && tanks.has(id))) return 'toppedUp';
  return fill.missedBefore ? 'afterMissed' : 'first';
}

export const fuelsOfVehicle = ({ fuel, secondFuel }: Pick<VehicleRecord, 'fuel' | 'secondFuel'>) =>
  secondFuel ? [fuel, secondFuel] : [fuel];

/** The fuels that an edit of a vehicle puts another in the place of. */
export const replacedFuels = (before: VehicleRecord, after: Pick<VehicleRecord, 'fuel' | 'secondFuel'>) =>
  (['fuel', 'secondFuel'] as const).flatMap((place) => {
    const [from, to] = [before[place], after[place]];
    return from && to && !fuelsOfVehicle(after).includes(from) ? { from, to } : [];
  });
