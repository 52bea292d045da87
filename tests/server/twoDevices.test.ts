import { randomUUID } from 'node:crypto';

import { setYearlyBudget } from '@/db/commands/budgets';
import { catchUpSeries } from '@/db/commands/catchUpSeries';
import { saveExpense } from '@/db/commands/expenses';
import { putEntry } from '@/db/commands/putEntry';
import { deleteEntry, putBackEntry } from '@/db/commands/recentlyDeleted';
import { sellVehicle, takeBackSale } from '@/db/commands/sale';
import { saveSeries } from '@/db/commands/series';
import { deleteVehicle, saveVehicle, setArchived } from '@/db/commands/vehicles';
import { yearlyBudget } from '@/db/reads/budgets';
import { totalCost } from '@/db/reads/totals';
import { rowById } from '@/db/rows';
import { withPriceFrom } from '@/domain/costs/recurring';
import { backlogOf } from '@/sync/engine';

import { purgeDiscarded } from '../../server/sync/discarded';
import { serverForTests } from '../support/accountServer';
import { aPhoto, envelope, JPEG, rewritten } from '../support/api';
import { archiveOf, restoreOn } from '../support/archives';
import { openDevice } from '../support/device';
import { aFill, aJob, anExpense, aSeries, aVehicle, storeRecords } from '../support/records';

const [MINUTE, DAY] = [60_000, 24 * 3_600_000];
const server = serverForTests();
const realNow = Date.now;
afterEach(() => void (Date.now = realNow));

const van = aVehicle({ name: 'Van' });
const photo = aPhoto({ id: randomUUID() });
const car = aVehicle({ id: photo.vehicleId, photoId: photo.id });
const [job, fill, expense] = [aJob(car, { cost: 10_000 }), aFill(car), anExpense(car, { date: '2025-05-10' })];
const invoiceFor = (owner) => ({ ...aPhoto(car), ownerId: owner.id });
const invoices = [invoiceFor(job), invoiceFor(job)];
const TOTAL = job.cost + fill.total + expense.amount;

let time, user, a, b;
beforeEach(async () => {
  time = Date.parse('2025-06-15T12:00:00Z');
  Date.now = () => time;
  user = await server.newUser();
  [a, b] = [await openDevice(server, user), await openDevice(server, user)];
  const attachment = [photo, ...invoices];
  await storeRecords(a.logbook, { vehicle: [car, van], job: [job], fill: [fill], expense: [expense], attachment });
  for (const { id } of attachment) a.storage.set(id, JPEG);
  await syncInTurn(a, b);
});

function on(device, command, ...args) {
  time += MINUTE;
  return device.logbook.write((tx) => command(tx, ...args));
}
async function syncInTurn(...devices) {
  for (const device of [...devices, ...devices]) await device.syncWithFiles();
}
const totalOn = async (device) => (await device.logbook.read((db) => totalCost(db, {}))).amount;
const idsOf = (records) => records.map(({ id }) => id).sort();

/** On both devices, with each file on its owner's vehicle and to be had from the server. */
async function expectFiles(owner, files, vehicle = car) {
  for (const device of [a, b]) {
    const held = device.rows('attachments').filter((row) => row.ownerId === owner.id && row.vehicleId === vehicle.id);
    expect(idsOf(held)).toEqual(idsOf(files));
  }
  for (const { id } of files) expect((await server.as(a.tokens).download(id)).body).toEqual(JPEG);
}
async function expectOnBoth(read, expected) {
  for (const device of [a, b]) expect(await device.logbook.read(read)).toEqual(expected);
}
async function expectTotal(amount) {
  expect([await totalOn(a), await totalOn(b)]).toEqual([amount, amount]);
}

