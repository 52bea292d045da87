import { Refusal } from '@/domain/records/refusal';
import type { RecordOf } from '@/domain/records/schemas';
import { REPORT_PHASES } from '@/domain/records/vocabulary';
import {
  checkRentalPeriod,
  type ConditionReport,
  isOpenContract,
  NEXT_STATES,
  type RentalContract,
  type RentalState,
  unpaidInstalments,
} from '@/domain/rentals/contracts';

import { deviceValue } from '../deviceState';
import { instalmentsOf, overlappingContract, reportsOf } from '../reads/rentals';
import { existingRow, rowById } from '../rows';
import type { Transaction } from '../transaction';
import { changeAttachments, type FileChanges, type StoredFile } from './attachments';
import { checkReading, type ReadingOptions } from './checkReading';
import { deleteEntry } from './recentlyDeleted';

// A report's PDF shows these above the renter's signature.
const SIGNED_TERMS = ['renterName', 'renterLicence', 'renterContact', 'start', 'allowance'] as const;

async function checkFree(tx: Transaction, contract: RentalContract) {
  const other = await overlappingContract(tx.db, contract);
  if (other) throw new Refusal({ code: 'overlap', other });
}

/** A PDF that no longer says what its record says is dropped. */
const dropPdf = (tx: Transaction, owner: { pdfId: string | null } | null) =>
  tx.remove('attachment', [owner?.pdfId ?? '']);

export async function saveContract(tx: Transaction, entered: Omit<RentalContract, 'state' | 'pdfId'>) {
  const before = await rowById(tx.db, 'contract', entered.id);
  if (before && !isOpenContract(before)) throw new Refusal({ code: 'contractClosed' });
  const contract: RentalContract = { ...entered, state: before?.state ?? 'draft', pdfId: null };
  if (
    before &&
    SIGNED_TERMS.some((term) => before[term] !== contract[term]) &&
    (await reportsOf(tx.db, contract.id)).some(({ signatureId }) => signatureId)
  ) {
    throw new Refusal({ code: 'termsSigned' });
  }
  checkRentalPeriod(contract);
  await checkFree(tx, contract);
  await tx.put('contract', [contract]);
  await dropPdf(tx, before);

  // Instalments that stay the same aren't written again, which could undo a payment marked on another device.
  const stored = await instalmentsOf(tx.db, contract.id);
  const unpaid = unpaidInstalments(
    contract,
    stored.filter(({ paidAt }) => paidAt !== null),
  );
  await tx.remove(
    'instalment',
    stored.filter(({ id, paidAt }) => paidAt === null && !unpaid.some((kept) => kept.id === id)).map(({ id }) => id),
  );
  await tx.put(
    'instalment',
    unpaid.filter(
      (next) =>
        !stored.some(({ id, amount, dueDate }) => id === next.id && amount === next.amount && dueDate === next.dueDate),
    ),
  );
}

export async function moveContract(tx: Transaction, id: string, state: RentalState) {
  const contract = await existingRow(tx.db, 'contract', id);
  if (contract.state === state) return;
  if (!NEXT_STATES[contract.state].includes(state)) throw new Refusal({ code: 'contractClosed' });
  if (state === 'active') await checkFree(tx, contract);
  if (state === 'completed' && !(await reportsOf(tx.db, id)).some(({ phase }) => phase === 'return'))
    throw new Refusal({ code: 'returnReportMissing' });
  await tx.put('contract', [{ ...contract, state, pdfId: null }]);
  await dropPdf(tx, contract);
}

export async function deleteContract(tx: Transaction, id: string) {
  const { state, vehicleId } = await existingRow(tx.db, 'contract', id);
  if (state === 'active') throw new Refusal({ code: 'activeContract' });
  for (const phase of REPORT_PHASES) await reportDraft({ vehicleId, contractId: id, phase }).write(tx.db, null);
  return deleteEntry(tx, 'contract', id);
}

export async function setPaid(tx: Transaction, id: string, paid: boolean) {
  await tx.put('instalment', [{ ...(await existingRow(tx.db, 'instalment', id)), paidAt: paid ? tx.now : null }]);
}

/** What has been filled in of a report that isn't saved yet. */
export const reportDraft = <Values>({
  vehicleId,
  contractId,
  phase,
}: Pick<ConditionReport, 'vehicleId' | 'contractId' | 'phase'>) =>
  deviceValue<Values>(`${vehicleId}/${contractId}/${phase}`);

export async function saveReport(
  tx: Transaction,
  report: ConditionReport,
  files: FileChanges,
  options?: ReadingOptions,
) {
  const before = await rowById(tx.db, 'report', report.id);
  if (before?.signatureId) throw new Refusal({ code: 'reportSigned' });
  if ((await existingRow(tx.db, 'contract', report.contractId)).state !== 'active')
    throw new Refusal({ code: 'contractClosed' });

  const other = (await reportsOf(tx.db, report.contractId)).find(({ phase }) => phase !== report.phase);
  const isReturn = report.phase === 'return';
  // A signed return report states the distance since the checkout.
  if (!isReturn && other?.signatureId) throw new Refusal({ code: 'reportSigned' });
  if (other && (isReturn ? report.odometer < other.odometer : report.odometer > other.odometer)) {
    throw new Refusal({ code: isReturn ? 'odometerLow' : 'odometerHigh', reading: other, sameDay: false });
  }
  await checkReading(tx, 'report', report, options);
  await tx.put('report', [report]);
  await dropPdf(tx, before);
  await changeAttachments(tx, report, files);
  await reportDraft(report).write(tx.db, null);
}

export async function attachPdf(tx: Transaction, kind: 'contract' | 'report', id: string, pdf: StoredFile) {
  const owner = await existingRow(tx.db, kind, id);
  await tx.put(kind, [{ ...owner, pdfId: pdf.id }]);
  await changeAttachments(tx, owner, { added: [pdf], removedIds: owner.pdfId ? [owner.pdfId] : [] });
}

export const saveLessor = (tx: Transaction, details: RecordOf<'lessor'>) => tx.put('lessor', [details]);
