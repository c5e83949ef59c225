import { useTranslation } from 'react-i18next';
import AppText from '../../../shared/components/AppText';
import Dialog from '../../../shared/components/Dialog';
import IconTile from '../../../shared/components/IconTile';
import Stack from '../../../shared/components/Stack';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { deleteAccount, useGetDeletionPreviewQuery } from '../services/privacyApi';

export default function DeleteAccountDialog({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  // Read from the session, because a user without an organization has no workspace.
  const profile = useAppSelector((state) => state.session.profile);
  const { data, error, isFetching } = useGetDeletionPreviewQuery();
  const deletion = useAsyncAction((userId: string) => dispatch(deleteAccount(userId)));
  if (!profile) return null;

  if (data && data.blockingOrganizations.length > 0) {
    return (
      <Dialog
        title={t('privacy.account.handOver.title')}
        message={t('privacy.account.handOver.message', {
          count: data.blockingOrganizations.length,
        })}
        cancelLabel={t('common.close')}
        onClose={onClose}
      >
        {data.blockingOrganizations.map(({ id, name }) => (
          <Stack key={id} isRow gap="md">
            <IconTile icon="department" />
            <Stack isFlexible>
              <AppText variant="rowTitle">{name}</AppText>
            </Stack>
          </Stack>
        ))}
      </Dialog>
    );
  }

  return (
    <Dialog
      title={t('privacy.account.title')}
      message={t('privacy.account.message', { email: profile.email })}
      confirm={{
        label: t('privacy.account.confirm'),
        variant: 'danger',
        isLoading: isFetching || deletion.isRunning,
        onPress: () => deletion.run(profile.userId),
      }}
      failure={deletion.failure ?? error}
      onClose={onClose}
    />
  );
}
