import type { PlanStatus } from '@/domain/account/plan';
import { type Day, dayOf } from '@/domain/measures/calendar';
import type { NotifierPermission } from '@/lib/notifications/notifierContract';
import { createSlice, type PayloadAction } from '@/libraries/reduxToolkit';

export type LogStatus = 'opening' | 'open' | 'otherTab' | 'tooNew' | 'failed';

/** What the running app knows. None of it is saved. */
type Runtime = PlanStatus & {
  settingsLoaded: boolean;
  logStatus: LogStatus;
  /** Goes up with every write, so that alerts and widgets follow. */
  revision: number;
  currency: string | null;
  now: number;
  today: Day;
  notifications: NotifierPermission | null;
  /** The route that is drawn ahead, out of sight. */
  preloadedPath: string | null;
};

const initialState = (): Runtime => ({
  settingsLoaded: false,
  logStatus: 'opening',
  revision: 0,
  currency: null,
  entitlement: null,
  vehiclesInUse: 0,
  now: Date.now(),
  today: dayOf(Date.now()),
  notifications: null,
  preloadedPath: null,
});

export const runtimeSlice = createSlice({
  name: 'runtime',
  initialState,
  reducers: {
    runtimeChanged: (state, { payload }: PayloadAction<Partial<Runtime>>) => ({ ...state, ...payload }),
    logChanged: (state) => ({ ...state, revision: state.revision + 1 }),
    clockTicked: (state, { payload: now }: PayloadAction<number>) => ({ ...state, now, today: dayOf(now) }),
  },
});

export const { runtimeChanged, logChanged, clockTicked } = runtimeSlice.actions;
