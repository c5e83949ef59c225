import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppText from '../../../shared/components/AppText';
import Button from '../../../shared/components/Button';
import Icon from '../../../shared/components/Icon';
import Stack from '../../../shared/components/Stack';
import { formatMoment } from '../../../shared/i18n/formatting';
import { createStyles } from '../../../shared/theme/ThemeContext';
import { radii, sizes, spacing } from '../../../shared/theme/tokens';
import { useCurrentTime, useWorkspace } from '../../../store/workspace';
import { formatRosterStatus, type Roster } from '../services/roster';

interface RollCallHeaderProps {
  startedAt: string;
  roster: Roster;
  onEnd(): void;
}

export default function RollCallHeader({ startedAt, roster, onEnd }: RollCallHeaderProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const time = formatMoment(startedAt, useWorkspace().organization.timezone, useCurrentTime());
  const safeCount = roster.safe.length;
  const visitorCount = safeCount + roster.notFound.length;
  const progress = t('rollCall.progress', { count: visitorCount, safeCount });

  return (
    <View style={[styles.header, { paddingTop: insets.top + spacing.sm }]}>
      <Stack gap="xs" style={styles.column}>
        <Stack isRow gap="sm">
          {navigation.getState()?.type === 'stack' ? (
            <Button
              variant="onHeader"
              size="small"
              icon="back"
              isIconOnly
              label={t('common.back')}
              onPress={navigation.goBack}
              style={styles.backButton}
            />
          ) : (
            <Icon name="rollCall" color="onAlert" />
          )}
          <AppText variant="bodyStrong" color="onAlert" style={styles.startTime}>
            {t('rollCall.startedAt', { time })}
          </AppText>
          <Button
            variant="onHeader"
            size="small"
            label={t('rollCall.end.action')}
            onPress={onEnd}
            style={styles.endButton}
          />
        </Stack>
        <AppText variant="counter" color="onAlert" role="heading" aria-live="polite">
          {formatRosterStatus(roster)}
        </AppText>
        {visitorCount > 0 && (
          <>
            <AppText color="onAlert">{progress}</AppText>
            <View aria-hidden style={styles.track}>
              <View style={[styles.bar, { width: `${(100 * safeCount) / visitorCount}%` }]} />
            </View>
          </>
        )}
      </Stack>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  header: {
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xl,
    backgroundColor: colors.emergency,
  },
  column: { width: '100%', maxWidth: sizes.formWidth, alignSelf: 'center' },
  backButton: { marginStart: -spacing.md, marginEnd: -spacing.sm },
  startTime: { flex: 1 },
  endButton: { paddingHorizontal: spacing.lg, backgroundColor: colors.headerTileSelected },
  track: {
    height: spacing.sm,
    marginTop: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.headerTileSelected,
  },
  bar: { height: '100%', borderRadius: radii.pill, backgroundColor: colors.onAlert },
}));
