import { ensurePremium } from '@/components/actions/premiumOffer';
import { tryAction } from '@/components/actions/tryAction';
import type { StoredFile } from '@/db/commands/attachments';
import { attachPdf } from '@/db/commands/rentalPdfs';
import { hasSignature } from '@/db/commands/rentals';
import { existingRental } from '@/db/reads/rentals';
import { isOpenContract } from '@/domain/rentals/contracts';
import { isSignedReport } from '@/domain/rentals/reports';
import { showDocument } from '@/features/documents';
import { openFile } from '@/features/files';
import { readLog, writeLog } from '@/store/profile/currentProfile';
import { currentFormat, isAllowedNow } from '@/store/selectors';

import { notePersonalFile } from '../personalFiles';
import { closingDocument } from './closingDocument';
import { contractDocument } from './contractDocument';
import { reportDocument } from './reportDocument';

/** Makes the PDF of a contract, or of one of its reports. Once that is final, the stored one opens. */
export const openPdf = (contractId: string, reportId?: string) =>
  tryAction(async () => {
    const format = currentFormat();
    const rental = await readLog((db) => existingRental(db, contractId));
    const report = rental.reports.find(({ id }) => id === reportId);
    const { id, pdfId } = report ?? rental.contract;
    const isFinal = report ? isSignedReport(report) : !isOpenContract(rental.contract);
    if (pdfId && (isFinal || !isAllowedNow('rentals')))
      return openFile({ id: pdfId, fileType: 'application/pdf', name: '' });
    // Reports, and whatever was signed, stay readable after a lapse.
    if (!report && !hasSignature(rental) && !(await ensurePremium('rentals'))) return;

    const printable = await (report ? reportDocument(format, rental, report) : contractDocument(format, rental));
    const keep = (pdf: StoredFile) => {
      notePersonalFile(pdf);
      return writeLog((tx) => attachPdf(tx, report ? 'report' : 'contract', id, pdf));
    };
    await showDocument(printable, isAllowedNow('rentals') && !rental.vehicle.archived ? keep : undefined);
  });

/** It is made afresh each time, since a payment or a correction changes it. */
export const openClosingPdf = (contractId: string) =>
  tryAction(async () =>
    showDocument(await closingDocument(currentFormat(), await readLog((db) => existingRental(db, contractId)))),
  );
