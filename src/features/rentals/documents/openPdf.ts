import { ensurePremium } from '@/components/actions/premiumOffer';
import { tryAction } from '@/components/actions/tryAction';
import { attachPdf } from '@/db/commands/rentals';
import { rentalById } from '@/db/reads/rentals';
import { Refusal } from '@/domain/records/refusal';
import { isOpenContract } from '@/domain/rentals/contracts';
import { showDocument } from '@/features/documents';
import { openFile } from '@/features/files';
import { readLog, writeLog } from '@/store/profile/currentProfile';
import { currentFormat, isAllowedNow } from '@/store/selectors';

import { contractDocument, reportDocument } from './rentalDocuments';

/** Makes the PDF of a contract, or of one of its reports. Once that is final, or after a lapse, the stored one opens. */
export const openPdf = (contractId: string, reportId?: string) =>
  tryAction(async () => {
    const format = currentFormat();
    const rental = await readLog((db) => rentalById(db, contractId));
    if (!rental) throw new Refusal({ code: 'gone' });
    const report = rental.reports.find(({ id }) => id === reportId);
    const { id, pdfId } = report ?? rental.contract;
    const isFinal = report ? !!report.signatureId : !isOpenContract(rental.contract);
    if (pdfId && (isFinal || !isAllowedNow('rentals')))
      return openFile({ id: pdfId, fileType: 'application/pdf', name: '' });
    if (!(await ensurePremium('rentals'))) return;

    const printable = report ? await reportDocument(format, rental, report) : contractDocument(format, rental);
    await showDocument(
      printable,
      rental.vehicle.archived
        ? undefined
        : (pdf) => writeLog((tx) => attachPdf(tx, report ? 'report' : 'contract', id, pdf)),
    );
  });
