import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useGetSyncStateQuery } from './localQueries';

/** Refetches a server query when its screen gains focus, and after each sync while it has focus. */
export function useRefetchOnSync(refetch: () => unknown): void {
  const isFocused = useIsFocused();
  const lastSyncAt = useGetSyncStateQuery().data?.lastSyncAt;
  useEffect(() => {
    if (isFocused) refetch();
  }, [isFocused, lastSyncAt, refetch]);
}
