import type { TraitTable } from '../records/traitTypes';
import { rentalSchemas } from './rentalSchemas';

const RENTAL_RECORD = {
  parent: null,
  fileIds: null,
  searchText: null,
  gate: 'rentals',
  isReading: false,
  renewsId: true,
  linkedExpenses: null,
  fault: null,
} as const;

const PART_OF_CONTRACT = { ...RENTAL_RECORD, parent: 'contractId' } as const;

export const rentalTraits = {
  contract: {
    ...RENTAL_RECORD,
    fileIds: ({ pdfId, signature }) => [pdfId, signature?.fileId ?? null],
    searchText: ({ renterName, renterContact }) => [renterName, renterContact],
  },
  agreement: PART_OF_CONTRACT,
  instalment: PART_OF_CONTRACT,
  payment: PART_OF_CONTRACT,
  charge: PART_OF_CONTRACT,
  report: {
    ...PART_OF_CONTRACT,
    fileIds: ({ pdfId, signatureId, zones, morePhotos }) => [
      pdfId,
      signatureId,
      ...[...zones, ...morePhotos].map(({ photoId }) => photoId),
    ],
    isReading: true,
  },
  payout: {
    ...RENTAL_RECORD,
    fault: ({ tripStart, tripEnd }) =>
      tripStart && tripEnd && tripEnd < tripStart ? { code: 'endBeforeStart' } : null,
  },
  rentalRates: RENTAL_RECORD,
  lessor: { ...RENTAL_RECORD, gate: null, renewsId: false },
} satisfies TraitTable<keyof typeof rentalSchemas>;
