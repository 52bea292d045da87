/** What the phone would hold: notifications shown at once, those scheduled, and the tap that started the app. */
export const tray = { allowed: true, shown: [], scheduled: new Map(), lastResponse: null };

export const SchedulableTriggerInputTypes = { DATE: 'date' };
export const AndroidImportance = { HIGH: 6 };

export const setNotificationHandler = () => undefined;
const channels = new Set();
export const setNotificationChannelAsync = async (id) => void channels.add(id);
export const getPermissionsAsync = async () => ({ granted: tray.allowed, canAskAgain: false });
export const requestPermissionsAsync = getPermissionsAsync;

export async function scheduleNotificationAsync({ identifier, content, trigger }) {
  if (!channels.has(trigger.channelId)) throw new Error('Android would show this in a channel that is not ours');
  if (trigger.date) tray.scheduled.set(identifier, { ...content, date: trigger.date });
  else tray.shown.push(content);
}

export const cancelScheduledNotificationAsync = async (identifier) => void tray.scheduled.delete(identifier);
export const cancelAllScheduledNotificationsAsync = async () => tray.scheduled.clear();
export const dismissAllNotificationsAsync = async () => void (tray.shown.length = 0);
export const getLastNotificationResponse = () => tray.lastResponse;
export const clearLastNotificationResponse = () => void (tray.lastResponse = null);
export const addNotificationResponseReceivedListener = () => ({ remove: () => undefined });
