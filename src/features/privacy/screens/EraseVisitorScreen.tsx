import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AsyncContent from '../../../shared/components/AsyncContent';
import Dialog from '../../../shared/components/Dialog';
import { useToast } from '../../../shared/components/ToastProvider';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { useCloseScreen } from '../../../shared/hooks/useCloseScreen';
import { useAppDispatch } from '../../../store/hooks';
import { serverApi } from '../../../store/serverApi';
import ModalScreen from '../../shell/components/ModalScreen';
import CandidateList from '../components/CandidateList';
import CandidateListSkeleton from '../components/CandidateListSkeleton';
import { useEraseVisitsMutation, useGetErasureCandidatesQuery } from '../services/privacyApi';

export default function EraseVisitorScreen({ route }: StaticScreenProps<{ visitId: string }>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { isClosing, closeScreen } = useCloseScreen();
  const query = useGetErasureCandidatesQuery(route.params.visitId, { skip: isClosing });
  const [eraseVisits] = useEraseVisitsMutation();
  const [chosenIds, setChosenIds] = useState<string[] | null>(null);
  const [isConfirming, setIsConfirming] = useState(false);

  const selectedIds =
    chosenIds ??
    (query.data?.candidates ?? [])
      .filter(({ isSameName, isSamePhone }) => isSameName && isSamePhone)
      .map(({ visit }) => visit.id);
  const count = selectedIds.length;

  const erase = useAsyncAction(async () => {
    const { visitCount } = await eraseVisits(selectedIds).unwrap();
    setIsConfirming(false);
    closeScreen();
    // Pages of history and photos that came from the server still hold the erased details.
    dispatch(serverApi.util.resetApiState());
    showToast({ title: t('privacy.erasure.done', { count: visitCount }) });
  });

  return (
    <ModalScreen
      title={t('privacy.erasure.title')}
      isNarrow
      actions={[
        {
          label: t('privacy.erasure.action', { count }),
          variant: 'danger',
          isDisabled: count === 0,
          onPress: () => setIsConfirming(true),
        },
      ]}
    >
      <AsyncContent query={query} skeleton={<CandidateListSkeleton />}>
        {(person) => (
          <CandidateList person={person} selectedIds={selectedIds} onChange={setChosenIds} />
        )}
      </AsyncContent>
      {isConfirming && (
        <Dialog
          title={t('privacy.erasure.confirmTitle', { count })}
          message={t('privacy.erasure.confirmMessage')}
          confirm={{
            label: t('privacy.erasure.confirm'),
            variant: 'danger',
            isLoading: erase.isRunning,
            onPress: erase.run,
          }}
          failure={erase.failure}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </ModalScreen>
  );
}
