import { router } from 'expo-router';
import { useState } from 'react';

import { ActionButton } from '@/components/controls/ActionButton';
import { EmptyState } from '@/components/display/EmptyState';
import { Footnote } from '@/components/display/Footnote';
import { Page } from '@/components/layout/Page';
import { PageFooter } from '@/components/layout/PageFooter';
import { ScrollArea } from '@/components/layout/ScrollArea';
import { addsAnything, importLog, type ImportReceipt, undoImport } from '@/db/commands/importLog';
import { FileFault } from '@/domain/import/faults';
import { tableBytesOf } from '@/domain/import/unpack';
import { LIMITS } from '@/domain/records/limits';
import { FileTaskStatus, restoreFrom, useFileTask } from '@/features/backup';
import { pickDocument } from '@/lib/files/pickFile';
import { writeLog } from '@/store/profile/currentProfile';
import { useFormat } from '@/store/selectors';

import { DraftPreview } from '../components/DraftPreview';
import { RowNotices } from '../components/RowNotices';
import { type DraftInput, draftOf, firstDraftOf, type ImportDraft, importSettings, isUnanswered } from '../importDraft';

function checkSize(bytes: number) {
  if (bytes > LIMITS.importBytes) throw new FileFault('tooLarge');
}

export function ImportLogScreen() {
  const { t, number } = useFormat();
  const job = useFileTask();
  const [draft, setDraft] = useState<ImportDraft | null>(null);
  const [receipt, setReceipt] = useState<ImportReceipt | null>(null);

  async function pick() {
    const file = await pickDocument('*/*', checkSize).catch(job.fail);
    if (!file) return;
    await job.run(async (reportProgress) => {
      setDraft(null);
      setReceipt(null);
      const table = tableBytesOf(file.content);
      return table
        ? setDraft(await firstDraftOf(file.name, table, reportProgress))
        : restoreFrom(file.content, reportProgress);
    });
  }

  const change = (input: DraftInput) =>
    job.run(async (reportProgress) => setDraft(await draftOf(input, reportProgress)));

  const start = ({ log, plan, choices }: ImportDraft) =>
    job.run(async (reportProgress) => {
      const shown = { ...choices, targets: plan.cars.map(({ target }) => target) };
      setReceipt(await writeLog((tx) => importLog(tx, log, shown, importSettings(), reportProgress)));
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
  return (
    <Page title={t('more.import')}>
      <ScrollArea key={receipt ? 'done' : draft?.fileName}>
        {receipt ? (
          <>
            <EmptyState
              icon="checkmark-circle-outline"
              title={t('import.done', { count: receipt.added, figure: number(receipt.added) })}
              text={t('import.doneText')}
            />
            <RowNotices notices={receipt.plan.notices} />
          </>
        ) : draft ? (
          <DraftPreview draft={draft} onChange={change} />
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
        ) : draft ? (
          <>
            <ActionButton
              label={t('import.start')}
              disabled={disabled || isUnanswered(draft) || !draft.plan.vehicles.some(addsAnything)}
              onPress={() => start(draft)}
            />
            <ActionButton look="plain" label={t('import.pickAnother')} disabled={disabled} onPress={pick} />
          </>
        ) : (
          <ActionButton label={t('import.pick')} disabled={disabled} onPress={pick} />
        )}
      </PageFooter>
    </Page>
  );
}
