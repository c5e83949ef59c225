import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Schemas } from '../../../shared/api/types';
import Avatar from '../../../shared/components/Avatar';
import Button from '../../../shared/components/Button';
import Dialog from '../../../shared/components/Dialog';
import FailureBanner from '../../../shared/components/FailureBanner';
import ListRow from '../../../shared/components/ListRow';
import Stack from '../../../shared/components/Stack';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { spacing } from '../../../shared/theme/tokens';
import { useAppDispatch } from '../../../store/hooks';
import { answerInvitation } from '../services/organizationThunks';

interface InvitationCardProps {
  membership: Schemas['ProfileMembership'];
}

export default function InvitationCard({ membership }: InvitationCardProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isDeclining, setIsDeclining] = useState(false);
  const accept = useAsyncAction(() => dispatch(answerInvitation(membership, 'accept')));
  const decline = useAsyncAction(() => dispatch(answerInvitation(membership, 'decline')));
  const { orgName: name, role } = membership;

  return (
    <Stack>
      <ListRow
        title={name}
        subtitle={t('organizations.invitedAs', { role: t(`common.roles.${role}`) })}
        leading={<Avatar name={name} size={40} />}
      />
      <Stack gap="sm" style={styles.footer}>
        <FailureBanner failure={accept.failure} />
        <Stack isRow isWrapping gap="sm">
          <Button
            variant="neutral"
            size="small"
            label={t('organizations.decline')}
            accessibilityLabel={t('organizations.declineLabel', { name })}
            isDisabled={accept.isRunning}
            onPress={() => setIsDeclining(true)}
            style={styles.button}
          />
          <Button
            size="small"
            label={t('organizations.accept')}
            accessibilityLabel={t('organizations.acceptLabel', { name })}
            isLoading={accept.isRunning}
            onPress={accept.run}
            style={styles.button}
          />
        </Stack>
      </Stack>
      {isDeclining && (
        <Dialog
          title={t('organizations.declineTitle')}
          message={t('organizations.declineMessage', { name })}
          confirm={{
            label: t('organizations.decline'),
            variant: 'danger',
            isLoading: decline.isRunning,
            onPress: decline.run,
          }}
          failure={decline.failure}
          onClose={() => setIsDeclining(false)}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  button: { flexGrow: 1, minWidth: '40%' },
});
