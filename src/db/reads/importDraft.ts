import { progressBetween, type ReportProgress } from '@/domain/files/progress';
import { currencyToConvert } from '@/domain/import/importedPrice';
import { importSummary } from '@/domain/import/importSummary';
import type { Answers, ForeignLog, Question } from '@/domain/import/model';
import type { OpenedFile } from '@/domain/import/openFile';
import { likelyDistanceUnit } from '@/domain/import/ownTables/headerMeanings';
import { missingFields } from '@/domain/import/ownTables/inferColumns';
import { readEntries } from '@/domain/import/readEntries';

import type { Db } from '../connection';
import { type ImportChoices, type ImportSettings, planImport } from './importPlan';

/** What the user has picked and answered so far. */
export type DraftInput = {
  opened: OpenedFile;
  answers: Partial<Answers>;
  choices: ImportChoices;
  /** The user's word that the columns are right. */
  isConfirmed: boolean;
};

/** The user's own units are the likely answer. How dates and numbers are written has no likely answer. */
export type PresumedAnswers = Pick<Answers, 'distanceUnit' | 'volumeUnit' | 'gallon'>;

/** Only to have something to show while such a question is open. */
const STAND_INS = { dateOrder: 'dayFirst', decimalMark: '.', minus: 'cost', priceUnit: 'whole' } as const;

const NOTHING_READ: ForeignLog = { entries: [], notices: [], questions: {}, dateOrders: [], currency: null };

/** What a file would add, and what the user has to settle first. */
export async function draftImport(
  db: Db,
  input: DraftInput,
  settings: ImportSettings & PresumedAnswers,
  reportProgress: ReportProgress,
) {
  const { opened, choices } = input;
  const { volumeUnit, gallon, today } = settings;
  const distanceUnit = likelyDistanceUnit(opened.tables.flatMap(({ header }) => header)) ?? settings.distanceUnit;
  const known = { distanceUnit, volumeUnit, gallon, ...input.answers };
  const matches = opened.tables.flatMap(({ own }) => own ?? []);
  const missing = [...new Set(matches.flatMap(missingFields))];
  const log =
    missing.length > 0
      ? NOTHING_READ
      : await readEntries(opened, { ...STAND_INS, ...known }, today, progressBetween(reportProgress, 0, 0.7));
  const plan = await planImport(db, log, choices, settings, progressBetween(reportProgress, 0.7, 1));
  const summaries = plan.vehicles.map(importSummary);

  const doubts = new Set(matches.flatMap((match) => match.doubts));
  const isImpossible = summaries.some(({ fuels }) => fuels.some((fuel) => fuel.isImpossible));
  if (isImpossible && matches.length > 0) doubts.add('odometer').add('quantity');
  if (input.isConfirmed) doubts.clear();
  const unanswered = (Object.keys(log.questions) as Question[]).filter((question) => !(question in known));
  const isSettled =
    missing.length + doubts.size + unanswered.length + plan.missingRates.length === 0 &&
    !plan.cars.some(({ isUnplaced }) => isUnplaced);
  const currencies = new Set<string>();
  for (const entry of log.entries) {
    const currency = 'amount' in entry && currencyToConvert(entry, plan.currency);
    if (currency) currencies.add(currency);
  }
  return {
    log,
    plan,
    summaries,
    known,
    missing,
    doubts: [...doubts],
    unanswered,
    currencies: [...currencies],
    isSettled,
  };
}

export type DraftResult = Awaited<ReturnType<typeof draftImport>>;
