export const FUELS = ['petrol', 'diesel', 'lpg', 'ethanol', 'cng', 'electricity'] as const;
export const JOB_TYPES = ['service', 'oil', 'tires', 'brakes', 'inspection', 'repair', 'other'] as const;
export const BILL_TYPES = ['insurance', 'tax'] as const;
export const REMINDER_TYPES = [...JOB_TYPES, ...BILL_TYPES] as const;
export const COST_CATEGORIES = [
  'fuel',
  'insurance',
  'repair',
  'maintenance',
  'tax',
  'parking',
  'toll',
  'finance',
  'cleaning',
  'fines',
  'other',
] as const;
export const REPEAT_PERIODS = ['monthly', 'quarterly', 'halfYearly', 'yearly'] as const;
export const DISTANCE_UNITS = ['km', 'mi'] as const;
export const VOLUME_UNITS = ['L', 'usGal', 'ukGal'] as const;
export const ECONOMY_UNITS = ['per100km', 'kmPer', 'usMpg', 'ukMpg'] as const;
export const PLANS = ['monthly', 'yearly', 'lifetime'] as const;
export const CONTRACT_STATES = ['draft', 'active', 'completed', 'cancelled'] as const;
export const PAYMENT_SCHEDULES = ['single', 'weekly', 'monthly'] as const;
export const REPORT_PHASES = ['checkout', 'return'] as const;
export const BODY_ZONES = ['front', 'rear', 'left', 'right', 'roof', 'glass', 'wheels', 'interior'] as const;
export const ZONE_CONDITIONS = ['ok', 'scratch', 'dent', 'damage'] as const;
export const FILE_TYPES = ['image/jpeg', 'image/png', 'application/pdf'] as const;

export type Fuel = (typeof FUELS)[number];
export type WorkType = (typeof JOB_TYPES)[number];
export type BillType = (typeof BILL_TYPES)[number];
export type ReminderType = (typeof REMINDER_TYPES)[number];
export type CostCategory = (typeof COST_CATEGORIES)[number];
export type RepeatPeriod = (typeof REPEAT_PERIODS)[number];
export type DistanceUnit = (typeof DISTANCE_UNITS)[number];
export type VolumeUnit = (typeof VOLUME_UNITS)[number];
export type EconomyUnit = (typeof ECONOMY_UNITS)[number];
export type Plan = (typeof PLANS)[number];
export type FileType = (typeof FILE_TYPES)[number];

export const isOneOf = <T extends string>(options: readonly T[], value: unknown): value is T =>
  options.includes(value as T);
