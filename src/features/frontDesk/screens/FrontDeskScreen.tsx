import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import AsyncContent from '../../../shared/components/AsyncContent';
import Button, { type ButtonProps } from '../../../shared/components/Button';
import Divider from '../../../shared/components/Divider';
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
import DeskEmptyState from '../components/DeskEmptyState';
import DeskRowAction from '../components/DeskRowAction';
import { useDeskSelection } from '../hooks/useDeskSelection';
import { useFrontDesk, type DeskView } from '../hooks/useFrontDesk';

export default function FrontDeskScreen({
  route,
}: StaticScreenProps<{ view: DeskView } | undefined>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isCompact } = useLayout();
  const {
    organization: { timezone },
    isReadOnly,
  } = useWorkspace();
  const now = useCurrentTime();
  const view = route.params?.view ?? 'checked_in';
  const { search, setSearch, selectView, checkedInVisitId, resetKey } = useDeskSelection();
  const { counts, query, loadNextPage, defaultVisitId } = useFrontDesk(view, search);
  // A search covers every visit on the device, so no counter is selected during it.
  const selectedView = search === '' ? view : null;
  // Above a phone's keyboard, the counters and buttons would leave room for one search result.
  const isHeaderCollapsed = useKeyboardState(({ isVisible }) => isVisible) && isCompact;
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
  const rollCallAction: ButtonProps = { ...rollCall.action, size: 'large' };
  const renderSearchField = (placeholder: string) => (
    <SearchField
      key={`search-${resetKey}`}
      placeholder={placeholder}
      initialText={search}
      onSearch={setSearch}
      isOnCard={!isCompact}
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
      actions={isCompact ? [rollCallAction] : [rollCallAction, scan, register]}
      headerContent={
        !isHeaderCollapsed && (
          <DeskCounters counts={counts} selectedView={selectedView} onSelect={selectView} />
        )
      }
    >
      {isCompact && !isHeaderCollapsed && (
        <Stack isRow gap="sm">
          <Button {...register} style={styles.register} />
          <Button {...scan} isIconOnly style={styles.scan} />
        </Stack>
      )}
      {isCompact && renderSearchField(t('frontDesk.searchShort'))}
      <VisitSplitView key={resetKey} defaultVisitId={checkedInVisitId ?? defaultVisitId}>
        {({ selectedVisitId, openVisit }) => (
          <>
            {!isCompact && (
              <>
                <View style={styles.search}>{renderSearchField(t('frontDesk.search'))}</View>
                <Divider />
              </>
            )}
            <AsyncContent query={query}>
              {(visits) => (
                <VisitList
                  visits={visits}
                  emptyState={
                    <DeskEmptyState view={selectedView} counts={counts} registerAction={register} />
                  }
                  onEndReached={loadNextPage}
                  renderRow={(visit) => (
                    <VisitRow
                      visit={visit}
                      hasStatus={search !== '' && visit.status !== 'checked_in'}
                      isSelected={visit.id === selectedVisitId}
                      onPress={() => openVisit(visit.id)}
                    >
                      {visit.status === 'pending_approval' && (
                        <WaitingRowActions
                          visit={visit}
                          isSelected={visit.id === selectedVisitId}
                        />
                      )}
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
  scan: { alignSelf: 'stretch' },
  search: { padding: spacing.md, paddingHorizontal: spacing.lg },
});
