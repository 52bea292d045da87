import { type ImportChoices, type ImportPlan, type ImportSettings, planImport } from '@/db/reads/importPlan';
import { progressBetween, type ReportProgress } from '@/domain/files/progress';
import { missingFields } from '@/domain/import/matchColumns';
import type { Answers, ForeignLog, MatchableField, Question } from '@/domain/import/model';
import { type OpenedFile, openFile } from '@/domain/import/openFile';
import { readEntries } from '@/domain/import/readEntries';
import { decodeText } from '@/lib/runtime/decodeText';
import { appStore } from '@/store/appStore';
import { readLog } from '@/store/profile/currentProfile';
import { currentFormat } from '@/store/selectors';

/** What the user has picked and answered so far. */
export type DraftInput = { fileName: string; opened: OpenedFile; answers: Partial<Answers>; choices: ImportChoices };

export type ImportDraft = DraftInput & { log: ForeignLog; plan: ImportPlan; missing: MatchableField[] };

export type DraftProps = { draft: ImportDraft; onChange: (input: DraftInput) => void };

export function importSettings(): ImportSettings {
  const { t, today, currency } = currentFormat();
  const { distanceUnit, leadDays, leadDistance, activeVehicleId } = appStore.getState().settings;
  const vehicleName = t('import.vehicleName');
  return { today, now: Date.now(), currency, distanceUnit, leadDays, leadDistance, activeVehicleId, vehicleName };
}

/** The user's own units are the likely answer. How dates and numbers are written has no likely answer. */
export function presumedAnswers(): Pick<Answers, 'distanceUnit' | 'volumeUnit' | 'gallon'> {
  const { distanceUnit, volumeUnit, economyUnit } = appStore.getState().settings;
  return { distanceUnit, volumeUnit, gallon: volumeUnit === 'ukGal' || economyUnit === 'ukMpg' ? 'ukGal' : 'usGal' };
}

export function isUnanswered({ log, answers }: ImportDraft) {
  const known = { ...presumedAnswers(), ...answers };
  return (Object.keys(log.questions) as Question[]).some((question) => !(question in known));
}

const NOTHING_READ: ForeignLog = { entries: [], notices: [], questions: {}, currency: null };

export async function draftOf(input: DraftInput, reportProgress: ReportProgress): Promise<ImportDraft> {
  const { opened, choices } = input;
  const settings = importSettings();
  const missing = opened.format.app ? [] : missingFields(opened.tables[0]?.columns ?? {});
  const answers: Answers = { dateOrder: 'dayFirst', decimalMark: '.', ...presumedAnswers(), ...input.answers };
  const log =
    missing.length > 0
      ? NOTHING_READ
      : await readEntries(opened, answers, settings.today, progressBetween(reportProgress, 0, 0.7));
  const plan = await readLog((db) => planImport(db, log, choices, settings, progressBetween(reportProgress, 0.7, 1)));
  return { ...input, log, plan, missing };
}

export async function firstDraftOf(fileName: string, bytes: Uint8Array, reportProgress: ReportProgress) {
  const opened = await openFile(decodeText(bytes), progressBetween(reportProgress, 0, 0.3));
  return draftOf(
    { fileName, opened, answers: {}, choices: { targets: [], keepAmounts: false } },
    progressBetween(reportProgress, 0.3, 1),
  );
}
