import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getFailure } from '../../../shared/api/failures';
import type { Visit } from '../../../shared/api/types';
import Chip from '../../../shared/components/Chip';
import Divider from '../../../shared/components/Divider';
import EmptyState from '../../../shared/components/EmptyState';
import Stack from '../../../shared/components/Stack';
import { useToast } from '../../../shared/components/ToastProvider';
import { useBottomInset } from '../../../shared/hooks/useBottomInset';
import { createStyles } from '../../../shared/theme/ThemeContext';
import { radii, sizes, spacing } from '../../../shared/theme/tokens';
import { playSuccessHaptic } from '../../../shared/utils/haptics';
import { useAppDispatch } from '../../../store/hooks';
import { useCurrentTime, useWorkspace } from '../../../store/workspace';
import type { RollCallWithVisits } from '../services/rollCallApi';
import { markVisitor } from '../services/rollCallThunks';
import { describeMark, describeVisitor, getRoster, type Roster } from '../services/roster';
import EndRollCallDialog from './EndRollCallDialog';
import RollCallHeader from './RollCallHeader';
import RosterAge from './RosterAge';
import RosterRow from './RosterRow';

const GROUPS = ['notFound', 'safe'] as const;

export default function ActiveRollCall({ active }: { active: RollCallWithVisits }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const workspace = useWorkspace();
  const now = useCurrentTime();
  const paddingBottom = useBottomInset();
  const [group, setGroup] = useState<keyof Roster>('notFound');
  const [isEnding, setIsEnding] = useState(false);
  const roster = getRoster(active);
  const visits = roster[group];

  async function submitMark(visit: Visit, isSafe: boolean) {
    try {
      await dispatch(markVisitor(active.rollCall.id, visit.id, isSafe));
      if (isSafe) playSuccessHaptic();
    } catch (error) {
      showToast({ icon: 'error', tone: 'danger', title: t(`errors.${getFailure(error).code}`) });
    }
  }

  function renderEmptyState() {
    if (group === 'safe') {
      return (
        <EmptyState
          icon="visitors"
          title={t('rollCall.noneSafe.title')}
          message={t('rollCall.noneSafe.message')}
        />
      );
    }
    return (
      <EmptyState
        icon="onSite"
        tone="success"
        title={t('rollCall.noneMissing.title')}
        message={t('rollCall.noneMissing.message')}
        action={{ label: t('rollCall.end.confirm'), onPress: () => setIsEnding(true) }}
      />
    );
  }

  return (
    <Stack isFlexible>
      <RollCallHeader
        startedAt={active.rollCall.startedAt}
        roster={roster}
        onEnd={() => setIsEnding(true)}
      />
      <Stack isFlexible gap="md" style={styles.body}>
        <RosterAge />
        <Stack isRow isWrapping gap="sm" role="radiogroup" aria-label={t('rollCall.title')}>
          {GROUPS.map((name) => (
            <Chip
              key={name}
              label={t(`rollCall.${name}Count`, { count: roster[name].length })}
              isSelected={name === group}
              onPress={() => setGroup(name)}
            />
          ))}
        </Stack>
        <FlashList
          key={group}
          data={visits}
          keyExtractor={({ id }) => id}
          renderItem={({ item, index }) => (
            <View
              style={[
                styles.row,
                index === 0 && styles.firstRow,
                index === visits.length - 1 && styles.lastRow,
              ]}
            >
              <RosterRow
                visit={item}
                caption={
                  describeMark(active, item, workspace) ?? describeVisitor(item, workspace, now)
                }
                isSafe={group === 'safe'}
                onMark={(isSafe) => submitMark(item, isSafe)}
              />
            </View>
          )}
          ItemSeparatorComponent={Divider}
          ListEmptyComponent={renderEmptyState()}
          // A new arrival can sort first, and must not be scrolled out of view.
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{ paddingBottom }}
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

const useStyles = createStyles((colors) => ({
  body: {
    width: '100%',
    maxWidth: sizes.formWidth + 2 * spacing.lg,
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
  },
  row: { backgroundColor: colors.surface },
  firstRow: { borderTopStartRadius: radii.card, borderTopEndRadius: radii.card },
  lastRow: { borderBottomStartRadius: radii.card, borderBottomEndRadius: radii.card },
}));
