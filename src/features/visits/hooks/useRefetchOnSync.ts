import { useEffect, useEffectEvent } from 'react';
import { useAppSelector } from '../../../store/hooks';
import { useGetSyncStateQuery } from '../../../store/localQueries';
import { selectIsOffline } from '../../../store/sync/syncSlice';

/** Refetches a started server query when the organization's data changes or the connection returns. */
export function useRefetchOnSync(query: { isUninitialized: boolean; refetch(): unknown }): void {
  const changeSeq = useGetSyncStateQuery().data?.changeSeq;
  const isOffline = useAppSelector(selectIsOffline);
  const refetch = useEffectEvent(() => {
    if (!query.isUninitialized) query.refetch();
  });
  useEffect(() => {
    if (!isOffline) refetch();
  }, [changeSeq, isOffline]);
}
