import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const LABEL_SIZES = ['roll62mm', 'sheet4x3in'] as const;
export type LabelSize = (typeof LABEL_SIZES)[number];

/** Settings of this device, whoever is signed in. */
export interface Preferences {
  appearance: 'system' | 'light' | 'dark';
  language: 'system' | 'en' | 'ar';
  /** The camera that photographs visitors and scans codes. */
  cameraFacing: 'back' | 'front';
  labelSize: LabelSize;
  isPrintAtCheckInEnabled: boolean;
}

const initialState: Preferences = {
  appearance: 'system',
  language: 'system',
  cameraFacing: 'back',
  labelSize: 'roll62mm',
  isPrintAtCheckInEnabled: false,
};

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
