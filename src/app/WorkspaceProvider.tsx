import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';
import FirstSyncScreen from '../features/organizations/screens/FirstSyncScreen';
import type { Profile } from '../shared/api/types';
import { useServices } from '../shared/platform/services';
import { useAppDispatch } from '../store/hooks';
import { useGetReferenceDataQuery, useGetSyncStateQuery } from '../store/localQueries';
import { startLiveSync } from '../store/sync/startLiveSync';
import { CurrentTimeContext, WorkspaceContext } from '../store/workspace';

interface WorkspaceProviderProps {
  profile: Profile;
  children: ReactNode;
}

const CLOCK_INTERVAL_MS = 10_000;

function useServerTime(): number {
  const { getDeviceTime } = useServices();
  const [deviceTime, setDeviceTime] = useState(getDeviceTime);
  // Rounded, so that the jitter of each response does not re-render every clock.
  const offsetMs =
    Math.round((useGetSyncStateQuery().data?.clockOffsetMs ?? 0) / CLOCK_INTERVAL_MS) *
    CLOCK_INTERVAL_MS;
  useEffect(() => {
    const updateTime = () => setDeviceTime(getDeviceTime());
    const timer = setInterval(updateTime, CLOCK_INTERVAL_MS);
    // Timers do not run in the background.
    const subscription = AppState.addEventListener('change', updateTime);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [getDeviceTime]);
  return deviceTime + offsetMs;
}

/** Keeps the active organization in sync, and renders `children` once the device holds its data. */
export default function WorkspaceProvider({ profile, children }: WorkspaceProviderProps) {
  const dispatch = useAppDispatch();
  const now = useServerTime();
  const { data: referenceData, isLoading } = useGetReferenceDataQuery();
  useEffect(() => dispatch(startLiveSync()), [dispatch]);

  const writableUntil = referenceData?.subscription.writableUntil;
  // The cached status also counts, because `now` can lag by CLOCK_INTERVAL_MS.
  const hasEnded =
    referenceData?.subscription.status === 'expired' ||
    referenceData?.subscription.status === 'cancelled';
  const isReadOnly = hasEnded || (writableUntil ? now >= Date.parse(writableUntil) : false);
  const workspace = useMemo(() => {
    const actor = referenceData?.members.find(({ userId }) => userId === profile.userId);
    return referenceData && actor ? { ...referenceData, profile, actor, isReadOnly } : null;
  }, [referenceData, profile, isReadOnly]);

  if (isLoading) return null;
  if (!workspace) return <FirstSyncScreen />;
  return (
    <WorkspaceContext value={workspace}>
      <CurrentTimeContext value={now}>{children}</CurrentTimeContext>
    </WorkspaceContext>
  );
}
