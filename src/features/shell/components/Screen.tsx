import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ButtonProps } from '../../../shared/components/Button';
import Stack from '../../../shared/components/Stack';
import { useLayout } from '../../../shared/hooks/useLayout';
import { sizes, spacing } from '../../../shared/theme/tokens';
import PageStatusBar from './PageStatusBar';
import PhoneHeader from './PhoneHeader';
import StatusBanners from './StatusBanners';
import StatusBarBackdrop from './StatusBarBackdrop';
import TabletHeader from './TabletHeader';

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
  const navigation = useNavigation();
  const { isCompact } = useLayout();
  const isPushed = navigation.getState()?.type === 'stack';
  const headerProps = {
    title,
    subtitle,
    actions,
    onBack: isPushed ? navigation.goBack : undefined,
  };

  // `children` keep one position in the tree, so that their state survives a rotation.
  return (
    <Stack isFlexible>
      {isCompact && <PhoneHeader {...headerProps}>{headerContent}</PhoneHeader>}
      {!isCompact && (isPushed ? <PageStatusBar /> : <StatusBarBackdrop />)}
      <Stack
        isFlexible
        style={isCompact ? styles.phoneBody : [styles.tabletBody, isNarrow && styles.narrowBody]}
      >
        {!isCompact && <TabletHeader {...headerProps} />}
        <StatusBanners />
        {!isCompact && headerContent}
        {children}
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  phoneBody: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
  tabletBody: { gap: spacing.lg, paddingHorizontal: spacing.xxl },
  narrowBody: { width: '100%', maxWidth: sizes.formWidth + 2 * spacing.xxl, alignSelf: 'center' },
});
