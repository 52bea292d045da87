import { router, useLocalSearchParams } from 'expo-router';
import { View } from 'react-native';

import { FloatingPill } from '@/components/controls/FloatingPill';
import { EmptyState } from '@/components/display/EmptyState';
import { MissingPage } from '@/components/layout/MissingPage';
import { Page } from '@/components/layout/Page';
import { PagedList } from '@/components/lists/PagedList';
import { tireOverview } from '@/db/reads/tires';
import { TOPIC_ICONS } from '@/features/entries';
import { joinDetails } from '@/i18n/format';
import { useLog } from '@/store/queries/useLog';
import { useVehicle } from '@/store/queries/useVehicles';
import { useFormat } from '@/store/selectors';

import { SwapReminderOffer } from '../components/SwapReminderOffer';
import { TireSetRow } from '../components/TireSetRow';

export function TiresScreen() {
  const { t } = useFormat();
  const { vehicleId = '' } = useLocalSearchParams<{ vehicleId?: string }>();
  const vehicle = useVehicle(vehicleId);
  const sets = useLog(tireOverview, vehicleId);
  if (!vehicle) return <MissingPage record={vehicle} />;

  const isSeasonal = !vehicle.archived && sets?.some(({ season, retired }) => season === 'winter' && !retired);
  return (
    <Page title={joinDetails(t('tires.title'), vehicle.name)}>
      <PagedList
        items={sets}
        row={(set) => <TireSetRow set={set} vehicle={vehicle} />}
        footer={<View className="pt-2">{isSeasonal && <SwapReminderOffer vehicle={vehicle} />}</View>}
        empty={<EmptyState icon={TOPIC_ICONS.tires} title={t('tires.emptyTitle')} text={t('tires.emptyText')} />}
      />
      {!vehicle.archived && (
        <FloatingPill
          label={t('tires.add')}
          onPress={() => router.navigate({ pathname: '/tires/form', params: { vehicleId } })}
        />
      )}
    </Page>
  );
}
