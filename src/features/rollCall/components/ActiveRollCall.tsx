import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Chip from '../../../shared/components/Chip';
import EmptyState from '../../../shared/components/EmptyState';
import Stack from '../../../shared/components/Stack';
import { sizes, spacing } from '../../../shared/theme/tokens';
import type { RollCallWithVisits } from '../services/rollCallApi';
import { getRoster, type Roster } from '../services/roster';
import EndRollCallDialog from './EndRollCallDialog';
import RollCallHeader from './RollCallHeader';
import RosterList from './RosterList';

const GROUPS = ['notFound', 'safe'] as const;

export default function ActiveRollCall({ active }: { active: RollCallWithVisits }) {
  const { t } = useTranslation();
  const [selectedGroup, setSelectedGroup] = useState<keyof Roster>('notFound');
  const [isEnding, setIsEnding] = useState(false);
  const roster = getRoster(active);

  const emptyStates = {
    notFound: (
      <EmptyState
        icon="onSite"
        tone="success"
        title={t('rollCall.noneMissing.title')}
        message={t('rollCall.noneMissing.message')}
        action={{ label: t('rollCall.end.confirm'), onPress: () => setIsEnding(true) }}
      />
    ),
    safe: (
      <EmptyState
        icon="visitors"
        title={t('rollCall.noneSafe.title')}
        message={t('rollCall.noneSafe.message')}
      />
    ),
  };

  return (
    <Stack isFlexible>
      <RollCallHeader
        startedAt={active.rollCall.startedAt}
        roster={roster}
        onEnd={() => setIsEnding(true)}
      />
      <Stack isFlexible gap="md" style={styles.body}>
        <Stack isRow isWrapping gap="sm" role="radiogroup" aria-label={t('rollCall.title')}>
          {GROUPS.map((group) => (
            <Chip
              key={group}
              label={t(`rollCall.${group}Count`, { count: roster[group].length })}
              isSelected={group === selectedGroup}
              onPress={() => setSelectedGroup(group)}
            />
          ))}
        </Stack>
        <RosterList
          key={selectedGroup}
          rollCall={active.rollCall}
          visits={roster[selectedGroup]}
          isSafe={selectedGroup === 'safe'}
          emptyState={emptyStates[selectedGroup]}
        />
      </Stack>
      {isEnding && (
        <EndRollCallDialog
          active={active}
          notFoundCount={roster.notFound.length}
          onClose={() => setIsEnding(false)}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  body: {
    width: '100%',
    maxWidth: sizes.formWidth + 2 * spacing.lg,
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
  },
});
