import { useTranslation } from 'react-i18next';
import { isDeskRole } from '../../../shared/api/generated/visitRules';
import Button from '../../../shared/components/Button';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import type { LocalVisit } from '../../../store/database/visitQueries';
import { useWorkspace } from '../../../store/workspace';
import { useBadgePrinting } from '../hooks/useBadgePrinting';
import { hasBadge } from '../services/badgeThunks';

export default function PrintBadgeButton({ visit }: { visit: LocalVisit }) {
  const { t } = useTranslation();
  const { actor } = useWorkspace();
  const print = useAsyncAction(useBadgePrinting().printBadge);
  if (!isDeskRole(actor.role) || visit.status !== 'checked_in') return null;
  return (
    <Button
      variant="secondary"
      icon="print"
      isIconOnly
      label={t('badges.print')}
      isLoading={print.isRunning || !hasBadge(visit)}
      onPress={() => print.run(visit)}
    />
  );
}
