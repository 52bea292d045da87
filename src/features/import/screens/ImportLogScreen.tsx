import { router } from 'expo-router';
import { useRef, useState } from 'react';

import { ActionButton } from '@/components/controls/ActionButton';
import { EmptyState } from '@/components/display/EmptyState';
import { Footnote } from '@/components/display/Footnote';
import { KeyboardSpace } from '@/components/form/KeyboardSpace';
import { Page } from '@/components/layout/Page';
import { PageFooter } from '@/components/layout/PageFooter';
import { ScrollArea } from '@/components/layout/ScrollArea';
import { LinkRow } from '@/components/lists/LinkRow';
import { addsAnything, importLog, type ImportReceipt, undoImport } from '@/db/commands/importLog';
import { progressBetween, type ReportProgress } from '@/domain/files/progress';
import { FileFault } from '@/domain/import/faults';
import { type OpenedSheet, openPickedFile } from '@/domain/import/openPickedFile';
import { LIMITS } from '@/domain/records/limits';
import { FileTaskStatus, restoreFrom, useFileTask } from '@/features/backup';
import { pickDocument } from '@/lib/files/pickFile';
import { decodeText } from '@/lib/runtime/decodeText';
import { writeLog } from '@/store/profile/currentProfile';
import { useFormat } from '@/store/selectors';

import { DraftPreview } from '../components/DraftPreview';
import { RowNotices } from '../components/RowNotices';
import { draftOf, firstInput, type ImportDraft, type ImportInput, importSettings } from '../importDraft';

function checkSize(bytes: number) {
  if (bytes > LIMITS.importBytes) throw new FileFault('tooLarge');
}

export function ImportLogScreen() {
  const { t, number, today } = useFormat();
  const job = useFileTask();
  const [draft, setDraft] = useState<ImportDraft | null>(null);
  const [receipt, setReceipt] = useState<ImportReceipt | null>(null);

  const wanted = useRef<ImportInput | null>(null);

  /** Goes on until it has caught up with what was typed meanwhile. */
  async function preview(reportProgress: ReportProgress) {
    for (let shown = null; wanted.current && wanted.current !== shown;) {
      shown = wanted.current;
      setDraft(await draftOf(shown, reportProgress));
    }
  }

  async function pick() {
    const file = await pickDocument('*/*', checkSize).catch(job.fail);
    if (!file) return;
    await job.run(async (reportProgress) => {
      setDraft(null);
      setReceipt(null);
      const sheets = await openPickedFile(file.content, decodeText, today, progressBetween(reportProgress, 0, 0.3));
      if (!sheets?.[0]) return restoreFrom(file.content, reportProgress);
      wanted.current = { fileName: file.name, sheets, ...firstInput(sheets[0]) };
      return preview(progressBetween(reportProgress, 0.3, 1));
    });
  }

  function change(input: Partial<ImportInput>) {
    wanted.current = wanted.current && { ...wanted.current, ...input };
    return job.run(preview);
  }

  async function showSheet(sheet: OpenedSheet) {
    await change(firstInput(sheet));
    setReceipt(null);
  }

  const start = (shown: ImportDraft) =>
    job.run(async (reportProgress) => {
      setReceipt(await writeLog((tx) => importLog(tx, shown, importSettings(), reportProgress)));
    });

  const undo = (done: ImportReceipt) =>
    job.run(async (reportProgress) => {
      await writeLog((tx) => undoImport(tx, done, reportProgress));
      setReceipt(null);
      return t('import.undone');
    });

  function finish({ vehicleIds: [id, ...others] }: ImportReceipt) {
    if (id && others.length === 0) router.replace({ pathname: '/vehicle/[id]', params: { id } });
    else router.dismissTo('/vehicles');
  }

  const disabled = job.isBusy;
  if (draft && !receipt) {
    const footer = (
      <PageFooter>
        <FileTaskStatus job={job} />
        <ActionButton
          label={t('import.start')}
          disabled={disabled || !draft.isSettled || !draft.plan.vehicles.some(addsAnything)}
          onPress={() => start(draft)}
        />
        <ActionButton look="plain" label={t('import.pickAnother')} disabled={disabled} onPress={pick} />
      </PageFooter>
    );
    return (
      <Page title={t('more.import')}>
        <KeyboardSpace key={draft.sheetName} footer={footer}>
          <DraftPreview draft={draft} onChange={change} />
        </KeyboardSpace>
      </Page>
    );
  }

  const count = receipt ? receipt.added + receipt.formerValues.length : 0;
  const nextSheet =
    draft?.sheets[(draft.sheets.findIndex(({ name }) => name === draft.sheetName) + 1) % draft.sheets.length];
  return (
    <Page title={t('more.import')}>
      <ScrollArea>
        {receipt ? (
          <>
            <EmptyState
              icon="checkmark-circle-outline"
              title={t('import.done', { count, figure: number(count) })}
              text={t('import.doneText')}
            />
            {nextSheet && nextSheet.name !== draft.sheetName && (
              <LinkRow label={t('import.nextSheet')} value={nextSheet.name} onPress={() => showSheet(nextSheet)} />
            )}
            <RowNotices notices={receipt.plan.notices} />
          </>
        ) : (
          <>
            <EmptyState icon="download-outline" title={t('import.title')} text={t('import.intro')} />
            <Footnote className="text-center">{t('import.private')}</Footnote>
          </>
        )}
      </ScrollArea>
      <PageFooter>
        <FileTaskStatus job={job} />
        {receipt ? (
          <>
            <ActionButton label={t('common.done')} disabled={disabled} onPress={() => finish(receipt)} />
            <ActionButton look="plain" label={t('import.undo')} disabled={disabled} onPress={() => undo(receipt)} />
          </>
        ) : (
          <ActionButton label={t('import.pick')} disabled={disabled} onPress={pick} />
        )}
      </PageFooter>
    </Page>
  );
}