describe.each(['A', 'B'])('when %s syncs first', (first) => {
  const sync = () => (first === 'A' ? syncInTurn(a, b) : syncInTurn(b, a));
  const moveJob = () => on(a, putEntry, 'job', { ...job, vehicleId: van.id });

  it('a job that wins over its delete has its invoices, but not one that was removed by itself', async () => {
    const unsent = invoiceFor(job);
    a.storage.set(unsent.id, JPEG);
    await on(a, putEntry, 'job', job, { added: [unsent], removedIds: [invoices[1].id] });
    await on(a, deleteEntry, 'job', job.id);
    await on(b, putEntry, 'job', { ...job, cost: 11_000 });
    await sync();
    await expectFiles(job, [invoices[0], unsent]);
    await expectTotal(TOTAL + 1000);
    expect(a.rows('deletedEntries')).toEqual([]);
  });

  it('a car keeps a photo when A replaces it and B edits the plate', async () => {
    const next = aPhoto(car);
    a.storage.clear();
    a.storage.set(next.id, JPEG);
    await on(
      a,
      saveVehicle,
      { ...car, photoId: next.id },
      { currency: 'EUR', files: { added: [next], removedIds: [photo.id] } },
    );
    await on(b, saveVehicle, { ...car, plate: 'NEW' }, { currency: 'EUR' });
    await sync();
    expect(a.rows('vehicles').find(({ id }) => id === car.id)).toMatchObject({ plate: 'NEW', photoId: photo.id });
    await expectFiles(car, [photo, next]);
  });

  it('a fill-up that A moves and B edits counts once, as does an expense that both make monthly', async () => {
    await on(a, putEntry, 'fill', { ...fill, vehicleId: van.id });
    await on(b, putEntry, 'fill', { ...fill, note: 'Edited' });
    for (const device of [a, b])
      await on(device, saveExpense, expense, { recurring: { repeat: 'monthly', endDate: null } });
    await sync();
    await expectTotal(TOTAL + expense.amount);
  });

  it('files stay with a job whose move loses, also when the other vehicle is then deleted', async () => {
    await moveJob();
    await on(b, putEntry, 'job', { ...job, note: 'Edited' });
    a.storage.clear();
    await sync();
    await on(a, deleteVehicle, van.id);
    await sync();
    await expectFiles(job, invoices);
  });

  it('a job that A moves survives with its files when B deletes the vehicle that it came from', async () => {
    await moveJob();
    await on(b, deleteVehicle, car.id);
    await sync();
    await expectFiles(job, invoices, van);
    await expectTotal(job.cost);
  });

  it('a job that A moves stays where it was when B deletes the vehicle that it went to', async () => {
    await moveJob();
    await on(b, deleteVehicle, van.id);
    a.storage.clear();
    await sync();
    await expectFiles(job, invoices);
    await expectTotal(TOTAL);
    expect((await backlogOf(a)).lostEntries).toBe(0);
  });

  it('a job goes everywhere when A moves it and then deletes its new vehicle', async () => {
    await moveJob();
    if (first === 'A') await a.sync();
    await on(a, deleteVehicle, van.id);
    await sync();
    await expectFiles(job, []);
    await expectTotal(TOTAL - job.cost);
    expect(await server.db.selectFrom('files').select('id').where('user_id', '=', user.id).execute()).toEqual([
      { id: photo.id },
    ]);
  });

  it('a restore after a move counts the entry once, also when its old vehicle was deleted', async () => {
    const archive = await archiveOf(a);
    await moveJob();
    await restoreOn(b, archive);
    await sync();
    await expectTotal(TOTAL);
    await on(a, deleteVehicle, car.id);
    await restoreOn(a, archive);
    await sync();
    await restoreOn(b, archive);
    await sync();
    await expectTotal(TOTAL);
    await expectFiles(job, invoices, van);
  });

  it('an entry that A moves counts once when B deletes its vehicle and restores that', async () => {
    const archive = await archiveOf(a);
    await on(a, putEntry, 'fill', { ...fill, note: 'Edited' });
    await moveJob();
    await on(b, deleteVehicle, car.id);
    await restoreOn(b, archive);
    await sync();
    await sync();
    await expectTotal(TOTAL);
    await expectFiles(job, invoices, van);
  });

  describe.each([-DAY, DAY])(
    'with a clock that is %i ms off until after the sign-in, and right at the first sync',
    (skew) => {
      it.each([
        [['A', 'B', 'sign in'], 12_000],
        [['B', 'A', 'sign in'], 11_000],
        [['sign in', 'A', 'B'], 12_000],
        [['sign in', 'B', 'A'], 11_000],
      ])('the later edit wins: %j', async (steps, cost) => {
        b = await openDevice(server, user, { skew });
        await restoreOn(b, await archiveOf(a));
        const take = {
          A: () => on(a, putEntry, 'job', { ...job, cost: 11_000 }),
          B: () => on(b, putEntry, 'job', { ...job, cost: 12_000 }),
          'sign in': b.signIn,
        };
        for (const step of steps) await take[step]();
        b.skew = 0;
        time += 3 * DAY;
        await sync();
        await expectTotal(TOTAL - job.cost + cost);
      });
    },
  );

  async function insureVan() {
    const insurance = aSeries(van, { startDate: '2025-04-01' });
    await storeRecords(a.logbook, { series: [insurance] });
    await sync();
    return insurance;
  }

  it.each([
    ['sells', (tx) => sellVehicle(tx, van.id, { date: '2025-05-20', price: 900_000, odometer: null }), 16_000],
    ['archives', (tx) => setArchived(tx, van.id, true), 27_000],
  ])('the series that B edits and adds while A %s their vehicle end with it', async (_, retire, amount) => {
    const insurance = await insureVan();
    await on(a, retire);
    await on(b, saveSeries, withPriceFrom(insurance, 1, 6000));
    await on(b, putEntry, 'series', aSeries(van, { category: 'parking', startDate: '2025-05-01' }));
    await sync();
    time += 90 * DAY;
    for (const device of [a, b]) await on(device, catchUpSeries);
    await expectOnBoth((db) => totalCost(db, { vehicleId: van.id }), expect.objectContaining({ amount }));
  });

  it("a sale ends the vehicle's series on both, keeps what B logged before it, and B can take it back", async () => {
    await insureVan();
    const sale = { date: '2025-05-20', price: 900_000, odometer: null };
    await on(a, sellVehicle, van.id, sale);
    await on(b, putEntry, 'expense', anExpense(van, { date: '2025-05-15', amount: 700 }));
    await sync();
    await expectOnBoth((db) => rowById(db, 'vehicle', van.id), expect.objectContaining({ archived: true, sale }));
    await expectOnBoth((db) => totalCost(db, { vehicleId: van.id }), expect.objectContaining({ amount: 10_700 }));

    await on(a, sellVehicle, van.id, { ...sale, price: 950_000 }, sale);
    await on(b, takeBackSale, van.id);
    await sync();
    await expectOnBoth(
      (db) => rowById(db, 'vehicle', van.id),
      expect.objectContaining({ archived: false, sale: null }),
    );
    await expectTotal(TOTAL + 15_700);
  });

  it('a sale that both record ends the series on the day of the later one', async () => {
    await insureVan();
    const sale = { date: '2025-04-20', price: 900_000, odometer: null };
    await on(a, sellVehicle, van.id, { ...sale, date: '2025-05-20' });
    await on(b, sellVehicle, van.id, sale);
    await sync();
    await expectOnBoth((db) => rowById(db, 'vehicle', van.id), expect.objectContaining({ sale }));
    await expectOnBoth((db) => totalCost(db, { vehicleId: van.id }), expect.objectContaining({ amount: 5000 }));
  });

  it.each([
    ['all vehicles', null],
    ['one vehicle', van.id],
  ])('a budget for %s that both set is one budget, and the later change stands', async (_, vehicleId) => {
    for (const [onA, onB] of [
      [300_000, 400_000],
      [null, 450_000],
      [500_000, null],
    ]) {
      await on(a, setYearlyBudget, vehicleId, onA);
      await on(b, setYearlyBudget, vehicleId, onB);
      await sync();
      await expectOnBoth((db) => yearlyBudget(db, vehicleId), onB);
      expect([...a.rows('budget'), ...a.rows('vehicleBudgets')]).toHaveLength(onB ? 1 : 0);
    }
  });

  it.each([DAY, 5 * MINUTE])(
    'the later edit wins after a clock that was %i ms fast is corrected offline',
    async (skew) => {
      b.skew = skew;
      await b.sync();
      b.skew = 0;
      time += 60 * MINUTE;
      await on(a, putEntry, 'job', { ...job, cost: 11_000 });
      await on(b, putEntry, 'job', { ...job, cost: 12_000 });
      await sync();
      await expectTotal(TOTAL + 2000);
    },
  );
});

