import { router } from 'expo-router';

import { AppIcon } from '@/components/display/AppIcon';
import { EntryRow } from '@/components/lists/EntryRow';
import { useFormat } from '@/store/selectors';

export function ServiceHistoryRow({ vehicleId }: { vehicleId: string }) {
  const { t } = useFormat();
  return (
    <EntryRow
      icon="book-outline"
      title={t('serviceHistory.title')}
      detail={t('serviceHistory.summary')}
      figure={<AppIcon name="chevron-forward" />}
      onPress={() => router.navigate({ pathname: '/service-history', params: { vehicleId } })}
    />
  );
}
