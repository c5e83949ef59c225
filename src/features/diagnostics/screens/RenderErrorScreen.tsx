import { useTranslation } from 'react-i18next';
import AppText from '../../../shared/components/AppText';
import Button from '../../../shared/components/Button';
import Stack from '../../../shared/components/Stack';
import WelcomeLayout from '../../shell/components/WelcomeLayout';

interface RenderErrorScreenProps {
  isRepeated: boolean;
  onRetry(): void;
}

export default function RenderErrorScreen({ isRepeated, onRetry }: RenderErrorScreenProps) {
  const { t } = useTranslation();
  return (
    <WelcomeLayout
      title={t('diagnostics.title')}
      message={t(isRepeated ? 'diagnostics.repeatedMessage' : 'diagnostics.message')}
    >
      <Stack gap="lg">
        <Button icon="retry" label={t('diagnostics.restart')} onPress={onRetry} />
        <AppText variant="caption" color="textSecondary">
          {t('diagnostics.reportNote')}
        </AppText>
      </Stack>
    </WelcomeLayout>
  );
}
