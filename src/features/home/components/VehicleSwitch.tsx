import { tryAction } from '@/components/actions/tryAction';
import { TouchTarget } from '@/components/controls/TouchTarget';
import { AppIcon } from '@/components/display/AppIcon';
import { AppText } from '@/components/display/AppText';
import { askChoice } from '@/components/overlay/askChoice';
import type { VehicleRow } from '@/db/schema';
import { useVehicles } from '@/store/queries/useVehicles';
import { useFormat } from '@/store/selectors';
import { changeSettings } from '@/store/settings/savedSettings';

export function VehicleSwitch({ vehicle }: { vehicle: VehicleRow }) {
  const { t } = useFormat();
  const vehicles = useVehicles() ?? [];
  const pick = async () => {
    const options = vehicles
      .filter(({ archived }) => !archived)
      .map(({ id, name, plate }) => ({ value: id, label: name, detail: plate }));
    const picked = await askChoice(t('home.activeVehicle'), options, { value: vehicle.id });
    if (picked) await tryAction(() => changeSettings({ activeVehicleId: picked.value }));
  };
  return (
    <TouchTarget
      aria-label={`${t('home.activeVehicle')}, ${vehicle.name}`}
      onPress={pick}
      className="max-w-full grow basis-28 flex-row items-center gap-2"
    >
      <AppText size="title" weight="heavy" className="shrink">
        {vehicle.name}
      </AppText>
      <AppIcon name="chevron-down" tone="ink" />
    </TouchTarget>
  );
}
