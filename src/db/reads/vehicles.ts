import { eq, sql } from '@/libraries/drizzle';

import type { Db } from '../connection';
import { attachments, contracts, expenses, fills, jobs, reminders, vehicles } from '../schema';

export const allVehicles = (db: Db) =>
  db
    .select()
    .from(vehicles)
    .orderBy(vehicles.archived, sql`name collate nocase`, vehicles.id);

/** What deleting the vehicle takes with it. */
export const recordCounts = async (db: Db, vehicleId: string) => ({
  fills: await db.$count(fills, eq(fills.vehicleId, vehicleId)),
  jobs: await db.$count(jobs, eq(jobs.vehicleId, vehicleId)),
  expenses: await db.$count(expenses, sql`${expenses.vehicleId} = ${vehicleId} and ${expenses.source} = 'own'`),
  reminders: await db.$count(reminders, eq(reminders.vehicleId, vehicleId)),
  contracts: await db.$count(contracts, eq(contracts.vehicleId, vehicleId)),
  files: await db.$count(attachments, eq(attachments.vehicleId, vehicleId)),
});
