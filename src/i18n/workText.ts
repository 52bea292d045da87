import { searchText } from '@/domain/input/searchText';
import type { WorkPiece } from '@/domain/maintenance/maintenanceSchemas';
import { piecesOf } from '@/domain/maintenance/workPieces';
import { type Day, monthsFrom, plusMonths } from '@/domain/measures/calendar';
import type { JobRecord, RecordOf } from '@/domain/records/schemas';

import { type Format, joinDetails } from './format';

type Named = Pick<WorkPiece, 'type' | 'title'>;

/** "Brakes · front pads". The type is left out where it adds nothing. */
export function pieceTitle({ t }: Format, { type, title }: Named) {
  const label = t(`work.${type}`);
  return title && (type === 'other' || searchText(title).includes(searchText(label)))
    ? title
    : joinDetails(label, title);
}

const MOST_NAMED = 3;

/** "Service, Oil change, Front pads +2" */
export function visitTitle(format: Format, job: Pick<JobRecord, 'type' | 'work'>) {
  const pieces = piecesOf(job);
  if (pieces.length === 1) return pieceTitle(format, pieces[0]);
  const names = [...new Set(pieces.map(({ type, title }) => title || format.t(`work.${type}`)))];
  return names.slice(0, MOST_NAMED).join(', ') + (names.length > MOST_NAMED ? ` +${names.length - MOST_NAMED}` : '');
}

type NamedSet = Pick<RecordOf<'tireSet'>, 'id' | 'name' | 'season'>;

export const tireSetName = ({ t }: Format, { name, season }: NamedSet) => name || t(`tires.seasons.${season}`);

/** "Put on: Winter" */
export function swapText(format: Format, { tireSetId }: Pick<WorkPiece, 'tireSetId'>, sets: NamedSet[]) {
  const set = sets.find(({ id }) => id === tireSetId);
  return set && format.t('tires.swapped', { name: tireSetName(format, set) });
}

export function tireAge({ t, today }: Format, { boughtOn }: { boughtOn: Day | null }) {
  if (!boughtOn) return null;
  const begun = monthsFrom(boughtOn, today);
  const months = Math.max(0, plusMonths(boughtOn, begun) > today ? begun - 1 : begun);
  return months < 24
    ? t('tires.monthsOld', { count: months })
    : t('tires.yearsOld', { years: Math.floor(months / 12) });
}
