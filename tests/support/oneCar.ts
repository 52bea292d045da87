import { openTestLog } from './logbook';
import { aVehicle, storeRecords } from './records';

/** A logbook with one vehicle. `run` and `read` call a command or a query with the rest of their arguments. */
export async function withOneCar({ today = '2025-11-28', ...fields } = {}) {
  const opened = await openTestLog({ today });
  const car = aVehicle(fields);
  await storeRecords(opened.log, { vehicle: [car] });
  return {
    ...opened,
    car,
    run: (command, ...args) => opened.log.write((tx) => command(tx, ...args)),
    read: (query, ...args) => opened.log.read((db) => query(db, ...args)),
    remove: (kind, { id }) => opened.log.write((tx) => tx.remove(kind, [id])),
    store: (records) => storeRecords(opened.log, records),
  };
}

export const refusalOf = (promise) =>
  promise.then(
    () => 'saved',
    (error) => error.reason ?? Promise.reject(error),
  );
