import { type Href, router } from 'expo-router';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { showToastMessage } from '@/components/overlay/toast';
import { notifier } from '@/lib/notifications/notifier';
import { useStored } from '@/store/appStore';
import { currentProfile } from '@/store/profile/currentProfile';
import { useFormat } from '@/store/selectors';

import { checkPermission } from './permission';
import { alertSender, type AlertSource } from './sendAlerts';

// Lets the screen show a save first, and gathers a burst of writes.
const SETTLING_MS = 500;

function oneRunAtATime(sources: AlertSource[]) {
  const sender = currentProfile().logbook.then((logbook) => alertSender(logbook, notifier, sources));
  let running = Promise.resolve();
  return (moment: Omit<Parameters<AlertSource>[1], 'now'>) => {
    running = running
      .then(async () => (await sender)({ ...moment, now: Date.now() }))
      .catch(() => showToastMessage(moment.format.t('alert.failed'), { failed: true }));
  };
}

/** Schedules afresh at launch, after every change, and when the language, the alert hour or the time zone changes. */
export function AlertScheduler({ sources }: { sources: AlertSource[] }) {
  const format = useFormat();
  const revision = useStored((state) => state.runtime.revision);
  const hour = useStored((state) => state.settings.alertHour);
  const granted = useStored((state) => state.runtime.notifications === 'granted');
  const zone = useStored((state) => new Date(state.runtime.now).getTimezoneOffset());
  const [send] = useState(() => oneRunAtATime(sources));

  useEffect(() => {
    if (!granted) return;
    const timer = setTimeout(() => send({ format, hour }), SETTLING_MS);
    return () => clearTimeout(timer);
  }, [send, granted, format, hour, revision, zone]);

  useEffect(() => {
    void checkPermission();
    const foreground = AppState.addEventListener('change', () => void checkPermission());
    const stopTaps = notifier.onTap((path) => router.push(path as Href));
    return () => {
      foreground.remove();
      stopTaps();
    };
  }, []);
  return null;
}
