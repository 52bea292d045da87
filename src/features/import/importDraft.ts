import { draftImport, type DraftInput, type DraftResult, type PresumedAnswers } from '@/db/reads/importDraft';
import type { ImportSettings } from '@/db/reads/importPlan';
import type { ReportProgress } from '@/domain/files/progress';
import type { OpenedSheet } from '@/domain/import/openPickedFile';
import { appStore } from '@/store/appStore';
import { readLog } from '@/store/profile/currentProfile';
import { currentFormat } from '@/store/selectors';

export type ImportInput = DraftInput & { fileName: string; sheets: OpenedSheet[]; sheetName: string };
export type ImportDraft = ImportInput & DraftResult;
export type DraftProps = { draft: ImportDraft; onChange: (change: Partial<ImportInput>) => void };

export function importSettings(): ImportSettings & PresumedAnswers {
  const { t, today, currency } = currentFormat();
  const { distanceUnit, volumeUnit, economyUnit, leadDays, leadDistance } = appStore.getState().settings;
  return {
    ...{ today, now: Date.now(), currency, distanceUnit, volumeUnit, leadDays, leadDistance },
    gallon: volumeUnit === 'ukGal' || economyUnit === 'ukMpg' ? 'ukGal' : 'usGal',
    vehicleName: t('import.vehicleName'),
  };
}

export const firstInput = ({ name, opened }: OpenedSheet) => ({
  sheetName: name,
  opened,
  answers: {},
  choices: { targets: [], rates: {} },
  isConfirmed: false,
});

export const draftOf = async (input: ImportInput, reportProgress: ReportProgress): Promise<ImportDraft> => ({
  ...input,
  ...(await readLog((db) => draftImport(db, input, importSettings(), reportProgress))),
});
