import type { ListedRental } from '@/db/reads/rentalLists';
import { isOneOf } from '@/domain/records/vocabulary';
import { lateAmong } from '@/domain/rentals/ledger';
import { type RentalStage, STAGES_BOOKED, STAGES_OUT } from '@/domain/rentals/stage';

export type StagedRental = ListedRental & { stage: RentalStage };

export const CONTRACT_FILTERS = ['all', 'out', 'booked', 'completed', 'draft', 'cancelled'] as const;
export type ContractFilter = (typeof CONTRACT_FILTERS)[number];

const SECTIONS = ['needsYou', 'out', 'booked', 'draft'] as const;
export type ContractSection = (typeof SECTIONS)[number] | 'earlier';

export const FINISHED_STATES = ['completed', 'cancelled'] as const;

const sectionOf = ({ stage, clashes, unpaid }: StagedRental): ContractSection =>
  isOneOf(SECTIONS, stage) && !clashes && lateAmong(unpaid).length === 0 ? stage : 'needsYou';

const STAGES_OF: Partial<Record<ContractFilter, RentalStage[]>> = {
  out: STAGES_OUT,
  booked: STAGES_BOOKED,
  draft: ['draft'],
};

/** Under "All", each contract is in one section. The other filters give one plain list. */
export function sectionedRentals(
  filter: ContractFilter,
  unfinished: StagedRental[],
  finished: StagedRental[],
): (StagedRental & { section?: ContractSection })[] {
  if (filter !== 'all')
    return [
      ...unfinished.filter(({ stage }) => STAGES_OF[filter]?.includes(stage)),
      ...finished.filter(({ state }) => state === filter),
    ];
  const listed = new Set(unfinished.map(({ id }) => id));
  return [
    ...SECTIONS.flatMap((section) =>
      unfinished.filter((rental) => sectionOf(rental) === section).map((rental) => ({ ...rental, section })),
    ),
    ...finished.filter(({ id }) => !listed.has(id)).map((rental) => ({ ...rental, section: 'earlier' as const })),
  ];
}
