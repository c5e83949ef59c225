import { RefreshControl } from 'react-native';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { useTheme } from '../../../shared/theme/ThemeContext';
import { useAppDispatch } from '../../../store/hooks';
import { requestSync } from '../../../store/sync/syncThunks';

/** A list's `refreshControl`: pulling down syncs, then calls `refetch` for data that is not synced. */
export function useRefreshControl(refetch?: () => unknown) {
  const dispatch = useAppDispatch();
  const { colors } = useTheme();
  const refresh = useAsyncAction(async () => {
    await dispatch(requestSync());
    await refetch?.();
  });
  return (
    <RefreshControl
      refreshing={refresh.isRunning}
      onRefresh={refresh.run}
      tintColor={colors.textSecondary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
}
