import { and, desc, eq, getTableColumns, gt, gte, inArray, isNotNull, isNull, lt, ne, sql } from 'drizzle-orm';

import type { Day } from '@/domain/measures/calendar';
import { SINGLETON_IDS } from '@/domain/records/ids';
import {
  BINDING_STATES,
  PAYMENT_STATES,
  type PaymentState,
  type RentalContract,
  type RentalState,
} from '@/domain/rentals/contracts';

import type { Db } from '../connection';
import { rowById } from '../rows';
import { contracts, instalments, reports, vehicles } from '../schema';
import { matchesWords } from './search';
import { ofVehiclesIn } from './totals';

export const contractCount = (db: Db) => db.$count(contracts);

export const lessorDetails = async (db: Db) =>
  (await rowById(db, 'lessor', SINGLETON_IDS.lessor)) ?? { id: SINGLETON_IDS.lessor, name: '', address: '', terms: '' };

/** One may start at the minute that another ends. */
export async function overlappingContract(db: Db, { id, vehicleId, start, end }: RentalContract) {
  const [other] = await db
    .select()
    .from(contracts)
    .where(
      and(
        eq(contracts.vehicleId, vehicleId),
        eq(contracts.state, 'active'),
        ne(contracts.id, id),
        lt(contracts.start, end),
        gt(contracts.end, start),
      ),
    )
    .limit(1);
  return other ?? null;
}

/** Two devices can each confirm a contract while offline. */
const clashOf = async (db: Db, contract: RentalContract) =>
  contract.state === 'active' ? overlappingContract(db, contract) : null;

type ContractQuery = { vehicleId?: string; state: RentalState | null; search: string; limit: number };

export async function contractPage(db: Db, { vehicleId, state, search, limit }: ContractQuery) {
  const rows = await db
    .select({ ...getTableColumns(contracts), vehicleName: vehicles.name })
    .from(contracts)
    .innerJoin(vehicles, eq(vehicles.id, contracts.vehicleId))
    .where(
      and(
        vehicleId ? eq(contracts.vehicleId, vehicleId) : undefined,
        state ? eq(contracts.state, state) : undefined,
        matchesWords(contracts.search, { search }),
      ),
    )
    .orderBy(desc(contracts.start))
    .limit(limit);
  const page = [];
  for (const row of rows) page.push({ ...row, clashes: (await clashOf(db, row)) !== null });
  return page;
}

export const instalmentsOf = (db: Db, contractId: string) =>
  db.select().from(instalments).where(eq(instalments.contractId, contractId)).orderBy(instalments.dueDate);

export const reportsOf = (db: Db, contractId: string) =>
  db.select().from(reports).where(eq(reports.contractId, contractId)).orderBy(reports.phase, reports.createdAt);

export async function rentalById(db: Db, id: string) {
  const contract = await rowById(db, 'contract', id);
  const vehicle = contract && (await rowById(db, 'vehicle', contract.vehicleId));
  if (!contract || !vehicle) return null;
  return {
    contract,
    vehicle,
    instalments: await instalmentsOf(db, id),
    reports: await reportsOf(db, id),
    clash: await clashOf(db, contract),
    lessor: await lessorDetails(db),
  };
}

export type Rental = NonNullable<Awaited<ReturnType<typeof rentalById>>>;

type PaymentQuery = { state: PaymentState; today: Day };

/** Money that was paid stays income if its contract is cancelled later. A deposit is never an instalment. */
const inPaymentState = ({ state, today }: PaymentQuery) =>
  state === 'paid'
    ? isNotNull(instalments.paidAt)
    : and(
        isNull(instalments.paidAt),
        inArray(contracts.state, BINDING_STATES),
        (state === 'late' ? lt : gte)(instalments.dueDate, today),
      );

export const paymentPage = (db: Db, query: PaymentQuery & { limit: number; withArchived: boolean }) =>
  db
    .select({
      ...getTableColumns(instalments),
      contractState: contracts.state,
      renterName: contracts.renterName,
      vehicleName: vehicles.name,
    })
    .from(instalments)
    .innerJoin(contracts, eq(contracts.id, instalments.contractId))
    .innerJoin(vehicles, eq(vehicles.id, instalments.vehicleId))
    .where(and(inPaymentState(query), ofVehiclesIn(instalments.vehicleId, query)))
    .orderBy(query.state === 'paid' ? desc(instalments.dueDate) : instalments.dueDate)
    .limit(query.limit);

export async function incomeTotals(db: Db, query: { today: Day; withArchived: boolean }) {
  const sums = PAYMENT_STATES.map(
    (state) =>
      [state, sql<number>`coalesce(sum(amount) filter (where ${inPaymentState({ ...query, state })}), 0)`] as const,
  );
  const [totals] = await db
    .select(Object.fromEntries(sums))
    .from(instalments)
    .innerJoin(contracts, eq(contracts.id, instalments.contractId))
    .where(ofVehiclesIn(instalments.vehicleId, query));
  return totals as Record<PaymentState, number>;
}
