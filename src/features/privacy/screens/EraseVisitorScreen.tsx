import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AsyncContent from '../../../shared/components/AsyncContent';
import Dialog from '../../../shared/components/Dialog';
import EmptyState from '../../../shared/components/EmptyState';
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
  const navigation = useNavigation();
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
        {(person) =>
          person.candidates.length > 0 ? (
            <CandidateList person={person} selectedIds={selectedIds} onChange={setChosenIds} />
          ) : (
            // A finished visit is its own candidate, so the route's visit is still open.
            <EmptyState
              icon="clock"
              tone="warning"
              title={t('privacy.erasure.noVisits', { name: person.name })}
              message={t('privacy.erasure.openVisits', { count: person.openVisitCount })}
              action={{
                label: t('privacy.erasure.showVisit'),
                onPress: () =>
                  navigation.dispatch(StackActions.replace('VisitDetail', route.params)),
              }}
            />
          )
        }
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
