import { type UnitChoices, unitsOfRegion } from '@/domain/measures/units';
import { type Language, preferredLanguage } from '@/i18n/languages';
import { deviceLocales, deviceRegion } from '@/lib/device/deviceLocale';
import { createSlice, type PayloadAction } from '@/libraries/reduxToolkit';

export const THEMES = ['system', 'light', 'dark'] as const;

/** These belong to the device and never sync. */
export type Preferences = UnitChoices & {
  language: Language;
  theme: (typeof THEMES)[number];
  leadDays: number;
  /** A round number in each unit. */
  leadDistance: { km: number; mi: number };
  alertHour: number;
  activeVehicleId: string | null;
  /** Home lists every vehicle's reminders and expenses. New entries still go to the active vehicle. */
  homeShowsAll: boolean;
  /** For each vehicle's fuel, the tank at which the user saw that consumption is up. */
  seenHighTanks: Record<string, string>;
};

const defaults = (): Preferences => ({
  ...unitsOfRegion(deviceRegion()),
  language: preferredLanguage(deviceLocales()),
  theme: 'system',
  leadDays: 14,
  leadDistance: { km: 500, mi: 300 },
  alertHour: 9,
  activeVehicleId: null,
  homeShowsAll: false,
  seenHighTanks: {},
});

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: defaults,
  reducers: {
    settingsChanged: (state, { payload }: PayloadAction<Partial<Preferences>>) => ({ ...state, ...payload }),
  },
});

export const { settingsChanged } = settingsSlice.actions;
