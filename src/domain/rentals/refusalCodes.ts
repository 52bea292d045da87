export type RentalRefusalCode =
  | 'activeContract'
  | 'returnReportMissing'
  | 'contractClosed'
  | 'contractTooLong'
  | 'belowPaid'
  | 'reportSigned'
  | 'termsSigned'
  | 'notExtended'
  | 'contractOpen';
