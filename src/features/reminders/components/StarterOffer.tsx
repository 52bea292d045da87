import { router } from 'expo-router';

import { NoticeBox } from '@/components/display/NoticeBox';
import { useFormat } from '@/store/selectors';

export const openStarter = (vehicleId?: string) =>
  router.navigate({ pathname: '/reminder/starter', params: { vehicleId } });

export function StarterOffer({ vehicleId, onDismiss }: { vehicleId: string; onDismiss?: () => void }) {
  const { t } = useFormat();
  const accept = () => {
    onDismiss?.();
    openStarter(vehicleId);
  };
  const actions = [
    { label: t('starter.open'), onPress: accept },
    ...(onDismiss ? [{ label: t('common.notNow'), onPress: onDismiss }] : []),
  ];
  return <NoticeBox mood="accent" icon="notifications-outline" text={t('starter.offer')} actions={actions} />;
}
