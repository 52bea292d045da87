import { type ReactElement, type ReactNode, useState } from 'react';

import type { Choice } from '@/components/controls/ChipChoice';
import { ChipWrap } from '@/components/controls/ChipWrap';
import { FilterChip } from '@/components/controls/FilterChip';
import { FloatingPill } from '@/components/controls/FloatingPill';
import type { IconName } from '@/components/display/AppIcon';
import { EmptyState } from '@/components/display/EmptyState';
import { ScreenPreloader } from '@/components/layout/ScreenPreloader';
import { MonthlyList } from '@/components/lists/MonthlyList';
import { usePaging } from '@/components/lists/PagedList';
import type { Db } from '@/db/connection';
import type { WordQuery } from '@/db/reads/search';
import { costsByMonth } from '@/db/reads/totals';
import type { ExpenseSource } from '@/db/schema';
import { type Day, monthOf } from '@/domain/measures/calendar';
import { useLog } from '@/store/queries/useLog';
import { useFormat } from '@/store/selectors';

import { addEntry, newEntryHref } from '../entryActions';
import type { RecordListProps } from '../recordList';

type Dated = { id: string; date: Day };
type PageQuery<Filter> = WordQuery & { vehicleId: string; limit: number; filter: Filter | null };

/** Adds the subtotals of the months on the page. A narrowed list has none, since they would count hidden rows. */
export const withSubtotals =
  <T extends Dated, Filter>(page: (db: Db, query: PageQuery<Filter>) => PromiseLike<T[]>, source?: ExpenseSource) =>
  async (db: Db, query: PageQuery<Filter>) => {
    const items = await page(db, query);
    const oldest = items[items.length - 1];
    const isWhole = oldest && !query.search && !query.filter;
    return {
      items,
      totals: isWhole
        ? await costsByMonth(db, { vehicleId: query.vehicleId, source, from: monthOf(oldest.date) })
        : undefined,
    };
  };

type Props<T extends Dated, Filter> = RecordListProps & {
  kind: 'fill' | 'job' | 'expense';
  icon: IconName;
  read: ReturnType<typeof withSubtotals<T, Filter>>;
  filters: Choice<Filter>[];
  /** Words that rows show besides the filters', by what they stand for. */
  moreLabels?: Record<string, string>;
  /** Whose texts name the entries, if not the kind's. */
  wording?: 'fill' | 'charge';
  row: (item: T) => ReactNode;
  /** Above the rows, unless the user is searching. */
  summary?: ReactElement;
};

export function RecordList<T extends Dated, Filter>({
  vehicle,
  header,
  search,
  kind,
  icon,
  read,
  filters,
  moreLabels,
  wording,
  row,
  summary,
}: Props<T, Filter>) {
  const { t } = useFormat();
  const paging = usePaging();
  const [chosen, setFilter] = useState<Filter | null>(null);
  const filter = search === null ? null : chosen;
  const labels = search
    ? { ...moreLabels, ...Object.fromEntries(filters.map(({ value, label }) => [String(value), label])) }
    : {};
  const page = useLog(read, {
    vehicleId: vehicle.id,
    labels,
    limit: paging.limit,
    search: search ?? '',
    filter,
  });

  const top = (
    <>
      {header}
      {search === null ? (
        summary
      ) : (
        <ChipWrap className="px-4 pt-2">
          <FilterChip
            label={t('common.filter')}
            allLabel={t('common.allEntries')}
            options={filters}
            value={filter}
            onChange={setFilter}
          />
        </ChipWrap>
      )}
    </>
  );
  const empty =
    search || filter ? (
      <EmptyState icon="search-outline" title={t('common.noMatches')} text={t('common.noMatchesText')} />
    ) : (
      <EmptyState icon={icon} title={t(`${wording ?? kind}.emptyTitle`)} text={t(`${wording ?? kind}.emptyText`)} />
    );

  return (
    <>
      <MonthlyList
        hasTallHeader
        items={page?.items}
        totals={page?.totals}
        paging={paging}
        header={top}
        empty={empty}
        row={row}
      />
      {!vehicle.archived && (
        <>
          <FloatingPill label={t(`${wording ?? kind}.add`)} onPress={() => addEntry(kind, { vehicleId: vehicle.id })} />
          {search === null && <ScreenPreloader href={newEntryHref(kind, { vehicleId: vehicle.id })} />}
        </>
      )}
    </>
  );
}
