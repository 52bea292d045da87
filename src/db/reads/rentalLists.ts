import { matchesSearch } from '@/domain/input/searchText';
import { compareText, type Day } from '@/domain/measures/calendar';
import { BINDING_STATES, isSettled, type RentalState } from '@/domain/rentals/contracts';
import { amountsDue, settlementOf } from '@/domain/rentals/ledger';
import type { ReportPhase } from '@/domain/rentals/reports';
import { and, desc, eq, getTableColumns, inArray, or, type SQL, sql } from '@/libraries/drizzle';

import { isAmong } from '../bulk';
import type { Db } from '../connection';
import { contracts, reports, vehicles } from '../schema';
import { IS_UNFINISHED } from './rentalBalance';
import { ledgersOf } from './rentals';
import { matchesWords } from './search';

type ListQuery = { today: Day; vehicleId?: string | null; search?: string };

/** For a query over `contracts`. */
export const reportDay = (phase: ReportPhase) =>
  sql<Day | null>`(select min(date) from ${reports} where contractId = contracts.id and phase = ${phase})`;

const CLASHES = sql`(contracts.state = 'active' and exists (select 1 from ${contracts} as other
  where other.vehicleId = contracts.vehicleId and other.state = 'active' and other.id != contracts.id
    and other.start < contracts."end" and other."end" > contracts.start))`.mapWith(Boolean);

/** By the renter's name or contact, or the vehicle's name or plate. */
async function matching(db: Db, search = '') {
  if (!search.trim()) return undefined;
  const fleet = await db.select({ id: vehicles.id, name: vehicles.name, plate: vehicles.plate }).from(vehicles);
  const found = fleet.filter(({ name, plate }) => matchesSearch(search, name, plate)).map(({ id }) => id);
  return or(
    matchesWords(sql`${contracts.search} || ' ' || lower(${vehicles.name} || ' ' || ${vehicles.plate})`, { search }),
    isAmong(contracts.vehicleId, found),
  );
}

async function listedRentals(db: Db, where: SQL, { today, vehicleId, search }: ListQuery, limit = -1) {
  const rows = await db
    .select({
      ...getTableColumns(contracts),
      vehicleName: vehicles.name,
      plate: vehicles.plate,
      archived: vehicles.archived,
      checkedOutOn: reportDay('checkout'),
      returnedOn: reportDay('return'),
      clashes: CLASHES,
    })
    .from(contracts)
    .innerJoin(vehicles, eq(vehicles.id, contracts.vehicleId))
    .where(and(vehicleId ? eq(contracts.vehicleId, vehicleId) : undefined, await matching(db, search), where))
    .orderBy(desc(contracts.start))
    .limit(limit);
  return (await ledgersOf(db, rows)).map((ledger) => ({
    ...ledger.contract,
    total: settlementOf(ledger, isSettled(ledger.contract) ? ledger.charges : []).total,
    unpaid: BINDING_STATES.includes(ledger.contract.state)
      ? amountsDue(ledger, today).filter(({ open }) => open > 0)
      : [],
  }));
}

export type ListedRental = Awaited<ReturnType<typeof listedRentals>>[number];

/** All that a host is still busy with. Their number follows the fleet, not its history. */
export const unfinishedRentals = (db: Db, query: ListQuery) => listedRentals(db, IS_UNFINISHED, query);

/** Newest first. */
export const rentalPage = (db: Db, query: ListQuery & { states: RentalState[]; limit: number }) =>
  listedRentals(db, inArray(contracts.state, query.states), query, query.limit);

/** Enough to tell each vehicle's stage. */
export const activeHandovers = (db: Db) =>
  db
    .select({
      vehicleId: contracts.vehicleId,
      state: contracts.state,
      start: contracts.start,
      end: contracts.end,
      checkedOutOn: reportDay('checkout'),
      returnedOn: reportDay('return'),
    })
    .from(contracts)
    .where(eq(contracts.state, 'active'));

export const statesInUse = async (db: Db, vehicleId: string | null) =>
  (
    await db
      .selectDistinct({ state: contracts.state })
      .from(contracts)
      .where(vehicleId ? eq(contracts.vehicleId, vehicleId) : undefined)
  ).map(({ state }) => state);

/** What is left to pay on every contract, by due date. */
export async function unpaidAmounts(db: Db, { today, withArchived }: { today: Day; withArchived: boolean }) {
  const rentals = (await unfinishedRentals(db, { today })).filter(({ archived }) => withArchived || !archived);
  return rentals
    .flatMap(({ id, renterName, erasedOn, vehicleName, plate, unpaid }) =>
      unpaid.map((due, index) => ({
        ...due,
        contractId: id,
        renterName,
        erasedOn,
        vehicleName,
        plate,
        isNext: index === 0,
      })),
    )
    .sort((a, b) => compareText(a.dueDate, b.dueDate));
}

export type UnpaidAmount = Awaited<ReturnType<typeof unpaidAmounts>>[number];
