import type { StoredFile } from '@/db/commands/attachments';
import type { VehicleRow } from '@/db/schema';
import type { InputReader } from '@/domain/input/inputReader';
import { BODY_ZONES, type DistanceUnit } from '@/domain/records/vocabulary';
import type { KnownDamage } from '@/domain/rentals/damage';
import { type BodyZone, type ConditionReport, photoIdsOf, type ZoneState } from '@/domain/rentals/reports';
import { readingDefaults, type ReadingValues, readReading } from '@/features/entries/deferred';
import type { Format } from '@/i18n/format';

export type FigureValues = ReadingValues & { fuelLevel: string };

export type ReportValues = FigureValues &
  Record<`${BodyZone}Condition`, ZoneState['condition']> &
  Record<`${BodyZone}Note`, string> &
  Record<`${BodyZone}Photos`, StoredFile[]> & { signature: StoredFile | null };

/** A zone starts from its known damage. */
export function reportDefaults(
  format: Format,
  vehicle: VehicleRow,
  saved: ConditionReport | null,
  files: StoredFile[],
  known: KnownDamage[],
): ReportValues {
  const zones = BODY_ZONES.flatMap((zone) => {
    const entered = saved?.zones.find((each) => each.zone === zone);
    const isDecided = entered && (entered.condition !== 'ok' || saved?.repairedZones.includes(zone));
    const item = isDecided ? entered : (known.find((damage) => damage.zone === zone) ?? entered);
    const parts = {
      Condition: item?.condition ?? 'ok',
      Note: item?.note ?? '',
      Photos: (saved ? photoIdsOf(saved, zone) : []).flatMap((photoId) => files.filter(({ id }) => id === photoId)),
    };
    return Object.entries(parts).map(([part, value]) => [zone + part, value] as const);
  });
  return {
    ...Object.fromEntries(zones),
    ...readingDefaults(format, vehicle, saved),
    fuelLevel: format.typed(saved?.fuelLevel ?? null),
    signature: null,
  } as ReportValues;
}

export const filesOf = (values: ReportValues) => [
  ...BODY_ZONES.flatMap((zone) => values[`${zone}Photos`]),
  ...(values.signature ? [values.signature] : []),
];

export function readFigures<Values extends FigureValues>(reader: InputReader<Values>, unit: DistanceUnit) {
  const input = reader as unknown as InputReader<FigureValues>;
  const { date, odometer } = readReading(input, unit);
  return {
    date,
    odometer: odometer ?? 0,
    fuelLevel: input.whole('fuelLevel', { required: true, min: 0, max: 100 }) ?? 0,
  };
}

export function readReport(input: InputReader<ReportValues>, unit: DistanceUnit) {
  const { values } = input;
  return {
    ...readFigures(input, unit),
    zones: BODY_ZONES.map((zone) => ({
      zone,
      condition: values[`${zone}Condition`],
      note: input.note(`${zone}Note`),
      photoId: values[`${zone}Photos`][0]?.id ?? null,
    })),
    morePhotos: BODY_ZONES.flatMap((zone) => values[`${zone}Photos`].slice(1).map(({ id }) => ({ zone, photoId: id }))),
    signatureId: values.signature?.id ?? null,
  };
}
