import { useTranslation } from 'react-i18next';
import Skeleton from '../../../shared/components/Skeleton';
import Stack from '../../../shared/components/Stack';
import { sizes, spacing } from '../../../shared/theme/tokens';
import { DETAIL_PHOTO_SIZE } from './VisitDetailHeader';

const FIELD_ROW_COUNT = 3;

export default function VisitDetailSkeleton() {
  const { t } = useTranslation();
  const field = (
    <Stack isFlexible gap="sm">
      <Skeleton width="40%" height={12} />
      <Skeleton width="75%" height={14} />
    </Stack>
  );
  return (
    <Stack
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      gap="lg"
      style={{ padding: spacing.lg }}
    >
      <Stack isRow gap="md">
        <Skeleton width={DETAIL_PHOTO_SIZE} height={DETAIL_PHOTO_SIZE} />
        <Stack isFlexible gap="md">
          <Skeleton width="80%" height={20} />
          <Skeleton width="55%" height={14} />
        </Stack>
      </Stack>
      <Skeleton height={sizes.control} />
      {Array.from({ length: FIELD_ROW_COUNT }, (_, index) => (
        <Stack key={index} isRow>
          {field}
          {field}
        </Stack>
      ))}
    </Stack>
  );
}
