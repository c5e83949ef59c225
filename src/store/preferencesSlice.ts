import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** Settings of this device, whoever is signed in. */
export interface Preferences {
  appearance: 'system' | 'light' | 'dark';
}

const initialState: Preferences = { appearance: 'system' };

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesChanged: (state, { payload }: PayloadAction<Partial<Preferences>>) => ({
      ...state,
      ...payload,
    }),
  },
});

export const { preferencesChanged } = preferencesSlice.actions;
