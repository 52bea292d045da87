import type { TraitTable } from '../records/traitTypes';
import { rentalSchemas } from './rentalSchemas';

export const rentalTraits = {
  contract: {
    parent: null,
    fileIds: ({ pdfId }) => [pdfId],
    searchText: ({ renterName }) => [renterName],
    gate: 'rentals',
    isReading: false,
    renewsId: true,
    linkedExpenses: null,
    fault: null,
  },
  instalment: {
    parent: 'contractId',
    fileIds: null,
    searchText: null,
    gate: 'rentals',
    isReading: false,
    renewsId: true,
    linkedExpenses: null,
    fault: null,
  },
  report: {
    parent: 'contractId',
    fileIds: ({ pdfId, signatureId, zones }) => [pdfId, signatureId, ...zones.map(({ photoId }) => photoId)],
    searchText: null,
    gate: 'rentals',
    isReading: true,
    renewsId: true,
    linkedExpenses: null,
    fault: null,
  },
  lessor: {
    parent: null,
    fileIds: null,
    searchText: null,
    gate: null,
    isReading: false,
    renewsId: false,
    linkedExpenses: null,
    fault: null,
  },
} satisfies TraitTable<keyof typeof rentalSchemas>;
