import { createHash } from 'node:crypto';

import { getTableName } from 'drizzle-orm';

import { changeAttachments } from '@/db/commands/attachments';
import { saveExpense } from '@/db/commands/expenses';
import { putEntry } from '@/db/commands/putEntry';
import { deleteEntry, putBackEntry } from '@/db/commands/recentlyDeleted';
import { completeReminder } from '@/db/commands/reminders';
import { saveSeries } from '@/db/commands/series';
import { deleteVehicle } from '@/db/commands/vehicles';
import { rowById } from '@/db/rows';
import { recordTables } from '@/db/schema';
import { withPriceFrom } from '@/domain/costs/recurring';
import { plusDays } from '@/domain/measures/calendar';
import { derivedId } from '@/domain/records/ids';

import { JPEG } from './api';
import { aFill, aJob, anExpense, aReminder, aSeries, aVehicle, km } from './records';

export function chanceFrom(seed) {
  let draws = 0;
  const below = (limit) => createHash('md5').update(`${seed}/${draws++}`).digest().readUInt32BE() % limit;
  return { below, pick: (list) => list[below(list.length)], newId: () => derivedId(seed, draws++) };
}

export const contentOf = (name) => Buffer.concat([JPEG, Buffer.from(name)]);

/**
 * Something that a user might do on one device. A restore can change ids, so an entry's note and a file's name say
 * which one it is. `attached` gets each file's name with its entry's note, until someone removes the file.
 */
export function randomEdit({ below, pick, newId }, device, attached) {
  const any = (table, where = () => true) =>
    pick(device.rows(table).filter((row) => row.source !== 'fill' && row.source !== 'job' && where(row)));
  const vehicle = any('vehicles');
  const reading = () => ({ date: plusDays('2025-01-01', below(60)), odometer: km(below(5000)) });
  const on = (kind, work, where) => {
    const row = any(getTableName(recordTables[kind]), where);
    return async (tx) => row && work(tx, await rowById(tx.db, kind, row.id));
  };
  function newFile(owner) {
    const id = newId();
    const name = `File ${id}`;
    device.storage.set(id, contentOf(name));
    if (owner) attached.set(name, owner.note);
    return { added: [{ id, name, fileType: 'image/jpeg', bytes: contentOf(name).length }], removedIds: [] };
  }
  const add = (kind, make, fields) => (tx) => {
    const entry = make(vehicle, { id: newId(), note: `Entry ${newId()}`, ...fields });
    return putEntry(tx, kind, entry, kind === 'job' ? newFile(entry) : undefined);
  };
  const change = (kind, fields, where) => on(kind, (tx, row) => putEntry(tx, kind, { ...row, ...fields }), where);
  const isOneOff = ({ seriesId }) => !seriesId;

  if (!vehicle || below(20) === 0) return (tx) => tx.put('vehicle', [aVehicle({ id: newId() })]);
  if (below(40) === 0) return (tx) => deleteVehicle(tx, vehicle.id);
  return pick([
    () => add('fill', aFill, { ...reading(), fullTank: below(4) > 0 }),
    () => add('job', aJob, { ...reading(), cost: 1 + below(9999) }),
    () => add('expense', anExpense),
    () => add('series', aSeries, { startDate: plusDays('2025-03-01', below(100)) }),
    () => add('reminder', aReminder, { intervalMonths: 6, date: '2025-01-01' }),
    () => on('vehicle', (tx, row) => tx.put('vehicle', [{ ...row, name: `Car ${below(999)}` }])),
    () => change('fill', reading()),
    () => change('job', { cost: 1 + below(9999) }),
    () => change('expense', { amount: 1 + below(9999) }),
    () => change('reminder', { title: `Task ${below(999)}` }),
    () => change('job', { vehicleId: vehicle.id }),
    () => change(pick(['fill', 'expense']), { vehicleId: vehicle.id }, isOneOff),
    () => on('job', (tx, row) => putEntry(tx, 'job', row, newFile(row))),
    () => on('job', (tx, { id }) => deleteEntry(tx, 'job', id)),
    (kind = pick(['fill', 'expense', 'reminder'])) => on(kind, (tx, { id }) => deleteEntry(tx, kind, id)),
    (deleted = any('deletedEntries')) =>
      async (tx) =>
        deleted && putBackEntry(tx, deleted.id),
    () =>
      on('expense', (tx, row) => saveExpense(tx, row, { recurring: { repeat: 'monthly', endDate: null } }), isOneOff),
    () => on('series', (tx, row) => saveSeries(tx, withPriceFrom(row, below(4), 1 + below(9999)))),
    () =>
      on(
        'reminder',
        (tx, { id, vehicleId }) => completeReminder(tx, id, { id: newId(), vehicleId, ...reading() }),
        (row) => !row.doneOn,
      ),
    () =>
      on('vehicle', async (tx, row) => {
        const files = { ...newFile(), removedIds: row.photoId ? [row.photoId] : [] };
        await tx.put('vehicle', [{ ...row, photoId: files.added[0].id }]);
        await changeAttachments(tx, { id: row.id, vehicleId: row.id }, files);
      }),
    () =>
      on(
        'attachment',
        (tx, { id, name }) => {
          attached.delete(name);
          return tx.remove('attachment', [id]);
        },
        ({ ownerId, vehicleId }) => ownerId !== vehicleId,
      ),
  ])();
}
