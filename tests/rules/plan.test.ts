import { saveFill } from '@/db/commands/fills';
import { saveContract } from '@/db/commands/rentals';
import { saveVehicle, setArchived } from '@/db/commands/vehicles';
import { allVehicles } from '@/db/reads/vehicles';
import { isPremium } from '@/domain/account/plan';
import { atHour, dayOf } from '@/domain/measures/calendar';
import { localBilling, verifiedEntitlement } from '@/lib/account/billing';

import { refusalOf, withOneCar } from '../support/oneCar';
import { aContract, aFill, aVehicle, premium } from '../support/records';

const NEEDS_PLACE = { code: 'premium', need: 'vehicles' };
const add = (log, fields) => refusalOf(log.run(saveVehicle, aVehicle(fields), { currency: 'EUR' }));

describe('the free tier', () => {
  test('holds two vehicles, also when two saves race, and a sample counts', async () => {
    const log = await withOneCar();
    expect(await Promise.all([add(log), add(log), add(log, { sample: true })])).toEqual([
      'saved',
      NEEDS_PLACE,
      NEEDS_PLACE,
    ]);
  });

  test("can't be passed in one batch", async () => {
    const log = await withOneCar();
    expect(await refusalOf(log.run((tx) => tx.put('vehicle', [aVehicle(), aVehicle()])))).toEqual(NEEDS_PLACE);
    expect(await log.read(allVehicles)).toHaveLength(1);
  });

  test('an archived vehicle is read-only, takes no place, and needs one to come back', async () => {
    const log = await withOneCar();
    await log.run(setArchived, log.car.id, true);
    expect([await add(log), await add(log)]).toEqual(['saved', 'saved']);
    expect(await refusalOf(log.run(saveFill, aFill(log.car)))).toEqual({ code: 'archived' });
    expect(await refusalOf(log.run(setArchived, log.car.id, false))).toEqual(NEEDS_PLACE);
  });

  test('after a lapse every vehicle can still be logged and edited, but not added or rented out', async () => {
    const log = await withOneCar();
    await log.store({ entitlement: [premium({ plan: 'monthly', expiresAt: log.clock.now + 1000 })] });
    for (let count = 0; count < 4; count++) expect(await add(log)).toBe('saved');
    log.clock.now += 1000;
    for (const vehicle of await log.read(allVehicles)) {
      expect(await refusalOf(log.run(saveFill, aFill(vehicle)))).toBe('saved');
      expect(await add(log, { ...vehicle, plate: 'NEW' })).toBe('saved');
    }
    expect(await add(log)).toEqual(NEEDS_PLACE);
    expect(await refusalOf(log.run(saveContract, aContract(log.car)))).toEqual({ code: 'premium', need: 'rentals' });
  });
});

describe('billing', () => {
  const now = atHour('2025-01-31').getTime();
  function billing() {
    let stored = null;
    return localBilling(
      { read: async () => stored, write: async (entitlement) => void (stored = entitlement) },
      () => now,
    );
  }

  test('offers three plans, adds to the time that is left, and restores', async () => {
    const local = billing();
    expect((await local.getProducts()).map(({ plan }) => plan)).toEqual(['monthly', 'yearly', 'lifetime']);
    expect(await local.restore()).toBeNull();
    expect(dayOf((await local.purchase('monthly')).expiresAt)).toBe('2025-02-28');
    expect(dayOf((await local.purchase('yearly')).expiresAt)).toBe('2026-02-28');
    await local.purchase('lifetime');
    await local.purchase('monthly');
    expect(await local.restore()).toMatchObject({ plan: 'lifetime', expiresAt: null });
  });

  test("keeps the last entitlement until it expires when it can't be verified", async () => {
    const last = await billing().purchase('monthly');
    const kept = await verifiedEntitlement({ getEntitlement: () => Promise.reject(new Error('offline')) }, last);
    expect([isPremium(kept, last.expiresAt - 1), isPremium(kept, last.expiresAt)]).toEqual([true, false]);
  });
});
