import { convertedPayment } from '../costs/foreignAmounts';
import { newPiece } from '../maintenance/workPieces';
import { type Day, plusDays, plusMonths, yearOf } from '../measures/calendar';
import type { RecordInput, RecordKind } from '../records/schemas';
import type { DistanceUnit, WorkType } from '../records/vocabulary';
import { type Leads, newReminder, typicalInterval } from '../reminders/reminderSchedule';

const FIRST_ODOMETER = 22_000_000;
const DAYS_A_TANK = 13;
const TANK_KM = [0, 612, 655, 598, 640, 671, 603, 626, 648, 590, 663, 619, 635, 607];

export type SampleChoices = {
  name: string;
  tireSetName: string;
  currency: string;
  distanceUnit: DistanceUnit;
  leads: Leads;
};

type Sample = { vehicle: RecordInput<'vehicle'>; records: { [K in RecordKind]?: RecordInput<K>[] } };

/** Half a year of an invented car, up to today, for a first look around. */
export function sampleLog(
  { name, tireSetName, currency, distanceUnit, leads }: SampleChoices,
  { today, newId }: { today: Day; newId: () => string },
): Sample {
  const start = plusDays(today, -DAYS_A_TANK * (TANK_KM.length - 1));
  const vehicle: RecordInput<'vehicle'> = {
    ...{
      id: newId(),
      name,
      make: '',
      model: '',
      plate: '',
      city: '',
      year: yearOf(today) - 2,
      fuel: 'petrol',
      distanceUnit,
    },
    ...{
      initialOdometer: FIRST_ODOMETER,
      addedOn: start,
      purchaseDate: plusMonths(today, -24),
      purchasePrice: 1_850_000,
      purchaseOdometer: 0,
    },
    ...{ secondFuel: null, specId: null, photoId: null, archived: false, sample: true },
  };
  const owned = () => ({ id: newId(), vehicleId: vehicle.id });

  let odometer = FIRST_ODOMETER;
  const fills = TANK_KM.map((km, index): RecordInput<'fill'> => {
    odometer += km * 1000;
    const quantity = 38_500 + 450 * ((index * 5) % 9);
    return {
      ...{
        ...owned(),
        date: plusDays(start, index * DAYS_A_TANK),
        odometer,
        fuel: 'petrol',
        quantity,
        total: Math.round(quantity * 0.179),
      },
      ...{
        unitPrice: null,
        fullTank: true,
        missedBefore: false,
        confirmed: false,
        excludedDistance: 0,
        station: '',
        note: '',
      },
    };
  });

  const winter: RecordInput<'tireSet'> = {
    ...owned(),
    name: tireSetName,
    season: 'winter',
    size: '195/55 R16',
    storage: '',
    note: '',
    boughtOn: plusMonths(today, -14),
    fittedAt: null,
    retired: false,
  };
  const work = [
    newPiece({ key: 0, type: 'brakes', cost: 19_000 }),
    newPiece({ key: 1, type: 'tires', cost: 4000, tireSetId: winter.id }),
  ];
  const job: RecordInput<'job'> = {
    ...owned(),
    type: 'brakes',
    date: plusDays(today, -3 * DAYS_A_TANK),
    odometer: fills.at(-4)?.odometer ?? null,
    cost: 23_000,
    costSummed: true,
    work,
    garage: '',
    note: '',
  };
  const registration: RecordInput<'paper'> = {
    ...owned(),
    type: 'registration',
    title: '',
    number: '0000-0000',
    note: '',
    addedOn: start,
  };
  const toll: RecordInput<'expense'> = {
    ...owned(),
    category: 'toll',
    date: plusDays(today, -20),
    note: '',
    ...convertedPayment({ currency: currency === 'CHF' ? 'EUR' : 'CHF', amount: 4000 }, { rate: 1.07, amount: null }),
  };
  const insurance: RecordInput<'series'> = {
    ...owned(),
    category: 'insurance',
    note: '',
    repeat: 'monthly',
    startDate: start,
    endDate: null,
    prices: [{ fromPeriod: 0, amount: 5000 }],
  };
  const reminder = (type: WorkType, monthsAgo: number, shareUsed: number) => {
    const interval = typicalInterval(type, distanceUnit);
    const doneAt = Math.max(0, odometer - Math.round(shareUsed * (interval.intervalDistance ?? 0)));
    return newReminder(
      { ...owned(), type, ...interval, ...leads },
      { date: plusMonths(today, -monthsAgo), odometer: doneAt },
    );
  };
  return {
    vehicle,
    records: {
      fill: fills,
      job: [job],
      series: [insurance],
      expense: [toll],
      tireSet: [winter],
      paper: [registration],
      vehicleBudget: [{ ...owned(), amount: 350_000 }],
      reminder: [reminder('oil', 8, 0.96), reminder('inspection', 21, 0), reminder('tires', 24, 0.7)],
    },
  };
}
