import { useTranslation } from 'react-i18next';
import { useToast } from '../../../shared/components/ToastProvider';
import { useServices } from '../../../shared/platform/services';
import type { LocalVisit } from '../../../store/database/visitQueries';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { useWorkspace } from '../../../store/workspace';
import { loadBadgePhoto, waitForBadge } from '../services/badgeThunks';
import { renderBadgePage } from '../services/renderBadgePage';

/** Neither function rejects: a failure shows as a toast, and never undoes a check-in. */
export function useBadgePrinting() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const workspace = useWorkspace();
  const { printing } = useServices();
  const { labelSize, isPrintAtCheckInEnabled } = useAppSelector(({ preferences }) => preferences);

  async function openPrintDialog(visit: LocalVisit, photoBase64: string | null): Promise<void> {
    const photo = photoBase64 ?? (await dispatch(loadBadgePhoto(visit)));
    await printing.printPage(await renderBadgePage(visit, photo, workspace, labelSize));
  }

  function reportFailure(): void {
    showToast({
      tone: 'danger',
      icon: 'print',
      title: t('badges.failed.title'),
      message: t('badges.failed.message'),
    });
  }

  return {
    printBadge: (visit: LocalVisit) => openPrintDialog(visit, null).catch(reportFailure),
    /** Does nothing unless this device prints at check-in. */
    printBadgeAtCheckIn(visitId: string, photoBase64: string | null): void {
      if (!isPrintAtCheckInEnabled) return;
      dispatch(waitForBadge(visitId))
        .then((visit) => openPrintDialog(visit, photoBase64))
        .catch(reportFailure);
    },
  };
}
