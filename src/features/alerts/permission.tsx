import { tryAction } from '@/components/actions/tryAction';
import { NoticeBox } from '@/components/display/NoticeBox';
import { notifier } from '@/lib/notifications/notifier';
import { appStore, useStored } from '@/store/appStore';
import { runtimeChanged } from '@/store/runtime/runtimeSlice';
import { useFormat } from '@/store/selectors';

export const checkPermission = async () =>
  void appStore.dispatch(runtimeChanged({ notifications: await notifier.permission() }));

/** Asked when there is first something to be reminded of, so that the question makes sense. */
export function askToNotify() {
  void tryAction(async () => appStore.dispatch(runtimeChanged({ notifications: await notifier.askPermission() })));
}

export function PermissionNotice() {
  const { t } = useFormat();
  const permission = useStored((state) => state.runtime.notifications);
  if (permission === null || permission === 'granted') return null;
  const allow = permission === 'unasked' ? askToNotify : notifier.openSettings;
  return (
    <NoticeBox
      icon="notifications-off-outline"
      text={t('alert.off')}
      actions={allow ? [{ label: t('alert.turnOn'), onPress: allow }] : []}
    />
  );
}
