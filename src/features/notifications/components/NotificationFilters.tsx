import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import {
  NOTIFICATION_FILTERS,
  type NotificationFilter,
} from '../../../shared/api/generated/notificationRules';
import Chip from '../../../shared/components/Chip';
import { spacing } from '../../../shared/theme/tokens';

interface NotificationFiltersProps {
  selectedFilter: NotificationFilter;
  onSelect(filter: NotificationFilter): void;
}

export default function NotificationFilters({
  selectedFilter,
  onSelect,
}: NotificationFiltersProps) {
  const { t } = useTranslation();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t('notifications.filters.label')}
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {NOTIFICATION_FILTERS.map((filter) => (
        <Chip
          key={filter}
          label={t(`notifications.filters.${filter}`)}
          isSelected={filter === selectedFilter}
          onPress={() => onSelect(filter)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The negative margin lets the chips scroll to the edge of a phone's screen.
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
