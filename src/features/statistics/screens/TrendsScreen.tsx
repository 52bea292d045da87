import { Fragment } from 'react';
import { View } from 'react-native';

import { Footnote } from '@/components/display/Footnote';
import { LabelledFigure } from '@/components/display/LabelledFigure';
import { Page } from '@/components/layout/Page';
import { ScrollArea } from '@/components/layout/ScrollArea';
import { SectionDivider } from '@/components/layout/SectionDivider';
import { SectionHeading } from '@/components/layout/SectionHeading';
import { costPerDistance, economyOf, fromCents } from '@/domain/measures/units';
import { PremiumGate } from '@/features/premium';
import { joinDetails, NO_FIGURE } from '@/i18n/format';
import { useLog } from '@/store/queries/useLog';
import { useFormat, useSettings } from '@/store/selectors';

import { Chart } from '../components/Chart';
import { ScopePicker } from '../components/ScopePicker';
import { trendFigures } from '../trendFigures';
import { useScopeChoice } from '../useScopeChoice';

function Trends() {
  const format = useFormat();
  const { t, today, economyUnit } = format;
  const chosen = useScopeChoice();
  const { scope, period, vehicle, vehicles } = chosen;
  const usualUnit = useSettings().distanceUnit;
  const unit =
    vehicle?.distanceUnit ??
    (vehicles.some(({ distanceUnit }) => distanceUnit === usualUnit)
      ? usualUnit
      : (vehicles[0]?.distanceUnit ?? usualUnit));
  const figures = useLog(trendFigures, { scope, period, today });
  const hasValue = figures?.value.points.some(({ value }) => value !== null);

  return (
    <Page title={t('trends.title')}>
      <ScrollArea>
        <ScopePicker chosen={chosen} />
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
              />
              <LabelledFigure label={t('trends.distance')} value={format.distance(figures.distance, unit)} />
            </View>
            {figures.distance > 0 && figures.leftOut > 0 && (
              <Footnote>{t('trends.costsLeftOut', { amount: format.money(figures.leftOut) })}</Footnote>
            )}
            {figures.distance === 0 && <Footnote>{t('trends.noDistance')}</Footnote>}
            <SectionDivider />
            <SectionHeading title={t('trends.consumption')} />
            {figures.consumption.length === 0 && <Footnote>{t('trends.noConsumption')}</Footnote>}
            {figures.consumption.map(({ fuel, points }) => (
              <Fragment key={fuel}>
                <Footnote>{joinDetails(t(`fuel.${fuel}`), format.economyLabel(fuel))}</Footnote>
                <Chart
                  title={t('trends.consumption')}
                  shape="line"
                  points={points.map(({ key, fuelUse }) => ({
                    key,
                    y: fuelUse && economyOf(fuelUse, fuel, economyUnit),
                    figure: fuelUse ? format.economyNumber(fuelUse, fuel) : '',
                    text: format.economy(fuelUse, fuel),
                  }))}
                />
              </Fragment>
            ))}
            <SectionDivider />
            <SectionHeading title={t('trends.value')} />
            {hasValue && (
              <Chart
                title={t('trends.value')}
                shape="line"
                points={figures.value.points.map(({ key, value }) => ({
                  key,
                  y: value,
                  figure: format.number(fromCents(value ?? 0)),
                  text: value === null ? NO_FIGURE : format.roundMoney(value),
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
