import type { ReactNode } from 'react';
import IconTile from '../../../shared/components/IconTile';
import ListRow from '../../../shared/components/ListRow';
import { formatMoment, joinParts } from '../../../shared/i18n/formatting';
import type { Tone } from '../../../shared/theme/colors';
import { useCurrentTime, useWorkspace } from '../../../store/workspace';
import type { ChangeDescription } from '../services/describeChange';

interface ChangeRowProps {
  change: ChangeDescription;
  tone?: Tone;
  trailing?: ReactNode;
}

export default function ChangeRow({ change, tone, trailing }: ChangeRowProps) {
  const { timezone } = useWorkspace().organization;
  const now = useCurrentTime();
  return (
    <ListRow
      title={change.visitorName || change.label}
      subtitle={joinParts(
        change.visitorName && change.label,
        formatMoment(change.timestamp, timezone, now),
      )}
      leading={<IconTile icon={change.icon} tone={tone} />}
      trailing={trailing}
    />
  );
}
