import { atHour, compareText, type Day, dayOf, plusDays } from '../measures/calendar';
import type { RecordOf } from '../records/schemas';
import type { PlannedAlert } from '../reminders/alerts';
import { BINDING_STATES, isSettled, type RentalContract } from './contracts';

export type Instalment = RecordOf<'instalment'>;
export type RentalPayment = RecordOf<'payment'>;
export type RentalCharge = RecordOf<'charge'>;

/** A contract's money. The instalments are by due date. */
export type Ledger = {
  contract: RentalContract;
  instalments: Instalment[];
  payments: RentalPayment[];
  charges: RentalCharge[];
};

export const sumOfAmounts = (lines: { amount: number }[]) => lines.reduce((sum, { amount }) => sum + amount, 0);

/** Release 1's form of a payment. It settles its own instalment. */
export const isMarkedPaid = ({ paidAt, paidByPayments }: Instalment) => paidAt !== null && !paidByPayments;

/** `kept` is what comes out of the deposit. It is negative where too much was paid, which goes back with the deposit. */
export function settlementOf({ contract, instalments, payments }: Ledger, charges: { amount: number }[]) {
  const total = Math.max(0, contract.price + sumOfAmounts(charges));
  const paid = sumOfAmounts(payments) + sumOfAmounts(instalments.filter(isMarkedPaid));
  const kept = Math.min(contract.keepsDeposit ? contract.deposit : 0, total - paid);
  return { total, paid, kept, givenBack: contract.deposit - kept, owed: total - paid - kept };
}

/** Null until the contract is settled. */
export const givenBackOf = (ledger: Ledger) =>
  isSettled(ledger.contract) ? settlementOf(ledger, ledger.charges).givenBack : null;

export const PAYMENT_STATES = ['late', 'due', 'paid'] as const;
export type PaymentState = (typeof PAYMENT_STATES)[number];

/** An instalment, or all the charges of the settlement, which go by the contract's id. `open` is what is left to pay. */
export type AmountDue = { id: string; dueDate: Day; amount: number; open: number; state: PaymentState };

/** Money settles the oldest first. Drafts and cancelled contracts are never late. */
export function amountsDue(ledger: Ledger, today: Day): AmountDue[] {
  const { contract, instalments, payments, charges } = ledger;
  const lines = instalments.map((instalment) => ({
    ...instalment,
    toPay: isMarkedPaid(instalment) ? 0 : instalment.amount,
  }));
  const { total, kept } = isSettled(contract) ? settlementOf(ledger, charges) : { total: contract.price, kept: 0 };
  const charged = total - contract.price;
  const settlement =
    charged > 0 ? [{ id: contract.id, dueDate: contract.settledOn ?? today, amount: charged, toPay: charged }] : [];

  let money = sumOfAmounts(payments) + kept + Math.max(0, -charged);
  return [...lines, ...settlement].map(({ id, dueDate, amount, toPay }) => {
    const open = Math.max(0, toPay - money);
    money -= toPay - open;
    const isLate = dueDate < today && BINDING_STATES.includes(contract.state);
    return { id, dueDate, amount, open, state: open === 0 ? 'paid' : isLate ? 'late' : 'due' };
  });
}

export const sumOfOpen = (dues: AmountDue[]) => dues.reduce((sum, { open }) => sum + open, 0);

export const lateAmong = <Due extends AmountDue>(dues: Due[]) => dues.filter(({ state }) => state === 'late');

export const alertOfAmountDue = ({ id, dueDate }: AmountDue, hour: number): PlannedAlert => ({
  subject: id,
  occasion: dueDate,
  at: atHour(plusDays(dueDate, -1), hour).getTime(),
});

/** What a contract has brought in, oldest first. */
export function receiptsOf(ledger: Ledger) {
  const { contract, instalments, payments, charges } = ledger;
  const kept = isSettled(contract) ? settlementOf(ledger, charges).kept : 0;
  const deposit = { id: contract.id, contractId: contract.id, date: contract.settledOn ?? '', amount: kept };
  return [
    ...instalments.filter(isMarkedPaid).map((instalment) => ({
      ...instalment,
      source: 'instalment' as const,
      date: dayOf(instalment.paidAt ?? 0),
      method: null,
    })),
    ...payments.map((payment) => ({ ...payment, source: 'payment' as const })),
    ...(kept === 0 ? [] : [{ ...deposit, source: 'deposit' as const, method: null }]),
  ].sort((a, b) => compareText(a.date, b.date));
}
