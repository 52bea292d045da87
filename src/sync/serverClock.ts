import { deviceValue, serverClockOffset } from '@/db/deviceState';
import { type ClockReading, restampQueued, settleQueuedStamps } from '@/db/outbox';
import type { Transaction } from '@/db/transaction';

// Clocks drift by less between two syncs.
const CLOCK_DRIFT_MS = 2000;

/** When the outbox's stamps were last settled, on the server's clock. */
const settledAt = deviceValue<number>('stampsSettledAt');

/** `doubt` is how far off the offset may be, as the answer took that long. */
export type TimedReading = ClockReading & { doubt: number };

/** `sentAt` and `arrivedAt` are on the device's clock. */
export const clockReadingOf = (serverTime: number, sentAt: number, arrivedAt: number): TimedReading => ({
  serverTime,
  offset: serverTime - arrivedAt,
  doubt: arrivedAt - sentAt,
});

/** Later writes are stamped by this reading, and so are the unsent ones that it shows to be stamped wrongly. */
export async function followServerClock(tx: Transaction, now: TimedReading) {
  const offset = (await serverClockOffset.read(tx.db)) ?? 0;
  if (Math.abs(now.offset - offset) > now.doubt + CLOCK_DRIFT_MS)
    await restampQueued(tx, { serverTime: (await settledAt.read(tx.db)) ?? 0, offset }, now);
  await serverClockOffset.write(tx.db, now.offset);
}

/** For a sign-in and for each pull. What was written until now keeps its time, however the device's clock is set later. */
export async function settleOnServerClock(tx: Transaction, now: TimedReading) {
  await followServerClock(tx, now);
  await settleQueuedStamps(tx, now.serverTime);
  await settledAt.write(tx.db, now.serverTime);
}
