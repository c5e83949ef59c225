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
  async (dispatch, getState, { services }) => {
    // Stored first, because a change of language can reload the app.
    await writeStoredItem(services, 'preferences', { ...getState().preferences, ...changes });
    dispatch(preferencesChanged(changes));
  };
