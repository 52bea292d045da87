import { View } from 'react-native';

import { tryWrite } from '@/components/actions/tryAction';
import { LabelledFigure } from '@/components/display/LabelledFigure';
import { answerMissedFill } from '@/db/commands/fills';
import { type FillFilter, fillPage, fuelSummaries, type FuelSummary } from '@/db/reads/fills';
import type { RowOf, VehicleRow } from '@/db/schema';
import { isDoubtful, tankOf } from '@/domain/fuel/tanks';
import { RecordList, type RecordListProps, SavedRow, TOPIC_ICONS, withSubtotals } from '@/features/entries';
import { joinDetails } from '@/i18n/format';
import { useLog } from '@/store/queries/useLog';
import { useFormat } from '@/store/selectors';

import { MissedQuestion } from './MissedQuestion';

const readFills = withSubtotals<RowOf<'fill'>, FillFilter>(fillPage, 'fill');

function FillRow({
  fill,
  vehicle,
  doubtAbove,
}: {
  fill: RowOf<'fill'>;
  vehicle: VehicleRow;
  doubtAbove: number | null;
}) {
  const format = useFormat();
  const { t } = format;
  const { id, fuel, total, reach, confirmed } = fill;
  return (
    <>
      <SavedRow
        entry={{ kind: 'fill', id }}
        readOnly={vehicle.archived}
        marked={fill.marked}
        title={joinDetails(format.dayInYear(fill.date), format.quantity(fill.quantity, fuel))}
        detail={joinDetails(
          format.distance(fill.odometer, vehicle.distanceUnit),
          (vehicle.secondFuel || fuel !== vehicle.fuel) && t(`fuel.${fuel}`),
          !fill.fullTank && t('fill.partial'),
          fill.missedBefore && t('fill.afterMissed'),
          fill.station,
          fill.note,
        )}
        figure={total ? format.money(total) : t(total === 0 ? 'fill.payment.free' : 'fill.payment.unknown')}
        subFigure={format.economy(tankOf(fill), fuel)}
      />
      {reach !== null && !vehicle.archived && isDoubtful({ reach, confirmed }, { doubtAbove }) && (
        <MissedQuestion onAnswer={(missed) => tryWrite((tx) => answerMissedFill(tx, id, missed))} />
      )}
    </>
  );
}

function Averages({ summaries }: { summaries: FuelSummary[] }) {
  const { t, economy } = useFormat();
  return (
    <View className="flex-row flex-wrap gap-x-4 px-4">
      {summaries.map(({ fuel, average }) => (
        <LabelledFigure
          key={fuel}
          className="pt-3"
          label={joinDetails(t('fill.average'), summaries.length > 1 && t(`fuel.${fuel}`))}
          value={economy(average, fuel)}
        />
      ))}
    </View>
  );
}

export function FillList(props: RecordListProps) {
  const { t } = useFormat();
  const { vehicle } = props;
  const summaries = useLog(fuelSummaries, vehicle.id) ?? [];
  const doubtAbove = summaries[0]?.doubtAbove ?? null;
  const fuels = vehicle.secondFuel ? [vehicle.fuel, vehicle.secondFuel] : [];
  return (
    <RecordList
      {...props}
      kind="fill"
      icon={TOPIC_ICONS.fuel}
      read={readFills}
      filters={[
        ...fuels.map((value) => ({ value, label: t(`fuel.${value}`) })),
        { value: 'partial', label: t('fill.partial') },
        { value: 'doubtful', label: t('fill.doubt.filter') },
      ]}
      summary={<Averages summaries={summaries} />}
      row={(fill) => <FillRow fill={fill} vehicle={vehicle} doubtAbove={doubtAbove} />}
    />
  );
}
