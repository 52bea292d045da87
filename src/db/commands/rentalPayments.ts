import { derivedId } from '@/domain/records/ids';
import { Refusal } from '@/domain/records/refusal';
import type { RecordOf } from '@/domain/records/schemas';
import { amountsDue, isMarkedPaid, type RentalPayment } from '@/domain/rentals/ledger';

import { existingRental, ledgersOf } from '../reads/rentals';
import { existingRow, rowById, rowsById } from '../rows';
import type { Transaction } from '../transaction';
import { checkNotFuture } from './checkReading';
import { deleteEntry } from './recentlyDeleted';
import { type Undo, undoable } from './undo';

/** Tells release 1, which knows no payments, which instalments they cover. */
export async function markCoveredInstalments(tx: Transaction, contractId: string) {
  const [ledger] = await ledgersOf(tx.db, await rowsById(tx.db, 'contract', [contractId]));
  if (!ledger) return;
  const covered = new Set(
    amountsDue(ledger, tx.today).flatMap(({ id, open, amount }) => (open === 0 && amount > 0 ? id : [])),
  );
  await tx.put(
    'instalment',
    ledger.instalments
      .filter((instalment) => !isMarkedPaid(instalment) && instalment.paidByPayments !== covered.has(instalment.id))
      .map((instalment) => ({
        ...instalment,
        paidByPayments: covered.has(instalment.id),
        paidAt: covered.has(instalment.id) ? tx.now : null,
      })),
  );
}

export async function savePayment(tx: Transaction, payment: RentalPayment) {
  if ((await existingRow(tx.db, 'contract', payment.contractId)).state === 'draft')
    throw new Refusal({ code: 'invalid' });
  checkNotFuture(tx, payment.date, (await rowById(tx.db, 'payment', payment.id))?.date);
  await tx.put('payment', [payment]);
  await markCoveredInstalments(tx, payment.contractId);
}

/** Takes today what is left to pay of that amount. Doing so again, or on two devices, makes one payment. */
export const markPaid = (tx: Transaction, contractId: string, dueId: string) =>
  undoable(tx, async () => {
    const rental = await existingRental(tx.db, contractId);
    const amount = amountsDue(rental, tx.today).find(({ id }) => id === dueId)?.open;
    if (!amount) return;
    let id = derivedId(dueId, 'payment');
    while (await rowById(tx.db, 'payment', id)) id = derivedId(id, 'payment');
    await savePayment(tx, { id, vehicleId: rental.vehicle.id, contractId, date: tx.today, amount, method: null });
  });

/** For an instalment that release 1 marked paid. */
export const markUnpaid = (tx: Transaction, instalmentId: string) =>
  undoable(tx, async () => {
    const instalment = await existingRow(tx.db, 'instalment', instalmentId);
    await tx.put('instalment', [{ ...instalment, paidAt: null }]);
    await markCoveredInstalments(tx, instalment.contractId);
  });

export async function deleteLedgerLine(
  tx: Transaction,
  kind: 'payment' | 'charge',
  { id, contractId }: { id: string; contractId: string },
): Promise<Undo> {
  const putBack = await deleteEntry(tx, kind, id);
  await markCoveredInstalments(tx, contractId);
  return async (later) => {
    await putBack(later);
    await markCoveredInstalments(later, contractId);
  };
}

export async function savePayout(tx: Transaction, payout: RecordOf<'payout'>) {
  checkNotFuture(tx, payout.date, (await rowById(tx.db, 'payout', payout.id))?.date);
  await tx.put('payout', [payout]);
}
