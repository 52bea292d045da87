import { lightFormat } from 'date-fns/lightFormat';

import { type Day, daysFrom, plusMonths } from '../measures/calendar';
import { LIMITS } from '../records/limits';
import { Refusal } from '../records/refusal';
import type { RecordOf } from '../records/schemas';

export type RentalContract = RecordOf<'contract'>;
export type RentalState = RentalContract['state'];

export const dayPart = (wallTime: string): Day => wallTime.slice(0, 10);
export const timePart = (wallTime: string) => wallTime.slice(11);
export const wallTimeOf = (instant: number) => lightFormat(instant, "yyyy-MM-dd'T'HH:mm");

export const isOpenContract = ({ state }: Pick<RentalContract, 'state'>) => state === 'draft' || state === 'active';

/** Whether it can be given another vehicle. */
export const isMovable = ({ state }: Pick<RentalContract, 'state'>) => state === 'draft';

/** Only these are ever late, or alert. */
export const BINDING_STATES: RentalState[] = ['active', 'completed'];

export function checkRentalPeriod({ start, end }: RentalContract) {
  if (end <= start) throw new Refusal({ code: 'endBeforeStart' });
  if (dayPart(end) > plusMonths(dayPart(start), 12 * LIMITS.contractYears))
    throw new Refusal({ code: 'contractTooLong' });
}

/** Each 24 hours that have begun count. */
export const rentalDays = (start: string, end: string) =>
  Math.max(0, daysFrom(dayPart(start), dayPart(end)) + (timePart(end) > timePart(start) ? 1 : 0));

/** Release 1 completes a contract without settling it. */
export const isSettled = ({ state, settledOn }: RentalContract) => state === 'completed' && settledOn !== null;

/** Release 1 reads no contract without a name. */
export const ERASED_RENTER = { renterName: '—', renterLicence: '', renterContact: '', renterAddress: '' };

export const isErased = ({ erasedOn, renterName }: Pick<RentalContract, 'erasedOn' | 'renterName'>) =>
  erasedOn !== null && renterName === ERASED_RENTER.renterName;
