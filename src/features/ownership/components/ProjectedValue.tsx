import { View } from 'react-native';

import { Footnote } from '@/components/display/Footnote';
import { LabelledFigure } from '@/components/display/LabelledFigure';
import { SectionDivider } from '@/components/layout/SectionDivider';
import { SectionHeading } from '@/components/layout/SectionHeading';
import type { VehicleRow } from '@/db/schema';
import { monthOf } from '@/domain/measures/calendar';
import { fromCents, fromMetres, toMetres } from '@/domain/measures/units';
import { projectedValues } from '@/domain/vehicles/residualValue';
import { Chart } from '@/features/statistics';
import { useFormat } from '@/store/selectors';

/** Draws nothing without a purchase date and price. */
export function ProjectedValue({ vehicle }: { vehicle: VehicleRow }) {
  const format = useFormat();
  const { t, roundMoney } = format;
  const projection = projectedValues(vehicle, vehicle.currentOdometer, format.today);
  if (!projection) return null;
  const { values, metresAYear } = projection;
  const unit = vehicle.distanceUnit;
  const roundPace = toMetres(Number(fromMetres(metresAYear, unit).toPrecision(2)), unit);
  return (
    <>
      <SectionDivider />
      <SectionHeading title={t('ownership.projected')} />
      <View className="flex-row flex-wrap gap-x-3 gap-y-2 px-4">
        {values
          .filter((_, months) => months % 12 === 0)
          .map(({ day, value }, count) => (
            <LabelledFigure
              key={day}
              label={count === 0 ? t('common.today') : t('ownership.inYears', { count })}
              value={roundMoney(value)}
            />
          ))}
      </View>
      <Chart
        title={t('ownership.projected')}
        unit={format.currencySymbol()}
        shape="projection"
        points={values.map(({ day, value }) => ({ key: monthOf(day), y: fromCents(value), text: roundMoney(value) }))}
      />
      <Footnote className="pb-4">
        {t('ownership.projectionMethod', { distance: format.distance(roundPace, unit) })}
      </Footnote>
    </>
  );
}
