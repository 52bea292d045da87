import { Refusal } from '@/domain/records/refusal';
import { ERASED_RENTER, isOpenContract } from '@/domain/rentals/contracts';
import { isSignedReport, photoIdsOf, signingTime } from '@/domain/rentals/reports';

import { asErasure } from '../guards';
import { dependentsOf } from '../reads/dependents';
import { existingRental } from '../reads/rentals';
import type { Transaction } from '../transaction';
import { dropReportDrafts } from './conditionReports';

async function eraseFrom(tx: Transaction, contractId: string) {
  const { contract, reports } = await existingRental(tx.db, contractId);
  if (isOpenContract(contract)) throw new Refusal({ code: 'contractOpen' });
  const photoIds = reports.flatMap((report) => photoIdsOf(report));
  const fileIds = (await dependentsOf(tx.db, contractId)).flatMap(({ kind, record: { id } }) =>
    kind === 'attachment' && !photoIds.includes(id) ? id : [],
  );
  await tx.put('contract', [{ ...contract, ...ERASED_RENTER, signature: null, pdfId: null, erasedOn: tx.today }]);
  await tx.put(
    'report',
    reports.map((report) => ({
      ...report,
      signatureId: null,
      pdfId: null,
      signedAt: isSignedReport(report) ? signingTime(report) : null,
    })),
  );
  await tx.remove('attachment', fileIds);
  await dropReportDrafts(tx, contract);
}

/** Takes the renter's details, signatures and PDFs out of finished contracts for good.  */
export const eraseRenter = (tx: Transaction, contractIds: string[]) =>
  asErasure(tx, async () => {
    for (const id of contractIds) await eraseFrom(tx, id);
    tx.hasErased = true;
  });
