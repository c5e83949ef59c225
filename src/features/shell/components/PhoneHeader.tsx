import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppText from '../../../shared/components/AppText';
import Button, { type ButtonProps } from '../../../shared/components/Button';
import HeaderGradient from '../../../shared/components/HeaderGradient';
import Stack from '../../../shared/components/Stack';
import { spacing } from '../../../shared/theme/tokens';
import OrganizationLink from './OrganizationLink';

export interface HeaderProps {
  title: string;
  subtitle?: string;
  actions: ButtonProps[];
  /** Set on a pushed screen. */
  onBack?(): void;
}

export default function PhoneHeader({
  title,
  subtitle,
  actions,
  onBack,
  children,
}: HeaderProps & { children: ReactNode }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  // With large text, a labelled action wraps under the title instead of squeezing it.
  const hasTextAction = actions.some(({ icon }) => icon === undefined);
  return (
    <HeaderGradient style={[styles.header, { paddingTop: insets.top + spacing.sm }]}>
      {!onBack && <OrganizationLink />}
      <Stack isRow isWrapping={hasTextAction} gap="xs">
        {onBack && (
          <Button
            variant="onHeader"
            size="small"
            icon="back"
            isIconOnly
            label={t('common.back')}
            onPress={onBack}
            style={styles.backButton}
          />
        )}
        <Stack isFlexible={!hasTextAction} style={styles.titles}>
          <AppText variant={onBack ? 'heading' : 'title'} color="onHeader" role="heading">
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
      {children}
    </HeaderGradient>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  titles: { flexGrow: 1, flexShrink: 1 },
  backButton: { marginStart: -spacing.md },
});
