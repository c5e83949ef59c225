import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Button from '../../../shared/components/Button';
import Stack from '../../../shared/components/Stack';
import type { WatchlistDecision } from '../services/watchlistApi';

interface WarningDecisionButtonsProps {
  onDecide(decision: WatchlistDecision['decision']): void;
}

/** "Admit" appears where "Show note" was, so a double tap would admit the visitor. */
const ENABLE_DELAY_MS = 500;

export default function WarningDecisionButtons({ onDecide }: WarningDecisionButtonsProps) {
  const { t } = useTranslation();
  const [isEnabled, setIsEnabled] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsEnabled(true), ENABLE_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Stack isRow isWrapping gap="sm">
      <Button
        variant="danger"
        label={t('watchlist.warning.refuse')}
        isDisabled={!isEnabled}
        onPress={() => onDecide('refused')}
        style={styles.button}
      />
      <Button
        variant="secondary"
        label={t('watchlist.warning.admit')}
        isDisabled={!isEnabled}
        onPress={() => onDecide('admitted')}
        style={styles.button}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, minWidth: '40%' } });
