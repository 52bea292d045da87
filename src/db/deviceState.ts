import { eq } from '@/libraries/drizzle';

import type { Db } from './connection';
import { deviceState } from './schema';

/** A value that stays on this device and goes when its user's data goes. One whose id starts with a vehicle's goes with that vehicle. */
export const deviceValue = <T>(id: string) => ({
  async read(db: Db): Promise<T | null> {
    const [row] = await db.select().from(deviceState).where(eq(deviceState.id, id));
    return row ? (row.value as T) : null;
  },
  async write(db: Db, value: T | null) {
    if (value === null) await db.delete(deviceState).where(eq(deviceState.id, id));
    else
      await db.insert(deviceState).values({ id, value }).onConflictDoUpdate({ target: deviceState.id, set: { value } });
  },
});

/** Milliseconds to add to this device's clock to get the server's, as last seen. */
export const serverClockOffset = deviceValue<number>('serverClockOffset');
