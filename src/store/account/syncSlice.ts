import { createSlice, type PayloadAction } from '@/libraries/reduxToolkit';
import { NOT_SYNCED, type SyncStatus } from '@/sync/status';

export const syncSlice = createSlice({
  name: 'sync',
  initialState: NOT_SYNCED,
  reducers: {
    syncChanged: (state, { payload }: PayloadAction<Partial<SyncStatus>>) => ({ ...state, ...payload }),
  },
});

export const { syncChanged } = syncSlice.actions;
