import { compareText, type Day } from '../measures/calendar';
import { dayPart, type RentalContract, type RentalState } from './contracts';

/** Where a contract stands. All but the spec's other three states are kinds of "active". */
export type RentalStage =
  Exclude<RentalState, 'active'> | 'booked' | 'pickUp' | 'out' | 'dueBack' | 'overdue' | 'returned';

export type Handovers = Pick<RentalContract, 'state' | 'start' | 'end'> & {
  checkedOutOn: Day | null;
  returnedOn: Day | null;
};

/** A host may skip the checkout report, so a car also counts as out from the day after its start. */
export function stageOf({ state, start, end, checkedOutOn, returnedOn }: Handovers, now: string): RentalStage {
  const today = dayPart(now);
  if (state !== 'active') return state;
  if (returnedOn) return 'returned';
  if (end < now) return 'overdue';
  if (!checkedOutOn && dayPart(start) >= today) return dayPart(start) === today ? 'pickUp' : 'booked';
  return dayPart(end) === today ? 'dueBack' : 'out';
}

/** The most pressing first. */
export const STAGES_NEEDING_HOST: RentalStage[] = ['overdue', 'dueBack', 'pickUp', 'returned'];
export const STAGES_OUT: RentalStage[] = ['overdue', 'dueBack', 'out'];
export const STAGES_BOOKED: RentalStage[] = ['pickUp', 'booked'];

const STAGE_ORDER: RentalStage[] = [...STAGES_NEEDING_HOST, 'out', 'booked', 'draft', 'completed', 'cancelled'];

/** Each with its stage: the most pressing first, and then by the next handover. */
export function inStageOrder<Rental extends Handovers>(rentals: Rental[], now: string) {
  const staged = rentals.map((rental) => ({ ...rental, stage: stageOf(rental, now) }));
  const nextHandover = ({ stage, start, end }: (typeof staged)[number]) => (STAGES_OUT.includes(stage) ? end : start);
  return staged.sort(
    (a, b) =>
      STAGE_ORDER.indexOf(a.stage) - STAGE_ORDER.indexOf(b.stage) || compareText(nextHandover(a), nextHandover(b)),
  );
}
