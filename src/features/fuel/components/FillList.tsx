import { type FillFilter, type FillItem, fillPage } from '@/db/reads/fills';
import { fuelOverview } from '@/db/reads/fuelOverview';
import { fuelsOfVehicle } from '@/domain/fuel/fillRules';
import { isDoubtful } from '@/domain/fuel/tanks';
import { FUELS } from '@/domain/records/vocabulary';
import { RecordList, type RecordListProps, withSubtotals } from '@/features/entries/deferred';
import { useLog } from '@/store/queries/useLog';
import { useFormat } from '@/store/selectors';

import { fuelIconOf, wordingOf } from '../fuelText';
import { FillRow } from './FillRow';
import { FuelFigures } from './FuelFigures';

const readFills = withSubtotals<FillItem, FillFilter>(fillPage, 'fill');

export function FillList(props: RecordListProps) {
  const { t } = useFormat();
  const { vehicle } = props;
  const overview = useLog(fuelOverview, vehicle.id);

  const [main] = overview?.fuels ?? [];
  // Null while nothing is in doubt, so that a shift of the median draws no row again.
  const doubtAbove = main?.doubtful.length ? main.doubtAbove : null;
  // Likewise without the odometer.
  const { fuel: mainFuel, secondFuel, distanceUnit, archived } = vehicle;
  const ofRows = { fuel: mainFuel, secondFuel, distanceUnit, archived };
  const fuels = vehicle.secondFuel ? fuelsOfVehicle(vehicle) : [];
  return (
    <RecordList
      {...props}
      kind="fill"
      wording={wordingOf(vehicle.fuel)}
      icon={fuelIconOf(vehicle.fuel)}
      read={readFills}
      filters={[
        ...fuels.map((value) => ({ value, label: t(`fuel.${value}`) })),
        { value: 'partial', label: t('fill.partial') },
        { value: 'doubtful', label: t('fill.doubt.filter') },
      ]}
      moreLabels={{
        ...Object.fromEntries(FUELS.map((fuel) => [fuel, t(`fuel.${fuel}`)])),
        afterMissed: t('fill.afterMissed'),
        free: t('fill.payment.free'),
        unknown: t('fill.payment.unknown'),
      }}
      summary={overview && <FuelFigures overview={overview} vehicle={vehicle} />}
      row={(fill) => (
        <FillRow fill={fill} vehicle={ofRows} asks={isDoubtful({ ...fill, reach: fill.reach ?? 0 }, { doubtAbove })} />
      )}
    />
  );
}
