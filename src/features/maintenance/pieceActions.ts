import type { Path } from 'react-hook-form';

import type { EntryForm } from '@/components/form/useEntryForm';
import { askChoice } from '@/components/overlay/askChoice';
import type { OpenReminder } from '@/db/reads/reminders';
import type { VehicleRow } from '@/db/schema';
import type { WorkPiece } from '@/domain/maintenance/maintenanceSchemas';
import { type DistanceUnit, JOB_TYPES } from '@/domain/records/vocabulary';
import { WORK_ANSWERS } from '@/domain/reminders/workOffers';
import { TOPIC_ICONS } from '@/features/entries';
import { reminderStatus, reminderTitle } from '@/features/reminders';
import { setTypicalInterval } from '@/features/reminders/deferred';
import { type Format, joinDetails } from '@/i18n/format';
import { currentFormat } from '@/store/selectors';

import { type JobValues, pieceValues } from './jobValues';

export type JobFormHandle = EntryForm<JobValues>;

/** Answers with the new piece's key. */
export function addPiece({ getValues, set }: JobFormHandle, unit: DistanceUnit, piece: WorkPiece, answer: string) {
  const values = getValues();
  // A removed piece's fields stay in the form, so its key isn't given out again.
  let key = Math.max(...values.pieceKeys) + 1;
  while (`type${key}` in values) key++;
  for (const [name, value] of Object.entries(pieceValues(currentFormat(), unit, { ...piece, key }, answer)))
    set(name as Path<JobValues>, value);
  set('pieceKeys', [...values.pieceKeys, key]);
  return key;
}

export const removePiece = ({ getValues, set }: JobFormHandle, key: number) =>
  set(
    'pieceKeys',
    getValues('pieceKeys').filter((other) => other !== key),
  );

/** After another type or vehicle was picked, the piece's reminder and tire set are no longer its own. */
export function restartPiece(form: JobFormHandle, key: number, unit: DistanceUnit) {
  if (form.getValues(`answer${key}`) !== WORK_ANSWERS.starts) form.set(`answer${key}`, WORK_ANSWERS.notGiven);
  form.set(`tireSet${key}`, '');
  setTypicalInterval(form, form.getValues(`type${key}`), unit, key);
}

export function movePiecesTo(form: JobFormHandle, { distanceUnit }: VehicleRow) {
  for (const key of form.getValues('pieceKeys')) restartPiece(form, key, distanceUnit);
}

export const workTypeChoices = ({ t }: Format) =>
  JOB_TYPES.map((value) => ({ value, label: t(`work.${value}`), icon: TOPIC_ICONS[value] }));

/** Offers the open reminders first, then the types of work. */
export async function askForWork(open: OpenReminder[]) {
  const format = currentFormat();
  const picked = await askChoice<string>(format.t('job.addWork'), [
    ...open.map((reminder) => ({
      value: reminder.id,
      icon: 'notifications-outline' as const,
      label: reminderTitle(format, reminder),
      detail: joinDetails(format.t(`reminder.state.${reminder.outlook.state}`), reminderStatus(format, reminder)),
    })),
    ...workTypeChoices(format),
  ]);
  return open.find(({ id }) => id === picked?.value) ?? JOB_TYPES.find((type) => type === picked?.value);
}
