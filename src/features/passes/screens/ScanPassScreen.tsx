import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getFailure, type Failure } from '../../../shared/api/failures';
import FormScrollView from '../../../shared/components/FormScrollView';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { playSelectionHaptic } from '../../../shared/utils/haptics';
import { useAppDispatch } from '../../../store/hooks';
import { useCurrentTime, useWorkspace } from '../../../store/workspace';
import ModalScreen from '../../shell/components/ModalScreen';
import CodeScanner from '../components/CodeScanner';
import RefusedScan from '../components/RefusedScan';
import ScannedVisit from '../components/ScannedVisit';
import ScanResultCard from '../components/ScanResultCard';
import { isExpectedToday } from '../services/isExpectedToday';
import { resolveScan, type ScanResult } from '../services/resolveScan';

/** Today's pass goes straight to check-in. Any other code is explained here. */
export default function ScanPassScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { organization, isReadOnly } = useWorkspace();
  const now = useCurrentTime();
  const [result, setResult] = useState<ScanResult | { failure: Failure } | null>(null);

  const scan = useAsyncAction(async (text: string) => {
    // A failure also stops the scanner, which would otherwise repeat the lookup for every frame.
    const nextResult = await dispatch(resolveScan(text)).catch((error: unknown) => ({
      failure: getFailure(error),
    }));
    // The guard may have closed the screen, or an earlier scan replaced it, during the lookup.
    if (!navigation.isFocused()) return;
    playSelectionHaptic();
    const visit = 'visit' in nextResult ? nextResult.visit : null;
    if (visit && !isReadOnly && isExpectedToday(visit, organization.timezone, now))
      navigation.dispatch(StackActions.replace('CheckInVisitor', { visitId: visit.id }));
    else setResult(nextResult);
  });

  function renderContent() {
    if (result === null) return <CodeScanner isBusy={scan.isRunning} onScan={scan.run} />;
    const onScanAgain = () => setResult(null);
    if ('visit' in result) return <ScannedVisit {...result} onScanAgain={onScanAgain} />;
    if ('refusal' in result) return <RefusedScan {...result} onScanAgain={onScanAgain} />;
    return (
      <ScanResultCard
        icon="error"
        tone="danger"
        title={t('passes.scan.failed')}
        message={t(`errors.${result.failure.code}`)}
        onScanAgain={onScanAgain}
      />
    );
  }

  return (
    <ModalScreen title={t('passes.scan.title')} isNarrow>
      <FormScrollView>{renderContent()}</FormScrollView>
    </ModalScreen>
  );
}
