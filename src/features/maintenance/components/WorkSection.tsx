import { clsx } from 'clsx';
import { useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';

import { ActionButton } from '@/components/controls/ActionButton';
import { ChipWrap } from '@/components/controls/ChipWrap';
import { PillChip } from '@/components/controls/PillChip';
import { SectionDivider } from '@/components/layout/SectionDivider';
import { SectionHeading } from '@/components/layout/SectionHeading';
import type { OpenReminder } from '@/db/reads/reminders';
import { tireSetsOf } from '@/db/reads/tires';
import { InputReader } from '@/domain/input/inputReader';
import { MOST_PIECES } from '@/domain/maintenance/maintenanceSchemas';
import { newPiece } from '@/domain/maintenance/workPieces';
import type { DistanceUnit } from '@/domain/records/vocabulary';
import { remindersLeftOut, WORK_ANSWERS } from '@/domain/reminders/workOffers';
import { reminderTitle } from '@/features/reminders';
import { useLog } from '@/store/queries/useLog';
import { useFormat } from '@/store/selectors';

import { type JobValues, type KnownReminders, pieceFor, readLines } from '../jobValues';
import { addPiece, askForWork, type JobFormHandle } from '../pieceActions';
import { PieceFields } from './PieceFields';
import { PieceRow } from './PieceRow';

type Props = {
  form: JobFormHandle;
  unit: DistanceUnit;
  known: KnownReminders;
  /** Shows the other reminders that are due, to be taken into the visit with one tap. */ offersDue: boolean;
};

/** One piece of work stands in the form as its fields. Several stand as rows, which open one at a time. */
export function WorkSection({ form, unit, known, offersDue }: Props) {
  const format = useFormat();
  const { t, today } = format;
  const values = useWatch({ control: form.control }) as JobValues;
  const { errors } = useFormState({ control: form.control });
  const sets = useLog(tireSetsOf, values.vehicleId) ?? [];
  const [openKey, setOpenKey] = useState<number | null>(null);

  const lines = readLines(new InputReader(values, today), known, today);
  const isList = lines.length > 1 || openKey !== null || lines.some(({ key, note }) => note || values[`cost${key}`]);
  const faultyKey = lines.find(({ key }) =>
    Object.keys(errors).some((name) => name.replace(/^\D+/, '') === String(key)),
  )?.key;
  if (isList && faultyKey !== undefined && faultyKey !== openKey) setOpenKey(faultyKey);
  const waiting = remindersLeftOut(lines, { ...known, vehicleId: values.vehicleId });

  const takeIn = (reminder: OpenReminder) => void addPiece(form, unit, pieceFor(reminder), reminder.id);
  async function addWork() {
    const picked = await askForWork(waiting);
    if (typeof picked === 'string') setOpenKey(addPiece(form, unit, newPiece({ type: picked }), WORK_ANSWERS.notGiven));
    else if (picked) takeIn(picked);
  }

  return (
    <>
      {isList && <SectionDivider />}
      {isList && <SectionHeading title={t('job.workDone')} />}
      {lines.map((line) =>
        isList ? (
          <PieceRow
            key={line.key}
            {...{ form, unit, line, sets, values }}
            isOpen={line.key === openKey}
            onToggle={() => setOpenKey(line.key === openKey ? null : line.key)}
          />
        ) : (
          <PieceFields key={line.key} {...{ form, unit, line, sets }} isOnlyOne />
        ),
      )}
      <ChipWrap className={clsx('mx-4 py-1', !isList && 'border-b border-line')}>
        {lines.length < MOST_PIECES && (
          <ActionButton look="plain" icon="add" className="-ml-4" label={t('job.addWork')} onPress={addWork} />
        )}
        {!isList && (
          <ActionButton look="plain" label={t('job.describeWork')} onPress={() => setOpenKey(lines[0]?.key ?? null)} />
        )}
        {offersDue &&
          waiting
            .filter(({ outlook }) => outlook.state !== 'upcoming')
            .map((reminder) => {
              const name = reminderTitle(format, reminder);
              return (
                <PillChip
                  key={reminder.id}
                  icon="add"
                  label={name}
                  accessibleName={t('job.alsoDone', { name })}
                  onPress={() => takeIn(reminder)}
                />
              );
            })}
      </ChipWrap>
      {isList && <SectionDivider />}
    </>
  );
}
