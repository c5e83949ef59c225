import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import AppText from '../../../shared/components/AppText';
import Button from '../../../shared/components/Button';
import Card from '../../../shared/components/Card';
import IconTile from '../../../shared/components/IconTile';
import Stack from '../../../shared/components/Stack';

interface CameraPermissionPromptProps {
  message: string;
  /** False once the system no longer shows its own prompt, which leaves only Settings. */
  canAskAgain: boolean;
  onRequest(): void;
}

export default function CameraPermissionPrompt({
  message,
  canAskAgain,
  onRequest,
}: CameraPermissionPromptProps) {
  const { t } = useTranslation();
  return (
    <Card gap="md">
      <Stack isRow gap="md">
        <IconTile icon="camera" tone="warning" />
        <Stack isFlexible>
          <AppText variant="rowTitle" role="heading">
            {t('registration.camera.deniedTitle')}
          </AppText>
        </Stack>
      </Stack>
      <AppText color="textSecondary">{message}</AppText>
      <Button
        variant="secondary"
        label={t(canAskAgain ? 'registration.camera.allow' : 'registration.camera.openSettings')}
        onPress={canAskAgain ? onRequest : () => Linking.openSettings()}
      />
    </Card>
  );
}
