import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { formatScanCode } from '../../../shared/api/generated/passRules';
import AppText from '../../../shared/components/AppText';
import Card from '../../../shared/components/Card';
import DetailGrid from '../../../shared/components/DetailGrid';
import Divider from '../../../shared/components/Divider';
import Stack from '../../../shared/components/Stack';
import Tag from '../../../shared/components/Tag';
import { lightColors } from '../../../shared/theme/colors';
import { radii, spacing } from '../../../shared/theme/tokens';
import type { PassContent } from '../services/renderPassPage';

const QR_CODE_SIZE = 196;
/** A longer name gets smaller type, so that the code stays in view. */
const MAX_TITLE_LENGTH = 28;

export default function PassCard({ pass }: { pass: PassContent }) {
  const { t } = useTranslation();
  return (
    <Card gap="lg" style={styles.card}>
      <Stack gap="sm" style={styles.summary}>
        <AppText variant="label" color="textSecondary" isCentered>
          {pass.organizationName}
        </AppText>
        <AppText
          variant={pass.visitorName.length > MAX_TITLE_LENGTH ? 'heading' : 'title'}
          role="heading"
          isCentered
          style={styles.name}
        >
          {pass.visitorName}
        </AppText>
        {pass.expectedTime && <Tag tone="primary" icon="calendar" label={pass.expectedTime} />}
        <View accessible role="img" aria-label={t('passes.qrCode')} style={styles.code}>
          <QRCode
            value={formatScanCode(pass.code)}
            size={QR_CODE_SIZE}
            color={lightColors.headerEnd}
            backgroundColor={lightColors.surface}
          />
        </View>
        <AppText variant="caption" color="textSecondary" isCentered>
          {t('passes.instruction')}
        </AppText>
      </Stack>
      <Divider />
      <DetailGrid details={pass.details} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.xl, borderRadius: radii.sheet },
  summary: { alignItems: 'center' },
  name: { maxWidth: '100%' },
  // Scanners need a dark code on a light margin, in the dark theme too.
  code: { padding: spacing.lg, borderRadius: radii.card, backgroundColor: lightColors.surface },
});
