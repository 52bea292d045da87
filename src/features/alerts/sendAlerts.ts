import type { Db } from '@/db/connection';
import { deviceValue } from '@/db/deviceState';
import type { Logbook } from '@/db/logbook';
import { alertKey, type AlertLedger, arrangeAlerts, type PlannedAlert } from '@/domain/reminders/alerts';
import type { Format } from '@/i18n/format';
import type { Notifier } from '@/lib/notifications/notifierContract';

type AlertMoment = { format: Format; hour: number; now: number };
type WordedAlert = PlannedAlert & { path: string; words: () => { title: string; body: string } };
export type AlertSource = (db: Db, moment: AlertMoment) => Promise<WordedAlert[]>;

const storedLedger = deviceValue<AlertLedger>('alertLedger');

/** Returns a function that brings the device's notifications in line with what the sources want. */
export function alertSender(logbook: Logbook, notifier: Notifier, sources: AlertSource[]) {
  let scheduled: AlertLedger = {};

  return async (moment: AlertMoment) => {
    const wanted: WordedAlert[] = [];
    for (const source of sources) wanted.push(...(await logbook.read((db) => source(db, moment))));
    const stored = (await logbook.read(storedLedger.read)) ?? {};
    const { sendNow, schedule, cancel, ledger } = arrangeAlerts(wanted, { ...stored, ...scheduled }, moment.now);

    for (const key of cancel) await notifier.cancel(key);
    for (const alert of [...sendNow, ...schedule]) {
      const { title, body } = alert.words();
      await notifier.schedule(alertKey(alert), new Date(alert.at), title, body, alert.path);
    }

    // Where a schedule dies with the app, only what has been shown may be remembered.
    scheduled = ledger;
    const lasting = Object.fromEntries(
      Object.entries(ledger).filter(([, at]) => notifier.outlivesApp || at <= moment.now),
    );
    if (JSON.stringify(lasting) !== JSON.stringify(stored))
      await logbook.write((tx) => storedLedger.write(tx.db, lasting));
  };
}
