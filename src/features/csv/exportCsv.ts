import { ensurePremium } from '@/components/actions/premiumOffer';
import { csvContent } from '@/db/reads/csvContent';
import type { CostScope } from '@/db/reads/totals';
import { writeCsv } from '@/domain/csv/writeCsv';
import { ExplainedError } from '@/i18n/failureText';
import { shareFile } from '@/lib/files/shareFile';
import { progressReporter } from '@/lib/runtime/progressReporter';
import { appStore } from '@/store/appStore';
import { readLog } from '@/store/profile/currentProfile';
import { currentFormat } from '@/store/selectors';

export async function exportCsv(scope: CostScope) {
  if (!(await ensurePremium('exports'))) return;
  const { t, locale, currency, volumeUnit, today } = currentFormat();
  const { language } = appStore.getState().settings;
  const content = await readLog((db) => csvContent(db, scope));
  if (content.records.length === 0) throw new ExplainedError(t('csv.empty'));
  await shareFile({
    name: `vehicle-log-${today}.csv`,
    mimeType: 'text/csv',
    content: await writeCsv(content, { language, locale, currency, volumeUnit }, progressReporter()),
  });
}
