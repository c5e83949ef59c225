import Card from '../../../shared/components/Card';
import ListCardSkeleton from '../../../shared/components/ListCardSkeleton';
import Skeleton from '../../../shared/components/Skeleton';
import Stack from '../../../shared/components/Stack';
import { spacing } from '../../../shared/theme/tokens';

const ROW_COUNT = 3;

export default function CandidateListSkeleton() {
  return (
    <Stack gap="md">
      <ListCardSkeleton rowCount={1} />
      <Skeleton width="90%" height={12} />
      <Skeleton width="60%" height={12} />
      <Card gap="xxl">
        {Array.from({ length: ROW_COUNT }, (_, index) => (
          <Stack key={index} isRow gap="md">
            <Skeleton width={spacing.xxl} height={spacing.xxl} />
            <Stack isFlexible gap="sm">
              <Skeleton width="35%" height={14} />
              <Skeleton width="70%" height={12} />
            </Stack>
          </Stack>
        ))}
      </Card>
    </Stack>
  );
}
