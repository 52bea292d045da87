/* eslint-disable @typescript-eslint/no-require-imports -- each module is changed before those that use it load */

/** The app and server as a later version: fill-ups have a `pump`, there is a kind `wash` and a category `ferry`. */
export function trialBuild() {
  let build;
  jest.isolateModules(() => {
    const drizzle = jest.requireActual('drizzle-orm/sqlite-core');
    const sqliteTable = (name, columns) =>
      drizzle.sqliteTable(name, name === 'fills' ? { ...columns, pump: drizzle.text() } : columns);
    jest.doMock('drizzle-orm/sqlite-core', () => ({ ...drizzle, sqliteTable }));

    const z = require('zod/mini');
    const { optional, name, recordId } = require('@/domain/records/fields');
    require('@/domain/records/vocabulary').COST_CATEGORIES.push('ferry');
    const { fuelSchemas } = require('@/domain/fuel/fuelSchemas');
    fuelSchemas.fill = z.extend(fuelSchemas.fill, { pump: optional(name) });
    fuelSchemas.wash = z.object({ vehicleId: recordId });
    require('@/domain/records/traits').RECORD_TRAITS.wash = {};
    require('@/db/schema').recordTables.wash = sqliteTable('washes', require('@/db/schema/columns').ofVehicle());
    require('@/db/migrations/migrationList').MIGRATIONS.push(
      'ALTER TABLE fills ADD pump TEXT; CREATE TABLE washes (id TEXT PRIMARY KEY, vehicleId TEXT NOT NULL);',
    );

    build = {
      ...require('./accountServer'),
      ...require('./device'),
      ...require('./archives'),
      ...require('@/sync/engine'),
    };
    jest.dontMock('drizzle-orm/sqlite-core');
  });
  return build;
}
