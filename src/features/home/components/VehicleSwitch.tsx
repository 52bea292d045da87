import { tryAction } from '@/components/actions/tryAction';
import type { Choice } from '@/components/controls/ChipChoice';
import { TouchTarget } from '@/components/controls/TouchTarget';
import { AppIcon } from '@/components/display/AppIcon';
import { AppText } from '@/components/display/AppText';
import { askChoice } from '@/components/overlay/askChoice';
import type { VehicleRow } from '@/db/schema';
import { vehicleLabel } from '@/features/entries';
import { useVehicles } from '@/store/queries/useVehicles';
import { useFormat } from '@/store/selectors';
import { changeSettings } from '@/store/settings/savedSettings';

/** No vehicle stands for all of them. The active vehicle stays then, as the one that new entries start with. */
export function VehicleSwitch({ vehicle }: { vehicle: VehicleRow | null }) {
  const { t } = useFormat();
  const vehicles = useVehicles() ?? [];
  const shown = vehicle ? vehicleLabel(vehicle, vehicles).label : t('vehicle.all');
  const pick = async () => {
    const options: Choice<string | null>[] = vehicles
      .filter(({ archived }) => !archived)
      .map(({ id, name, plate }) => ({ value: id, label: name, detail: plate }));
    if (options.length > 1) options.unshift({ value: null, label: t('vehicle.all') });
    const picked = await askChoice(t('home.activeVehicle'), options, { value: vehicle?.id ?? null });
    if (!picked) return;
    const { value } = picked;
    await tryAction(() =>
      changeSettings(value ? { homeShowsAll: false, activeVehicleId: value } : { homeShowsAll: true }),
    );
  };
  return (
    <TouchTarget
      aria-label={`${t('home.activeVehicle')}, ${shown}`}
      onPress={pick}
      className="max-w-full grow basis-28 flex-row items-center gap-2"
    >
      <AppText size="title" weight="heavy" numberOfLines={2} className="shrink">
        {shown}
      </AppText>
      <AppIcon name="chevron-down" tone="ink" style={{ flexShrink: 0 }} />
    </TouchTarget>
  );
}
