import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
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
  return (
    <View style={[styles.dialog, isHidden && styles.hidden]}>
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
    maxWidth: sizes.dialogWidth,
    gap: spacing.lg,
    padding: spacing.xxl,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.overlay,
  },
  hidden: { display: 'none' },
  button: { flexGrow: 1, minWidth: '40%' },
}));
