import type { ReactNode } from 'react';
import { View } from 'react-native';
import AppText from '../../shared/components/AppText';
import Stack from '../../shared/components/Stack';
import Touchable from '../../shared/components/Touchable';
import { useLayout } from '../../shared/hooks/useLayout';
import { createStyles } from '../../shared/theme/ThemeContext';
import { MAX_SIDEBAR_FONT_SCALE, radii, sizes, spacing } from '../../shared/theme/tokens';

interface SidebarItemProps {
  label: string;
  caption?: string;
  accessibilityLabel?: string;
  leading: ReactNode;
  trailing?: ReactNode;
  /** Stays visible in the icon rail. */
  badge?: ReactNode;
  isSelected?: boolean;
  isRaised?: boolean;
  onPress(): void;
}

export default function SidebarItem({
  label,
  caption,
  accessibilityLabel = label,
  leading,
  trailing,
  badge,
  isSelected,
  isRaised,
  onPress,
}: SidebarItemProps) {
  const styles = useStyles();
  const { isExpanded } = useLayout();
  const isEmphasized = isSelected || caption !== undefined;
  return (
    <Touchable
      aria-label={accessibilityLabel}
      accessibilityState={{ selected: isSelected }}
      onPress={onPress}
      style={[
        styles.item,
        !isExpanded && styles.railItem,
        isRaised && styles.raised,
        isSelected && styles.selected,
      ]}
    >
      {leading}
      {isExpanded && (
        <Stack isFlexible>
          <AppText
            variant={isEmphasized ? 'bodyStrong' : 'bodyMedium'}
            color={isEmphasized ? 'onHeader' : 'onHeaderSecondary'}
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_SIDEBAR_FONT_SCALE}
          >
            {label}
          </AppText>
          {caption && (
            <AppText
              variant="caption"
              color="onHeaderSecondary"
              maxFontSizeMultiplier={MAX_SIDEBAR_FONT_SCALE}
            >
              {caption}
            </AppText>
          )}
        </Stack>
      )}
      {isExpanded && trailing}
      {badge && <View style={!isExpanded && styles.railBadge}>{badge}</View>}
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  item: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm + spacing.xxs,
    padding: spacing.sm + spacing.xxs,
    borderRadius: radii.control,
  },
  railItem: { minHeight: sizes.control, justifyContent: 'center', paddingHorizontal: 0 },
  raised: { backgroundColor: colors.headerTile },
  selected: { backgroundColor: colors.headerTileSelected },
  railBadge: { position: 'absolute', top: 0, end: 0 },
}));
