import { Footnote } from '@/components/display/Footnote';
import { SectionHeading } from '@/components/layout/SectionHeading';
import { fromStoredUnitPrice, type QuantityUnit, quantityUnitOf } from '@/domain/measures/units';
import { joinDetails, NO_FIGURE } from '@/i18n/format';
import { useFormat } from '@/store/selectors';

import type { TrendFigures } from '../trendFigures';
import { Chart } from './Chart';

// Cents for a thousandth, as the millionths for a whole one in which a unit price is stored.
const unitPriceOf = ({ cost, quantity }: { cost: number; quantity: number }, unit: QuantityUnit) =>
  fromStoredUnitPrice((cost / quantity) * 1e7, unit);

export function FuelPriceTrend({ prices }: Pick<TrendFigures, 'prices'>) {
  const format = useFormat();
  const { t } = format;
  return (
    <>
      <SectionHeading title={t('trends.fuelPrice')} />
      {prices.length === 0 && <Footnote>{t('trends.noFuelPrice')}</Footnote>}
      {prices.map(({ fuel, points }) => (
        <Chart
          key={fuel}
          title={t('trends.fuelPrice')}
          unit={joinDetails(t(`fuel.${fuel}`), `${format.currencySymbol()}/${format.quantityUnit(fuel)}`)}
          shape="line"
          points={points.map(({ key, bought }) => {
            if (!bought) return { key, y: null, text: NO_FIGURE };
            const y = unitPriceOf(bought, quantityUnitOf(fuel, format.volumeUnit));
            return { key, y, text: format.unitPrice(y, fuel) };
          })}
        />
      ))}
    </>
  );
}
