import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayout } from '../hooks/useLayout';
import { createStyles } from '../theme/ThemeContext';
import { radii, shadows, sizes, spacing } from '../theme/tokens';
import AppText from './AppText';
import Button, { type ButtonProps } from './Button';
import FailureBanner from './FailureBanner';
import Stack from './Stack';

export interface DialogProps {
  title: string;
  message?: string;
  confirm?: ButtonProps;
  cancelLabel?: string;
  /** Why `confirm` failed. */
  failure?: unknown;
  onClose(): void;
  children?: ReactNode;
}

export default function DialogCard({
  title,
  message,
  confirm,
  cancelLabel,
  failure,
  onClose,
  children,
  isHidden,
}: DialogProps & { isHidden?: boolean }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isCompact } = useLayout();
  return (
    <View
      style={[
        styles.dialog,
        isCompact ? [styles.sheet, { paddingBottom: insets.bottom + spacing.xl }] : styles.card,
        isHidden && styles.hidden,
      ]}
    >
      <Stack gap="sm">
        <AppText variant="heading" role="heading">
          {title}
        </AppText>
        {message && <AppText color="textSecondary">{message}</AppText>}
      </Stack>
      {children}
      <FailureBanner failure={failure} />
      <Stack isRow isWrapping gap="sm">
        <Button
          variant="neutral"
          label={cancelLabel ?? t('common.cancel')}
          onPress={onClose}
          style={styles.button}
        />
        {confirm && <Button {...confirm} style={styles.button} />}
      </Stack>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  dialog: {
    width: '100%',
    gap: spacing.lg,
    backgroundColor: colors.surface,
    boxShadow: shadows.overlay,
  },
  card: { maxWidth: sizes.dialogWidth, padding: spacing.xxl, borderRadius: radii.sheet },
  sheet: {
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.xxl,
    borderTopStartRadius: radii.sheet,
    borderTopEndRadius: radii.sheet,
  },
  hidden: { display: 'none' },
  button: { flexGrow: 1, minWidth: '40%' },
}));
