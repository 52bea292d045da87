import { useSelector } from 'react-redux';

import { configureStore } from '@/libraries/reduxToolkit';

import { accountSlice } from './account/accountSlice';
import { syncSlice } from './account/syncSlice';
import { queryCache } from './queries/queryCache';
import { runtimeSlice } from './runtime/runtimeSlice';
import { settingsSlice } from './settings/settingsSlice';

export const appStore = configureStore({
  reducer: {
    settings: settingsSlice.reducer,
    account: accountSlice.reducer,
    runtime: runtimeSlice.reducer,
    sync: syncSlice.reducer,
    queries: queryCache.reducer,
  },
  // A cached query is named by its function.
  middleware: (defaults) => defaults({ serializableCheck: false, immutableCheck: false }).concat(queryCache.middleware),
  // The default waits for the next frame before it shows an answer.
  enhancers: (defaults) => defaults({ autoBatch: { type: 'tick' } }),
});

export type StoreState = ReturnType<typeof appStore.getState>;

export const useStored = useSelector.withTypes<StoreState>();
