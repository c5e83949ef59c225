import { useTranslation } from 'react-i18next';
import { getVisitAt } from '../../../shared/api/generated/visitRules';
import AppText from '../../../shared/components/AppText';
import Button, { type ButtonProps } from '../../../shared/components/Button';
import Card from '../../../shared/components/Card';
import Icon from '../../../shared/components/Icon';
import Stack from '../../../shared/components/Stack';
import { formatDay, formatMoment, joinParts } from '../../../shared/i18n/formatting';
import { createStyles } from '../../../shared/theme/ThemeContext';
import { radii, spacing } from '../../../shared/theme/tokens';
import { formatPhoneLabel } from '../../../shared/utils/textDirection';
import { useCurrentTime, useWorkspace } from '../../../store/workspace';
import VisitorPhoto from '../../visits/components/VisitorPhoto';
import type { Suggestion } from '../services/buildSuggestions';

interface SuggestionCardProps {
  suggestion: Suggestion;
  /** Null once the suggestion has filled the form. */
  action: (Pick<ButtonProps, 'label' | 'onPress'> & { shortLabel: string }) | null;
  /** One row instead of a card. */
  isDense: boolean;
}

export default function SuggestionCard({ suggestion, action, isDense }: SuggestionCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { namesById, organization } = useWorkspace();
  const now = useCurrentTime();
  const { lastVisit, currentVisit, visitCount } = suggestion;
  const { name, phone, company, checkedInAt, purposeId, departmentId } = currentVisit ?? lastVisit;

  function getSummary(): string {
    if (currentVisit?.status === 'checked_in') return t('returningVisitors.onSite');
    if (currentVisit?.status === 'pending_approval') return t('returningVisitors.waiting');
    if (currentVisit) {
      const time = formatMoment(getVisitAt(currentVisit), organization.timezone, now);
      return t('returningVisitors.expected', { time });
    }
    return visitCount === 0
      ? t('returningVisitors.invited')
      : t('returningVisitors.visitCount', { count: visitCount });
  }

  const tone = currentVisit ? 'warning' : 'success';
  const summary = (
    <Stack isRow gap="xs">
      <Icon name={currentVisit ? 'info' : 'clock'} color={tone} size={isDense ? 14 : 20} />
      <AppText variant={isDense ? 'label' : 'bodyStrong'} color={tone} style={styles.summary}>
        {getSummary()}
      </AppText>
    </Stack>
  );
  const photo = <VisitorPhoto visit={{ ...suggestion, name }} size={isDense ? 48 : 64} />;
  const title = (
    <AppText variant="rowTitle" numberOfLines={2}>
      {name}
    </AppText>
  );
  const button = action && (
    <Button
      variant={isDense ? 'primary' : 'secondary'}
      size={isDense ? 'small' : 'medium'}
      label={isDense ? action.shortLabel : action.label}
      accessibilityLabel={`${action.label}: ${name}`}
      onPress={action.onPress}
    />
  );
  const renderCaption = (text: string) => (
    <AppText variant="caption" color="textSecondary" numberOfLines={1}>
      {text}
    </AppText>
  );
  const identity = renderCaption(joinParts(formatPhoneLabel(phone), company));

  if (isDense) {
    return (
      <Stack isRow gap="sm" style={styles.denseCard} testID="returningVisitors.card">
        {photo}
        <Stack isFlexible>
          {title}
          {identity}
          {summary}
        </Stack>
        {button ?? <Icon name="onSite" color="success" size={24} />}
      </Stack>
    );
  }
  return (
    <Card gap="md" testID="returningVisitors.card">
      {summary}
      <Stack isRow gap="md">
        {photo}
        <Stack isFlexible>
          {title}
          {identity}
          {renderCaption(
            joinParts(
              !currentVisit && checkedInAt && formatDay(checkedInAt, organization.timezone, now),
              namesById[purposeId],
              namesById[departmentId],
            ),
          )}
        </Stack>
      </Stack>
      {button}
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  summary: { flexShrink: 1 },
  denseCard: {
    padding: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceMuted,
  },
}));
