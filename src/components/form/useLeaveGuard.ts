import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { Platform } from 'react-native';

import { currentFormat } from '@/store/selectors';

import { askYesNo } from '../overlay/askYesNo';

/** Asks before unsaved changes are lost. Returns a function that lets the user go without the question. */
export function useLeaveGuard(hasChanges: boolean) {
  const navigation = useNavigation();
  const released = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    const { t } = currentFormat();
    const question = {
      title: t('leave.title'),
      text: t('leave.text'),
      yes: t('leave.discard'),
      no: t('leave.stay'),
      destructive: true,
    };
    if (released.current || (await askYesNo(question))) navigation.dispatch(data.action);
  });

  useEffect(() => {
    if (Platform.OS !== 'web' || !hasChanges) return;
    const warn = (event: Event) => released.current || event.preventDefault();
    window.addEventListener('beforeunload', warn);
    return () => window.removeEventListener('beforeunload', warn);
  }, [hasChanges]);

  return () => {
    released.current = true;
  };
}
