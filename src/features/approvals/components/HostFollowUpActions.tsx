import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { isDeskRole } from '../../../shared/api/generated/visitRules';
import type { Visit } from '../../../shared/api/types';
import AppText from '../../../shared/components/AppText';
import Banner from '../../../shared/components/Banner';
import Button from '../../../shared/components/Button';
import FailureBanner from '../../../shared/components/FailureBanner';
import Stack from '../../../shared/components/Stack';
import { useAnnouncement } from '../../../shared/hooks/useAnnouncement';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { joinParts } from '../../../shared/i18n/formatting';
import { createStyles } from '../../../shared/theme/ThemeContext';
import { radii, spacing } from '../../../shared/theme/tokens';
import { formatPhoneLabel } from '../../../shared/utils/textDirection';
import { useWorkspace } from '../../../store/workspace';
import { useSendReminderMutation } from '../services/approvalsApi';
import ReassignDialog from './ReassignDialog';

/** What the desk can do about a host who has not answered. Key it by `hostUserId`. */
export default function HostFollowUpActions({ visit }: { visit: Visit }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { actor, members, isReadOnly } = useWorkspace();
  const [sendReminder, reminder] = useSendReminderMutation();
  const [isReassigning, setIsReassigning] = useState(false);
  const host = members.find(({ userId }) => userId === visit.hostUserId);
  const call = useAsyncAction(() => Linking.openURL(`tel:${host?.phone}`));
  const remind = useAsyncAction(() => sendReminder(visit.id).unwrap());
  const name = host?.displayName;
  const confirmation = reminder.isSuccess ? t('approvals.reminded', { name }) : undefined;
  useAnnouncement(confirmation);
  const canFollowUp = visit.status === 'pending_approval' && isDeskRole(actor.role);
  if (!canFollowUp || !host || host.userId === actor.userId) return null;

  const buttonProps = { variant: 'raised', size: 'small', style: styles.button } as const;
  return (
    <Stack gap="sm" style={styles.panel}>
      <AppText variant="caption" color="textSecondary" selectable>
        {joinParts(
          t('approvals.waitingFor', { name }),
          host.phone ? formatPhoneLabel(host.phone) : t('approvals.noPhone'),
        )}
      </AppText>
      <Stack isRow isWrapping gap="sm">
        <Button
          {...buttonProps}
          label={t('approvals.call')}
          isDisabled={!host.phone}
          onPress={call.run}
        />
        <Button
          {...buttonProps}
          label={t('approvals.remind')}
          isDisabled={isReadOnly || remind.isRunning}
          onPress={remind.run}
        />
        <Button
          {...buttonProps}
          label={t('approvals.reassign')}
          isDisabled={isReadOnly}
          onPress={() => setIsReassigning(true)}
        />
      </Stack>
      {confirmation && <Banner tone="success" icon="remind" message={confirmation} />}
      {call.failure && <Banner tone="warning" icon="call" message={t('approvals.callFailed')} />}
      <FailureBanner failure={remind.failure} />
      {isReassigning && <ReassignDialog visit={visit} onClose={() => setIsReassigning(false)} />}
    </Stack>
  );
}

const useStyles = createStyles((colors) => ({
  panel: {
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.neutralContainer,
  },
  button: { flexGrow: 1 },
}));
