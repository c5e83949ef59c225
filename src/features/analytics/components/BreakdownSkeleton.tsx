import Skeleton from '../../../shared/components/Skeleton';
import Stack from '../../../shared/components/Stack';
import { sizes, spacing } from '../../../shared/theme/tokens';

const BAR_WIDTHS = ['100%', '75%', '50%', '30%'] as const;

/** The rows of DepartmentChart, or of TypeChart's legend. */
export default function BreakdownSkeleton() {
  return (
    <Stack>
      {BAR_WIDTHS.map((width) => (
        <Stack key={width} gap="sm" style={{ height: sizes.touchTarget }}>
          <Skeleton width="25%" height={spacing.md} />
          <Skeleton width={width} height={spacing.sm} />
        </Stack>
      ))}
    </Stack>
  );
}
