import { atHour, type Day, plusDays, plusMonths } from '../measures/calendar';
import { derivedId } from '../records/ids';
import { LIMITS } from '../records/limits';
import { Refusal } from '../records/refusal';
import type { RecordOf } from '../records/schemas';
import type { PlannedAlert } from '../reminders/alerts';

export type RentalContract = RecordOf<'contract'>;
export type Instalment = RecordOf<'instalment'>;
export type ConditionReport = RecordOf<'report'>;
export type RentalState = RentalContract['state'];

export const dayPart = (wallTime: string): Day => wallTime.slice(0, 10);
export const timePart = (wallTime: string) => wallTime.slice(11);

export const NEXT_STATES: Record<RentalState, RentalState[]> = {
  draft: ['active', 'cancelled'],
  active: ['completed', 'cancelled'],
  completed: [],
  cancelled: [],
};

export const isOpenContract = ({ state }: Pick<RentalContract, 'state'>) => NEXT_STATES[state].length > 0;

/** Only these are ever late, or alert. */
export const BINDING_STATES: RentalState[] = ['active', 'completed'];

export function checkRentalPeriod({ start, end }: RentalContract) {
  if (end <= start) throw new Refusal({ code: 'endBeforeStart' });
  if (dayPart(end) > plusMonths(dayPart(start), 12 * LIMITS.contractYears))
    throw new Refusal({ code: 'contractTooLong' });
}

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

/** Spreads what is still owed over the periods that aren't paid, with the odd cents on the last. */
export function unpaidInstalments(contract: RentalContract, paid: Instalment[]): Instalment[] {
  const owed = paid.reduce((rest, { amount }) => rest - amount, contract.price);
  if (owed < 0) throw new Refusal({ code: 'belowPaid' });
  if (owed === 0) return [];

  const slot = (dueDate: Day, name: string | number) => ({ id: derivedId(contract.id, name), dueDate });
  const open = dueDates(contract)
    .map(slot)
    .filter(({ id }) => !paid.some((instalment) => instalment.id === id));
  const slots = open.length > 0 ? open : [slot(dayPart(contract.end), `rest of ${contract.price}`)];
  const each = Math.floor(owed / slots.length);
  return slots.map((due, index) => ({
    ...due,
    vehicleId: contract.vehicleId,
    contractId: contract.id,
    amount: index < slots.length - 1 ? each : owed - each * index,
    paidAt: null,
    paidByPayments: false,
  }));
}

export const PAYMENT_STATES = ['late', 'due', 'paid'] as const;
export type PaymentState = (typeof PAYMENT_STATES)[number];

export const paymentStateOf = (
  { paidAt, dueDate }: Instalment,
  contractState: RentalState,
  today: Day,
): PaymentState =>
  paidAt !== null ? 'paid' : dueDate < today && BINDING_STATES.includes(contractState) ? 'late' : 'due';

export const alertOfInstalment = ({ id, dueDate }: Instalment, hour: number): PlannedAlert => ({
  subject: id,
  occasion: dueDate,
  at: atHour(plusDays(dueDate, -1), hour).getTime(),
});

/** Null until there are both reports. An empty allowance is unlimited. */
export function rentalDistance({ allowance }: RentalContract, reports: ConditionReport[]) {
  const [start, end] = (['checkout', 'return'] as const).map(
    (phase) => reports.find((report) => report.phase === phase)?.odometer,
  );
  if (start === undefined || end === undefined) return null;
  const driven = Math.max(0, end - start);
  return { start, end, driven, extra: allowance === null ? 0 : Math.max(0, driven - allowance) };
}
