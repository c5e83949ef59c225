import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet } from 'react-native';
import type { Visit } from '../../../shared/api/types';
import AppText from '../../../shared/components/AppText';
import Button from '../../../shared/components/Button';
import Stack from '../../../shared/components/Stack';
import { useToast } from '../../../shared/components/ToastProvider';
import { spacing } from '../../../shared/theme/tokens';
import { formatPhoneLabel } from '../../../shared/utils/textDirection';
import VisitorPhoto from '../../visits/components/VisitorPhoto';
import { getVisitorName } from '../../visits/services/getVisitorName';

interface RosterRowProps {
  visit: Visit;
  caption: string;
  isSafe: boolean;
  onToggleMark(): void;
}

export default function RosterRow({ visit, caption, isSafe, onToggleMark }: RosterRowProps) {
  const { t } = useTranslation();
  const showToast = useToast();
  const name = getVisitorName(visit);

  // An iPad without calling rejects the URL, so the guard gets the number to dial elsewhere.
  function callVisitor() {
    Linking.openURL(`tel:${visit.phone}`).catch(() =>
      showToast({
        icon: 'call',
        tone: 'warning',
        title: formatPhoneLabel(visit.phone),
        message: t('rollCall.cannotCall'),
      }),
    );
  }

  return (
    <Stack isRow isWrapping gap="sm" style={styles.row} testID="rollCall.row">
      <Stack accessible isRow gap="md" style={styles.visitor}>
        <VisitorPhoto visit={visit} />
        <Stack isFlexible>
          <AppText variant="rowTitle" numberOfLines={3}>
            {name}
          </AppText>
          <AppText variant="caption" color="textSecondary" numberOfLines={3}>
            {caption}
          </AppText>
        </Stack>
      </Stack>
      <Stack isRow gap="sm">
        {!isSafe && !visit.anonymizedAt && (
          <Button
            variant="secondary"
            size="small"
            icon="call"
            isIconOnly
            label={t('rollCall.call', { name })}
            onPress={callVisitor}
          />
        )}
        <Button
          variant={isSafe ? 'neutral' : 'success'}
          size="small"
          label={t(isSafe ? 'rollCall.undo' : 'rollCall.markSafe')}
          accessibilityLabel={t(isSafe ? 'rollCall.undoFor' : 'rollCall.markSafeFor', { name })}
          onPress={onToggleMark}
        />
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'flex-end', padding: spacing.md },
  // With large text, the buttons wrap under the visitor instead of squeezing the name.
  visitor: { flex: 1, minWidth: '56%' },
});
