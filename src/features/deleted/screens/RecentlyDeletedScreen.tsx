import { EmptyState } from '@/components/display/EmptyState';
import { Footnote } from '@/components/display/Footnote';
import { Page } from '@/components/layout/Page';
import { PagedList, usePaging } from '@/components/lists/PagedList';
import { recentlyDeleted } from '@/db/reads/deletedEntries';
import { LIMITS } from '@/domain/records/limits';
import { useLog } from '@/store/queries/useLog';
import { useFormat } from '@/store/selectors';

import { DeletedRow } from '../components/DeletedRow';

export function RecentlyDeletedScreen() {
  const { t } = useFormat();
  const paging = usePaging();
  const items = useLog(recentlyDeleted, { limit: paging.limit });
  const about = t('deleted.about', { days: LIMITS.deletedDays });
  return (
    <Page title={t('deleted.title')}>
      <PagedList
        items={items}
        paging={paging}
        header={items?.length ? <Footnote className="pt-3">{about}</Footnote> : undefined}
        empty={<EmptyState icon="trash-outline" title={t('deleted.empty')} text={about} />}
        row={(item) => <DeletedRow item={item} />}
      />
    </Page>
  );
}
