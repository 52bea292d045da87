import { type Day, type Month, monthOf } from '@/domain/measures/calendar';
import { useFormat } from '@/store/selectors';

import { GroupHeading } from './GroupHeading';
import { type ListProps, PagedList } from './PagedList';

/** Rows, newest first, under their month and its subtotal. */
export function MonthlyList<T extends { id: string; date: Day }>({
  totals,
  row,
  ...list
}: ListProps<T> & { totals?: Record<Month, number> }) {
  const format = useFormat();
  const rowUnderMonth = (item: T, index: number) => {
    const month = monthOf(item.date);
    return (
      <>
        {!list.items?.[index - 1]?.date.startsWith(month) && (
          <GroupHeading title={format.month(month)} total={totals && format.money(totals[month] ?? 0)} />
        )}
        {row(item, index)}
      </>
    );
  };
  return <PagedList {...list} row={rowUnderMonth} />;
}
