import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useGetSyncStateQuery } from './localQueries';

/** Refetches a server query when its screen gains focus, and after each sync while it has focus. */
export function useRefetchOnSync(query: { isUninitialized?: boolean; refetch(): unknown }): void {
  const isFocused = useIsFocused();
  const lastSyncAt = useGetSyncStateQuery().data?.lastSyncAt;
  const refetchQuery = useEffectEvent(() => {
    // RTK Query's refetch throws for a skipped query.
    if (!query.isUninitialized) query.refetch();
  });
  useEffect(() => {
    if (isFocused) refetchQuery();
  }, [isFocused, lastSyncAt]);
}
