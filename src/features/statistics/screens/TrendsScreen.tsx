import { View } from 'react-native';

import { Footnote } from '@/components/display/Footnote';
import { LabelledFigure } from '@/components/display/LabelledFigure';
import { Page } from '@/components/layout/Page';
import { ScrollArea } from '@/components/layout/ScrollArea';
import { SectionDivider } from '@/components/layout/SectionDivider';
import { SectionHeading } from '@/components/layout/SectionHeading';
import { costPerDistance, fromCents } from '@/domain/measures/units';
import { PremiumGate } from '@/features/premium';
import { NO_FIGURE } from '@/i18n/format';
import { useLog } from '@/store/queries/useLog';
import { useFormat } from '@/store/selectors';

import { Chart } from '../components/Chart';
import { ConsumptionTrend } from '../components/ConsumptionTrend';
import { FuelPriceTrend } from '../components/FuelPriceTrend';
import { ScopePicker } from '../components/ScopePicker';
import { trendFigures } from '../trendFigures';
import { useScopeChoice } from '../useScopeChoice';

function Trends() {
  const format = useFormat();
  const { t, today } = format;
  const chosen = useScopeChoice();
  const { scope, period, unit } = chosen;
  const figures = useLog(trendFigures, { scope, period, today });
  const hasValue = figures?.value.points.some(({ value }) => value !== null);

  return (
    <Page title={t('trends.title')}>
      <ScrollArea>
        <ScopePicker chosen={chosen} total={figures?.total} />
        {figures && (
          <>
            <View className="flex-row flex-wrap gap-x-4 gap-y-2 p-4">
              <LabelledFigure
                label={t('trends.costPer', { unit })}
                value={
                  figures.distance > 0
                    ? format.price(costPerDistance(figures.cost, figures.distance, unit), 2, 3)
                    : NO_FIGURE
                }
                explanation={figures.distance <= 0 && t('trends.noDistance')}
              />
              <LabelledFigure label={t('trends.distance')} value={format.distance(figures.distance, unit)} />
            </View>
            {figures.distance > 0 && figures.leftOut !== 0 && (
              <Footnote>{t('trends.costsLeftOut', { amount: format.money(figures.leftOut) })}</Footnote>
            )}
            <SectionDivider />
            <ConsumptionTrend consumption={figures.consumption} estimates={figures.estimates} />
            <SectionDivider />
            <FuelPriceTrend prices={figures.prices} />
            <SectionDivider />
            <SectionHeading title={t('trends.value')} />
            {hasValue && (
              <Chart
                title={t('trends.value')}
                unit={format.currencySymbol()}
                shape="line"
                points={figures.value.points.map(({ key, value }) => ({
                  key,
                  y: value === null ? null : fromCents(value),
                  text: format.roundMoney(value ?? 0),
                }))}
              />
            )}
            {(!hasValue || figures.value.leavesSomeOut) && (
              <Footnote>{t(hasValue ? 'trends.valueLeavesOut' : 'trends.noValue')}</Footnote>
            )}
          </>
        )}
      </ScrollArea>
    </Page>
  );
}

export function TrendsScreen() {
  return (
    <PremiumGate need="statistics">
      <Trends />
    </PremiumGate>
  );
}
