import type { PremiumNeed } from '../account/plan';
import type { Day } from '../measures/calendar';
import type { RentalRefusalCode } from '../rentals/refusalCodes';

export type OdometerFault = {
  code: 'odometerLow' | 'odometerHigh';
  /** The reading that it conflicts with. */
  reading: { date: Day; odometer: number };
  /** Set when saying "it was earlier that day" would settle it. */
  sameDay: boolean;
};

export type RefusalReason =
  | OdometerFault
  | { code: 'premium'; need: PremiumNeed }
  | { code: 'overlap'; other: { renterName: string; start: string; end: string } }
  | {
      code:
        | RentalRefusalCode
        | 'archived'
        | 'gone'
        | 'needsUpdate'
        | 'invalid'
        | 'futureDate'
        | 'endBeforeStart'
        | 'purchaseAboveCurrent'
        | 'duePointMissing'
        | 'fileTooLarge'
        | 'fileType'
        | 'fileUnreadable'
        | 'fileMissing'
        | 'cameraDenied'
        | 'libraryDenied';
    };

/** A rule said no, and nothing was changed. */
export class Refusal extends Error {
  constructor(
    readonly reason: RefusalReason,
    options?: ErrorOptions,
  ) {
    super(reason.code, options);
  }
}
