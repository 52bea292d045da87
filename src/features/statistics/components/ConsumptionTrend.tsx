import { Footnote } from '@/components/display/Footnote';
import { LabelledFigure } from '@/components/display/LabelledFigure';
import { SectionHeading } from '@/components/layout/SectionHeading';
import { economyOf } from '@/domain/measures/units';
import { averageExplanation } from '@/features/fuel';
import { joinDetails } from '@/i18n/format';
import { useFormat } from '@/store/selectors';

import type { TrendFigures } from '../trendFigures';
import { Chart } from './Chart';

export function ConsumptionTrend({ consumption, estimates }: Pick<TrendFigures, 'consumption' | 'estimates'>) {
  const format = useFormat();
  const { t } = format;
  return (
    <>
      <SectionHeading title={t('trends.consumption')} />
      {consumption.length + estimates.listed.length === 0 && <Footnote>{t('trends.noConsumption')}</Footnote>}
      {consumption.map(({ fuel, points }) => (
        <Chart
          key={fuel}
          title={t('trends.consumption')}
          unit={joinDetails(t(`fuel.${fuel}`), format.economyLabel(fuel))}
          shape="line"
          points={points.map(({ key, fuelUse }) => ({
            key,
            y: fuelUse && economyOf(fuelUse, fuel, format.economyUnit),
            text: format.economy(fuelUse, fuel),
          }))}
        />
      ))}
      {estimates.listed.map(({ vehicle, summary }) => (
        <LabelledFigure
          key={vehicle.id + summary.fuel}
          className="mx-4 mb-3"
          label={t(summary.isEstimate ? 'home.estimate' : 'home.average', {
            name: joinDetails(vehicle.name, t(`fuel.${summary.fuel}`)),
          })}
          value={format.economy(summary.average, summary.fuel)}
          explanation={averageExplanation(format, summary, vehicle.distanceUnit)}
        />
      ))}
      {estimates.hasMore && <Footnote>{t('trends.moreEstimates')}</Footnote>}
    </>
  );
}
