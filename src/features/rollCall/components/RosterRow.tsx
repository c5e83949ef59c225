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
  onMark(isSafe: boolean): void;
}

export default function RosterRow({ visit, caption, isSafe, onMark }: RosterRowProps) {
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
    <Stack isRow gap="sm" style={styles.row} testID="rollCall.row">
      <VisitorPhoto visit={visit} />
      <Stack isFlexible style={styles.text}>
        <AppText variant="rowTitle" numberOfLines={3}>
          {name}
        </AppText>
        <AppText variant="caption" color="textSecondary" numberOfLines={3}>
          {caption}
        </AppText>
      </Stack>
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
        onPress={() => onMark(!isSafe)}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { padding: spacing.md },
  text: { paddingStart: spacing.xs },
});
