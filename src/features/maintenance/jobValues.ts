import type { StoredFile } from '@/db/commands/attachments';
import type { JobRound } from '@/db/reads/reminderRounds';
import type { OpenReminder } from '@/db/reads/reminders';
import type { InputReader } from '@/domain/input/inputReader';
import type { WorkPiece } from '@/domain/maintenance/maintenanceSchemas';
import { newPiece, piecesOf, sumOfPieces } from '@/domain/maintenance/workPieces';
import type { Day } from '@/domain/measures/calendar';
import { fromCents } from '@/domain/measures/units';
import type { ReminderRecord } from '@/domain/records/schemas';
import { type DistanceUnit, isOneOf, JOB_TYPES, type WorkType } from '@/domain/records/vocabulary';
import { type Interval, typicalInterval } from '@/domain/reminders/reminderSchedule';
import { type ReminderPlan, WORK_ANSWERS, workOffers } from '@/domain/reminders/workOffers';
import {
  currencyDefaults,
  type CurrencyValues,
  type EntryProps,
  readingDefaults,
  type ReadingValues,
  readPayment,
  readReading,
} from '@/features/entries/deferred';
import { defaultLeads } from '@/features/reminders';
import { type IntervalValues, intervalValues, readInterval } from '@/features/reminders/deferred';
import type { Format } from '@/i18n/format';

/** The fields of a piece of work end in its key. */
type PieceValues = IntervalValues<number> &
  Record<`type${number}`, WorkType> &
  Record<`${'title' | 'note' | 'cost' | 'tireSet' | 'answer'}${number}`, string>;

export type JobValues = ReadingValues &
  CurrencyValues &
  PieceValues &
  Record<'cost' | 'garage' | 'note', string> & { garageId: string | null; pieceKeys: number[]; files: StoredFile[] };

/** What the form knows of the vehicles' reminders. */
export type KnownReminders = { open: OpenReminder[]; completed: JobRound[] };

const typedCents = ({ typed }: Format, cents: number | null) => typed(cents && fromCents(cents), 2);

export function pieceValues(format: Format, unit: DistanceUnit, piece: WorkPiece, answer: string, interval?: Interval) {
  const { key } = piece;
  return {
    ...intervalValues(format, interval ?? typicalInterval(piece.type, unit), unit, key),
    [`intervalTyped${key}`]: !!interval,
    [`type${key}`]: piece.type,
    [`title${key}`]: piece.title,
    [`note${key}`]: piece.note,
    [`cost${key}`]: typedCents(format, piece.cost),
    [`tireSet${key}`]: piece.tireSetId ?? '',
    [`answer${key}`]: answer,
  } as PieceValues;
}

export const pieceFor = ({ type, title }: ReminderRecord) =>
  newPiece({ type: isOneOf(JOB_TYPES, type) ? type : 'other', title });

export type JobStart = EntryProps<'job'> & {
  completed: JobRound[];
  /** The set that "Put on" came from. */ tireSetId?: string;
};

function firstPieces(
  format: Format,
  { saved, completes, completed, tireSetId, vehicle: { distanceUnit: unit } }: JobStart,
) {
  if (completes) return [pieceValues(format, unit, pieceFor(completes), completes.id)];
  if (!saved)
    return [
      pieceValues(
        format,
        unit,
        newPiece(tireSetId ? { type: 'tires', tireSetId } : { type: 'service' }),
        WORK_ANSWERS.notGiven,
      ),
    ];
  return piecesOf(saved).map((piece) => {
    const round = completed.find(({ donePiece }) => donePiece === piece.key);
    return round?.startedByWork
      ? pieceValues(format, unit, piece, WORK_ANSWERS.starts, round.latest)
      : pieceValues(format, unit, piece, round?.id ?? WORK_ANSWERS.none);
  });
}

export function jobDefaults(format: Format, start: JobStart): JobValues {
  const { saved, vehicle, completes, files } = start;
  const paid = saved?.foreign?.amount ?? saved?.cost ?? null;
  // An app that knows no pieces may have typed another total since.
  const isSummed = saved?.costSummed && paid === sumOfPieces(saved.work);
  return {
    ...readingDefaults(format, vehicle, saved ?? (completes && { odometer: vehicle.currentOdometer || null })),
    ...currencyDefaults(format, { amount: saved?.cost ?? null, foreign: saved?.foreign ?? null }),
    ...(Object.assign({}, ...firstPieces(format, start)) as PieceValues),
    pieceKeys: saved ? piecesOf(saved).map(({ key }) => key) : [0],
    cost: isSummed ? '' : typedCents(format, paid),
    garage: saved?.garage ?? '',
    garageId: saved?.garageId ?? null,
    note: saved?.note ?? '',
    files,
  };
}

const readPieces = (input: InputReader<JobValues>) =>
  input.values.pieceKeys.map((key): WorkPiece => {
    const type = input.values[`type${key}`] ?? 'other';
    return {
      key,
      type,
      title: input.text(`title${key}`),
      note: input.note(`note${key}`),
      cost: input.cents(`cost${key}`, { min: 0 }),
      tireSetId: (type === 'tires' && input.values[`tireSet${key}`]) || null,
    };
  });

export const readPiecesSum = (input: InputReader<JobValues>) => sumOfPieces(readPieces(input));

/** In the currency that was paid. */
export const readTotal = (input: InputReader<JobValues>) => input.cents('cost', { min: 0 }) ?? readPiecesSum(input);

export function readLines(input: InputReader<JobValues>, known: KnownReminders, today: Day) {
  const { vehicleId, date } = input.values;
  const lines = readPieces(input).map((piece) => ({ ...piece, answer: input.values[`answer${piece.key}`] ?? '' }));
  return workOffers(lines, { ...known, vehicleId, date }, today);
}

export type WorkLine = ReturnType<typeof readLines>[number];

type JobContext = KnownReminders & {
  id: string;
  unit: DistanceUnit;
  today: Day;
  /** Whether the log has a reading up to the job's day. */ hasReading: boolean;
};

export function readJob(input: InputReader<JobValues>, { id, unit, today, hasReading, ...known }: JobContext) {
  const work = readPieces(input);
  const plans: Record<number, ReminderPlan> = {};
  let countsDistance = false;
  for (const { key, completes, starts } of readLines(input, known, today)) {
    const interval = starts ? readInterval(input, unit, true, key) : null;
    plans[key] = completes
      ? { completes: completes.id }
      : interval && { starts: { ...interval, ...defaultLeads(unit) } };
    countsDistance ||= !!(interval ?? completes)?.intervalDistance;
  }
  const needsOdometer = !hasReading && (countsDistance || work.some(({ tireSetId }) => tireSetId));
  const { amount: cost, foreign } = readPayment(input, readTotal(input));
  return {
    ...readReading(input, unit, needsOdometer),
    ...{ id, work, plans, cost, foreign },
    type: work[0]?.type ?? 'other',
    costSummed: cost !== null && !input.text('cost'),
    garage: input.text('garage'),
    garageId: input.values.garageId,
    note: input.note('note'),
  };
}
