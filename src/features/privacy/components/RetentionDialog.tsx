import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Banner from '../../../shared/components/Banner';
import ChoiceField from '../../../shared/components/ChoiceField';
import Dialog from '../../../shared/components/Dialog';
import { useAnnouncement } from '../../../shared/hooks/useAnnouncement';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { useWorkspace } from '../../../store/workspace';
import { useUpdateSettingsMutation } from '../../settings/services/settingsApi';
import { formatRetentionPeriod } from '../services/formatRetentionPeriod';
import { useGetRetentionPreviewQuery } from '../services/privacyApi';

const DEFAULT_RETENTION_DAYS = 365;
const RETENTION_DAY_OPTIONS = [7, 30, 90, 180, DEFAULT_RETENTION_DAYS, 730, 1825];

/** Saving is possible only once the number of affected visits is on screen. */
export default function RetentionDialog({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const { organization } = useWorkspace();
  const [retentionDays, setRetentionDays] = useState(
    organization.retentionDays ?? DEFAULT_RETENTION_DAYS,
  );
  const {
    currentData: preview,
    error,
    isFetching,
    refetch,
  } = useGetRetentionPreviewQuery(retentionDays);
  const [updateSettings] = useUpdateSettingsMutation();
  const save = useAsyncAction(async () => {
    await updateSettings({ retentionDays }).unwrap();
    onClose();
  });
  const affectedText = preview && t('privacy.retention.affected', { count: preview.visitCount });
  useAnnouncement(affectedText);

  const retryAction = { label: t('common.tryAgain'), isLoading: isFetching, onPress: refetch };
  const saveAction = {
    label: t(organization.retentionDays ? 'common.save' : 'privacy.retention.turnOn'),
    isDisabled: !preview,
    isLoading: save.isRunning,
    onPress: save.run,
  };

  return (
    <Dialog
      title={t('privacy.retention.title')}
      message={t('privacy.retention.message')}
      confirm={error ? retryAction : saveAction}
      failure={save.failure ?? error}
      onClose={onClose}
    >
      <ChoiceField
        label={t('privacy.retention.period')}
        options={RETENTION_DAY_OPTIONS.map((count) => ({
          value: String(count),
          label: formatRetentionPeriod(count),
        }))}
        value={String(retentionDays)}
        onChange={(value) => setRetentionDays(Number(value))}
      />
      {!error && (
        <Banner
          tone={preview?.visitCount ? 'warning' : 'neutral'}
          icon={preview?.visitCount ? 'warning' : 'info'}
          message={affectedText ?? t('privacy.retention.counting')}
        />
      )}
    </Dialog>
  );
}
