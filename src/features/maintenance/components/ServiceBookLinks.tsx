import { router } from 'expo-router';

import { ChipWrap } from '@/components/controls/ChipWrap';
import { PillChip } from '@/components/controls/PillChip';
import { TOPIC_ICONS } from '@/features/entries';
import { useFormat } from '@/store/selectors';

export function ServiceBookLinks({ vehicleId }: { vehicleId: string }) {
  const { t } = useFormat();
  const links = [
    { pathname: '/papers', icon: 'document-text-outline', label: t('papers.title') },
    { pathname: '/tires', icon: TOPIC_ICONS.tires, label: t('tires.title') },
    { pathname: '/service-history', icon: 'book-outline', label: t('serviceHistory.title') },
  ] as const;
  return (
    <ChipWrap className="px-4 pt-2">
      {links.map(({ pathname, ...chip }) => (
        <PillChip key={pathname} {...chip} onPress={() => router.navigate({ pathname, params: { vehicleId } })} />
      ))}
    </ChipWrap>
  );
}
