export { configureStore, createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
export { createApi, fakeBaseQuery, skipToken } from '@reduxjs/toolkit/query/react';
