import { dequal } from 'dequal';

import type { WorkPiece } from '../maintenance/maintenanceSchemas';
import { isWorkOfReminder } from '../maintenance/tires';
import type { Day } from '../measures/calendar';
import type { ReminderRecord } from '../records/schemas';
import { isOneOf, JOB_TYPES } from '../records/vocabulary';
import { reminderOffers } from './reminderOffers';
import type { Outlook } from './reminderOutlook';
import type { Interval, Leads } from './reminderSchedule';

/** What a piece of work does about reminders. */
export type ReminderPlan = { completes: string } | { starts: Interval & Leads } | null;

/** Besides these, an answer is the id of the reminder to complete. */
export const WORK_ANSWERS = { notGiven: '', none: 'none', starts: 'starts' };

type Line = Pick<WorkPiece, 'type' | 'title' | 'tireSetId'> & { answer: string };
type Open = ReminderRecord & { outlook: Outlook };
/** A round that a saved job has completed, with the one that is open now. */
type Completed = ReminderRecord & { latest: { id: string } };
export type OfferedReminder = ReminderRecord & { outlook?: Outlook };

const isMeantBy = (line: Line, reminder: ReminderRecord, isOnlyOne: boolean) =>
  isWorkOfReminder(line, reminder) || (isOnlyOne && !reminder.title && !line.tireSetId);

type VehicleReminders<R extends Open> = { open: R[]; completed: Completed[]; vehicleId: string };

const notYetCompleted = <R extends Open>({ open, completed, vehicleId }: VehicleReminders<R>) =>
  open.filter((each) => each.vehicleId === vehicleId && !completed.some(({ latest }) => latest.id === each.id));

/** The open reminders that could become further lines of the visit. */
export const remindersLeftOut = <R extends Open>(
  lines: { completes?: { id: string } }[],
  reminders: VehicleReminders<R>,
) =>
  notYetCompleted(reminders).filter(
    ({ id, type, paperId }) =>
      isOneOf(JOB_TYPES, type) && !paperId && !lines.some(({ completes }) => completes?.id === id),
  );

/** For each line of a visit, the reminders that it may complete and the one that it does. No two lines share one. */
export function workOffers<L extends Line>(lines: L[], visit: VehicleReminders<Open> & { date: Day }, today: Day) {
  const taken = new Set(lines.map(({ answer }) => answer));
  const others = notYetCompleted(visit);

  return lines.map((line) => {
    const isFree = ({ id, type }: ReminderRecord) => id === line.answer || (type === line.type && !taken.has(id));
    const offers = reminderOffers(others.filter(isFree), { ...visit, type: line.type }, {}, today);
    const offered: OfferedReminder[] = [
      ...visit.completed.filter(({ startedByWork }) => !startedByWork),
      ...others.filter(({ id }) => id === line.answer || offers.some(({ reminder }) => reminder.id === id)),
    ].filter(isFree);
    const completes: OfferedReminder | undefined =
      line.answer === WORK_ANSWERS.notGiven
        ? offers.find(({ reminder, accepted }) => accepted && isMeantBy(line, reminder, offers.length === 1))?.reminder
        : offered.find(({ id }) => id === line.answer);
    if (completes) taken.add(completes.id);
    return { ...line, offered, completes, starts: line.answer === WORK_ANSWERS.starts };
  });
}

/** Leaves out the plans that only repeat what the job had done, so that another device's change to those stands. */
export const changedPlans = (
  plans: Record<number, ReminderPlan>,
  completed: ReminderRecord[],
): Record<number, ReminderPlan> =>
  Object.fromEntries(
    Object.entries(plans).filter(([key, plan]) => {
      const round = completed.find(({ donePiece }) => donePiece === Number(key));
      return !dequal(plan, round ? { completes: round.id } : null);
    }),
  );
