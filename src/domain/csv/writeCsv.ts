import type { ReportProgress } from '../files/progress';
import { piecesOf } from '../maintenance/workPieces';
import { compareText } from '../measures/calendar';
import { type QuantityUnit, quantityUnitOf, toMetres, toStoredUnitPrice, toThousandths } from '../measures/units';
import type { ForeignAmount } from '../records/fields';
import type { ExpenseRecord, FillRecord, JobRecord, RecordOf, VehicleRecord } from '../records/schemas';
import type { VolumeUnit } from '../records/vocabulary';
import { centsCell, type CsvCell, csvLines, csvTable } from './csvTable';
import * as words from './csvWords';

export type CsvRecord =
  | ({ kind: 'fill' } & FillRecord)
  | ({ kind: 'job' } & JobRecord)
  | ({ kind: 'expense' } & ExpenseRecord)
  | ({ kind: 'reading' } & RecordOf<'reading'>);

export type CsvContent = { vehicles: VehicleRecord[]; records: CsvRecord[] };
export type CsvStyle = { language: words.CsvLanguage; locale: string; currency: string; volumeUnit: VolumeUnit };

type Cells = Partial<Record<words.CsvColumn, CsvCell>>;

const COLUMNS = Object.keys(words.CSV_HEADERS) as words.CsvColumn[];
const UNIT_NAMES: Record<QuantityUnit, string> = { L: 'L', usGal: 'US gal', ukGal: 'UK gal', kWh: 'kWh', kg: 'kg' };
const ROWS_A_TURN = 1000;

/** The shortest figure that is stored as the same value again. */
function exactFigure(stored: number, toStored: (figure: number) => number, decimals = [0, 1, 2, 3, 4, 5, 6, 7]) {
  const figure = (stored * 1e6) / toStored(1e6);
  return { figure: figure.toFixed(decimals.find((count) => toStored(Number(figure.toFixed(count))) === stored) ?? 7) };
}

/** Vehicles that share a name and a plate would read back as one. */
function distinctNames(vehicles: VehicleRecord[]) {
  const seen = new Map<string, number>();
  return vehicles.map((vehicle) => {
    const key = `${vehicle.name}\n${vehicle.plate}`.toLowerCase();
    const count = (seen.get(key) ?? 0) + 1;
    seen.set(key, count);
    return count === 1 ? vehicle : { ...vehicle, name: `${vehicle.name} (${count})` };
  });
}

function cellWriter({ language, currency, volumeUnit }: CsvStyle) {
  const place = words.CSV_LANGUAGES.indexOf(language);
  const word = (spellings: string) => spellings.split('|')[place];
  const flag = (value: boolean) => word(words.CSV_FLAGS[value ? 'yes' : 'no']);

  const money = (cents: number | null, foreign: ForeignAmount | null): Cells => ({
    ...(cents !== null && { total: centsCell(cents), currency }),
    ...(foreign && {
      paidAmount: centsCell(Math.sign(cents ?? 1) * foreign.amount),
      paidCurrency: foreign.currency,
      rate: foreign.rate ? { figure: String(foreign.rate) } : null,
    }),
  });
  const workedOut = (column: words.CsvColumn | null) => column && word(words.CSV_HEADERS[column]);

  function cellsOf(record: CsvRecord, { name, plate, distanceUnit }: VehicleRecord): Cells {
    // Three decimals on a distance would read as thousands.
    const distance = (metres: number) => exactFigure(metres, (figure) => toMetres(figure, distanceUnit), [0, 1, 2, 4]);
    const common: Cells = {
      ...{ date: record.date, vehicle: name, plate, kind: word(words.CSV_KINDS[record.kind]) },
      ...(record.kind !== 'expense' &&
        record.odometer !== null && { odometer: distance(record.odometer), distanceUnit }),
    };
    if (record.kind === 'reading') return common;
    const { note } = record;
    if (record.kind === 'expense')
      return {
        ...common,
        ...money(record.amount, record.foreign),
        type: word(words.CSV_CATEGORIES[record.category]),
        note,
      };
    if (record.kind === 'job')
      return {
        ...common,
        ...money(record.cost, record.foreign),
        workedOut: workedOut(record.costSummed ? 'total' : null),
        type: word(words.CSV_WORK[record.type]),
        place: record.garage,
        note,
      };

    const unit = quantityUnitOf(record.fuel, volumeUnit);
    return {
      ...common,
      ...money(record.total, record.foreign),
      workedOut: workedOut(record.workedOut),
      type: word(words.CSV_FUELS[record.fuel]),
      quantity: exactFigure(record.quantity, (figure) => toThousandths(figure, unit)),
      quantityUnit: UNIT_NAMES[unit],
      unitPrice: record.unitPrice ? exactFigure(record.unitPrice, (figure) => toStoredUnitPrice(figure, unit)) : '',
      full: flag(record.fullTank),
      missed: flag(record.missedBefore),
      confirmed: record.confirmed ? flag(true) : '',
      excluded: record.excludedDistance ? distance(record.excludedDistance) : '',
      place: record.station,
      note,
    };
  }

  /** A job's pieces of work follow it. Their costs have a column of their own, so that no amount counts twice. */
  function rowsOf(record: CsvRecord, vehicle: VehicleRecord) {
    const own = cellsOf(record, vehicle);
    const pieces = (record.kind === 'job' && record.work.length > 0 ? piecesOf(record) : []).map((piece): Cells => ({
      ...{ date: own.date, vehicle: own.vehicle, plate: own.plate, kind: word(words.CSV_KINDS.piece) },
      ...{ type: word(words.CSV_WORK[piece.type]), note: piece.note, workTitle: piece.title },
      workCost: piece.cost === null ? null : centsCell(piece.cost),
    }));
    return [own, ...pieces].map((cells) => COLUMNS.map((column) => cells[column]));
  }
  return { header: COLUMNS.map((column) => word(words.CSV_HEADERS[column])), rowsOf };
}

/** One table, oldest first. */
export async function writeCsv({ vehicles, records }: CsvContent, style: CsvStyle, reportProgress: ReportProgress) {
  const { header, rowsOf } = cellWriter(style);
  const owners = new Map(distinctNames(vehicles).map((vehicle) => [vehicle.id, vehicle]));
  const ordered = [...records].sort((a, b) => compareText(a.date, b.date));

  const parts = [csvTable([header], style.locale)];
  for (let start = 0; start < ordered.length; start += ROWS_A_TURN) {
    await reportProgress(start / ordered.length);
    const rows = ordered.slice(start, start + ROWS_A_TURN).flatMap((record) => {
      const vehicle = owners.get(record.vehicleId);
      return vehicle ? rowsOf(record, vehicle) : [];
    });
    parts.push(csvLines(rows, style.locale));
  }
  return parts.join('');
}
