import { type Day, daysFrom, plusDays, plusMonths } from '../measures/calendar';
import { derivedId } from '../records/ids';
import { Refusal } from '../records/refusal';
import { dayPart, type RentalContract, timePart } from './contracts';
import { type Instalment, sumOfAmounts } from './ledger';

// Months differ in length by as much.
const MONTH_END_SLACK_DAYS = 3;

/** Each week or month is due on the day that it begins. */
function dueDates({ start, end, schedule }: RentalContract): Day[] {
  const dates = [dayPart(start)];
  while (schedule !== 'single') {
    const next =
      schedule === 'weekly' ? plusDays(dayPart(start), 7 * dates.length) : plusMonths(dayPart(start), dates.length);
    if (`${next}T${timePart(start)}` >= end) break;
    dates.push(next);
  }
  return dates;
}

/** The contract before an edit, and its instalments by due date. */
type EarlierPlan = { contract: RentalContract; paid: Instalment[]; unpaid: Instalment[] };

/** The periods that begin after the time that is paid for. That time moves with the start. */
function openDates(contract: RentalContract, earlier?: EarlierPlan) {
  if (!earlier?.paid.length) return dueDates(contract);
  const shift = daysFrom(dayPart(earlier.contract.start), dayPart(contract.start));
  const firstUnpaid = earlier.unpaid[0]?.dueDate ?? dayPart(earlier.contract.end);
  const from = plusDays(firstUnpaid, shift && shift - MONTH_END_SLACK_DAYS);
  const paidDates = new Set(earlier.paid.map(({ dueDate }) => plusDays(dueDate, shift)));
  return dueDates(contract).filter((date) => date >= from && !paidDates.has(date));
}

/** Spreads what the paid instalments leave over the periods that they don't cover, with the odd cents on the last. */
export function unpaidInstalments(contract: RentalContract, earlier?: EarlierPlan): Instalment[] {
  const paid = earlier?.paid ?? [];
  const owed = contract.price - sumOfAmounts(paid);
  if (owed < 0) throw new Refusal({ code: 'belowPaid' });
  if (owed === 0) return [];

  const open = openDates(contract, earlier);
  const dates = open.length > 0 ? open : [dayPart(contract.end)];
  const each = Math.floor(owed / dates.length);
  const taken = new Set(paid.map(({ id }) => id));
  let slot = 0;
  return dates.map((dueDate, index) => {
    while (taken.has(derivedId(contract.id, slot))) slot++;
    return {
      id: derivedId(contract.id, slot++),
      vehicleId: contract.vehicleId,
      contractId: contract.id,
      dueDate,
      amount: index < dates.length - 1 ? each : owed - each * index,
      paidAt: null,
      paidByPayments: false,
    };
  });
}
