import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getVisitAt } from '../../../shared/api/generated/visitRules';
import type { Schemas } from '../../../shared/api/types';
import Icon from '../../../shared/components/Icon';
import ListRow from '../../../shared/components/ListRow';
import Tag from '../../../shared/components/Tag';
import Touchable from '../../../shared/components/Touchable';
import { formatDayAndTime, joinParts } from '../../../shared/i18n/formatting';
import { createStyles } from '../../../shared/theme/ThemeContext';
import { radii, spacing } from '../../../shared/theme/tokens';
import { formatPhoneLabel } from '../../../shared/utils/textDirection';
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
  const styles = useStyles();
  const now = useCurrentTime();
  const differenceKey = isSameName ? 'privacy.erasure.otherPhone' : 'privacy.erasure.otherName';
  return (
    <Touchable role="checkbox" aria-checked={isSelected} onPress={onToggle}>
      <ListRow
        leading={
          <View style={[styles.box, isSelected && styles.checkedBox]}>
            {isSelected && <Icon name="check" color="onPrimary" size={18} />}
          </View>
        }
        title={formatDayAndTime(getVisitAt(visit), organization.timezone, now)}
        subtitle={joinParts(
          !isSameName && visit.name,
          !isSamePhone && formatPhoneLabel(visit.phone),
          visit.company,
          namesById[visit.hostUserId ?? visit.departmentId],
          t(`visits.status.${visit.status}`),
        )}
        tag={!(isSameName && isSamePhone) && <Tag tone="warning" label={t(differenceKey)} />}
      />
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  box: {
    width: spacing.xxl,
    height: spacing.xxl,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tag,
    borderWidth: 2,
    borderColor: colors.inputBorder,
  },
  checkedBox: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
