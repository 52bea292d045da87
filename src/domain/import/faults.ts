export type FileFaultCode =
  | 'empty'
  | 'tooLarge'
  | 'tooManyRows'
  | 'workbook'
  | 'workbookDamaged'
  | 'workbookTooLarge'
  | 'notText'
  | 'notALog'
  | 'noRows'
  | 'openQuote'
  | 'columnsMoved'
  | 'notAnArchive'
  | 'archiveTooNew'
  | 'archiveDamaged';

/** The file can't be used at all. */
export class FileFault extends Error {
  constructor(
    readonly code: FileFaultCode,
    readonly detail = '',
  ) {
    super(`${code} ${detail}`.trim());
  }
}

export const LEFT_OUT_REASONS = [
  'doubled',
  'alreadyStored',
  'noDate',
  'badDate',
  'futureDate',
  'badNumber',
  'badWord',
  'outOfRange',
  'noOdometer',
  'noQuantity',
  'noAmount',
  'notEarned',
  'noEarnings',
  'noJob',
  'income',
  'template',
  'notKept',
  'brokenQuote',
  'extraCells',
  'aboveHeader',
] as const;
export type LeftOutReason = (typeof LEFT_OUT_REASONS)[number];
export type RemarkReason =
  | 'marked'
  | 'updated'
  | 'onlyPrice'
  | 'refund'
  | 'priceUnread'
  | 'odometerUnread'
  | 'sameVisit'
  | 'fromTrip'
  | 'shortened';

/** Why a row is left out, or what to know about one that is taken. */
export type RowNotice = { line: number; reason: LeftOutReason | RemarkReason; detail: string };

/** One row can't be taken. It is no Error, since a file may have many and a stack trace for each is slow. */
export class RowFault {
  constructor(
    readonly reason: LeftOutReason,
    readonly detail = '',
  ) {}
}
