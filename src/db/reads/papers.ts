import { PAPER_TYPES } from '@/domain/maintenance/maintenanceSchemas';
import { desc, eq } from '@/libraries/drizzle';

import type { Db } from '../connection';
import { papers, reminders } from '../schema';

/** Those in force come first. One that a newer paper renews is `isRenewed`. */
export async function papersOf(db: Db, vehicleId: string) {
  const rows = await db
    .select()
    .from(papers)
    .where(eq(papers.vehicleId, vehicleId))
    .orderBy(desc(papers.expiresOn), desc(papers.addedOn), papers.id);
  const renewed = new Set(rows.map(({ renewsId }) => renewsId));
  return rows
    .map((paper) => ({ ...paper, isRenewed: renewed.has(paper.id) }))
    .sort((a, b) => +a.isRenewed - +b.isRenewed || PAPER_TYPES.indexOf(a.type) - PAPER_TYPES.indexOf(b.type));
}

export type PaperItem = Awaited<ReturnType<typeof papersOf>>[number];

export const reminderOfPaper = async (db: Db, paperId: string) =>
  (await db.select().from(reminders).where(eq(reminders.paperId, paperId)))[0];
