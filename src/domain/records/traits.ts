import { expensesOfFill } from '../costs/linkedExpense';
import { seriesFault } from '../costs/recurring';
import { fillFault } from '../fuel/fillRules';
import { expensesOfJob } from '../maintenance/jobExpenses';
import { reminderFault } from '../reminders/reminderSchedule';
import type { RefusalReason } from './refusal';
import type { DataOf, RecordKind } from './schemas';
import type { KindTraits, TraitTable } from './traitTypes';

const vehicleFiles = ({ photoId }: DataOf<'vehicle'>) => [photoId];
const contractFiles = ({ pdfId, signature }: DataOf<'contract'>) => [pdfId, signature?.fileId ?? null];
const reportFiles = ({ pdfId, signatureId, zones, morePhotos }: DataOf<'report'>) => [
  pdfId,
  signatureId,
  ...[...zones, ...morePhotos].map(({ photoId }) => photoId),
];

const fillTexts = ({ station, note }: DataOf<'fill'>) => [station, note];
const jobTexts = ({ garage, note, work }: DataOf<'job'>) => [
  garage,
  note,
  ...work.flatMap((piece) => [piece.title, piece.note]),
];
const expenseTexts = ({ note }: DataOf<'expense'>) => [note];
const contractTexts = ({ renterName, renterContact }: DataOf<'contract'>) => [renterName, renterContact];

const payoutFault = ({ tripStart, tripEnd }: DataOf<'payout'>): RefusalReason | null =>
  tripStart && tripEnd && tripEnd < tripStart ? { code: 'endBeforeStart' } : null;

/** No trait has a default, so a forgotten kind or trait fails to compile. */
// prettier-ignore
export const RECORD_TRAITS = {
  vehicle:       { parent: null,         fileIds: vehicleFiles,  searchText: null,          gate: null,      isReading: false, linkedExpenses: null,           fault: null },
  reading:       { parent: null,         fileIds: null,          searchText: null,          gate: null,      isReading: true,  linkedExpenses: null,           fault: null },
  fill:          { parent: null,         fileIds: null,          searchText: fillTexts,     gate: null,      isReading: true,  linkedExpenses: expensesOfFill, fault: fillFault },
  job:           { parent: null,         fileIds: null,          searchText: jobTexts,      gate: null,      isReading: true,  linkedExpenses: expensesOfJob,  fault: null },
  expense:       { parent: 'seriesId',   fileIds: null,          searchText: expenseTexts,  gate: null,      isReading: false, linkedExpenses: null,           fault: null },
  series:        { parent: null,         fileIds: null,          searchText: null,          gate: null,      isReading: false, linkedExpenses: null,           fault: seriesFault },
  reminder:      { parent: 'paperId',    fileIds: null,          searchText: null,          gate: null,      isReading: false, linkedExpenses: null,           fault: reminderFault },
  attachment:    { parent: 'ownerId',    fileIds: null,          searchText: null,          gate: null,      isReading: false, linkedExpenses: null,           fault: null },
  paper:         { parent: null,         fileIds: null,          searchText: null,          gate: null,      isReading: false, linkedExpenses: null,           fault: null },
  tireSet:       { parent: null,         fileIds: null,          searchText: null,          gate: null,      isReading: false, linkedExpenses: null,           fault: null },
  favourite:     { parent: null,         fileIds: null,          searchText: null,          gate: null,      isReading: false, linkedExpenses: null,           fault: null },
  ownGarage:     { parent: null,         fileIds: null,          searchText: null,          gate: null,      isReading: false, linkedExpenses: null,           fault: null },
  budget:        { parent: null,         fileIds: null,          searchText: null,          gate: null,      isReading: false, linkedExpenses: null,           fault: null },
  vehicleBudget: { parent: null,         fileIds: null,          searchText: null,          gate: null,      isReading: false, linkedExpenses: null,           fault: null },
  currency:      { parent: null,         fileIds: null,          searchText: null,          gate: null,      isReading: false, linkedExpenses: null,           fault: null },
  entitlement:   { parent: null,         fileIds: null,          searchText: null,          gate: null,      isReading: false, linkedExpenses: null,           fault: null },
  lessor:        { parent: null,         fileIds: null,          searchText: null,          gate: null,      isReading: false, linkedExpenses: null,           fault: null },
  contract:      { parent: null,         fileIds: contractFiles, searchText: contractTexts, gate: 'rentals', isReading: false, linkedExpenses: null,           fault: null },
  agreement:     { parent: 'contractId', fileIds: null,          searchText: null,          gate: 'rentals', isReading: false, linkedExpenses: null,           fault: null },
  instalment:    { parent: 'contractId', fileIds: null,          searchText: null,          gate: 'rentals', isReading: false, linkedExpenses: null,           fault: null },
  payment:       { parent: 'contractId', fileIds: null,          searchText: null,          gate: 'rentals', isReading: false, linkedExpenses: null,           fault: null },
  charge:        { parent: 'contractId', fileIds: null,          searchText: null,          gate: 'rentals', isReading: false, linkedExpenses: null,           fault: null },
  report:        { parent: 'contractId', fileIds: reportFiles,   searchText: null,          gate: 'rentals', isReading: true,  linkedExpenses: null,           fault: null },
  payout:        { parent: null,         fileIds: null,          searchText: null,          gate: 'rentals', isReading: false, linkedExpenses: null,           fault: payoutFault },
  rentalRates:   { parent: null,         fileIds: null,          searchText: null,          gate: 'rentals', isReading: false, linkedExpenses: null,           fault: null },
} satisfies TraitTable;

export const traitsOf = <K extends RecordKind>(kind: K): KindTraits<K> => (RECORD_TRAITS as TraitTable)[kind];

/** The kinds whose traits match. */
export type KindWith<Traits> = { [K in RecordKind]: (typeof RECORD_TRAITS)[K] extends Traits ? K : never }[RecordKind];

export type ReadingKind = KindWith<{ isReading: true }>;

export const READING_KINDS = (Object.keys(RECORD_TRAITS) as RecordKind[]).filter(
  (kind): kind is ReadingKind => traitsOf(kind).isReading,
);
