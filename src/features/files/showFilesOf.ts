import { tryAction } from '@/components/actions/tryAction';
import { askChoice } from '@/components/overlay/askChoice';
import { attachmentsOf } from '@/db/reads/attachments';
import { readLog } from '@/store/profile/currentProfile';
import { currentFormat } from '@/store/selectors';

import { openFile } from './openFile';

/** Opens an entry's file, or lets the user pick one of several. */
export const showFilesOf = (ownerId: string) =>
  tryAction(async () => {
    const { t } = currentFormat();
    const files = await readLog((db) => attachmentsOf(db, ownerId));
    const options = files.map((file, value) => ({ value, label: file.name || t('file.photo') }));
    const file = files[files.length === 1 ? 0 : ((await askChoice(t('job.showFiles'), options))?.value ?? -1)];
    if (file) openFile(file);
  });
