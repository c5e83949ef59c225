import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../../shared/components/AppText';
import Button from '../../../shared/components/Button';
import Card from '../../../shared/components/Card';
import IconTile from '../../../shared/components/IconTile';
import Stack from '../../../shared/components/Stack';
import { useAnnouncement } from '../../../shared/hooks/useAnnouncement';
import type { Tone } from '../../../shared/theme/colors';
import type { IconName } from '../../../shared/theme/icons';
import { radii, sizes, spacing } from '../../../shared/theme/tokens';

interface ScanResultCardProps {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
  onScanAgain(): void;
  /** The visitor and the guard's next step. */
  children?: ReactNode;
}

export default function ScanResultCard({
  icon,
  tone,
  title,
  message,
  onScanAgain,
  children,
}: ScanResultCardProps) {
  const { t } = useTranslation();
  useAnnouncement(title);
  return (
    <Card gap="md" style={styles.card} testID="passes.scanResult">
      <Stack gap="sm" style={styles.outcome}>
        <IconTile icon={icon} tone={tone} size={64} />
        <AppText variant="heading" role="heading" isCentered>
          {title}
        </AppText>
        <AppText color="textSecondary" isCentered>
          {message}
        </AppText>
      </Stack>
      {children}
      <Button
        variant="secondary"
        icon="scan"
        label={t('passes.scan.again')}
        onPress={onScanAgain}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    width: '100%',
    maxWidth: sizes.dialogWidth,
    margin: 'auto',
    padding: spacing.xl,
    borderRadius: radii.sheet,
  },
  outcome: { alignItems: 'center', paddingVertical: spacing.sm },
});
