import { LIMITS } from '../../records/limits';
import { isOneOf } from '../../records/vocabulary';
import { looksLikeDate } from '../cellDate';
import { plainNumber } from '../cellNumber';
import { carFactsOf, expenseOf, fillOf, jobOf } from '../entries';
import { FileFault, RowFault } from '../faults';
import type { Columns, Field, Row } from '../model';
import { FIGURE_FIELDS, numberMeanings, textMeaning } from '../ownTables/headerMeanings';
import { mostly } from '../ownTables/sampleColumns';
import type { RowReader } from '../rowReader';
import { distanceUnitIn, flagIn, keyOf } from '../words';
import { columnsNamed, hashedSection, type Layout, type LogFormat } from './format';

const SECTIONS = {
  fills: /^(refuell?ing|(re)?abastec|repostaje|riforniment|ravitaill|plein|betank|tank|заправк)/,
  expenses: /^(expense|despesa|gasto|spes[ae]|depense|ausgabe|uitgave|kosten|расход)/,
  services: /^(servi[cz]|entretien|wartung|onderhoud|сервис)/,
  vehicles: /^(vehic|veic|fahrzeug|voertuig)/,
};

const blockOf = (block: '' | 2 | 3) =>
  (['fuel', 'unitPrice', 'total', 'quantity', 'full'] as const).map((field) => `${field}${block}` as const);

/** The station's place in the layouts that are known, by their width. */
const stationAt = (width: number) => (width > 29 ? 24 : width > 27 ? 23 : width > 21 ? 19 : 18);

const NARROWEST_WITH_DISCOUNT = 9;
const CHECKED_ROWS = 20;

/** A spreadsheet may have moved or removed columns, and a total would then pass for the volume. */
function checkPositions(header: string[], rows: Row[], columns: Columns) {
  const headerOf = (field: Field) => header[columns[field] ?? -1] ?? '';
  const dated = rows.slice(0, CHECKED_ROWS).filter(({ cells }) => cells.some(looksLikeDate));
  const isMisplaced = (field: Field) => {
    if (field === 'date')
      return dated.length > 0 && !dated.some(({ cells }) => looksLikeDate(cells[columns.date ?? -1] ?? ''));
    if (field === 'title') return textMeaning(headerOf(field)) === 'place';
    const meanings = numberMeanings(headerOf(field)).filter((meaning) => isOneOf(FIGURE_FIELDS, meaning));
    return meanings.length > 0 && !isOneOf(meanings, field);
  };
  const misplaced = (['date', 'title', ...FIGURE_FIELDS] as const).find(isMisplaced);
  if (misplaced) throw new FileFault('columnsMoved', headerOf(misplaced));
}

/** Headers are translated and repeat, so columns go by position. The website's files begin with the vehicle. */
const byPosition =
  (fields: Field[], extras: (width: number, endsInDiscount: boolean) => Columns) =>
  (header: string[], rows: Row[]): Columns => {
    const start = /\(.+\)/.test(header[1] ?? '') && !/\(.+\)/.test(header[0] ?? '') ? 1 : 0;
    const width = header.findLastIndex((name) => keyOf(name) !== '') + 1 - start;
    const endsInDiscount =
      width >= NARROWEST_WITH_DISCOUNT &&
      mostly(rows, ({ cells }) => plainNumber(cells[start + width - 1] ?? '') !== null);
    const placed = {
      note: width - 1,
      ...extras(width, endsInDiscount),
      ...Object.fromEntries(fields.map((field, index) => [field, index])),
    };
    const columns: Columns = Object.fromEntries(Object.entries(placed).map(([field, index]) => [field, index + start]));
    if (rows.length > 0) checkPositions(header, rows, columns);
    const named: Columns = {};
    for (const [index, meaning] of header.map(textMeaning).entries()) if (meaning) named[meaning] ??= index;
    return {
      ...columns,
      place: fields.includes('place') ? columns.place : (named.place ?? columns.place),
      note: named.note ?? columns.note,
      vehicle: start ? 0 : named.vehicle,
    };
  };

/** In a language that isn't known here, an unused fuel's flag shows the word for no. */
function isFull(row: RowReader, field: Field) {
  const known = flagIn(row.cell(field));
  if (known === null && (row.cell('fuel3') || !row.cell('full3'))) throw new RowFault('badWord', row.cell(field));
  return known ?? row.cell(field) !== row.cell('full3');
}

const fills: Layout = {
  section: SECTIONS.fills,
  holdsFills: true,
  columns: byPosition(['odometer', 'date', ...blockOf(''), ...blockOf(2), ...blockOf(3)], (width, endsInDiscount) => ({
    place: stationAt(width),
    ...((endsInDiscount || width === 29) && { note: width - 2 }),
  })),
  read(row) {
    // The website heads litres with "gal" too, so gallons beside kilometres prove nothing.
    const isDoubtful =
      row.statedUnit('quantity') === 'gallons' && distanceUnitIn(row.table.headerOf('odometer')) === 'km';
    const volumeUnit = isDoubtful ? row.file.ask('volumeUnit', row.cell('quantity')) : null;
    return (['', 2, 3] as const)
      .filter((block) => !block || row.code(`quantity${block}`))
      .map((block) => fillOf(row, { block, volumeUnit, fullTank: isFull(row, `full${block}`) }));
  },
};

const costColumns = byPosition(['odometer', 'date', 'total', 'title', 'place'], (width, endsInDiscount) =>
  endsInDiscount ? { note: width - 3, caption: width - 2 } : {},
);

const vehicleColumns = columnsNamed({
  make: 'make|manufacturer|brand|marca|marque|marke|merk',
  model: 'model|modelo|modele|modello|modell',
  year: 'year|ano|annee|anno|jahr|baujahr|jaar',
  code: 'plate|licenseplate|placa|matricula|targa|kennzeichen|kenteken',
});

export const drivvo: LogFormat = {
  app: 'Drivvo',
  opensWith(cells) {
    const name = keyOf(hashedSection(cells) ?? '');
    return !cells[0]?.includes(' ') && Object.values(SECTIONS).some((pattern) => pattern.test(name));
  },
  sectionName: hashedSection,
  // Its header has `"name" 2,` and it doesn't double a quote that ends a text.
  mend: (text) => text.replace(/([^",;])" ([23])(?=[,;]")/g, '$1 $2"').replace(/([^,;\t"\n])""(?=[,;]"|$)/gm, '$1"""'),
  itemised: true,
  layouts: [
    fills,
    { section: SECTIONS.expenses, columns: costColumns, read: (row) => [expenseOf(row)] },
    { section: SECTIONS.services, columns: costColumns, read: (row) => [jobOf(row)] },
    {
      section: SECTIONS.vehicles,
      readFirst: true,
      columns: (header) => ({ ...vehicleColumns(header), vehicle: 0 }),
      read(row) {
        const car = Object.assign(row.car, carFactsOf(row), { plate: row.text(['code'], LIMITS.plateLength) });
        if (row.table.rows.length === 1) row.file.car = car;
        return [];
      },
    },
  ],
};
