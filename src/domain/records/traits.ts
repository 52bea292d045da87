import { expensesOfFill } from '../costs/linkedExpense';
import { seriesFault } from '../costs/recurring';
import { fillFault } from '../fuel/fillRules';
import { maintenanceTraits } from '../maintenance/maintenanceTraits';
import { rentalTraits } from '../rentals/rentalTraits';
import { RECORD_KINDS, type RecordKind } from './schemas';
import type { KindTraits, TraitTable } from './traitTypes';

const TRAITS = {
  vehicle: {
    parent: null,
    fileIds: ({ photoId }) => [photoId],
    searchText: null,
    gate: null,
    isReading: false,
    renewsId: true,
    linkedExpenses: null,
    fault: null,
  },
  reading: {
    parent: null,
    fileIds: null,
    searchText: null,
    gate: null,
    isReading: true,
    renewsId: true,
    linkedExpenses: null,
    fault: null,
  },
  fill: {
    parent: null,
    fileIds: null,
    searchText: ({ station, note }) => [station, note],
    gate: null,
    isReading: true,
    renewsId: true,
    linkedExpenses: expensesOfFill,
    fault: fillFault,
  },
  expense: {
    parent: 'seriesId',
    fileIds: null,
    searchText: ({ note }) => [note],
    gate: null,
    isReading: false,
    renewsId: true,
    linkedExpenses: null,
    fault: null,
  },
  series: {
    parent: null,
    fileIds: null,
    searchText: null,
    gate: null,
    isReading: false,
    renewsId: true,
    linkedExpenses: null,
    fault: seriesFault,
  },
  attachment: {
    parent: 'ownerId',
    fileIds: null,
    searchText: null,
    gate: null,
    isReading: false,
    renewsId: true,
    linkedExpenses: null,
    fault: null,
  },
  currency: {
    parent: null,
    fileIds: null,
    searchText: null,
    gate: null,
    isReading: false,
    renewsId: false,
    linkedExpenses: null,
    fault: null,
  },
  entitlement: {
    parent: null,
    fileIds: null,
    searchText: null,
    gate: null,
    isReading: false,
    renewsId: false,
    linkedExpenses: null,
    fault: null,
  },
  budget: {
    parent: null,
    fileIds: null,
    searchText: null,
    gate: null,
    isReading: false,
    renewsId: false,
    linkedExpenses: null,
    fault: null,
  },
  vehicleBudget: {
    parent: null,
    fileIds: null,
    searchText: null,
    gate: null,
    isReading: false,
    renewsId: true,
    linkedExpenses: null,
    fault: null,
  },
  ...maintenanceTraits,
  ...rentalTraits,
} satisfies TraitTable<RecordKind>;

const TRAIT_TABLE: TraitTable<RecordKind> = TRAITS;

export const traitsOf = <K extends RecordKind>(kind: K): KindTraits<K> => TRAIT_TABLE[kind];

/** The kinds whose traits match. */
export type KindWith<Traits> = { [K in RecordKind]: (typeof TRAITS)[K] extends Traits ? K : never }[RecordKind];

export type ReadingKind = KindWith<{ isReading: true }>;

export const READING_KINDS = RECORD_KINDS.filter((kind): kind is ReadingKind => traitsOf(kind).isReading);
