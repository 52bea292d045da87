import { tryAction } from '@/components/actions/tryAction';
import { NoticeBox } from '@/components/display/NoticeBox';
import { HIGH_CONSUMPTION } from '@/domain/fuel/tanks';
import type { Fuel } from '@/domain/records/vocabulary';
import { useStored } from '@/store/appStore';
import { useFormat } from '@/store/selectors';
import { changeSettings } from '@/store/settings/savedSettings';

import { wordingOf } from '../fuelText';

/** Once it has been seen, it stays away until that run of tanks ends and another begins. */
export function HighConsumptionNotice({
  vehicleId,
  fuel,
  tankIds,
}: {
  vehicleId: string;
  fuel: Fuel;
  tankIds: string[];
}) {
  const { t, percent } = useFormat();
  const seen = useStored((state) => state.settings.seenHighTanks);
  const chain = `${vehicleId}/${fuel}`;
  const [latest] = tankIds;
  if (!latest || tankIds.includes(seen[chain] ?? '')) return null;
  const dismiss = () => tryAction(() => changeSettings({ seenHighTanks: { ...seen, [chain]: latest } }));
  return (
    <NoticeBox
      mood="muted"
      icon="trending-up-outline"
      text={t(`${wordingOf(fuel)}.high`, { share: percent(HIGH_CONSUMPTION.aboveMedian) })}
      actions={[{ label: t('common.gotIt'), onPress: dismiss }]}
    />
  );
}
