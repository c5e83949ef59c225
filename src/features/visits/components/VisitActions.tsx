import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { isDeskRole, isOpenStatus } from '../../../shared/api/generated/visitRules';
import Button from '../../../shared/components/Button';
import Stack from '../../../shared/components/Stack';
import { useIsRightToLeft } from '../../../shared/hooks/useIsRightToLeft';
import { spacing } from '../../../shared/theme/tokens';
import type { LocalVisit } from '../../../store/database/visitQueries';
import { useWorkspace } from '../../../store/workspace';
import DecisionButtons from '../../approvals/components/DecisionButtons';
import PrintBadgeButton from '../../badges/components/PrintBadgeButton';
import PassButton from '../../passes/components/PassButton';
import EraseVisitorButton from '../../privacy/components/EraseVisitorButton';
import type { ConfirmedAction } from '../hooks/useReportedTransition';
import { useVisitActions } from '../hooks/useVisitActions';
import TransitionDialog from './TransitionDialog';

interface VisitActionsProps {
  visit: LocalVisit;
  /** Only a visit that the device holds can be edited. */
  isOnDevice: boolean;
}

export default function VisitActions({ visit, isOnDevice }: VisitActionsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isRightToLeft = useIsRightToLeft();
  const { actor, isReadOnly } = useWorkspace();
  const { actions, canEdit } = useVisitActions(visit);
  const [pendingAction, setPendingAction] = useState<ConfirmedAction | null>(null);
  const isDesk = isDeskRole(actor.role);
  const isEditable = canEdit && isOnDevice;
  const isOpen = isOpenStatus(visit.status);
  const canRegisterAgain = !isOpen && !isReadOnly;
  // An expected visitor's photo is taken at check-in.
  const canRetakePhoto =
    isEditable && isDesk && visit.status !== 'expected' && (isOpen || visit.isPhotoRejected);
  // Decline and Approve fill a row, which leaves the next one for labelled buttons.
  const hasBothDecisions = actions.includes('approve');
  const editButtonProps = hasBothDecisions ? { style: styles.mainButton } : { isIconOnly: true };
  const visitId = visit.id;
  const hasButtons =
    isDesk || actions.length > 0 || canRegisterAgain || visit.status === 'expected';
  // An empty row would double the gap of its parent.
  if (!hasButtons) return null;

  return (
    <Stack isRow isWrapping gap="sm">
      {visit.status === 'pending_approval' && (
        <Stack style={hasBothDecisions ? styles.fullRow : styles.mainButton}>
          <DecisionButtons visit={visit} />
        </Stack>
      )}
      {actions.includes('check_in') && (
        <Button
          icon="checkIn"
          label={t('visits.actions.check_in')}
          onPress={() => navigation.navigate('CheckInVisitor', { visitId })}
          style={styles.mainButton}
        />
      )}
      {actions.includes('check_out') && (
        <Button
          // The Arabic label leaves no room for an icon.
          icon={isRightToLeft ? undefined : 'checkOut'}
          label={t('visits.actions.check_out')}
          onPress={() => setPendingAction('check_out')}
          style={styles.checkOutButton}
        />
      )}
      {canRegisterAgain && (
        <Button
          variant="secondary"
          icon="register"
          label={t('visits.actions.registerAgain')}
          onPress={() =>
            navigation.navigate(isDesk ? 'RegisterVisitor' : 'NewRequest', { previousVisit: visit })
          }
          style={styles.mainButton}
        />
      )}
      <PassButton visit={visit} />
      <PrintBadgeButton visit={visit} />
      {canRetakePhoto && (
        <Button
          variant="secondary"
          icon="camera"
          {...editButtonProps}
          label={t('visits.actions.retakePhoto')}
          onPress={() => navigation.navigate('RetakePhoto', { visitId })}
        />
      )}
      {isEditable && (
        <Button
          variant="secondary"
          icon="edit"
          {...editButtonProps}
          label={t('common.edit')}
          onPress={() => navigation.navigate('EditVisit', { visit })}
        />
      )}
      {actions.includes('cancel') && (
        <Button
          variant="danger"
          label={t('visits.actions.cancel')}
          onPress={() => setPendingAction('cancel')}
          style={styles.mainButton}
        />
      )}
      <EraseVisitorButton visit={visit} />
      {pendingAction && actions.includes(pendingAction) && (
        <TransitionDialog
          visit={visit}
          action={pendingAction}
          onClose={() => setPendingAction(null)}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  mainButton: { flexGrow: 1 },
  // Narrow enough to share a phone's row with three icon buttons.
  checkOutButton: { flexGrow: 1, paddingHorizontal: spacing.xs },
  fullRow: { width: '100%' },
});
