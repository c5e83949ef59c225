import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import AppText from '../../../shared/components/AppText';
import { createStyles, useTheme } from '../../../shared/theme/ThemeContext';
import { radii, sizes, spacing } from '../../../shared/theme/tokens';
import CameraFrame from '../../registration/components/CameraFrame';

interface CodeScannerProps {
  isBusy: boolean;
  /** Called repeatedly while a code is in view. */
  onScan(text: string): void;
}

const VIEWFINDER_SIZE = 240;

export default function CodeScanner({ isBusy, onScan }: CodeScannerProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <CameraFrame
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={({ data }) => onScan(data)}
      deniedMessage={t('passes.scan.cameraDenied')}
      style={styles.frame}
      promptStyle={styles.prompt}
      renderControl={() => (
        <View style={styles.hint}>
          <AppText variant="bodyMedium" color="onHeader" isCentered>
            {t(isBusy ? 'passes.scan.checking' : 'passes.scan.hint')}
          </AppText>
        </View>
      )}
    >
      <View aria-hidden style={styles.viewfinder}>
        {isBusy && <ActivityIndicator size="large" color={colors.onHeader} />}
      </View>
    </CameraFrame>
  );
}

const useStyles = createStyles((colors) => ({
  frame: { flexGrow: 1 },
  prompt: { width: '100%', maxWidth: sizes.dialogWidth, margin: 'auto' },
  viewfinder: {
    width: VIEWFINDER_SIZE,
    height: VIEWFINDER_SIZE,
    margin: 'auto',
    justifyContent: 'center',
    borderWidth: 4,
    borderRadius: radii.sheet,
    borderColor: colors.onHeader,
    // Dims the preview outside the viewfinder.
    boxShadow: `0 0 0 1000px ${colors.scrim}`,
  },
  hint: {
    flexShrink: 1,
    minHeight: sizes.mainAction,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: sizes.mainAction / 2,
    backgroundColor: colors.cameraControl,
  },
}));
