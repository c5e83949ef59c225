import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppText from '../../../shared/components/AppText';
import Button, { type ButtonProps } from '../../../shared/components/Button';
import FailureBanner from '../../../shared/components/FailureBanner';
import Stack from '../../../shared/components/Stack';
import { useLayout } from '../../../shared/hooks/useLayout';
import { createStyles } from '../../../shared/theme/ThemeContext';
import { sizes, spacing } from '../../../shared/theme/tokens';
import PageStatusBar from './PageStatusBar';

interface ModalScreenProps {
  title: string;
  /** In the header on a tablet, and above the keyboard on a phone. The main action comes last. */
  actions?: ButtonProps[];
  /** Why an action failed. */
  failure?: unknown;
  isNarrow?: boolean;
  children: ReactNode;
}

/** The frame of a form that covers the tabs and the sidebar. */
export default function ModalScreen({
  title,
  actions = [],
  failure,
  isNarrow,
  children,
}: ModalScreenProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { isCompact } = useLayout();
  const padding = isCompact ? spacing.lg : spacing.xxl;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={isCompact}
      keyboardVerticalOffset={-insets.bottom}
      style={styles.screen}
    >
      <PageStatusBar />
      <Stack
        isFlexible
        gap="md"
        style={[
          { paddingHorizontal: padding, paddingTop: insets.top + padding },
          isNarrow && styles.narrow,
        ]}
      >
        <Stack isRow isWrapping gap="md">
          <Button
            variant="neutral"
            size="small"
            icon="close"
            isIconOnly
            label={t('common.close')}
            onPress={navigation.goBack}
          />
          <AppText variant={isCompact ? 'heading' : 'title'} role="heading" style={styles.title}>
            {title}
          </AppText>
          {!isCompact && (
            <Stack isRow isWrapping gap="md" style={styles.actions}>
              {actions.map((action) => (
                <Button key={action.label} size="large" {...action} />
              ))}
            </Stack>
          )}
        </Stack>
        <FailureBanner failure={failure} />
        {children}
      </Stack>
      {isCompact && actions.length > 0 && (
        <Stack
          isRow
          gap="sm"
          style={[styles.footer, { paddingBottom: insets.bottom + spacing.md }]}
        >
          {actions.map((action) => (
            <Button
              key={action.label}
              {...action}
              icon={undefined}
              size="small"
              style={styles.footerButton}
            />
          ))}
        </Stack>
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  narrow: { width: '100%', maxWidth: sizes.formWidth + 2 * spacing.xxl, alignSelf: 'center' },
  title: { flex: 1, minWidth: '35%' },
  actions: { maxWidth: '100%', marginStart: 'auto' },
  footer: {
    alignItems: 'stretch',
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  footerButton: { flex: 1, minHeight: sizes.mainAction },
}));
