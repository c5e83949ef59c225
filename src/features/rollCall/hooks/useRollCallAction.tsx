import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ButtonProps } from '../../../shared/components/Button';
import StartRollCallDialog from '../components/StartRollCallDialog';
import { useGetActiveRollCallQuery } from '../services/rollCallApi';

/** A dashboard's button, which opens the active roll call or else offers to start one. */
export function useRollCallAction(): { action: ButtonProps; dialog: ReactNode } {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const activeRollCall = useGetActiveRollCallQuery().data;
  const [isConfirming, setIsConfirming] = useState(false);
  const openRollCall = () => navigation.navigate('RollCall');
  return {
    action: {
      label: t('rollCall.title'),
      icon: 'rollCall',
      variant: 'danger',
      onPress: activeRollCall ? openRollCall : () => setIsConfirming(true),
    },
    dialog: isConfirming && (
      <StartRollCallDialog onStart={openRollCall} onClose={() => setIsConfirming(false)} />
    ),
  };
}
