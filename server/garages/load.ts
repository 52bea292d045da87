import { nameKey, nameWords } from '@/domain/garages/garages';
import { unitVector } from '@/domain/garages/geo';
import { compareText } from '@/domain/measures/calendar';

import type { OperatorCommand } from '../command';
import type { ServerDb } from '../database';
import { bandOf } from './distance';
import { type ExportedGarage, readGeoJson } from './readGeoJson';
import { type GarageRow, serviceWord, spaced, unspaced } from './tables';

// Both databases limit the values in one statement.
const BATCH_ROWS = 500;

const rowOf = ({ brand, services, ...garage }: ExportedGarage, key: number): GarageRow => ({
  ...garage,
  ...unitVector(garage),
  key,
  band: bandOf(garage.lat),
  city_key: nameKey(garage.city),
  services: spaced(services),
  words: spaced([...new Set(nameWords(`${garage.name} ${brand} ${garage.city}`))]),
});

function* batchesOf<T>(rows: T[]) {
  for (let start = 0; start < rows.length; start += BATCH_ROWS) yield rows.slice(start, start + BATCH_ROWS);
}

async function replaceGarages(db: ServerDb, garages: ExportedGarage[]) {
  // Rows in the order of their indexes are quicker to write and to find.
  const rows = garages.sort((a, b) => bandOf(a.lat) - bandOf(b.lat) || a.lng - b.lng).map(rowOf);
  const words = rows
    .flatMap((row) =>
      [...unspaced(row.words), ...unspaced(row.services).map(serviceWord)].map((word) => ({ word, garage: row.key })),
    )
    .sort((a, b) => compareText(a.word, b.word));

  await db.transaction().execute(async (tx) => {
    await tx.deleteFrom('garage_words').execute();
    await tx.deleteFrom('garages').execute();
    for (const batch of batchesOf(rows)) await tx.insertInto('garages').values(batch).execute();
    for (const batch of batchesOf(words)) await tx.insertInto('garage_words').values(batch).execute();
  });
}

const usage = 'load-garages FILE.geojson [FILE.geojson ...]';

export const loadGarages: OperatorCommand = {
  usage,
  async run(db, files) {
    if (files.length === 0) throw new Error(`Usage: vehicle-log ${usage}`);
    const byId = new Map<string, ExportedGarage>();
    let skipped = 0;
    for (const file of files) {
      const read = await readGeoJson(file).catch((error: Error) => {
        throw new Error(`${file} was refused: ${error.message}\nNothing was changed.`, { cause: error });
      });
      for (const garage of read.garages) byId.set(garage.id, garage);
      skipped += read.skipped;
    }
    await replaceGarages(db, [...byId.values()]);
    return `Garages loaded: ${byId.size}. Features left out, as not a garage or without a position: ${skipped}.`;
  },
};
