import { useTranslation } from 'react-i18next';
import { spacing } from '../theme/tokens';
import Skeleton from './Skeleton';
import Stack from './Stack';

export default function ListSkeleton({ rowCount = 5 }: { rowCount?: number }) {
  const { t } = useTranslation();
  return (
    <Stack
      gap="xl"
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={{ padding: spacing.lg }}
    >
      {Array.from({ length: rowCount }, (_, index) => (
        <Stack key={index} isRow gap="md">
          <Skeleton width={48} height={48} />
          <Stack isFlexible gap="sm">
            <Skeleton width="45%" height={14} />
            <Skeleton width="70%" height={12} />
          </Stack>
        </Stack>
      ))}
    </Stack>
  );
}
