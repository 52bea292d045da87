import { planStatusOf } from '@/db/reads/account';
import { serviceHistoryOf } from '@/db/reads/serviceHistory';
import { isAllowed } from '@/domain/account/plan';
import { pageSizeOfRegion } from '@/domain/files/pageSize';
import { Refusal } from '@/domain/records/refusal';
import { pageOf } from '@/features/documents';
import { joinDetails } from '@/i18n/format';
import { deviceRegion } from '@/lib/device/deviceLocale';
import { readLog } from '@/store/profile/currentProfile';
import { fileContent } from '@/store/profile/storedFiles';
import { currentFormat } from '@/store/selectors';

import { type HistoryChoices, historyDocument, type NumberedInvoice } from './historyDocument';

/** The history with its invoices appended. One that can't be read or joined is named in it, and the rest is still made. */
export async function historyPdf(vehicleId: string, choices: HistoryChoices) {
  if (!isAllowed('exports', await readLog(planStatusOf), Date.now()))
    throw new Refusal({ code: 'premium', need: 'exports' });
  const format = currentFormat();
  const { t, day, today } = format;
  const history = await readLog((db) => serviceHistoryOf(db, { vehicleId, today }));
  const { documentPdf, PdfBinder } = await import('./pdfTools');
  const binder = await PdfBinder.open(pageSizeOfRegion(deviceRegion()));

  const joined: NumberedInvoice[] = [];
  const missing: NumberedInvoice[] = [];
  for (const [index, file] of (choices.withInvoices ? history.invoices : []).entries()) {
    const invoice = { ...file, label: t('serviceHistory.invoice', { number: index + 1 }) };
    try {
      await binder.append(await fileContent(file), joinDetails(invoice.label, day(file.date)));
      joined.push(invoice);
    } catch {
      missing.push(invoice);
    }
  }

  const printable = historyDocument(format, history, choices, { joined, missing });
  return {
    name: `${printable.title}.pdf`,
    content: await binder.bindBehind(await documentPdf(pageOf(printable)), printable.title),
    missing,
  };
}
