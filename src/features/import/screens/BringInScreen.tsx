import { router } from 'expo-router';
import { useState } from 'react';

import { ActionButton } from '@/components/buttons';
import { NothingHere } from '@/components/messages';
import { Page, PageFooter, ScrollArea } from '@/components/Page';
import { Footnote } from '@/components/sections';
import { addsAnything, importLog, type ImportReceipt, undoImport } from '@/db/commands/importLog';
import { FileFault } from '@/domain/import/faults';
import { tableBytesOf } from '@/domain/import/unpack';
import { LIMITS } from '@/domain/limits';
import { JobStatus, restoreFrom, useFileJob } from '@/features/backup';
import { pickDocument } from '@/lib/pickFile';
import { writeLog } from '@/store/openLog';
import { useFormat } from '@/store/selectors';

import { DraftPreview } from '../components/DraftPreview';
import { RowNotices } from '../components/RowNotices';
import { type DraftInput, draftOf, firstDraftOf, type ImportDraft, importSettings, isUnanswered } from '../importDraft';

function checkSize(bytes: number) {
  if (bytes > LIMITS.importBytes) throw new FileFault('tooLarge');
}

export function BringInScreen() {
  const { t, number } = useFormat();
  const job = useFileJob();
  const [draft, setDraft] = useState<ImportDraft | null>(null);
  const [receipt, setReceipt] = useState<ImportReceipt | null>(null);

  async function pick() {
    const file = await pickDocument('*/*', checkSize).catch(job.fail);
    if (!file) return;
    await job.run(async (pace) => {
      setDraft(null);
      setReceipt(null);
      const table = tableBytesOf(file.content);
      return table ? setDraft(await firstDraftOf(file.name, table, pace)) : restoreFrom(file.content, pace);
    });
  }

  const change = (input: DraftInput) => job.run(async (pace) => setDraft(await draftOf(input, pace)));

  const start = ({ log, plan, choices }: ImportDraft) =>
    job.run(async (pace) => {
      const shown = { ...choices, targets: plan.cars.map(({ target }) => target) };
      setReceipt(await writeLog((tx) => importLog(tx, log, shown, importSettings(), pace)));
    });

  const undo = (done: ImportReceipt) =>
    job.run(async (pace) => {
      await writeLog((tx) => undoImport(tx, done, pace));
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
            <NothingHere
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
            <NothingHere icon="download-outline" title={t('import.title')} text={t('import.intro')} />
            <Footnote className="text-center">{t('import.private')}</Footnote>
          </>
        )}
      </ScrollArea>
      <PageFooter>
        <JobStatus job={job} />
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
