import { ensurePremium } from '@/components/actions/premiumOffer';
import type { CostScope } from '@/db/reads/totals';

export async function exportCsv(scope: CostScope): Promise<void> {
  if (await ensurePremium('exports')) await (await import('./shareCsv')).shareCsv(scope);
}
