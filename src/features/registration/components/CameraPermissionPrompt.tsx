import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import EmptyState from '../../../shared/components/EmptyState';

interface CameraPermissionPromptProps {
  message: string;
  canAskAgain: boolean;
  onRequest(): void;
}

export default function CameraPermissionPrompt({
  message,
  canAskAgain,
  onRequest,
}: CameraPermissionPromptProps) {
  const { t } = useTranslation();
  const action = canAskAgain
    ? { label: t('registration.camera.allow'), onPress: onRequest }
    : { label: t('registration.camera.openSettings'), onPress: () => void Linking.openSettings() };
  return (
    <EmptyState
      icon="camera"
      tone="warning"
      title={t('registration.camera.deniedTitle')}
      message={message}
      action={{ ...action, variant: 'secondary' }}
    />
  );
}
