import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Card from '../../../shared/components/Card';
import EmptyState from '../../../shared/components/EmptyState';
import Stack from '../../../shared/components/Stack';
import { useLayout } from '../../../shared/hooks/useLayout';
import VisitDetail from './VisitDetail';

interface VisitSplitViewProps {
  /** Shown in the detail pane until a row is chosen. */
  defaultVisitId?: string;
  /** False for a list that draws its own cards. */
  hasListCard?: boolean;
  children(selection: { selectedVisitId?: string; openVisit(visitId: string): void }): ReactNode;
}

/** A list card. A chosen visit opens beside it when there is room, and as a screen otherwise. */
export default function VisitSplitView({
  defaultVisitId,
  hasListCard = true,
  children,
}: VisitSplitViewProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isExpanded } = useLayout();
  const [chosenVisitId, setChosenVisitId] = useState<string>();
  // Mutable, so that typing does not render the list.
  const [draftsByVisitId] = useState(() => new Map<string, string>());
  const selectedVisitId = isExpanded ? (chosenVisitId ?? defaultVisitId) : undefined;
  const openVisit = isExpanded
    ? setChosenVisitId
    : (visitId: string) => navigation.navigate('VisitDetail', { visitId });
  const list = children({ selectedVisitId, openVisit });

  return (
    <Stack isRow isFlexible gap="lg" style={styles.panes}>
      {hasListCard ? (
        <Card isFlush style={[styles.pane, styles.list]}>
          {list}
        </Card>
      ) : (
        <Stack style={styles.list}>{list}</Stack>
      )}
      {isExpanded && (
        <Card isFlush style={[styles.pane, styles.detail]} testID="visits.detailPane">
          {selectedVisitId ? (
            <VisitDetail
              key={selectedVisitId}
              visitId={selectedVisitId}
              initialDraft={draftsByVisitId.get(selectedVisitId)}
              onDraftChange={(draft) => {
                draftsByVisitId.set(selectedVisitId, draft);
                // A new first row must not replace the pane while the user types.
                setChosenVisitId(selectedVisitId);
              }}
            />
          ) : (
            <EmptyState
              icon="profile"
              tone="neutral"
              title={t('visits.noSelection.title')}
              message={t('visits.noSelection.message')}
            />
          )}
        </Card>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  panes: { alignItems: 'stretch' },
  pane: { borderBottomStartRadius: 0, borderBottomEndRadius: 0 },
  list: { flex: 3 },
  detail: { flex: 2 },
});
