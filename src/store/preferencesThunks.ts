import { preferencesChanged, type Preferences } from './preferencesSlice';
import type { AppThunk } from './runtime';
import { readStoredItem, writeStoredItem } from './session/storedItems';

export const restorePreferences =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { services }) => {
    dispatch(preferencesChanged((await readStoredItem(services, 'preferences')) ?? {}));
  };

export const changePreferences =
  (changes: Partial<Preferences>): AppThunk<Promise<void>> =>
  (dispatch, getState, { services }) => {
    dispatch(preferencesChanged(changes));
    return writeStoredItem(services, 'preferences', getState().preferences);
  };
