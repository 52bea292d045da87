export type NotifierPermission = 'granted' | 'denied' | 'unasked';

export interface Notifier {
  /** Replaces one with the same id. A date that has passed means at once. `path` is the screen that a tap opens. */
  schedule(id: string, date: Date, title: string, body: string, path: string): Promise<void>;
  cancel(id: string): Promise<void>;
  cancelAll(): Promise<void>;
  permission(): Promise<NotifierPermission>;
  askPermission(): Promise<NotifierPermission>;
  /** Also reports the tap that started the app. */
  onTap(listener: (path: string) => void): () => void;
  /** Null where the app can't open the place where permission is given. */
  openSettings: (() => Promise<void>) | null;
  /** False where scheduled alerts only show while the app is open. */
  outlivesApp: boolean;
}
