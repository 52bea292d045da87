import { dequal } from 'dequal';

import { LOWEST_STAMP } from '@/domain/records/envelope';
import { derivedId } from '@/domain/records/ids';
import { Refusal } from '@/domain/records/refusal';
import { type RecordInput, type RecordOf, withDefaults } from '@/domain/records/schemas';
import { checkRentalPeriod, dayPart, isMovable, isOpenContract, type RentalContract } from '@/domain/rentals/contracts';
import { amountsDue, sumOfAmounts } from '@/domain/rentals/ledger';
import type { RentalRates } from '@/domain/rentals/rates';
import { isSignedReport, reportOfPhase } from '@/domain/rentals/reports';
import { unpaidInstalments } from '@/domain/rentals/schedule';
import { fingerprintOf, momentAfter, signedContract, TERMS_OF_REPORTS } from '@/domain/rentals/signatures';
import { sql } from '@/libraries/drizzle';

import { existingRental, lessorDetails, overlappingContracts, type Rental, rentalById } from '../reads/rentals';
import { existingRow } from '../rows';
import { agreements, contracts } from '../schema';
import type { Transaction } from '../transaction';
import { changeAttachments, type StoredFile } from './attachments';
import { dropReportDrafts } from './conditionReports';
import { deleteEntry } from './recentlyDeleted';
import { markCoveredInstalments } from './rentalPayments';
import { putWithoutPdf } from './rentalPdfs';
import { chargePriceChange } from './rentalSettlement';
import { undoable } from './undo';

async function checkBookable(tx: Transaction, contract: RentalContract) {
  checkRentalPeriod(contract);
  const [other] = await overlappingContracts(tx.db, contract);
  if (other) throw new Refusal({ code: 'overlap', other });
}

const SCHEDULE_TERMS = ['vehicleId', 'start', 'end', 'price', 'schedule'] as const;
const PLANNED_FIELDS = ['id', 'vehicleId', 'amount', 'dueDate'] as const;

/** With `keepsAll`, the unpaid instalments stand as the paid ones do. */
async function planInstalments(tx: Transaction, contract: RentalContract, before: Rental | null, keepsAll = false) {
  const stored = before?.instalments ?? [];
  if (
    sumOfAmounts(stored) === contract.price &&
    SCHEDULE_TERMS.every((term) => before?.contract[term] === contract[term])
  )
    return;
  const open = new Set(
    before && !keepsAll
      ? amountsDue(before, tx.today).flatMap(({ id, open, amount }) => (open > 0 || amount === 0 ? id : []))
      : [],
  );
  const [paid, unpaid] = [stored.filter(({ id }) => !open.has(id)), stored.filter(({ id }) => open.has(id))];
  const planned = unpaidInstalments(contract, before ? { contract: before.contract, paid, unpaid } : undefined);
  await tx.remove(
    'instalment',
    unpaid.filter(({ id }) => !planned.some((kept) => kept.id === id)).map(({ id }) => id),
  );
  // Those that stay the same aren't written again, which could undo a payment marked on another device.
  await tx.put(
    'instalment',
    planned.filter((next) => !stored.some((each) => PLANNED_FIELDS.every((field) => each[field] === next[field]))),
  );
  await markCoveredInstalments(tx, contract.id);
}

/** Once the return is signed, the agreed price stays and a change to it is a charge of its own. */
export const isPriceAgreed = ({ reports }: Rental) =>
  reports.some((report) => report.phase === 'return' && isSignedReport(report));

export async function saveContract(tx: Transaction, entered: RecordInput<'contract'>) {
  const before = await rentalById(tx.db, entered.id);
  const { state = 'draft', signature = null, extensions = [] } = before?.contract ?? {};
  const contract = { ...withDefaults('contract', entered), state, signature, extensions };
  if (before) {
    if (
      !isOpenContract(before.contract) ||
      (contract.vehicleId !== before.contract.vehicleId && !isMovable(before.contract))
    )
      throw new Refusal({ code: 'contractClosed' });
    if (
      before.reports.some(isSignedReport) &&
      TERMS_OF_REPORTS.some((term) => !dequal(before.contract[term], contract[term]))
    )
      throw new Refusal({ code: 'termsSigned' });
    if (isPriceAgreed(before) && contract.price !== before.contract.price) {
      await chargePriceChange(tx, before, contract.price);
      contract.price = before.contract.price;
    }
  }
  await checkBookable(tx, contract);
  await putWithoutPdf(tx, 'contract', contract);
  await planInstalments(tx, contract, before);
}

/** The renter has the car, or will have it. */
export const isExtendable = ({ contract, reports }: Rental) =>
  contract.state === 'active' && !reportOfPhase(reports, 'return');

export type Extension = { end: string; addedPrice: number; addedAllowance: number };

