import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from '../../../shared/components/Button';
import { useWorkspace } from '../../../store/workspace';
import type { ScanRefusal } from '../services/resolveScan';
import ScanResultCard from './ScanResultCard';

interface RefusedScanProps {
  refusal: ScanRefusal;
  onScanAgain(): void;
}

/** Explains a code that leads to no visit, and offers to register its holder as a walk-in. */
export default function RefusedScan({ refusal, onScanAgain }: RefusedScanProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { organization, isReadOnly } = useWorkspace();
  const isUnchecked = refusal === 'unknownOffline';
  return (
    <ScanResultCard
      icon={isUnchecked ? 'offline' : 'declined'}
      tone={isUnchecked ? 'warning' : 'danger'}
      title={t(`passes.outcomes.${refusal}.title`)}
      message={t(`passes.outcomes.${refusal}.message`, { organization: organization.name })}
      onScanAgain={onScanAgain}
    >
      {!isReadOnly && refusal !== 'otherOrganization' && (
        <Button
          size="large"
          icon="register"
          label={t('registration.title')}
          onPress={() => navigation.dispatch(StackActions.replace('RegisterVisitor'))}
        />
      )}
    </ScanResultCard>
  );
}
