import { View } from 'react-native';

import { AppText } from '@/components/display/AppText';
import { LabelledFigure } from '@/components/display/LabelledFigure';
import type { FuelOverview } from '@/db/reads/fuelOverview';
import type { VehicleRow } from '@/db/schema';
import { fromCents, fromThousandths, quantityUnitOf, toMetres } from '@/domain/measures/units';
import type { DistanceUnit } from '@/domain/records/vocabulary';
import { joinDetails } from '@/i18n/format';
import { useFormat } from '@/store/selectors';

import { averageExplanation, wordingOf } from '../fuelText';
import { AgainstAverage } from './AgainstAverage';
import { HighConsumptionNotice } from './HighConsumptionNotice';

const HALF = 'min-w-[40%] basis-32 pt-3';

function FiguresOfFuel({
  summary,
  unit,
  isNamed,
}: {
  summary: FuelOverview['fuels'][number];
  unit: DistanceUnit;
  isNamed: boolean;
}) {
  const format = useFormat();
  const { t } = format;
  const { fuel, average, isEstimate, lastTank, bought } = summary;

  const priced = fromThousandths(bought.pricedQuantity, quantityUnitOf(fuel, format.volumeUnit));
  const price = priced > 0 && format.unitPrice(fromCents(bought.cost) / priced, fuel);
  return (
    <>
      {/* The price shares the name's line, so that two fuels leave room for the list. */}
      {isNamed && (
        <View className="-mb-2 basis-full flex-row flex-wrap items-baseline justify-between gap-x-3 pt-3">
          <AppText size="small" weight="strong" tone="accent">
            {t(`fuel.${fuel}`)}
          </AppText>
          {price && (
            <AppText size="caption" tone="muted" className="shrink">
              {joinDetails(t('fill.averagePrice'), price)}
            </AppText>
          )}
        </View>
      )}
      <LabelledFigure
        className={HALF}
        label={t(isEstimate ? 'fill.estimate' : 'fill.average')}
        value={format.economy(average, fuel)}
        explanation={averageExplanation(format, summary, unit)}
      />
      {lastTank && average && (
        <LabelledFigure
          className={HALF}
          label={t(`${wordingOf(fuel)}.lastTank`)}
          value={format.economy(lastTank, fuel)}
        >
          <AgainstAverage tank={lastTank} average={average} fuel={fuel} />
        </LabelledFigure>
      )}
      {price && !isNamed && <LabelledFigure className={HALF} label={t('fill.averagePrice')} value={price} />}
    </>
  );
}

/** The head of the Fuel tab. */
export function FuelFigures({
  overview: { fuels, centsAMetre },
  vehicle,
}: {
  overview: FuelOverview;
  vehicle: VehicleRow;
}) {
  const { t, money } = useFormat();
  const unit = vehicle.distanceUnit;
  return (
    <>
      <View className="flex-row flex-wrap gap-x-4 px-4">
        {fuels.map((summary) => (
          <FiguresOfFuel
            key={summary.fuel}
            summary={summary}
            unit={unit}
            isNamed={fuels.length > 1 || !!vehicle.secondFuel}
          />
        ))}
        {centsAMetre !== null && (
          <LabelledFigure
            className={fuels.length > 1 ? 'basis-full pt-3' : HALF}
            label={joinDetails(
              t('fill.costPer100', { unit }),
              fuels.length > 1 && fuels.map(({ fuel }) => t(`fuel.${fuel}`)).join(' + '),
            )}
            value={money(centsAMetre * toMetres(100, unit))}
          />
        )}
      </View>
      {!vehicle.archived &&
        fuels.map(({ fuel, highTankIds }) => (
          <HighConsumptionNotice key={fuel} vehicleId={vehicle.id} fuel={fuel} tankIds={highTankIds} />
        ))}
    </>
  );
}
