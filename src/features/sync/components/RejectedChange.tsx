import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../../shared/components/AppText';
import Button from '../../../shared/components/Button';
import FailureBanner from '../../../shared/components/FailureBanner';
import Stack from '../../../shared/components/Stack';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { useLayout } from '../../../shared/hooks/useLayout';
import { sizes, spacing } from '../../../shared/theme/tokens';
import type { ChangeDescription } from '../services/describeChange';
import ChangeRow from './ChangeRow';
import DiscardButton from './DiscardButton';

interface RejectedChangeProps {
  change: ChangeDescription;
  reason: string;
  discardMessage: string;
  fixAction?: { label: string; onPress(): void };
  onRetry(): Promise<void>;
  onDiscard(): Promise<void>;
}

export default function RejectedChange({
  change,
  reason,
  discardMessage,
  fixAction,
  onRetry,
  onDiscard,
}: RejectedChangeProps) {
  const { t } = useTranslation();
  const retry = useAsyncAction(onRetry);
  const buttonStyle = useLayout().isCompact ? styles.compactButton : styles.button;
  const getLabel = (action: string) =>
    t('sync.actions.label', { action, name: change.visitorName || change.label });
  return (
    <Stack testID="sync.rejectedChange">
      <ChangeRow change={change} tone="danger" />
      <Stack gap="md" style={styles.details}>
        <AppText color="danger">{reason}</AppText>
        <FailureBanner failure={retry.failure} />
        <Stack isRow isWrapping gap="sm">
          {fixAction && (
            <Button
              {...fixAction}
              size="small"
              accessibilityLabel={getLabel(fixAction.label)}
              style={buttonStyle}
            />
          )}
          <Button
            variant="secondary"
            size="small"
            label={t('sync.actions.retry')}
            accessibilityLabel={getLabel(t('sync.actions.retry'))}
            isLoading={retry.isRunning}
            onPress={retry.run}
            style={buttonStyle}
          />
          <DiscardButton
            title={t('sync.discard.title')}
            message={discardMessage}
            accessibilityLabel={getLabel(t('sync.actions.discard'))}
            onDiscard={onDiscard}
            style={buttonStyle}
          />
        </Stack>
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  details: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  button: { minWidth: 2 * sizes.mainAction },
  compactButton: { flexGrow: 1 },
});
