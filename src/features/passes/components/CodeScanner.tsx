import { CameraView, type CameraType } from 'expo-camera';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import AppText from '../../../shared/components/AppText';
import Banner from '../../../shared/components/Banner';
import Button from '../../../shared/components/Button';
import Card from '../../../shared/components/Card';
import Stack from '../../../shared/components/Stack';
import { createStyles, useTheme } from '../../../shared/theme/ThemeContext';
import { radii, sizes, spacing } from '../../../shared/theme/tokens';
import CameraPermissionPrompt from '../../registration/components/CameraPermissionPrompt';
import { useCameraAccess } from '../../registration/hooks/useCameraAccess';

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
  const { permission, requestPermission, isCameraActive } = useCameraAccess();
  const [facing, setFacing] = useState<CameraType>('back');
  const [hasCameraFailed, setHasCameraFailed] = useState(false);

  if (permission && !permission.granted) {
    return (
      <Card>
        <CameraPermissionPrompt
          message={t('passes.scan.cameraDenied')}
          canAskAgain={permission.canAskAgain}
          onRequest={requestPermission}
        />
      </Card>
    );
  }

  return (
    <View style={styles.frame}>
      {isCameraActive && (
        <CameraView
          facing={facing}
          barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
          onBarcodeScanned={({ data }) => onScan(data)}
          onCameraReady={() => setHasCameraFailed(false)}
          onMountError={() => setHasCameraFailed(true)}
          style={StyleSheet.absoluteFill}
        />
      )}
      <View style={styles.viewfinder}>
        {isBusy && <ActivityIndicator size="large" color={colors.onHeader} />}
      </View>
      {hasCameraFailed && (
        <Banner tone="danger" icon="error" message={t('registration.camera.failed')} />
      )}
      <Stack isRow gap="sm" style={styles.controls}>
        <View style={styles.hint}>
          <AppText variant="bodyMedium" color="onHeader" isCentered aria-live="polite">
            {t(isBusy ? 'passes.scan.checking' : 'passes.scan.hint')}
          </AppText>
        </View>
        <Button
          variant="onCamera"
          icon="flipCamera"
          isIconOnly
          label={t('registration.camera.switch')}
          onPress={() => setFacing(facing === 'back' ? 'front' : 'back')}
          style={styles.button}
        />
      </Stack>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  frame: {
    flexGrow: 1,
    overflow: 'hidden',
    gap: spacing.lg,
    padding: spacing.lg,
    borderRadius: radii.sheet,
    backgroundColor: colors.headerEnd,
  },
  viewfinder: {
    width: VIEWFINDER_SIZE,
    height: VIEWFINDER_SIZE,
    margin: 'auto',
    justifyContent: 'center',
    borderWidth: 4,
    borderRadius: radii.sheet,
    borderColor: colors.onHeader,
    boxShadow: `0 0 0 1000px ${colors.scrim}`,
  },
  controls: { justifyContent: 'center' },
  hint: {
    flexShrink: 1,
    minHeight: sizes.control,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radii.sheet,
    backgroundColor: colors.cameraControl,
  },
  button: { borderRadius: radii.pill },
}));
