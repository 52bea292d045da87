import type { CostScope } from '@/db/reads/totals';
import { ensurePremium } from '@/providers/premiumOffer';

export async function exportCsv(scope: CostScope): Promise<void> {
  if (await ensurePremium('exports')) await (await import('./shareCsv')).shareCsv(scope);
}
