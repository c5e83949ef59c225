import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { createStyles } from '../theme/ThemeContext';
import { radii, shadows, sizes, spacing } from '../theme/tokens';
import AppText from './AppText';
import Button, { type ButtonProps } from './Button';
import FailureBanner from './FailureBanner';
import Stack from './Stack';

interface DialogProps {
  title: string;
  message?: string;
  confirm?: ButtonProps;
  cancelLabel?: string;
  /** Why `confirm` failed. */
  failure?: unknown;
  onClose(): void;
  children?: ReactNode;
}

/** Visible while it is mounted. Render it inside its screen, so that iOS presents it over a modal. */
export default function Dialog({
  title,
  message,
  confirm,
  cancelLabel,
  failure,
  onClose,
  children,
}: DialogProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType={isMotionReduced ? 'none' : 'fade'}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <View style={styles.dialog}>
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
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStyles((colors) => ({
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.lg },
  dialog: {
    width: '100%',
    maxWidth: sizes.dialogWidth,
    gap: spacing.lg,
    padding: spacing.xxl,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.overlay,
  },
  button: { flexGrow: 1, minWidth: '40%' },
}));