it("keeps B's edit and new file when A has moved the job and deleted its old vehicle", async () => {
  const added = invoiceFor(job);
  a.storage.clear();
  b.storage.set(added.id, JPEG);
  await on(a, putEntry, 'job', { ...job, vehicleId: van.id });
  await on(a, deleteVehicle, car.id);
  await on(b, putEntry, 'job', { ...job, cost: 11_000 }, { added: [added], removedIds: [] });
  await syncInTurn(a, b);
  await expectFiles(job, [...invoices, added], van);
  await expectTotal(11_000);
});

it('brings back the invoices that an app of the first release deleted with their job', async () => {
  const stored = [envelope('job', job), ...invoices.map((invoice) => envelope('attachment', invoice))];
  await user.push(stored.map((version) => rewritten(version, { updatedAt: time + 1, data: null })));
  await on(b, putEntry, 'job', { ...job, cost: 11_000 });
  a.storage.clear();
  await syncInTurn(b, a);
  await expectFiles(job, invoices);
});

it('gives a field that a write does not know its value from before the delete', async () => {
  const paidAbroad = envelope('expense', anExpense(car, { foreign: { currency: 'CHF', amount: 4700, rate: null } }));
  const { foreign, ...known } = paidAbroad.data;
  await user.push([paidAbroad]);
  await user.push([rewritten(paidAbroad, { data: null })]);
  const { body } = await user.push([rewritten(paidAbroad, { updatedAt: 5000, data: { ...known, note: 'Edited' } })]);
  expect(body.records[0].data).toMatchObject({ foreign, note: 'Edited' });
});

