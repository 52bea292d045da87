import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type AccountState = {
  /** Names the database and files in use; null until the first screen has been passed. */
  profileKey: string | null;
};

const initialState: AccountState = { profileKey: null };

export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    accountChanged: (state, { payload }: PayloadAction<Partial<AccountState>>) => ({ ...state, ...payload }),
  },
});

export const { accountChanged } = accountSlice.actions;
