import type { StoredFile } from '@/db/commands/attachments';
import type { VehicleRow } from '@/db/schema';
import type { InputReader } from '@/domain/input/inputReader';
import { BODY_ZONES, type DistanceUnit } from '@/domain/records/vocabulary';
import type { ConditionReport } from '@/domain/rentals/contracts';
import { readingDefaults, type ReadingValues, readReading } from '@/features/entries';
import type { Format } from '@/i18n/format';

type ZoneItem = ConditionReport['zones'][number];
export type Zone = ZoneItem['zone'];

export type ReportValues = ReadingValues &
  Record<`${Zone}Condition`, ZoneItem['condition']> &
  Record<`${Zone}Note` | 'fuelLevel', string> &
  Record<`${Zone}Photos`, StoredFile[]> & { signature: StoredFile | null };

export function reportDefaults(
  format: Format,
  vehicle: VehicleRow,
  saved: ConditionReport | null,
  files: StoredFile[],
): ReportValues {
  const zones = BODY_ZONES.flatMap((zone) => {
    const item = saved?.zones.find((each) => each.zone === zone);
    const parts = {
      Condition: item?.condition ?? 'ok',
      Note: item?.note ?? '',
      Photos: files.filter(({ id }) => id === item?.photoId),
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

export function readReport(input: InputReader<ReportValues>, unit: DistanceUnit) {
  const { values } = input;
  const reading = readReading(input, unit);
  return {
    ...reading,
    odometer: reading.odometer ?? 0,
    fuelLevel: input.whole('fuelLevel', { required: true, min: 0, max: 100 }) ?? 0,
    zones: BODY_ZONES.map((zone) => ({
      zone,
      condition: values[`${zone}Condition`],
      note: input.note(`${zone}Note`),
      photoId: values[`${zone}Photos`][0]?.id ?? null,
    })),
    signatureId: values.signature?.id ?? null,
    pdfId: null,
  };
}