it('lets a device that never had the files put a job back after 29 days', async () => {
  await on(b, deleteEntry, 'job', job.id);
  a.storage.clear();
  await syncInTurn(b, a);
  time += 29 * DAY;
  await purgeDiscarded(server.db);
  await on(b, putBackEntry, job.id);
  await syncInTurn(b, a);
  await expectFiles(job, invoices);
});

it('catches a phone that was restored from an old backup up, and takes nothing back', async () => {
  await on(b, putEntry, 'job', { ...job, cost: 11_000 });
  const backup = b.database.serialize();
  await b.sync();
  await on(b, putEntry, 'job', { ...job, cost: 12_000 });
  await on(b, deleteEntry, 'fill', fill.id);
  await on(b, deleteVehicle, van.id);
  await b.sync();
  await b.restart(backup);
  await on(b, putEntry, 'expense', anExpense(car, { amount: 700 }));
  await syncInTurn(b, a);
  await expectTotal(12_000 + expense.amount + 700);
  expect(idsOf(b.rows('vehicles'))).toEqual([car.id]);
});

it('tells B what it logged on a car that A had deleted', async () => {
  const names = [];
  b.onVehiclesDeleted = (deleted) => names.push(...deleted);
  await on(a, deleteVehicle, car.id);
  await on(b, putEntry, 'expense', anExpense(car, { note: 'Unmistakable' }));
  await syncInTurn(a, b);
  expect([names, (await backlogOf(b)).lostEntries]).toEqual([['Clio'], 1]);
  expect(JSON.stringify(b.rows('deviceState'))).not.toMatch(/Clio|Unmistakable/);
});

it('moves a restored car, and what was added to it, into the account that had deleted it', async () => {
  const archive = await archiveOf(a);
  await on(a, putEntry, 'fill', { ...fill, vehicleId: van.id });
  await on(a, deleteVehicle, car.id);
  await a.sync();
  b = await openDevice(server, user);
  await restoreOn(b, archive);
  await on(b, putEntry, 'expense', anExpense(car, { amount: 700 }));
  await syncInTurn(b, a);
  await expectTotal(TOTAL + 700);
  const [movedIn] = a.rows('jobs');
  const files = a.rows('attachments').filter(({ ownerId }) => ownerId === movedIn.id);
  expect(files).toHaveLength(2);
  await expectFiles(movedIn, files, { id: movedIn.vehicleId });
  expect((await restoreOn(a, archive)).restored).toBe(0);
});

it('syncs and archives a text that was cut inside an emoji, also as the first release stored it', async () => {
  const plate = 'AB-123-CD-4567🚗'.slice(0, 15);
  await on(a, saveVehicle, { ...van, plate }, { currency: 'EUR' });
  const name = `🚗${'x'.repeat(119)}`.slice(-120);
  a.database.prepare("update attachments set name = ? ->> '$' where id = ?").run(JSON.stringify(name), photo.id);
  a.database.prepare("update versions set outbox = 'queued' where id = ?").run(photo.id);
  await syncInTurn(a, b);
  expect(await backlogOf(a)).toMatchObject({ unsent: 0 });
  expect(b.rows('vehicles').find(({ id }) => id === van.id).plate).toMatch(/^AB-123-CD-4567.$/);
  expect((await restoreOn(await openDevice(server, user), await archiveOf(a))).restored).toBe(8);
});
