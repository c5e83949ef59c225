import { useTranslation } from 'react-i18next';
import AppText from '../../../shared/components/AppText';
import Icon from '../../../shared/components/Icon';
import Stack from '../../../shared/components/Stack';
import type { LocalVisit } from '../../../store/database/visitQueries';
import { useAppSelector } from '../../../store/hooks';
import { selectIsOffline } from '../../../store/sync/syncSlice';
import { useWorkspace } from '../../../store/workspace';

function getMarkName(visit: LocalVisit, isOffline: boolean, isHost: boolean) {
  if (visit.syncState === 'rejected') return 'rejected';
  if (visit.isPhotoRejected) return 'photoRejected';
  // Online, a change is confirmed within moments, and a mark would only flicker.
  if (visit.syncState === 'synced' || !isOffline) return null;
  return visit.status === 'pending_approval' && !isHost ? 'hostNotNotified' : 'local';
}

/** Says that the server does not have all of a visit yet. */
export default function SyncMark({ visit }: { visit: LocalVisit }) {
  const { t } = useTranslation();
  const isHost = useWorkspace().actor.userId === visit.hostUserId;
  const markName = getMarkName(visit, useAppSelector(selectIsOffline), isHost);
  if (!markName) return null;
  const isFailure = markName === 'rejected' || markName === 'photoRejected';
  const color = isFailure ? 'danger' : 'warning';
  return (
    <Stack isRow gap="xs">
      <Icon name={isFailure ? 'error' : 'offline'} color={color} size={14} />
      <AppText variant="pill" color={color} style={{ flexShrink: 1 }}>
        {t(`visits.syncMark.${markName}`)}
      </AppText>
    </Stack>
  );
}
