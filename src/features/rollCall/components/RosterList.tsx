import { FlashList } from '@shopify/flash-list';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { getFailure } from '../../../shared/api/failures';
import type { RollCallState } from '../../../shared/api/generated/rollCallRules';
import type { Visit } from '../../../shared/api/types';
import ListCardRow from '../../../shared/components/ListCardRow';
import { useToast } from '../../../shared/components/ToastProvider';
import { useAnimatedRows } from '../../../shared/hooks/useAnimatedRows';
import { useBottomInset } from '../../../shared/hooks/useBottomInset';
import { useServices } from '../../../shared/platform/services';
import { playSuccessHaptic } from '../../../shared/utils/haptics';
import { useAppDispatch } from '../../../store/hooks';
import { useWorkspace } from '../../../store/workspace';
import { useRefreshControl } from '../../shell/hooks/useRefreshControl';
import { getVisitorName } from '../../visits/services/getVisitorName';
import { markVisitor } from '../services/rollCallThunks';
import { describeMark, describeVisitor } from '../services/roster';
import RosterAge from './RosterAge';
import RosterRow from './RosterRow';

interface RosterListProps {
  rollCall: RollCallState;
  visits: Visit[];
  /** Whether `visits` are the ones marked safe. */
  isSafe: boolean;
  emptyState: ReactElement;
}

/** A marked row leaves the list, so the second tap of a double tap would mark the next visitor. */
const DOUBLE_TAP_INTERVAL_MS = 400;

export default function RosterList({ rollCall, visits, isSafe, emptyState }: RosterListProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const workspace = useWorkspace();
  const { getDeviceTime } = useServices();
  const paddingBottom = useBottomInset();
  const refreshControl = useRefreshControl();
  const { ref, data } = useAnimatedRows(visits);
  const lastMarkTimeRef = useRef(-Infinity);

  async function toggleMark(visit: Visit): Promise<void> {
    if (Math.abs(getDeviceTime() - lastMarkTimeRef.current) < DOUBLE_TAP_INTERVAL_MS) return;
    lastMarkTimeRef.current = getDeviceTime();
    try {
      await dispatch(markVisitor(rollCall.id, visit.id, !isSafe));
      if (!isSafe) playSuccessHaptic();
      AccessibilityInfo.announceForAccessibility(
        t(isSafe ? 'rollCall.unmarked' : 'rollCall.marked', { name: getVisitorName(visit) }),
      );
    } catch (error) {
      showToast({ icon: 'error', tone: 'danger', title: t(`errors.${getFailure(error).code}`) });
    }
  }

  return (
    <FlashList
      ref={ref}
      data={data}
      keyExtractor={({ id }) => id}
      renderItem={({ item: visit, index }) => (
        <ListCardRow index={index} rowCount={data.length}>
          <RosterRow
            visit={visit}
            caption={
              describeMark(rollCall, visit, workspace) ??
              describeVisitor(rollCall, visit, workspace)
            }
            isSafe={isSafe}
            onToggleMark={() => toggleMark(visit)}
          />
        </ListCardRow>
      )}
      refreshControl={refreshControl}
      ListHeaderComponent={RosterAge}
      ListEmptyComponent={emptyState}
      // A new arrival can sort first, and must not be scrolled out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingBottom }}
    />
  );
}
