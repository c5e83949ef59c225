import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Schemas } from '../../../shared/api/types';
import Avatar from '../../../shared/components/Avatar';
import Button from '../../../shared/components/Button';
import FailureBanner from '../../../shared/components/FailureBanner';
import ListRow from '../../../shared/components/ListRow';
import Stack from '../../../shared/components/Stack';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { spacing } from '../../../shared/theme/tokens';
import { useAppDispatch } from '../../../store/hooks';
import { answerInvitation } from '../services/organizationThunks';

export default function InvitationCard({
  membership,
}: {
  membership: Schemas['ProfileMembership'];
}) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const answer = useAsyncAction((choice: 'accept' | 'decline') =>
    dispatch(answerInvitation(membership, choice)),
  );
  return (
    <Stack>
      <ListRow
        title={membership.orgName}
        subtitle={t('organizations.invitedAs', { role: t(`common.roles.${membership.role}`) })}
        leading={<Avatar name={membership.orgName} size={40} />}
      />
      <Stack gap="sm" style={styles.footer}>
        <FailureBanner failure={answer.failure} />
        <Stack isRow gap="sm">
          <Button
            variant="neutral"
            size="small"
            label={t('organizations.decline')}
            isDisabled={answer.isRunning}
            onPress={() => answer.run('decline')}
            style={styles.button}
          />
          <Button
            size="small"
            label={t('organizations.accept')}
            isDisabled={answer.isRunning}
            onPress={() => answer.run('accept')}
            style={styles.button}
          />
        </Stack>
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  button: { flex: 1 },
});
