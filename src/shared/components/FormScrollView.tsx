import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useBottomInset } from '../hooks/useBottomInset';
import { sizes, spacing } from '../theme/tokens';
import Stack from './Stack';

/** Leaves room under the focused field for its error and the next control. */
const KEYBOARD_OFFSET = 96;

/** A scrolling column of at most `sizes.formWidth` that keeps the focused field above the keyboard. */
export default function FormScrollView({ children }: { children: ReactNode }) {
  const paddingBottom = useBottomInset();
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_OFFSET}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <Stack gap="lg" style={[styles.column, { paddingBottom }]}>
        {children}
      </Stack>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  column: {
    flexGrow: 1,
    width: '100%',
    maxWidth: sizes.formWidth,
    alignSelf: 'center',
    paddingTop: spacing.xxs,
  },
});
