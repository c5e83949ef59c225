import { createContext, useContext, useLayoutEffect, useState } from 'react';
import { Modal, Platform, ScrollView, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayout } from '../hooks/useLayout';
import { createStyles } from '../theme/ThemeContext';
import { spacing } from '../theme/tokens';
import DialogCard, { type DialogProps } from './DialogCard';

const NestedDialogContext = createContext<((dialog: DialogProps | null) => void) | null>(null);

function DialogModal(dialog: DialogProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isCompact } = useLayout();
  const [nestedDialog, setNestedDialog] = useState<DialogProps | null>(null);
  const { title, onClose } = nestedDialog ?? dialog;
  // iOS can drop a presentation or a dismissal that starts during another's animation, and
  // several screens close right after their dialog.
  const isAnimated = !useReducedMotion() && Platform.OS !== 'ios';
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType={isAnimated ? 'fade' : 'none'}
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          bounces={false}
          contentContainerStyle={[
            { paddingTop: insets.top + spacing.lg },
            isCompact
              ? styles.bottomAligned
              : [styles.centered, { paddingBottom: insets.bottom + spacing.lg }],
          ]}
        >
          <NestedDialogContext value={setNestedDialog}>
            <DialogCard {...dialog} isHidden={nestedDialog !== null} />
          </NestedDialogContext>
          {nestedDialog && <DialogCard {...nestedDialog} />}
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

/**
 * A sheet at the bottom of a phone, and a centered card on a tablet.
 * Visible while it is mounted. Render it inside its screen, so that iOS presents it over a modal.
 * Inside another Dialog it takes over that one's Modal: when nested Modals unmount together, iOS
 * dismisses only the inner one, and the outer one blocks every touch.
 */
export default function Dialog(dialog: DialogProps) {
  const setNestedDialog = useContext(NestedDialogContext);
  useLayoutEffect(() => {
    setNestedDialog?.(dialog);
    return () => setNestedDialog?.(null);
  }, [setNestedDialog, dialog]);
  return setNestedDialog ? null : <DialogModal {...dialog} />;
}

const useStyles = createStyles((colors) => ({
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
  bottomAligned: { flexGrow: 1, justifyContent: 'flex-end' },
  centered: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
  },
}));
