import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import { MoneyField } from '@/components/form/MoneyField';
import { NoteField } from '@/components/form/NoteField';
import { SheetField } from '@/components/form/SheetField';
import { Suggestions } from '@/components/form/Suggestions';
import { TextField } from '@/components/form/TextField';
import { ToggleRow } from '@/components/lists/ToggleRow';
import { titledWork } from '@/db/reads/jobs';
import { distinctNames } from '@/db/reads/search';
import type { RowOf } from '@/db/schema';
import { matchesSearch } from '@/domain/input/searchText';
import type { DistanceUnit } from '@/domain/records/vocabulary';
import { WORK_ANSWERS } from '@/domain/reminders/workOffers';
import { reminderTitle } from '@/features/reminders';
import { IntervalFields } from '@/features/reminders/deferred';
import { tireSetName } from '@/i18n/workText';
import { useLog } from '@/store/queries/useLog';
import { useFormat } from '@/store/selectors';

import type { WorkLine } from '../jobValues';
import { type JobFormHandle, restartPiece, workTypeChoices } from '../pieceActions';

export type PieceProps = { form: JobFormHandle; unit: DistanceUnit; line: WorkLine; sets: RowOf<'tireSet'>[] };

const MOST_SUGGESTED = 4;
/** These say too little without a title. */
const VAGUE_TYPES = ['brakes', 'repair', 'other'];

/** The only piece of a job shares its cost and notes with it. */
export function PieceFields({ form, unit, line, sets, isOnlyOne }: PieceProps & { isOnlyOne?: boolean }) {
  const format = useFormat();
  const { t } = format;
  const { control, set } = form;
  const { key, type, title, completes, starts } = line;
  const currency = useWatch({ control, name: 'currency' });
  const [hadTitle] = useState(!!title);
  const titles = (useLog(titledWork, undefined) ?? []).flatMap((used) =>
    used.type === type && used.title !== title && matchesSearch(title, used.title) ? used.title : [],
  );
  const fittable = sets.filter(({ id, retired }) => !retired || id === line.tireSetId);
  const answer = (value: string) => (isOn: boolean) => set(`answer${key}`, isOn ? value : WORK_ANSWERS.none);

  return (
    <>
      <SheetField
        control={control}
        name={`type${key}`}
        label={t('field.type')}
        options={workTypeChoices(format)}
        onPicked={() => restartPiece(form, key, unit)}
      />
      {(!isOnlyOne || hadTitle || !!title || VAGUE_TYPES.includes(type)) && (
        <TextField
          control={control}
          name={`title${key}`}
          label={t('reminder.title')}
          optional
          below={
            <Suggestions names={distinctNames(titles, MOST_SUGGESTED)} onPick={(name) => set(`title${key}`, name)} />
          }
        />
      )}
      {type === 'tires' && fittable.length > 0 && (
        <SheetField
          control={control}
          name={`tireSet${key}`}
          label={t('tires.putOn')}
          options={[
            { value: '', label: t('tires.noSwap') },
            ...fittable.map((set) => ({ value: set.id, label: tireSetName(format, set), detail: set.size })),
          ]}
        />
      )}
      {!isOnlyOne && (
        <MoneyField control={control} name={`cost${key}`} label={t('job.workCost')} currency={currency} optional />
      )}
      {!isOnlyOne && <NoteField control={control} name={`note${key}`} label={t('field.note')} />}
      {line.offered.map((reminder) => (
        <ToggleRow
          key={reminder.id}
          label={t('job.completes', { name: reminderTitle(format, reminder) })}
          value={reminder.id === completes?.id}
          onChange={answer(reminder.id)}
        />
      ))}
      {!completes && (
        <ToggleRow label={t('job.createReminder')} value={starts} onChange={answer(WORK_ANSWERS.starts)} />
      )}
      {starts && <IntervalFields form={form} unit={unit} tag={key} />}
    </>
  );
}
