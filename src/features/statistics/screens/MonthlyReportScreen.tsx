import { View } from 'react-native';

import { ensurePremium } from '@/components/actions/premiumOffer';
import { tryAction } from '@/components/actions/tryAction';
import { IconButton } from '@/components/controls/IconButton';
import { AppIcon } from '@/components/display/AppIcon';
import { Footnote } from '@/components/display/Footnote';
import { Page } from '@/components/layout/Page';
import { ScrollArea } from '@/components/layout/ScrollArea';
import { SectionDivider } from '@/components/layout/SectionDivider';
import { SectionHeading } from '@/components/layout/SectionHeading';
import { EntryRow } from '@/components/lists/EntryRow';
import { monthOf } from '@/domain/measures/calendar';
import { showDocument } from '@/features/documents';
import { ExpenseRow } from '@/features/expenses';
import { readLog } from '@/store/profile/currentProfile';
import { useLog } from '@/store/queries/useLog';
import { useFormat, useIsAllowed } from '@/store/selectors';

import { MonthComparison } from '../components/MonthComparison';
import { PeriodTotal } from '../components/PeriodTotal';
import { VehicleFilter } from '../components/VehicleFilter';
import { monthlyReport } from '../monthlyReport';
import { monthlyReportDocument } from '../monthlyReportDocument';
import { drivingLines } from '../monthlyReportText';
import { useScopeChoice } from '../useScopeChoice';

export function MonthlyReportScreen() {
  const format = useFormat();
  const { t } = format;
  const chosen = useScopeChoice('month');
  const { scope, period, vehicle, vehicles, unit } = chosen;
  const query = { scope, month: period.month, withDriving: useIsAllowed('statistics') };
  const report = useLog(monthlyReport, query);

  const exportPdf = () =>
    tryAction(async () => {
      if (!(await ensurePremium('exports'))) return;
      const whole = await readLog((db) => monthlyReport(db, { ...query, withDriving: true }));
      await showDocument(monthlyReportDocument(format, whole, chosen));
    });

  return (
    <Page
      title={t('monthlyReport.title')}
      actions={<IconButton icon="share-outline" label={t('export.pdf.action')} onPress={exportPdf} />}
    >
      <ScrollArea>
        <View className="pb-4">
          <View className="flex-row px-4 py-1.5">
            <VehicleFilter chosen={chosen} />
          </View>
          <PeriodTotal chosen={chosen} total={report?.total} />
          {period.month === monthOf(format.today) && (
            <Footnote className="-mb-2">{t('monthlyReport.running')}</Footnote>
          )}
        </View>
        {report && (
          <>
            {report.comparisons.map((comparison) => (
              <MonthComparison key={comparison.month} comparison={comparison} />
            ))}
            <SectionDivider />
            <SectionHeading title={t('monthlyReport.largest')} />
            {report.largest.length === 0 && <Footnote className="pb-4">{t('statistics.emptyText')}</Footnote>}
            {report.largest.map((expense) => {
              const owner = vehicles.find(({ id }) => id === expense.vehicleId);
              return (
                <ExpenseRow
                  key={expense.id}
                  expense={expense}
                  date={format.dayInYear(expense.date)}
                  vehicleName={vehicle || vehicles.length < 2 ? undefined : owner?.name}
                  readOnly={owner?.archived}
                  lined={false}
                />
              );
            })}
            <SectionDivider />
            {report.driving ? (
              <SectionHeading title={t('monthlyReport.driving')} />
            ) : (
              <EntryRow
                icon="lock-closed-outline"
                title={t('monthlyReport.driving')}
                detail={t('trends.withPremium')}
                figure={<AppIcon name="chevron-forward" />}
                onPress={() => ensurePremium('statistics')}
              />
            )}
            {drivingLines(format, report, unit).map(({ month, distance, consumption }) => (
              <EntryRow key={month} icon="speedometer-outline" title={month} detail={consumption} figure={distance} />
            ))}
          </>
        )}
      </ScrollArea>
    </Page>
  );
}
