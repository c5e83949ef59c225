import type { StaticScreenProps } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';
import AsyncContent from '../../../shared/components/AsyncContent';
import EmptyState from '../../../shared/components/EmptyState';
import type { QueuedMutation } from '../../../store/database/mutationTable';
import { useAppDispatch } from '../../../store/hooks';
import { submitPhoto } from '../../../store/sync/syncThunks';
import VisitPhotoForm from '../../registration/components/VisitPhotoForm';
import ModalScreen from '../../shell/components/ModalScreen';
import { useGetLocalVisitQuery } from '../../visits/services/visitsApi';
import FixFieldsForm from '../components/FixFieldsForm';
import { getFixKind } from '../services/fixRules';
import { retryMutation } from '../services/queueThunks';

export default function FixChangeScreen({ route }: StaticScreenProps<{ queued: QueuedMutation }>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { queued } = route.params;
  const query = useGetLocalVisitQuery(queued.mutation.visitId ?? skipToken);
  const visit = query.data?.visit;

  if (!visit) {
    return (
      <ModalScreen title={t('sync.fix.title')} isNarrow>
        <AsyncContent query={query}>
          {() => (
            <EmptyState
              icon="locked"
              title={t('visits.unavailable.title')}
              message={t('visits.unavailable.message')}
            />
          )}
        </AsyncContent>
      </ModalScreen>
    );
  }
  if (getFixKind(queued) === 'photo') {
    return (
      <VisitPhotoForm
        visit={visit}
        title={t('sync.fix.title')}
        submitLabel={t('sync.fix.submit')}
        onSubmit={async (photoBase64) => {
          await dispatch(submitPhoto(visit, photoBase64));
          await dispatch(retryMutation(queued.position, { hasPhoto: true }));
        }}
      />
    );
  }
  return <FixFieldsForm queued={queued} visit={{ ...visit, ...queued.mutation.payload }} />;
}
