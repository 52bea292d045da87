import type { DistanceUnit } from '@/domain/records/vocabulary';
import type { Format } from '@/i18n/format';

import type { MonthlyReport } from './monthlyReport';

export const signedMoney = ({ money }: Format, cents: number) => (cents > 0 ? `+${money(cents)}` : money(cents));

/** "12% more". A share of nothing, or of a refund, means nothing, so it is left out. */
export function changeText({ t, percent }: Format, { change, total }: { change: number; total: number }) {
  if (change === 0) return t('monthlyReport.same');
  return (
    total > 0 &&
    total + change >= 0 &&
    t(change > 0 ? 'monthlyReport.more' : 'monthlyReport.less', { share: percent(Math.abs(change) / total) })
  );
}

/** For the month and those that it is compared with. Empty without Premium. */
export const drivingLines = (format: Format, report: MonthlyReport, unit: DistanceUnit) =>
  [report, ...report.comparisons].flatMap(({ month, driving }) =>
    driving
      ? {
          month: format.month(month),
          distance: format.distance(driving.distance, unit),
          consumption:
            driving.fuels
              .map(({ fuel, fuelUse }) => `${format.t(`fuel.${fuel}`)} ${format.economy(fuelUse, fuel)}`)
              .join(', ') || format.t('monthlyReport.noConsumption'),
        }
      : [],
  );
