import { Footnote } from '@/components/display/Footnote';
import { SectionDivider } from '@/components/layout/SectionDivider';
import { SectionHeading } from '@/components/layout/SectionHeading';
import { EntryRow } from '@/components/lists/EntryRow';
import { TOPIC_ICONS } from '@/features/entries';
import { useFormat } from '@/store/selectors';

import type { MonthlyReport } from '../monthlyReport';
import { changeText, signedMoney } from '../monthlyReportText';

/** How the report's month differs from an earlier one: in all, and in the categories that moved most. */
export function MonthComparison({ comparison }: { comparison: MonthlyReport['comparisons'][number] }) {
  const format = useFormat();
  const { t, money } = format;
  const { month, categories, total, change, moved } = comparison;
  const fromTo = (before: number, after: number) =>
    t('monthlyReport.fromTo', { before: money(before), after: money(after) });
  return (
    <>
      <SectionDivider />
      <SectionHeading title={t('monthlyReport.against', { month: format.month(month) })} />
      {categories.length === 0 ? (
        <Footnote className="pb-4">{t('monthlyReport.nothingThen')}</Footnote>
      ) : (
        <>
          <EntryRow
            lined={moved.length > 0}
            icon={change > 0 ? 'trending-up-outline' : change < 0 ? 'trending-down-outline' : 'remove-outline'}
            title={t('statistics.total')}
            detail={fromTo(total, total + change)}
            figure={signedMoney(format, change)}
            subFigure={changeText(format, comparison) || undefined}
          />
          {moved.map((each) => (
            <EntryRow
              key={each.category}
              icon={TOPIC_ICONS[each.category]}
              title={t(`category.${each.category}`)}
              detail={fromTo(each.before, each.after)}
              figure={signedMoney(format, each.change)}
            />
          ))}
        </>
      )}
    </>
  );
}
