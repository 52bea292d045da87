import { router } from 'expo-router';
import { View } from 'react-native';

import { ActionButton } from '@/components/controls/ActionButton';
import type { IconName } from '@/components/display/AppIcon';
import { StateTag } from '@/components/display/StateTag';
import { EntryRow } from '@/components/lists/EntryRow';
import type { TireSetItem } from '@/db/reads/tires';
import type { VehicleRow } from '@/db/schema';
import type { TireSeason } from '@/domain/maintenance/maintenanceSchemas';
import { joinDetails } from '@/i18n/format';
import { tireAge, tireSetName } from '@/i18n/workText';
import { useFormat } from '@/store/selectors';

const SEASON_ICONS: Record<TireSeason, IconName> = {
  summer: 'sunny-outline',
  winter: 'snow-outline',
  allSeason: 'partly-sunny-outline',
};

export function TireSetRow({ set, vehicle }: { set: TireSetItem; vehicle: VehicleRow }) {
  const format = useFormat();
  const { t } = format;
  const { id, storage, isFitted, retired } = set;
  const name = tireSetName(format, set);
  const season = t(`tires.seasons.${set.season}`);

  return (
    <View role="group" aria-label={name} className="mx-4 mt-3 rounded-xl border border-line bg-surface py-1">
      <EntryRow
        icon={SEASON_ICONS[set.season]}
        title={name}
        detail={joinDetails(
          season !== name && season,
          set.size,
          tireAge(format, set),
          !isFitted && storage && t('tires.storedAt', { place: storage }),
          set.note,
        )}
        figure={format.distance(set.distance, vehicle.distanceUnit)}
        onPress={vehicle.archived ? undefined : () => router.push({ pathname: '/tires/form', params: { id } })}
      />
      <View className="flex-row pb-2 pl-[4.25rem] pr-4">
        {retired || isFitted ? (
          <StateTag mood={retired ? 'muted' : 'good'} label={t(retired ? 'tires.retired' : 'tires.onCar')} />
        ) : (
          !vehicle.archived && (
            <ActionButton
              look="tint"
              icon="swap-horizontal"
              label={t('tires.putOn')}
              onPress={() =>
                router.navigate({ pathname: '/maintenance', params: { vehicleId: vehicle.id, tireSetId: id } })
              }
            />
          )
        )}
      </View>
    </View>
  );
}
