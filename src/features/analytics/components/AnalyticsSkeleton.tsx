import { useTranslation } from 'react-i18next';
import Skeleton from '../../../shared/components/Skeleton';
import Stack from '../../../shared/components/Stack';

export default function AnalyticsSkeleton() {
  const { t } = useTranslation();
  return (
    <Stack gap="lg" accessible role="progressbar" aria-label={t('common.loading')}>
      <Skeleton height={76} />
      <Skeleton height={290} />
      <Skeleton height={260} />
    </Stack>
  );
}
