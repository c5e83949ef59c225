import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useBottomInset } from '../hooks/useBottomInset';
import { spacing } from '../theme/tokens';

/** A full-width scrolling column of cards. Keyboard users can focus it to scroll. */
export default function PageScrollView({ children }: { children: ReactNode }) {
  const paddingBottom = useBottomInset();
  return (
    <ScrollView
      tabIndex={0}
      style={styles.scrollView}
      contentContainerStyle={[styles.content, { paddingBottom }]}
    >
      {children}
    </ScrollView>
  );
}

// The negative margin and the padding cancel out, and keep card shadows from being clipped.
const styles = StyleSheet.create({
  scrollView: { marginHorizontal: -spacing.sm },
  content: { flexGrow: 1, gap: spacing.lg, paddingHorizontal: spacing.sm, paddingTop: spacing.xxs },
});
