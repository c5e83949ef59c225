import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { isDeskRole } from '../../../shared/api/generated/visitRules';
import type { QueuedMutation } from '../../../store/database/mutationTable';
import type { QueuedPhoto } from '../../../store/database/photoTables';
import { useAppDispatch } from '../../../store/hooks';
import { useWorkspace } from '../../../store/workspace';
import {
  describeDiscard,
  describeMutation,
  describePhoto,
  describeRejection,
} from '../services/describeChange';
import { getFixKind } from '../services/fixRules';
import type { Queues } from '../services/queueApi';
import { discardMutation, discardPhoto, retryMutation, retryPhoto } from '../services/queueThunks';
import PagedSection from './PagedSection';
import RejectedChange from './RejectedChange';

export default function RejectedSection({ queues }: { queues: Queues }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { actor, namesById } = useWorkspace();

  function renderMutation(queued: QueuedMutation) {
    const { position, rejection } = queued;
    const fixAction = {
      label: t('sync.actions.fix'),
      onPress: () => navigation.navigate('FixChange', { queued }),
    };
    return (
      <RejectedChange
        key={position}
        change={describeMutation(queued)}
        reason={describeRejection(rejection?.code, namesById[rejection?.actorId ?? ''])}
        discardMessage={describeDiscard(queued)}
        fixAction={getFixKind(queued) ? fixAction : undefined}
        onRetry={() => dispatch(retryMutation(position))}
        onDiscard={() => dispatch(discardMutation(position))}
      />
    );
  }

  function renderPhoto(photo: QueuedPhoto) {
    const { id, visitId, failureCode, visitorName: name } = photo;
    const retakeAction = {
      label: t('sync.actions.retake'),
      onPress: () => navigation.navigate('RetakePhoto', { visitId }),
    };
    return (
      <RejectedChange
        key={id}
        change={describePhoto(photo)}
        reason={describeRejection(failureCode ?? undefined)}
        discardMessage={t('sync.discard.photo', { name })}
        fixAction={isDeskRole(actor.role) && failureCode !== 'NOT_FOUND' ? retakeAction : undefined}
        onRetry={() => dispatch(retryPhoto(id))}
        onDiscard={() => dispatch(discardPhoto(id))}
      />
    );
  }

  const rows = [
    ...queues.mutations.filter(({ rejection }) => rejection).map(renderMutation),
    ...queues.photos.filter(({ failureCode }) => failureCode).map(renderPhoto),
  ];
  return <PagedSection title={t('sync.sections.rejected')} rows={rows} />;
}
