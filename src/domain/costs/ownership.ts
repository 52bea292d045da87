import { type Day, daysFrom, monthsFrom, plusMonths } from '../measures/calendar';
import type { VehicleRecord } from '../records/schemas';
import type { CostCategory } from '../records/vocabulary';
import { odometerAtPurchase, residualValue } from '../vehicles/residualValue';
import { saleOf } from '../vehicles/sale';
import { sumOfAmounts } from './amounts';

export type OwnershipPart = { key: CostCategory | 'loss'; amount: number };

type OwnedVehicle = VehicleRecord & { earliestOdometer: number; currentOdometer: number };

/** Whole months, plus the part of the running one. */
function monthsOwned(from: Day, to: Day) {
  if (to <= from) return 0;
  const whole = monthsFrom(from, to) - Number(plusMonths(from, monthsFrom(from, to)) > to);
  const start = plusMonths(from, whole);
  return whole + daysFrom(start, to) / daysFrom(start, plusMonths(from, whole + 1));
}

/** `costs` are those since the purchase, or all of them if its date isn't known. */
type Logged = { costs: OwnershipPart[]; firstCostOn: Day | null; firstReadingOn: Day };

// A log that begins later than this after the purchase doesn't tell what came before it.
const MONTHS_UNTIL_LATE = 2;

export function ownershipOf(vehicle: OwnedVehicle, { costs, firstCostOn, firstReadingOn }: Logged, today: Day) {
  const { purchaseDate, purchasePrice, borrowed } = vehicle;
  const isLate = (day: Day | null) => !!purchaseDate && !!day && day > plusMonths(purchaseDate, MONTHS_UNTIL_LATE);
  const startOdometer =
    odometerAtPurchase(vehicle) ?? (isLate(firstReadingOn) || firstReadingOn > today ? null : vehicle.earliestOdometer);
  const sale = saleOf(vehicle);
  const from = purchaseDate ?? firstCostOn ?? vehicle.addedOn;
  const to = sale?.date ?? today;
  const odometer = sale?.odometer ?? vehicle.currentOdometer;
  const endValue = sale?.price ?? residualValue(vehicle, odometer, today);
  const loss = purchasePrice && endValue !== null ? purchasePrice - endValue : null;

  // Paying back the loan is paying the purchase price, which the loss in value covers.
  const parts = costs.map(({ key, amount }) => ({
    key,
    amount: key === 'finance' && purchasePrice && borrowed ? Math.max(0, amount - borrowed) : amount,
  }));
  if (loss !== null) parts.push({ key: 'loss', amount: loss });

  const total = sumOfAmounts(parts);
  const months = monthsOwned(from, to);
  return {
    from,
    to,
    sale,
    endValue,
    loss,
    total,
    parts: parts.sort((a, b) => b.amount - a.amount),
    monthly: months >= 1 ? total / months : null,
    distance: startOdometer === null ? 0 : Math.max(0, odometer - startOdometer),
    /** Set when the costs of the time before this day are missing. */
    loggedFrom: isLate(firstCostOn) ? firstCostOn : null,
  };
}
