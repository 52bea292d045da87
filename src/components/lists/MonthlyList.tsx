import { type Day, type Month, monthOf } from '@/domain/measures/calendar';
import { useFormat } from '@/store/selectors';

import { GroupHeading } from './GroupHeading';
import { type ListProps, PagedList } from './PagedList';

/** Rows, newest first, under their month and its subtotal. */
export function MonthlyList<T extends { id: string; date: Day }>({
  totals,
  ...list
}: ListProps<T> & { totals?: Record<Month, number> }) {
  const format = useFormat();
  const heading = ({ date }: T, previous?: T) => {
    const month = monthOf(date);
    return (
      !previous?.date.startsWith(month) && (
        <GroupHeading
          title={format.heading(format.month(month))}
          total={totals?.[month] === undefined ? undefined : format.money(totals[month])}
        />
      )
    );
  };
  return <PagedList {...list} heading={heading} />;
}
