import { dequal } from 'dequal';

import { compareText } from '../measures/calendar';
import type { ReminderRecord } from '../records/schemas';
import { countedFrom, NOT_DONE, successorOf } from './reminderSchedule';

type Linked = { id: string; successorId: string };

/** Finds all the rounds of a reminder, oldest first, from any one of them. Each round is a record of its own. */
export function roundFinder<Round extends Linked>(all: Round[]) {
  const byId = new Map(all.map((round) => [round.id, round]));
  const bySuccessor = new Map(all.map((round) => [round.successorId, round]));
  return (id: string) => {
    const rounds: Round[] = [];
    for (let round = bySuccessor.get(id); round; round = bySuccessor.get(round.id)) rounds.push(round);
    rounds.reverse();
    for (let round = byId.get(id); round; round = byId.get(round.successorId)) rounds.push(round);
    return rounds;
  };
}

export type DoneMark = Pick<ReminderRecord, keyof typeof NOT_DONE>;

/** A round whose work was deleted hands its own due point on, under the next one's interval. */
function handedOn(previous: ReminderRecord, round: ReminderRecord): ReminderRecord {
  const done = { date: previous.lastDoneDate, odometer: previous.lastDoneOdometer };
  const [own, next] = [countedFrom(done, previous), countedFrom(done, round)];
  return {
    ...previous,
    dueDate: previous.dueDate === own.dueDate ? next.dueDate : previous.dueDate,
    dueOdometer: previous.dueOdometer === own.dueOdometer ? next.dueOdometer : previous.dueOdometer,
  };
}

/** What a round counts from and is due at unless the user says otherwise: by date, and by distance. */
function countsAfter(previous: ReminderRecord, round: ReminderRecord) {
  const counted = previous.doneOn
    ? successorOf(
        { ...round, dueDate: previous.dueDate, anniversary: round.anniversary && previous.anniversary },
        { date: previous.doneOn, odometer: previous.doneAt ?? round.lastDoneOdometer },
      )
    : handedOn(previous, round);
  const { lastDoneDate, dueDate, anniversary } = counted?.dueDate ? counted : round;
  const { lastDoneOdometer, dueOdometer } = counted?.dueOdometer ? counted : round;
  return {
    byDate: { lastDoneDate, dueDate },
    byDistance: { lastDoneOdometer, dueOdometer },
    anniversary: round.anniversary && (anniversary ?? dueDate),
  };
}

const holds = (round: ReminderRecord, values: object) => dequal(round, { ...round, ...values });

/**
 * A reminder's rounds after work was added, corrected or taken away: the work stands in the order of its dates, and
 * each round counts from the one before. A date or distance that the user typed stays.
 *
 * No round is ever removed, since every version of the app takes one that has had a successor for done. The last round
 * is the open one, and a round without work is passed over.
 */
export function recountRounds(rounds: ReminderRecord[], roundId: string, mark: DoneMark): ReminderRecord[] {
  const marked = rounds.map((round) => (round.id === roundId ? { ...round, ...mark } : round));
  const works = marked
    .flatMap(({ doneOn, doneBy, donePiece, doneAt }) => (doneOn && doneBy ? { doneOn, doneBy, donePiece, doneAt } : []))
    .sort((a, b) => compareText(a.doneOn, b.doneOn) || (a.doneAt ?? 0) - (b.doneAt ?? 0));
  // What only the deleted work had started goes with it.
  let isWithdrawn = works.length === 0 && !!rounds[0]?.startedByWork;

  const recounted: ReminderRecord[] = [];
  for (const [index, each] of marked.entries()) {
    let round = { ...each, ...(each.doneBy && works.shift()) };
    const [before, after] = [rounds[index - 1], recounted[index - 1]];
    if (before && after) {
      const [was, now] = [countsAfter(before, round), countsAfter(after, round)];
      const [followsDate, followsDistance] = [holds(round, was.byDate), holds(round, was.byDistance)];
      if (followsDate) round = { ...round, ...now.byDate, anniversary: now.anniversary };
      if (followsDistance) round = { ...round, ...now.byDistance };
      isWithdrawn &&= followsDate && followsDistance;
    }
    if (index === rounds.length - 1 && !round.doneBy) round.doneOn = isWithdrawn ? round.dueDate : null;
    recounted.push(round);
  }
  return recounted;
}
