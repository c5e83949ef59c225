import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../../shared/components/AppText';
import Icon from '../../../shared/components/Icon';
import Stack from '../../../shared/components/Stack';
import { formatInstant } from '../../../shared/utils/time';
import { useWorkspace } from '../../../store/workspace';
import type { Suggestion } from '../services/buildSuggestions';

interface SuggestionStatusProps {
  suggestion: Suggestion;
  isSmall?: boolean;
}

/** The status of the visitor's current visit, or else their visit count. */
export default function SuggestionStatus({
  suggestion: { currentVisit, visitCount },
  isSmall,
}: SuggestionStatusProps) {
  const { t } = useTranslation();
  const { timezone } = useWorkspace().organization;

  function getLabel(): string {
    if (!currentVisit)
      return visitCount === 0
        ? t('returningVisitors.invited')
        : t('returningVisitors.visitCount', { count: visitCount });
    if (currentVisit.status === 'checked_in') return t('returningVisitors.onSite');
    if (currentVisit.status === 'pending_approval') return t('returningVisitors.waiting');
    if (currentVisit.expectedAt === null) return t('visits.status.expected');
    const time = formatInstant(currentVisit.expectedAt, timezone, 'time');
    return t('returningVisitors.expected', { time });
  }

  const color = currentVisit ? 'warning' : 'success';
  return (
    <Stack isRow gap="xs">
      <Icon name={currentVisit ? 'info' : 'clock'} color={color} size={isSmall ? 14 : 20} />
      <AppText variant={isSmall ? 'label' : 'bodyStrong'} color={color} style={styles.label}>
        {getLabel()}
      </AppText>
    </Stack>
  );
}

const styles = StyleSheet.create({ label: { flexShrink: 1 } });
