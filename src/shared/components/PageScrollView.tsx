import { ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { useBottomInset } from '../hooks/useBottomInset';
import { spacing } from '../theme/tokens';

/** A full-width scrolling column of cards. Keyboard users can focus it to scroll. */
export default function PageScrollView(
  scrollViewProps: Pick<ScrollViewProps, 'children' | 'refreshControl'>,
) {
  const paddingBottom = useBottomInset();
  return (
    <View style={styles.frame}>
      <ScrollView
        {...scrollViewProps}
        tabIndex={0}
        contentContainerStyle={[styles.content, { paddingBottom }]}
      />
    </View>
  );
}

// The negative margin and the padding cancel out, and keep card shadows from being clipped.
const styles = StyleSheet.create({
  frame: { flex: 1, marginHorizontal: -spacing.sm },
  content: { flexGrow: 1, gap: spacing.lg, paddingHorizontal: spacing.sm, paddingTop: spacing.xxs },
});
