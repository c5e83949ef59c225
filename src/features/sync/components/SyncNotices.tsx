import { useTranslation } from 'react-i18next';
import { useToast } from '../../../shared/components/ToastProvider';
import { useActionListener } from '../../../store/hooks';
import { noticeReceived } from '../../../store/sync/syncSlice';
import { useWorkspace } from '../../../store/workspace';

/** Longer than usual, because the notice arrives when nobody is waiting for it. */
const NOTICE_DURATION_MS = 12_000;

/** Tells the desk how its check-in was merged with another member's change. */
export default function SyncNotices() {
  const { t } = useTranslation();
  const showToast = useToast();
  const { namesById } = useWorkspace();

  useActionListener(noticeReceived, ({ notice, actorId = '', visitorName }) => {
    const isOverride = notice === 'ADMISSION_OVERRODE_STATUS';
    showToast({
      tone: isOverride ? 'warning' : 'primary',
      icon: isOverride ? 'warning' : 'info',
      title: t(`sync.notices.${notice}.title`, { visitor: visitorName }),
      message: t(`sync.notices.${notice}.message`, {
        name: namesById[actorId] ?? t('sync.notices.otherMember'),
      }),
      durationMs: NOTICE_DURATION_MS,
    });
  });
  return null;
}
