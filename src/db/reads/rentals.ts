import { SINGLETON_IDS } from '@/domain/records/ids';
import { Refusal } from '@/domain/records/refusal';
import type { RentalContract } from '@/domain/rentals/contracts';
import { damageAfter } from '@/domain/rentals/damage';
import type { Ledger } from '@/domain/rentals/ledger';
import { outlivesPlan } from '@/domain/rentals/outlivesPlan';
import { and, desc, eq, gt, isNull, lt, lte, max, ne, type SQL, sql } from '@/libraries/drizzle';

import { isAmong } from '../bulk';
import type { Db } from '../connection';
import { rowById, rowsById } from '../rows';
import { agreements, charges, contracts, instalments, payments, rentalRates, reports } from '../schema';
import { storedEntitlement } from './account';
import { matchesWords } from './search';

export const contractCount = (db: Db) => db.$count(contracts);

export const lessorDetails = async (db: Db) =>
  (await rowById(db, 'lessor', SINGLETON_IDS.lessor)) ?? { id: SINGLETON_IDS.lessor, name: '', address: '', terms: '' };

export const allRentalRates = (db: Db) => db.select().from(rentalRates).orderBy(rentalRates.id);

type Booking = Pick<RentalContract, 'id' | 'start' | 'end'> & { vehicleId?: string };

/** The other active contracts in that time. One may start at the minute that another ends. */
export const overlappingContracts = (db: Db, { id, vehicleId, start, end }: Booking) =>
  db
    .select({
      vehicleId: contracts.vehicleId,
      renterName: contracts.renterName,
      start: contracts.start,
      end: contracts.end,
    })
    .from(contracts)
    .where(
      and(
        vehicleId ? eq(contracts.vehicleId, vehicleId) : undefined,
        eq(contracts.state, 'active'),
        ne(contracts.id, id),
        lt(contracts.start, end),
        gt(contracts.end, start),
      ),
    )
    .orderBy(contracts.start);

const MOST_SUGGESTED = 3;

/** The latest renters that match, each with the details of their last contract. */
export const earlierRenters = (db: Db, search: string) =>
  db
    .select({
      renterName: contracts.renterName,
      renterLicence: contracts.renterLicence,
      renterContact: contracts.renterContact,
      renterAddress: contracts.renterAddress,
      // SQLite takes the other columns from the row that has the maximum.
      lastStart: max(contracts.start),
    })
    .from(contracts)
    .where(and(isNull(contracts.erasedOn), matchesWords(contracts.search, { search })))
    .groupBy(contracts.renterName)
    .orderBy(desc(max(contracts.start)))
    .limit(MOST_SUGGESTED);

/** Namesakes with another licence number are other people. */
export const contractsOfRenter = (db: Db, { renterName, renterLicence }: RentalContract) =>
  db
    .select()
    .from(contracts)
    .where(and(eq(contracts.renterName, renterName), eq(contracts.renterLicence, renterLicence)));

export const reportsOf = (db: Db, contractId: string) =>
  db.select().from(reports).where(eq(reports.contractId, contractId)).orderBy(reports.phase, reports.createdAt);

/** A vehicle's reports in the order of its rentals. */
export const inspectionsOf = (db: Db, vehicleId: string, where?: SQL) =>
  db
    .select({ id: reports.id, date: reports.date, zones: reports.zones, repairedZones: reports.repairedZones })
    .from(reports)
    .innerJoin(contracts, eq(contracts.id, reports.contractId))
    .where(and(eq(reports.vehicleId, vehicleId), where))
    .orderBy(contracts.start, reports.phase, reports.createdAt);

export const knownDamageOf = async (db: Db, vehicleId: string) => damageAfter(await inspectionsOf(db, vehicleId));

/** Three queries, however many contracts there are. */
export async function ledgersOf<Contract extends RentalContract>(db: Db, rows: Contract[]) {
  const ledgers = new Map<string, Ledger & { contract: Contract }>(
    rows.map((contract) => [contract.id, { contract, instalments: [], payments: [], charges: [] }]),
  );
  if (ledgers.size === 0) return [];
  const theirs = isAmong(sql`contractId`, ledgers.keys());
  for (const row of await db
    .select()
    .from(instalments)
    .where(theirs)
    .orderBy(instalments.dueDate, sql`paidAt is null`, instalments.id))
    ledgers.get(row.contractId)?.instalments.push(row);
  for (const row of await db.select().from(payments).where(theirs).orderBy(payments.date, payments.id))
    ledgers.get(row.contractId)?.payments.push(row);
  for (const row of await db.select().from(charges).where(theirs).orderBy(charges.label, charges.id))
    ledgers.get(row.contractId)?.charges.push(row);
  return [...ledgers.values()];
}

export async function rentalById(db: Db, id: string) {
  const [ledger] = await ledgersOf(db, await rowsById(db, 'contract', [id]));
  const vehicle = ledger && (await rowById(db, 'vehicle', ledger.contract.vehicleId));
  if (!ledger || !vehicle) return null;
  const contract: RentalContract = ledger.contract;
  const ownReports = await reportsOf(db, id);
  const [agreement = null] = await db.select().from(agreements).where(eq(agreements.contractId, id));
  const currentLessor = await lessorDetails(db);
  return {
    ...ledger,
    contract,
    vehicle,
    reports: ownReports,
    damageBefore: damageAfter(
      await inspectionsOf(db, vehicle.id, and(ne(contracts.id, id), lte(contracts.start, contract.start))),
    ),
    // Two devices can each confirm a contract while offline.
    clash: (contract.state === 'active' && (await overlappingContracts(db, contract))[0]) || null,
    agreement,
    currentLessor,
    lessor: agreement ?? currentLessor,
    outlivesPlan: outlivesPlan(contract, ownReports, await storedEntitlement(db)),
  };
}

export type Rental = NonNullable<Awaited<ReturnType<typeof rentalById>>>;

export async function existingRental(db: Db, id: string) {
  const rental = await rentalById(db, id);
  if (!rental) throw new Refusal({ code: 'gone' });
  return rental;
}
