import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useBottomInset } from '../../../shared/hooks/useBottomInset';
import { spacing } from '../../../shared/theme/tokens';

/** The tablet's side column. Its order reverses while the keyboard would cover its last child. */
export default function CameraColumn({ children }: { children: ReactNode }) {
  const paddingBottom = useBottomInset();
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      style={styles.column}
      contentContainerStyle={[
        styles.content,
        isKeyboardVisible && styles.reversed,
        { paddingBottom },
      ]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  column: { flexGrow: 0, width: '35%' },
  content: { flexGrow: 1, gap: spacing.lg, paddingTop: spacing.xxs },
  reversed: { flexDirection: 'column-reverse', justifyContent: 'flex-end' },
});
