import { type Kysely, type Migration, PostgresIntrospector, sql } from 'kysely';

export type GarageRow = {
  key: number;
  id: string;
  name: string;
  lat: number;
  lng: number;
  /** Which strip of latitude it is in. */
  band: number;
  /** The position as a unit vector, so that both databases can order by distance with plain arithmetic. */
  x: number;
  y: number;
  z: number;
  hours: string;
  address: string;
  city: string;
  city_key: string;
  /** These two are lists with a space before each word. */
  services: string;
  words: string;
};

/** A garage is listed under each of its words and, through `serviceWord`, each of its services. */
export type GarageTables = { garages: GarageRow; garage_words: { word: string; garage: number } };

export const spaced = (words: string[]) => words.map((word) => ` ${word}`).join('');
export const unspaced = (list: string) => list.split(' ').slice(1);

/** No name has such a word. */
export const serviceWord = (service: string) => `#${service}`;

async function up(db: Kysely<unknown>) {
  let garages = db.schema
    .createTable('garages')
    .addColumn('key', 'integer', (column) => column.primaryKey())
    .addColumn('band', 'integer', (column) => column.notNull());
  for (const name of ['lat', 'lng', 'x', 'y', 'z'])
    garages = garages.addColumn(name, 'double precision', (column) => column.notNull());
  for (const name of ['id', 'name', 'hours', 'address', 'city', 'city_key', 'services', 'words'])
    garages = garages.addColumn(name, 'text', (column) => column.notNull());
  await garages.execute();
  await db.schema.createIndex('garages_by_position').on('garages').columns(['band', 'lng', 'x', 'y', 'z']).execute();
  await db.schema.createIndex('garages_by_city').on('garages').column('city_key').execute();

  // Words are found by a range, which needs byte order. That is SQLite's default.
  const byteOrderedText = db.introspection instanceof PostgresIntrospector ? sql`text collate "C"` : 'text';
  await db.schema
    .createTable('garage_words')
    .addColumn('word', byteOrderedText, (column) => column.notNull())
    .addColumn('garage', 'integer', (column) => column.notNull())
    .addPrimaryKeyConstraint('garage_words_key', ['word', 'garage'])
    .execute();
}

export const garageMigrations: Record<string, Migration> = { 'garages-001': { up } };
