import { type Day, firstDayOf, isRealDay, lastDayOf } from '@/domain/measures/calendar';
import { BINDING_STATES } from '@/domain/rentals/contracts';
import { daysRented, type RentedSpan } from '@/domain/rentals/daysRented';
import { PAYMENT_STATES, type PaymentState, type RentalPayment, sumOfOpen } from '@/domain/rentals/ledger';
import { and, desc, inArray, isNotNull, sql } from '@/libraries/drizzle';

import type { Db } from '../connection';
import { contracts, instalments, payments, payouts, rentalRates, vehicles } from '../schema';
import { IS_MARKED_PAID, IS_SETTLED, KEPT_OF_DEPOSIT } from './rentalBalance';
import { reportDay, unpaidAmounts } from './rentalLists';
import { costsBy, type CostScope, inMonths, ofVehiclesIn } from './totals';

/** A kept deposit goes by its contract's id. */
export type IncomeSource = 'payment' | 'instalment' | 'deposit' | 'payout';

/** All the money that came in, on the day that it did. It stays income if its contract is cancelled later. */
const RECEIPTS = sql`(
  select id, 'payment' as source, vehicleId, contractId, date, amount, method from ${payments}
  union all select id, 'instalment', vehicleId, contractId, date(paidAt / 1000, 'unixepoch', 'localtime'), amount, null
    from ${instalments} where ${IS_MARKED_PAID}
  union all select id, 'deposit', vehicleId, id, settledOn, ${KEPT_OF_DEPOSIT}, null from ${contracts} where ${IS_SETTLED}
  union all select id, 'payout', vehicleId, null, date, gross - fees, null from ${payouts}
) as receipt`;

const receivedIn = (scope: CostScope) =>
  and(inMonths(sql`receipt.date`, scope), ofVehiclesIn(sql`receipt.vehicleId`, scope));

/** Newest first. */
export const incomeEntries = (db: Db, { limit = -1, ...scope }: CostScope & { limit?: number }) =>
  db
    .select({
      id: sql<string>`receipt.id`,
      source: sql<IncomeSource>`receipt.source`,
      contractId: sql<string | null>`receipt.contractId`,
      date: sql<Day>`receipt.date`,
      amount: sql<number>`receipt.amount`,
      method: sql<RentalPayment['method']>`receipt.method`,
      vehicleName: vehicles.name,
      plate: vehicles.plate,
      renterName: contracts.renterName,
      erasedOn: contracts.erasedOn,
      platform: payouts.platform,
      reference: payouts.reference,
      fees: payouts.fees,
    })
    .from(RECEIPTS)
    .innerJoin(vehicles, sql`${vehicles.id} = receipt.vehicleId`)
    .leftJoin(contracts, sql`${contracts.id} = receipt.contractId`)
    .leftJoin(payouts, sql`${payouts.id} = receipt.id`)
    .where(and(receivedIn(scope), sql`(receipt.amount != 0 or receipt.source = 'payout')`))
    .orderBy(desc(sql`receipt.date`), sql`receipt.id`)
    .limit(limit);

export type IncomeEntry = Awaited<ReturnType<typeof incomeEntries>>[number];

const incomeByVehicle = async (db: Db, scope: CostScope) =>
  new Map(
    await db.values<[string, number]>(
      sql`select vehicleId, sum(amount) from ${RECEIPTS} where ${receivedIn(scope)} group by 1`,
    ),
  );

type IncomeQuery = { today: Day; withArchived: boolean; chosen?: PaymentState | null; limit?: number };

/** Until the user chooses, it lists the most pressing state that has any money in it. */
export async function incomeOverview(db: Db, { chosen, limit, ...query }: IncomeQuery) {
  const unpaid = await unpaidAmounts(db, query);
  const unpaidIn = (wanted: PaymentState) => unpaid.filter(({ state }) => state === wanted);
  const totals = {
    late: sumOfOpen(unpaidIn('late')),
    due: sumOfOpen(unpaidIn('due')),
    paid: [...(await incomeByVehicle(db, query)).values()].reduce((sum, amount) => sum + amount, 0),
  };
  const state = chosen ?? PAYMENT_STATES.find((each) => totals[each] > 0) ?? 'paid';
  const rows = state === 'paid' ? await incomeEntries(db, { ...query, limit }) : unpaidIn(state).slice(0, limit);
  return { totals, state, rows };
}

