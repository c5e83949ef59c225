import { useTranslation } from 'react-i18next';
import ListSection from '../../../shared/components/ListSection';
import Skeleton from '../../../shared/components/Skeleton';
import Stack from '../../../shared/components/Stack';
import { spacing } from '../../../shared/theme/tokens';

const ROW_COUNT = 3;

export default function PaymentHistorySkeleton() {
  const { t } = useTranslation();
  return (
    <Stack accessible role="progressbar" aria-label={t('common.loading')}>
      <ListSection title={t('subscription.payments.title')}>
        {Array.from({ length: ROW_COUNT }, (_, index) => (
          <Stack key={index} isRow style={{ padding: spacing.lg }}>
            <Stack isFlexible gap="sm">
              <Skeleton width={72} height={14} />
              <Skeleton width={104} height={12} />
            </Stack>
            <Skeleton width={64} height={24} />
          </Stack>
        ))}
      </ListSection>
    </Stack>
  );
}
