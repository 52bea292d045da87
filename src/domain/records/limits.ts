const MEGABYTE = 1024 * 1024;

export const LIMITS = {
  freeVehicles: 2,
  nameLength: 120,
  plateLength: 15,
  noteLength: 5000,
  firstYear: 1950,
  /** In the vehicle's own unit. */
  odometer: 9_999_999,
  /** In whole units of the currency. */
  amount: 999_999_999,
  /** In litres, gallons, kWh or kg. */
  quantity: 99_999,
  intervalDays: 36_500,
  intervalMonths: 1200,
  contractYears: 10,
  deletedDays: 30,
  attachmentBytes: 15 * MEGABYTE,
  importBytes: 25 * MEGABYTE,
  importRows: 200_000,
  pushRecords: 500,
  pushBytes: 2 * MEGABYTE,
} as const;

export const megabytes = (bytes: number) => bytes / MEGABYTE;
