import { useTranslation } from 'react-i18next';
import Tag from '../../../shared/components/Tag';
import { isDependentOn } from '../../../store/database/mutationDependencies';
import { getVisitIds } from '../../../store/database/mutationTable';
import { describeMutation, describePhoto } from '../services/describeChange';
import type { Queues } from '../services/queueApi';
import ChangeRow from './ChangeRow';
import PagedSection from './PagedSection';

/** Lists what `countQueue` counts: a badge or a photo is part of its visit's queued change. */
export default function PendingSection({ queues: { mutations, photos } }: { queues: Queues }) {
  const { t } = useTranslation();
  const countedMutations = mutations.filter(
    ({ mutation }) => mutation.type !== 'visit.assign_badge',
  );
  const queuedVisitIds = new Set(getVisitIds(countedMutations));
  const rejectedMutations = mutations.filter(({ rejection }) => rejection);

  const mutationRows = countedMutations
    .filter(({ rejection }) => !rejection)
    .map((queued) => (
      <ChangeRow
        key={queued.position}
        change={describeMutation(queued)}
        trailing={
          rejectedMutations.some((rejected) => isDependentOn(queued, rejected)) && (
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