/** A car that isn't back counts as rented up to today. */
async function rentedSpans(db: Db, scope: CostScope, today: Day) {
  const since = sql<Day>`substr(start, 1, 10)`;
  const until = sql<Day>`coalesce(${reportDay('return')}, max(substr(contracts."end", 1, 10), iif(state = 'active', ${today}, '')))`;
  const rentals = await db
    .select({ vehicleId: contracts.vehicleId, from: since, to: until })
    .from(contracts)
    .where(
      and(
        inArray(contracts.state, BINDING_STATES),
        ofVehiclesIn(contracts.vehicleId, scope),
        inMonths(since, { to: scope.to }),
        inMonths(until, { from: scope.from }),
      ),
    );
  const trips = await db
    .select({ vehicleId: payouts.vehicleId, from: sql<Day>`tripStart`, to: sql<Day>`coalesce(tripEnd, tripStart)` })
    .from(payouts)
    .where(and(isNotNull(payouts.tripStart), ofVehiclesIn(payouts.vehicleId, scope)));
  const spans = new Map<string, RentedSpan[]>();
  for (const span of [...rentals, ...trips]) {
    if (!spans.has(span.vehicleId)) spans.set(span.vehicleId, []);
    spans.get(span.vehicleId)?.push(span);
  }
  return spans;
}

/** A host's private car has no confirmed contract, payout or rates, and its costs stay out of the profit. */
const IS_RENTED_OUT = sql`vehicles.id in (select vehicleId from ${contracts} where state != 'draft'
  union select vehicleId from ${payouts} union select vehicleId from ${rentalRates})`;

export const rentedVehicles = (db: Db, scope: CostScope) =>
  db
    .select({ id: vehicles.id, name: vehicles.name, plate: vehicles.plate, archived: vehicles.archived })
    .from(vehicles)
    .where(and(IS_RENTED_OUT, ofVehiclesIn(vehicles.id, scope)))
    .orderBy(sql`name collate nocase`, vehicles.id);

export type ProfitFigures = { income: number; costs: number; profit: number };

/** The best car first. Archived ones count. */
export async function rentalProfit(db: Db, period: CostScope) {
  const scope = { ...period, withArchived: true };
  const earned = await incomeByVehicle(db, scope);
  const spent = new Map((await costsBy(db, 'vehicleId', scope)).map(({ key, amount }) => [key, amount]));
  const cars = (await rentedVehicles(db, scope))
    .map((vehicle) => {
      const [income, costs] = [earned.get(vehicle.id) ?? 0, spent.get(vehicle.id) ?? 0];
      return { ...vehicle, income, costs, profit: income - costs };
    })

    .sort((a, b) => b.profit - a.profit);
  const sum = (figure: keyof ProfitFigures) => cars.reduce((total, car) => total + car[figure], 0);
  return { cars, total: { income: sum('income'), costs: sum('costs'), profit: sum('profit') } };
}

/** An archived car is listed in the periods in which it has any figure. */
export async function profitWithDays(db: Db, { today, ...period }: CostScope & { today: Day }) {
  const profit = await rentalProfit(db, period);
  const spans = await rentedSpans(db, { ...period, withArchived: true }, today);
  const { from = '', to = today } = period;
  const first = from && !isRealDay(from) ? firstDayOf(from) : from;
  const [last = today] = [isRealDay(to) ? to : lastDayOf(to), today].sort();
  const cars = profit.cars
    .map((car) => ({ ...car, days: daysRented(spans.get(car.id) ?? [], first, last) }))
    .filter(({ archived, income, costs, days }) => !archived || [income, costs, days].some(Boolean));
  return { cars, total: { ...profit.total, days: cars.reduce((sum, { days }) => sum + days, 0) } };
}

export type FleetProfit = Awaited<ReturnType<typeof profitWithDays>>;
