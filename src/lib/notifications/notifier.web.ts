import type { Notifier, NotifierPermission } from './notifierContract';

const LONGEST_TIMEOUT_MS = 2 ** 31 - 1;
const timers = new Map<string, ReturnType<typeof setTimeout>>();
const tapListeners = new Set<(path: string) => void>();

async function permission(): Promise<NotifierPermission> {
  if (!('Notification' in window)) return 'denied';
  return Notification.permission === 'default' ? 'unasked' : Notification.permission;
}

export const notifier: Notifier = {
  async schedule(id, date, title, body, path) {
    clearTimeout(timers.get(id));
    const wait = date.getTime() - Date.now();
    if (wait > 0) {
      timers.set(
        id,
        setTimeout(() => void this.schedule(id, date, title, body, path), Math.min(wait, LONGEST_TIMEOUT_MS)),
      );
      return;
    }
    new Notification(title, { body, tag: id }).onclick = () => {
      window.focus();
      tapListeners.forEach((listener) => listener(path));
    };
  },
  cancel: async (id) => clearTimeout(timers.get(id)),
  cancelAll: async () => timers.forEach(clearTimeout),
  permission,
  async askPermission() {
    if ((await permission()) === 'unasked') await Notification.requestPermission();
    return permission();
  },
  onTap(listener) {
    tapListeners.add(listener);
    return () => void tapListeners.delete(listener);
  },
  openSettings: null,
  outlivesApp: false,
};
