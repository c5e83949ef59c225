import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../theme/tokens';
import AppText from './AppText';
import Icon from './Icon';
import Stack from './Stack';
import Touchable from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** Beside the text, or under it when both do not fit. */
  tag?: ReactNode;
  /** Replaces the chevron. It may hold controls only when the row has no `onPress`. */
  trailing?: ReactNode;
  /** For a row whose `trailing` control already carries the text as its label. */
  isTextDecorative?: boolean;
  onPress?(): void;
}

export default function ListRow({
  title,
  subtitle,
  leading,
  tag,
  trailing,
  isTextDecorative,
  onPress,
}: ListRowProps) {
  const content = (
    <>
      {leading}
      <Stack isRow isWrapping isFlexible gap="xs">
        <Stack aria-hidden={isTextDecorative} style={styles.text}>
          <AppText variant="rowTitle">{title}</AppText>
          {subtitle && (
            <AppText variant="caption" color="textSecondary">
              {subtitle}
            </AppText>
          )}
        </Stack>
        {tag}
      </Stack>
      {trailing ?? (onPress && <Icon name="forward" />)}
    </>
  );
  return onPress ? (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.mainAction,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { flexGrow: 1, flexShrink: 1 },
});
