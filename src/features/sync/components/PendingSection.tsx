import { useTranslation } from 'react-i18next';
import Tag from '../../../shared/components/Tag';
import { getVisitIds } from '../../../store/sync/resolveRejections';
import { describeMutation, describePhoto } from '../services/describeChange';
import type { Queues } from '../services/queueApi';
import ChangeRow from './ChangeRow';
import PagedSection from './PagedSection';

/** Lists what `countQueue` counts: a badge or a photo is part of its visit's queued change. */
export default function PendingSection({ queues: { mutations, photos } }: { queues: Queues }) {
  const { t } = useTranslation();
  const queuedVisitIds = new Set(getVisitIds(mutations));
  const rejectedVisitIds = new Set(
    getVisitIds(
      mutations.filter(({ mutation, rejection }) => rejection && mutation.type === 'visit.create'),
    ),
  );

  const mutationRows = mutations
    .filter(({ mutation, rejection }) => !rejection && mutation.type !== 'visit.assign_badge')
    .map((queued) => (
      <ChangeRow
        key={queued.position}
        change={describeMutation(queued)}
        trailing={
          getVisitIds([queued]).some((visitId) => rejectedVisitIds.has(visitId)) && (
            <Tag tone="warning" icon="waiting" label={t('sync.onHold')} />
          )
        }
      />
    ));
  const photoRows = photos
    .filter(({ visitId, failureCode }) => !failureCode && !queuedVisitIds.has(visitId))
    .map((photo) => <ChangeRow key={photo.id} change={describePhoto(photo)} />);
  return <PagedSection title={t('sync.sections.pending')} rows={[...mutationRows, ...photoRows]} />;
}
