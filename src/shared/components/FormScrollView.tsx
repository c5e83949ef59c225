import { useCallback, useRef, type ComponentRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useBottomInset } from '../hooks/useBottomInset';
import { ScrollIntoViewContext } from '../hooks/useScrollIntoView';
import { sizes, spacing } from '../theme/tokens';

/** Leaves room under the focused field for its error and for ModalScreen's footer. */
const KEYBOARD_OFFSET = 128;

/** A scrolling column of at most `sizes.formWidth` that keeps the focused field above the keyboard. */
export default function FormScrollView({ children }: { children: ReactNode }) {
  const paddingBottom = useBottomInset();
  const scrollRef = useRef<ComponentRef<typeof KeyboardAwareScrollView>>(null);
  const columnRef = useRef<View>(null);
  const scrollIntoView = useCallback((view: View) => {
    if (!columnRef.current) return;
    view.measureLayout(columnRef.current, (_x, y) =>
      scrollRef.current?.scrollTo({ y: y - spacing.sm }),
    );
  }, []);

  return (
    <KeyboardAwareScrollView
      ref={scrollRef}
      bottomOffset={KEYBOARD_OFFSET}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <View ref={columnRef} style={[styles.column, { paddingBottom }]}>
        <ScrollIntoViewContext value={scrollIntoView}>{children}</ScrollIntoViewContext>
      </View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  column: {
    flexGrow: 1,
    gap: spacing.lg,
    width: '100%',
    maxWidth: sizes.formWidth,
    alignSelf: 'center',
    paddingTop: spacing.xxs,
  },
});
