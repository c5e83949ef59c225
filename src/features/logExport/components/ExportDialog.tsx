import { useTranslation } from 'react-i18next';
import AppText from '../../../shared/components/AppText';
import Banner from '../../../shared/components/Banner';
import type { ButtonProps } from '../../../shared/components/Button';
import Dialog from '../../../shared/components/Dialog';
import IconTile from '../../../shared/components/IconTile';
import Skeleton from '../../../shared/components/Skeleton';
import Stack from '../../../shared/components/Stack';
import { useAnnouncement } from '../../../shared/hooks/useAnnouncement';
import { useWorkspace } from '../../../store/workspace';
import { formatTimezone } from '../../organizations/services/formatTimezone';
import { useExportDownload } from '../hooks/useExportDownload';
import { useGetExportSummaryQuery, type ExportFilter } from '../services/logExportApi';
import ProgressBar from './ProgressBar';

interface ExportDialogProps {
  filter: ExportFilter;
  onClose(): void;
}

/** The size is an estimate, so the bar stays short of the end until the download completes. */
const MAX_ESTIMATED_PERCENT = 99;

export default function ExportDialog({ filter, onClose }: ExportDialogProps) {
  const { t } = useTranslation();
  const { organization } = useWorkspace();
  const { data: summary, error, isFetching, refetch } = useGetExportSummaryQuery(filter);
  const { download, share, receivedByteCount, completedFile } = useExportDownload(filter);
  const percent = Math.min(
    MAX_ESTIMATED_PERCENT,
    Math.floor((100 * receivedByteCount) / (summary?.estimatedByteCount || 1)),
  );
  const downloadFailureText = download.failure ? t('logExport.failed') : undefined;
  useAnnouncement(downloadFailureText);

  function getConfirmAction(): ButtonProps {
    if (completedFile) {
      return {
        label: t('logExport.share'),
        icon: 'share',
        onPress: () => share.run(completedFile),
      };
    }
    if (!summary) {
      const label = t(error ? 'common.tryAgain' : 'logExport.action');
      return { label, isLoading: isFetching, onPress: refetch };
    }
    return {
      label: t('logExport.action'),
      isDisabled: summary.visitCount === 0,
      isLoading: download.isRunning,
      onPress: () => download.run(summary.fileName),
    };
  }

  return (
    <Dialog
      title={t(completedFile ? 'logExport.ready' : 'logExport.title')}
      message={
        summary?.visitCount === 0
          ? t('logExport.empty')
          : t('logExport.message', { timezone: formatTimezone(organization.timezone) })
      }
      confirm={getConfirmAction()}
      cancelLabel={completedFile ? t('common.close') : undefined}
      failure={error ?? share.failure}
      onClose={onClose}
    >
      {!summary && !error && (
        <Stack isRow gap="md">
          <Skeleton width={40} height={40} />
          <Stack isFlexible gap="sm">
            <Skeleton width="35%" height={14} />
            <Skeleton width="55%" height={12} />
          </Stack>
        </Stack>
      )}
      {summary && summary.visitCount > 0 && (
        <Stack isRow gap="md">
          <IconTile
            icon={completedFile ? 'check' : 'auditLog'}
            tone={completedFile ? 'success' : 'primary'}
          />
          <Stack isFlexible gap="xs">
            <AppText variant="rowTitle">
              {t('logExport.visitCount', { count: summary.visitCount })}
            </AppText>
            {download.isRunning && !completedFile ? (
              <ProgressBar label={t('logExport.progress')} percent={percent} />
            ) : (
              <AppText variant="caption" color="textSecondary">
                {t('logExport.format')}
              </AppText>
            )}
          </Stack>
        </Stack>
      )}
      {downloadFailureText && <Banner tone="danger" icon="error" message={downloadFailureText} />}
    </Dialog>
  );
}
