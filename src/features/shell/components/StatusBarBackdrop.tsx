import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles } from '../../../shared/theme/ThemeContext';

/** Extends the sidebar's color under the status bar, whose one style must suit its whole width. */
export default function StatusBarBackdrop() {
  const styles = useStyles();
  return <View style={[styles.backdrop, { height: useSafeAreaInsets().top }]} />;
}

const useStyles = createStyles((colors) => ({
  backdrop: { position: 'absolute', top: 0, start: 0, end: 0, backgroundColor: colors.headerEnd },
}));
