import type { Visit } from '../../../shared/api/types';
import Tag from '../../../shared/components/Tag';
import { isolateLeftToRight } from '../../../shared/utils/textDirection';

/** `#27`, a provisional `T1-4`, or `T1-4 → #27` once it is renumbered. */
export default function BadgeTag({
  visit: { badgeNo, provisionalBadge },
}: {
  visit: Pick<Visit, 'badgeNo' | 'provisionalBadge'>;
}) {
  if (badgeNo === null) return provisionalBadge && <Tag tone="warning" label={provisionalBadge} />;
  const label = provisionalBadge ? `${provisionalBadge} → #${badgeNo}` : `#${badgeNo}`;
  return <Tag label={isolateLeftToRight(label)} />;
}
