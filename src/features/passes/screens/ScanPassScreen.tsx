import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Button from '../../../shared/components/Button';
import Card from '../../../shared/components/Card';
import EmptyState from '../../../shared/components/EmptyState';
import FormScrollView from '../../../shared/components/FormScrollView';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { sizes } from '../../../shared/theme/tokens';
import { playSelectionHaptic } from '../../../shared/utils/haptics';
import { useAppDispatch } from '../../../store/hooks';
import { useCurrentTime, useWorkspace } from '../../../store/workspace';
import ModalScreen from '../../shell/components/ModalScreen';
import CodeScanner from '../components/CodeScanner';
import ScannedVisit from '../components/ScannedVisit';
import { isExpectedToday } from '../services/getScanOutcome';
import { resolveScan, type ScanResult } from '../services/resolveScan';

/** Today's pass goes straight to check-in. Any other code is explained here. */
export default function ScanPassScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { organization, isReadOnly } = useWorkspace();
  const now = useCurrentTime();
  const [result, setResult] = useState<ScanResult | null>(null);
  const scan = useAsyncAction(async (text: string) => {
    const nextResult = await dispatch(resolveScan(text));
    // The guard may have closed the screen, or an earlier scan replaced it, during the lookup.
    if (!navigation.isFocused()) return;
    playSelectionHaptic();
    const visit = 'visit' in nextResult ? nextResult.visit : null;
    if (visit && !isReadOnly && isExpectedToday(visit, organization.timezone, now))
      navigation.dispatch(StackActions.replace('CheckInVisitor', { visitId: visit.id }));
    else setResult(nextResult);
  });

  return (
    <ModalScreen title={t('passes.scan.title')} failure={scan.failure} isNarrow>
      <FormScrollView>
        {result === null ? (
          <CodeScanner isBusy={scan.isRunning} onScan={scan.run} />
        ) : (
          <Card gap="md" style={styles.result} testID="passes.scanResult">
            {'visit' in result ? (
              <ScannedVisit {...result} />
            ) : (
              <EmptyState
                icon={result.refusal === 'unknownOffline' ? 'offline' : 'declined'}
                tone={result.refusal === 'unknownOffline' ? 'warning' : 'danger'}
                title={t(`passes.outcomes.${result.refusal}.title`)}
                message={t(`passes.outcomes.${result.refusal}.message`, {
                  organization: organization.name,
                })}
              />
            )}
            <Button
              variant="secondary"
              icon="scan"
              label={t('passes.scan.again')}
              onPress={() => setResult(null)}
            />
          </Card>
        )}
      </FormScrollView>
    </ModalScreen>
  );
}

const styles = StyleSheet.create({
  result: { width: '100%', maxWidth: sizes.dialogWidth, alignSelf: 'center' },
});
