import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppText from '../../../shared/components/AppText';
import Button, { type ButtonProps } from '../../../shared/components/Button';
import HeaderGradient from '../../../shared/components/HeaderGradient';
import Stack from '../../../shared/components/Stack';
import { useLayout } from '../../../shared/hooks/useLayout';
import { sizes, spacing } from '../../../shared/theme/tokens';
import OrganizationLink from './OrganizationLink';
import PageStatusBar from './PageStatusBar';
import StatusBanners from './StatusBanners';
import StatusBarBackdrop from './StatusBarBackdrop';

interface ScreenProps {
  title: string;
  subtitle?: string;
  /** On a phone each shows as its icon, or else its label, on the header. */
  actions?: ButtonProps[];
  /** Inside the gradient on a phone; under the banners on a tablet. */
  headerContent?: ReactNode;
  /** Limits the screen to `sizes.formWidth`, for forms and settings. */
  isNarrow?: boolean;
  children: ReactNode;
}

/** The frame of every tab and pushed screen. `children` scroll by themselves. */
export default function Screen({
  title,
  subtitle,
  actions = [],
  headerContent,
  isNarrow,
  children,
}: ScreenProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { isCompact } = useLayout();
  const isPushed = navigation.getState()?.type === 'stack';
  const backButton = isPushed && (
    <Button
      variant={isCompact ? 'onHeader' : 'neutral'}
      size="small"
      icon="back"
      isIconOnly
      label={t('common.back')}
      onPress={navigation.goBack}
      style={isCompact && styles.compactBackButton}
    />
  );

  if (isCompact) {
    return (
      <Stack isFlexible>
        <HeaderGradient style={[styles.compactHeader, { paddingTop: insets.top + spacing.sm }]}>
          {!isPushed && <OrganizationLink />}
          <Stack isRow gap="xs">
            {backButton}
            <Stack isFlexible>
              <AppText variant={isPushed ? 'heading' : 'title'} color="onHeader" role="heading">
                {title}
              </AppText>
              {subtitle && (
                <AppText variant="caption" color="onHeaderSecondary">
                  {subtitle}
                </AppText>
              )}
            </Stack>
            {actions.map((action) => (
              <Button
                key={action.label}
                {...action}
                variant="onHeader"
                size="small"
                isIconOnly={action.icon !== undefined}
              />
            ))}
          </Stack>
          {headerContent}
        </HeaderGradient>
        <Stack isFlexible gap="md" style={styles.compactBody}>
          <StatusBanners />
          {children}
        </Stack>
      </Stack>
    );
  }

  return (
    <>
      {isPushed ? <PageStatusBar /> : <StatusBarBackdrop />}
      <Stack
        isFlexible
        gap="lg"
        style={[
          styles.page,
          isNarrow && styles.narrowPage,
          { paddingTop: insets.top + spacing.xxl },
        ]}
      >
        <Stack isRow isWrapping gap="md">
          {backButton}
          <Stack style={styles.titles}>
            <AppText variant="title" role="heading">
              {title}
            </AppText>
            {subtitle && <AppText color="textSecondary">{subtitle}</AppText>}
          </Stack>
          <Stack isRow isWrapping gap="md" style={styles.actions}>
            {actions.map((action) => (
              <Button key={action.label} {...action} />
            ))}
          </Stack>
        </Stack>
        <StatusBanners />
        {headerContent}
        {children}
      </Stack>
    </>
  );
}

const styles = StyleSheet.create({
  compactHeader: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  compactBackButton: { marginStart: -spacing.md },
  compactBody: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
  page: { paddingHorizontal: spacing.xxl },
  // Actions that do not fit beside the title wrap under it.
  titles: { flex: 1, minWidth: '25%' },
  actions: { maxWidth: '100%' },
  narrowPage: { width: '100%', maxWidth: sizes.formWidth + 2 * spacing.xxl, alignSelf: 'center' },
});
