import { useTranslation } from 'react-i18next';
import { getVisitAt } from '../../../shared/api/generated/visitRules';
import type { Schemas } from '../../../shared/api/types';
import Icon from '../../../shared/components/Icon';
import ListRow from '../../../shared/components/ListRow';
import Tag from '../../../shared/components/Tag';
import Touchable from '../../../shared/components/Touchable';
import { formatDayAndTime, joinParts } from '../../../shared/i18n/formatting';
import { formatPhone } from '../../../shared/utils/phone';
import { useCurrentTime, useWorkspace } from '../../../store/workspace';

interface CandidateRowProps {
  candidate: Schemas['ErasureCandidates']['candidates'][number];
  isSelected: boolean;
  onToggle(): void;
}

export default function CandidateRow({
  candidate: { visit, isSameName, isSamePhone },
  isSelected,
  onToggle,
}: CandidateRowProps) {
  const { t } = useTranslation();
  const { organization, namesById } = useWorkspace();
  const now = useCurrentTime();
  const differenceKey = isSameName ? 'privacy.erasure.otherPhone' : 'privacy.erasure.otherName';
  return (
    <Touchable role="checkbox" aria-checked={isSelected} onPress={onToggle}>
      <ListRow
        leading={
          <Icon
            name="onSite"
            size={28}
            isFilled={isSelected}
            color={isSelected ? 'primary' : 'inputBorder'}
          />
        }
        title={formatDayAndTime(getVisitAt(visit), organization.timezone, now)}
        subtitle={joinParts(
          visit.name,
          !isSamePhone && formatPhone(visit.phone),
          visit.company,
          namesById[visit.hostUserId ?? visit.departmentId],
          t(`visits.status.${visit.status}`),
        )}
        trailing={!(isSameName && isSamePhone) && <Tag tone="warning" label={t(differenceKey)} />}
      />
    </Touchable>
  );
}
