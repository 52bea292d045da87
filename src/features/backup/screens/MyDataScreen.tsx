import { ActionButton } from '@/components/controls/ActionButton';
import { EmptyState } from '@/components/display/EmptyState';
import { Footnote } from '@/components/display/Footnote';
import { Page } from '@/components/layout/Page';
import { PageFooter } from '@/components/layout/PageFooter';
import { ScrollArea } from '@/components/layout/ScrollArea';
import { chooseDocument } from '@/lib/files/pickFile';
import { readInParts } from '@/lib/files/readInParts';
import { useFormat } from '@/store/selectors';

import { restoreFrom, shareArchive } from '../archiveActions';
import { FileTaskStatus } from '../components/FileTaskStatus';
import { useFileTask } from '../useFileTask';

export function MyDataScreen() {
  const { t } = useFormat();
  const job = useFileTask();
  const restore = async () => {
    // Phones give zip files many types, so no type is hidden and the content decides.
    const file = await chooseDocument('*/*').catch(job.fail);
    if (file) await job.run((reportProgress) => readInParts(file, (source) => restoreFrom(source, reportProgress)));
  };
  return (
    <Page title={t('settings.myData')}>
      <ScrollArea>
        <EmptyState icon="archive-outline" title={t('myData.title')} text={t('myData.intro')} />
        <Footnote className="text-center">{t('myData.private')}</Footnote>
      </ScrollArea>
      <PageFooter>
        <FileTaskStatus job={job} />
        <ActionButton label={t('myData.download')} disabled={job.isBusy} onPress={() => job.run(shareArchive)} />
        <ActionButton look="tint" label={t('myData.restore')} disabled={job.isBusy} onPress={restore} />
      </PageFooter>
    </Page>
  );
}