/** What was signed stands, and the extension is noted beside it. Once the rental has begun, so do its instalments. */
export const extendContract = (tx: Transaction, id: string, extension: Extension) =>
  undoable(tx, async () => {
    const before = await existingRental(tx.db, id);
    const { end, price, allowance, extensions } = before.contract;
    if (!isExtendable(before)) throw new Refusal({ code: 'contractClosed' });
    if (extension.end <= end) throw new Refusal({ code: 'notExtended' });
    const contract = {
      ...before.contract,
      end: extension.end,
      price: price + extension.addedPrice,
      allowance: allowance === null ? null : allowance + extension.addedAllowance,
      extensions: [...extensions, { at: momentAfter(before, tx.now), before: { end, price, allowance } }],
    };
    await checkBookable(tx, contract);
    await putWithoutPdf(tx, 'contract', contract);
    const hasBegun = dayPart(contract.start) <= tx.today && sumOfAmounts(before.instalments) === price;
    await planInstalments(tx, contract, before, hasBegun);
  });

const agreementId = (contractId: string) => derivedId(contractId, 'agreement');

export const hasSignature = ({ contract, reports }: Rental) =>
  !!signedContract(contract) || reports.some(isSignedReport);

/** Fixes the lessor's present details in an active contract. They can be taken again until the renter signs anything. */
export async function agreeLessor(tx: Transaction, contractId: string) {
  const rental = await existingRental(tx.db, contractId);
  const { contract, agreement, currentLessor } = rental;
  if (contract.state !== 'active' || hasSignature(rental)) throw new Refusal({ code: 'contractClosed' });
  await tx.put('agreement', [
    { ...currentLessor, id: agreement?.id ?? agreementId(contractId), vehicleId: contract.vehicleId, contractId },
  ]);
  // A signature under edited terms would count again if the edit were taken back.
  await replaceSignature(tx, contract, null);
}

export async function confirmContract(tx: Transaction, id: string) {
  const contract = await existingRow(tx.db, 'contract', id);
  if (contract.state === 'active') return;
  if (contract.state !== 'draft') throw new Refusal({ code: 'contractClosed' });
  await checkBookable(tx, contract);
  await putWithoutPdf(tx, 'contract', { ...contract, state: 'active' });
  if (!hasSignature(await existingRental(tx.db, id))) await agreeLessor(tx, id);
}

export async function cancelContract(tx: Transaction, id: string) {
  const contract = await existingRow(tx.db, 'contract', id);
  if (contract.state === 'completed') throw new Refusal({ code: 'contractClosed' });
  await putWithoutPdf(tx, 'contract', { ...contract, state: 'cancelled' });
}

async function replaceSignature(tx: Transaction, contract: RentalContract, signature: RentalContract['signature']) {
  await putWithoutPdf(tx, 'contract', { ...contract, signature });
  if (contract.signature) await tx.remove('attachment', [contract.signature.fileId]);
}

/** Signing a draft confirms it. */
export const signContract = (tx: Transaction, id: string, drawing: StoredFile) =>
  undoable(tx, async () => {
    await confirmContract(tx, id);
    const rental = await existingRental(tx.db, id);
    const { contract } = rental;
    await replaceSignature(tx, contract, {
      fileId: drawing.id,
      at: momentAfter(rental, tx.now),
      fingerprint: fingerprintOf(contract),
    });
    await changeAttachments(tx, contract, { added: [drawing], removedIds: [] });
  });

export async function deleteContract(tx: Transaction, id: string) {
  const contract = await existingRow(tx.db, 'contract', id);
  if (contract.state === 'active') throw new Refusal({ code: 'activeContract' });
  await dropReportDrafts(tx, contract);
  return deleteEntry(tx, 'contract', id);
}

/** Contracts that release 1 confirmed have no agreement, so they are given the details that are about to be replaced. */
export async function saveLessor(tx: Transaction, details: RecordOf<'lessor'>) {
  const { name, address, terms } = await lessorDetails(tx.db);
  const unfixed = await tx.db
    .select({ contractId: contracts.id, vehicleId: contracts.vehicleId })
    .from(contracts)
    .where(sql`state != 'draft' and id not in (select contractId from ${agreements})`);
  const stamp = { updatedAt: LOWEST_STAMP, writeId: tx.newId() };
  await tx.store(
    unfixed.map((owner) => ({
      ...stamp,
      id: agreementId(owner.contractId),
      kind: 'agreement',
      vehicleId: owner.vehicleId,
      data: { ...owner, name, address, terms },
    })),
    'queued',
  );
  await tx.put('lessor', [details]);
}

export const rentalRatesId = (vehicleId: string) => derivedId(vehicleId, 'rentalRates');

export const saveRentalRates = (tx: Transaction, rates: RentalRates) => tx.put('rentalRates', [rates]);
