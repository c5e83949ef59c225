import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from '../../../shared/components/Button';
import { useLayout } from '../../../shared/hooks/useLayout';
import type { LocalVisit } from '../../../store/database/visitQueries';
import { useVisitActions } from '../../visits/hooks/useVisitActions';

interface DeskRowActionProps {
  visit: LocalVisit;
  isSelected: boolean;
  onCheckOut(): void;
}

// The two icons look alike, and a search lists both actions.
const ACTION_APPEARANCE = {
  check_in: { icon: 'checkIn', variant: 'success' },
  check_out: { icon: 'checkOut', variant: 'secondary' },
} as const;

/** The row's next step: check in or check out. */
export default function DeskRowAction({ visit, isSelected, onCheckOut }: DeskRowActionProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isCompact } = useLayout();
  const action = useVisitActions(visit).actions.find(
    (candidate) => candidate === 'check_in' || candidate === 'check_out',
  );
  if (!action) return null;

  const label = t(`visits.actions.${action}`);
  const { icon, variant } = ACTION_APPEARANCE[action];
  return (
    <Button
      variant={isSelected ? 'raised' : variant}
      size="small"
      label={label}
      accessibilityLabel={t('frontDesk.actionFor', { action: label, name: visit.name })}
      icon={isCompact ? icon : undefined}
      isIconOnly={isCompact}
      onPress={
        action === 'check_in'
          ? () => navigation.navigate('CheckInVisitor', { visitId: visit.id })
          : onCheckOut
      }
    />
  );
}
