import { ActionButton } from '@/components/buttons';
import { NothingHere } from '@/components/messages';
import { Page, PageFooter, ScrollArea } from '@/components/Page';
import { Footnote } from '@/components/sections';
import { useFormat } from '@/store/selectors';

import { pickArchive, restoreFrom, shareArchive } from '../archiveActions';
import { JobStatus } from '../components/JobStatus';
import { useFileJob } from '../useFileJob';

export function MyDataScreen() {
  const { t } = useFormat();
  const job = useFileJob();
  const restore = async () => {
    const file = await pickArchive().catch(job.fail);
    if (file) await job.run((pace) => restoreFrom(file.content, pace));
  };
  return (
    <Page title={t('settings.myData')}>
      <ScrollArea>
        <NothingHere icon="archive-outline" title={t('myData.title')} text={t('myData.intro')} />
        <Footnote className="text-center">{t('myData.private')}</Footnote>
      </ScrollArea>
      <PageFooter>
        <JobStatus job={job} />
        <ActionButton label={t('myData.download')} disabled={job.isBusy} onPress={() => job.run(shareArchive)} />
        <ActionButton look="tint" label={t('myData.restore')} disabled={job.isBusy} onPress={restore} />
      </PageFooter>
    </Page>
  );
}
