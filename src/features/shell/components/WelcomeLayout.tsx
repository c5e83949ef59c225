import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import logo from '../../../../assets/splash-icon.png';
import AppText from '../../../shared/components/AppText';
import HeaderGradient from '../../../shared/components/HeaderGradient';
import Stack from '../../../shared/components/Stack';
import { useLayout } from '../../../shared/hooks/useLayout';
import { useSideInsets } from '../../../shared/hooks/useSideInsets';
import { createStyles } from '../../../shared/theme/ThemeContext';
import { radii, sizes, spacing } from '../../../shared/theme/tokens';

interface WelcomeLayoutProps {
  title: string;
  message?: ReactNode;
  children: ReactNode;
}

/** Keeps the button under the focused field above the keyboard. */
const KEYBOARD_OFFSET = 140;

/** The frame of the screens before an organization is open: the brand above a sheet. */
export default function WelcomeLayout({ title, message, children }: WelcomeLayoutProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sideInsets = useSideInsets();
  const { isCompact } = useLayout();
  return (
    <HeaderGradient style={[styles.screen, sideInsets]}>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_OFFSET}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, !isCompact && styles.centered]}
      >
        <Stack style={isCompact ? styles.content : styles.column}>
          <Stack
            gap="xs"
            style={[styles.brand, isCompact && { paddingTop: insets.top + sizes.mainAction }]}
          >
            <Image source={logo} accessibilityLabel="" style={styles.logo} />
            <AppText variant="counter" color="onHeader">
              {t('common.appName')}
            </AppText>
            <AppText color="onHeaderSecondary">{t('common.tagline')}</AppText>
          </Stack>
          <Stack
            gap="xl"
            style={[
              styles.sheet,
              isCompact && [styles.bottomSheet, { paddingBottom: insets.bottom + spacing.xxl }],
            ]}
          >
            <Stack gap="sm">
              <AppText variant="heading" role="heading">
                {title}
              </AppText>
              {message && <AppText color="textSecondary">{message}</AppText>}
            </Stack>
            {children}
          </Stack>
        </Stack>
      </KeyboardAwareScrollView>
    </HeaderGradient>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1 },
  content: { flexGrow: 1 },
  centered: { alignItems: 'center', justifyContent: 'center', padding: spacing.xxxl },
  column: { width: 460 },
  brand: { padding: spacing.xxl, paddingBottom: spacing.xxxl },
  logo: { width: 64, height: 64, marginBottom: spacing.md },
  sheet: { padding: spacing.xxl, borderRadius: radii.sheet, backgroundColor: colors.surface },
  bottomSheet: { flexGrow: 1, borderBottomStartRadius: 0, borderBottomEndRadius: 0 },
}));
