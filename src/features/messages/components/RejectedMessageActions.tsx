import { useTranslation } from 'react-i18next';
import AppText from '../../../shared/components/AppText';
import Button from '../../../shared/components/Button';
import FailureBanner from '../../../shared/components/FailureBanner';
import Stack from '../../../shared/components/Stack';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import type { QueuedMutation } from '../../../store/database/mutationTable';
import { useAppDispatch } from '../../../store/hooks';
import { discardMutation, retryMutation } from '../../sync/services/queueThunks';

export default function RejectedMessageActions({ queued }: { queued: QueuedMutation }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const resolve = useAsyncAction((createThunk: typeof discardMutation) =>
    dispatch(createThunk(queued.position)),
  );
  return (
    <Stack>
      <AppText variant="caption" color="danger" role="alert">
        {t(`errors.${queued.rejection?.code ?? 'INTERNAL_ERROR'}`)}
      </AppText>
      <Stack isRow isWrapping gap="sm" style={{ justifyContent: 'flex-end' }}>
        <Button
          variant="text"
          size="small"
          label={t('messages.discard')}
          onPress={() => resolve.run(discardMutation)}
        />
        <Button
          variant="text"
          size="small"
          label={t('common.tryAgain')}
          onPress={() => resolve.run(retryMutation)}
        />
      </Stack>
      <FailureBanner failure={resolve.failure} />
    </Stack>
  );
}
