import { derivedId } from '@/domain/records/ids';
import { Refusal } from '@/domain/records/refusal';
import { chargeLines, followingReports } from '@/domain/rentals/charges';
import { BINDING_STATES, isSettled } from '@/domain/rentals/contracts';
import type { RentalCharge } from '@/domain/rentals/ledger';
import { reportOfPhase } from '@/domain/rentals/reports';

import { existingRental, type Rental } from '../reads/rentals';
import { existingRow } from '../rows';
import type { Transaction } from '../transaction';
import { markCoveredInstalments } from './rentalPayments';
import { putWithoutPdf } from './rentalPdfs';
import { undoable } from './undo';

/** Brings a settled contract's stored charges up to date with its reports. */
export async function refreshCharges(tx: Transaction, contractId: string) {
  const rental = await existingRental(tx.db, contractId);
  if (!isSettled(rental.contract)) return;
  const lines = followingReports(chargeLines(rental));
  const stored = new Map(rental.charges.map(({ id, amount }) => [id, amount]));
  await tx.remove(
    'charge',
    [...stored.keys()].filter((id) => !lines.some((line) => line.id === id)),
  );
  await tx.put(
    'charge',
    lines.filter(({ id, amount }) => amount !== (stored.get(id) ?? 0)),
  );
  await markCoveredInstalments(tx, contractId);
}

/** Completes the contract with its charges as they stand. */
export const settleContract = (tx: Transaction, id: string) =>
  undoable(tx, async () => {
    const { contract, reports } = await existingRental(tx.db, id);
    if (isSettled(contract)) return;
    if (!BINDING_STATES.includes(contract.state)) throw new Refusal({ code: 'contractClosed' });
    if (!reportOfPhase(reports, 'return')) throw new Refusal({ code: 'returnReportMissing' });
    await putWithoutPdf(tx, 'contract', { ...contract, state: 'completed', settledOn: tx.today });
    await refreshCharges(tx, id);
  });

/** An amount that equals the proposal goes on following the reports. */
export async function saveCharge(tx: Transaction, charge: RentalCharge) {
  const rental = await existingRental(tx.db, charge.contractId);
  if (!BINDING_STATES.includes(rental.contract.state)) throw new Refusal({ code: 'contractClosed' });
  const proposed = chargeLines(rental).find(({ id }) => id === charge.id)?.proposed;
  await tx.put('charge', [{ ...charge, typed: charge.amount !== proposed }]);
  await markCoveredInstalments(tx, charge.contractId);
}

export const chargePriceChange = (tx: Transaction, { contract, charges }: Rental, price: number) =>
  saveCharge(tx, {
    id: derivedId(contract.id, 'priceChange'),
    ...{ vehicleId: contract.vehicleId, contractId: contract.id, zone: null, label: '', typed: true },
    ...charges.find(({ type }) => type === 'priceChange'),
    type: 'priceChange',
    amount: price - contract.price,
  });

export async function setKeepsDeposit(tx: Transaction, id: string, keepsDeposit: boolean) {
  await tx.put('contract', [{ ...(await existingRow(tx.db, 'contract', id)), keepsDeposit }]);
  await markCoveredInstalments(tx, id);
}
