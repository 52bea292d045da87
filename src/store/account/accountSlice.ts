import type { AccountHolder } from '@/domain/account/credentials';
import { createSlice, type PayloadAction } from '@/libraries/reduxToolkit';

export type AccountState = {
  /** Names the database and files in use; null until the first screen has been passed. */
  profileKey: string | null;
  /** Whose records these are; null while they are on this device only. It outlasts a session that the server ended. */
  holder: AccountHolder | null;
  signedIn: boolean;
};

export const NO_ACCOUNT: AccountState = { profileKey: null, holder: null, signedIn: false };

export const accountSlice = createSlice({
  name: 'account',
  initialState: NO_ACCOUNT,
  reducers: {
    accountChanged: (state, { payload }: PayloadAction<Partial<AccountState>>) => ({ ...state, ...payload }),
  },
});

export const { accountChanged } = accountSlice.actions;
