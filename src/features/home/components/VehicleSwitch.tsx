import { Glyph } from '@/components/Glyph';
import { askChoice } from '@/components/overlay/ask';
import { Tap } from '@/components/Tap';
import { Txt } from '@/components/Txt';
import type { VehicleRow } from '@/db/schema';
import { attempt } from '@/providers/attempt';
import { changeSettings } from '@/store/savedSlices';
import { useFormat } from '@/store/selectors';
import { useVehicles } from '@/store/useLog';

export function VehicleSwitch({ vehicle }: { vehicle: VehicleRow }) {
  const { t } = useFormat();
  const vehicles = useVehicles() ?? [];
  const pick = async () => {
    const options = vehicles
      .filter(({ archived }) => !archived)
      .map(({ id, name, plate }) => ({ value: id, label: name, detail: plate }));
    const picked = await askChoice(t('home.activeVehicle'), options, { value: vehicle.id });
    if (picked) await attempt(() => changeSettings({ activeVehicleId: picked.value }));
  };
  return (
    <Tap
      aria-label={`${t('home.activeVehicle')}, ${vehicle.name}`}
      onPress={pick}
      className="max-w-full grow basis-28 flex-row items-center gap-2"
    >
      <Txt size="title" weight="heavy" className="shrink">
        {vehicle.name}
      </Txt>
      <Glyph name="chevron-down" tone="ink" />
    </Tap>
  );
}
