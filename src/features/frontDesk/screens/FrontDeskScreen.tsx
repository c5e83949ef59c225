import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AsyncContent from '../../../shared/components/AsyncContent';
import Button, { type ButtonProps } from '../../../shared/components/Button';
import Divider from '../../../shared/components/Divider';
import EmptyState from '../../../shared/components/EmptyState';
import SearchField from '../../../shared/components/SearchField';
import Stack from '../../../shared/components/Stack';
import { useLayout } from '../../../shared/hooks/useLayout';
import { joinParts } from '../../../shared/i18n/formatting';
import { spacing } from '../../../shared/theme/tokens';
import { formatInstant } from '../../../shared/utils/time';
import type { LocalVisit } from '../../../store/database/visitQueries';
import { useCurrentTime, useWorkspace } from '../../../store/workspace';
import WaitingRowActions from '../../approvals/components/WaitingRowActions';
import { useRollCallAction } from '../../rollCall/hooks/useRollCallAction';
import Screen from '../../shell/components/Screen';
import TransitionDialog from '../../visits/components/TransitionDialog';
import VisitList from '../../visits/components/VisitList';
import VisitRow from '../../visits/components/VisitRow';
import VisitSplitView from '../../visits/components/VisitSplitView';
import DeskCounters from '../components/DeskCounters';
import DeskRowAction from '../components/DeskRowAction';
import { useFrontDesk } from '../hooks/useFrontDesk';

export default function FrontDeskScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isCompact } = useLayout();
  const {
    organization: { timezone },
    isReadOnly,
  } = useWorkspace();
  const now = useCurrentTime();
  const { view, setView, search, setSearch, counts, query, loadNextPage, defaultVisitId } =
    useFrontDesk();
  const rollCall = useRollCallAction();
  const [leavingVisit, setLeavingVisit] = useState<LocalVisit | null>(null);

  const register: ButtonProps = {
    label: t('registration.title'),
    icon: 'register',
    size: 'large',
    isDisabled: isReadOnly,
    onPress: () => navigation.navigate('RegisterVisitor'),
  };
  const scan: ButtonProps = {
    label: t('passes.scan.title'),
    icon: 'scan',
    variant: 'secondary',
    size: 'large',
    onPress: () => navigation.navigate('ScanPass'),
  };
  const rollCallActions: ButtonProps[] = rollCall.action
    ? [{ ...rollCall.action, size: 'large' }]
    : [];
  const isDayEmpty = !search && Object.values(counts).every((count) => count === 0);
  const emptyName = search ? 'search' : view;
  const emptyState = isDayEmpty ? (
    <EmptyState
      icon="checkIn"
      title={t('frontDesk.empty.day.title')}
      message={t('frontDesk.empty.day.message')}
      action={isCompact ? undefined : { ...register, size: 'medium' }}
    />
  ) : (
    <EmptyState
      icon={search ? 'search' : 'visitors'}
      tone="neutral"
      title={t(`frontDesk.empty.${emptyName}.title`)}
      message={t(`frontDesk.empty.${emptyName}.message`)}
    />
  );

  return (
    <Screen
      title={t('frontDesk.title')}
      subtitle={
        isCompact
          ? undefined
          : joinParts(
              formatInstant(now, timezone, 'longDate'),
              formatInstant(now, timezone, 'time'),
            )
      }
      actions={isCompact ? rollCallActions : [...rollCallActions, scan, register]}
      headerContent={<DeskCounters counts={counts} selectedView={view} onSelect={setView} />}
    >
      {isCompact && (
        <Stack isRow gap="sm">
          <Button {...register} style={styles.register} />
          <Button {...scan} isIconOnly />
        </Stack>
      )}
      {isCompact && <SearchField placeholder={t('frontDesk.searchShort')} onSearch={setSearch} />}
      <VisitSplitView defaultVisitId={defaultVisitId}>
        {({ selectedVisitId, openVisit }) => (
          <>
            {!isCompact && (
              <>
                <View style={styles.search}>
                  <SearchField placeholder={t('frontDesk.search')} onSearch={setSearch} isOnCard />
                </View>
                <Divider />
              </>
            )}
            <AsyncContent query={query}>
              {(visits) => (
                <VisitList
                  visits={visits}
                  emptyState={emptyState}
                  onEndReached={loadNextPage}
                  renderRow={(visit) => (
                    <VisitRow
                      visit={visit}
                      hasStatus={search !== '' && visit.status !== 'checked_in'}
                      isSelected={visit.id === selectedVisitId}
                      onPress={() => openVisit(visit.id)}
                    >
                      {visit.status === 'pending_approval' && <WaitingRowActions visit={visit} />}
                      <DeskRowAction
                        visit={visit}
                        isSelected={visit.id === selectedVisitId}
                        onCheckOut={() => setLeavingVisit(visit)}
                      />
                    </VisitRow>
                  )}
                />
              )}
            </AsyncContent>
          </>
        )}
      </VisitSplitView>
      {leavingVisit && (
        <TransitionDialog
          visit={leavingVisit}
          action="check_out"
          onClose={() => setLeavingVisit(null)}
        />
      )}
      {rollCall.dialog}
    </Screen>
  );
}

const styles = StyleSheet.create({
  register: { flex: 1 },
  search: { padding: spacing.md, paddingHorizontal: spacing.lg },
});
