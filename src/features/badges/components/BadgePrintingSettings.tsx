import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isDeskRole } from '../../../shared/api/generated/visitRules';
import ChoiceField from '../../../shared/components/ChoiceField';
import ListSection from '../../../shared/components/ListSection';
import SwitchRow from '../../../shared/components/SwitchRow';
import { spacing } from '../../../shared/theme/tokens';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { LABEL_SIZES } from '../../../store/preferencesSlice';
import { changePreferences } from '../../../store/preferencesThunks';
import { useWorkspace } from '../../../store/workspace';

export default function BadgePrintingSettings() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { actor } = useWorkspace();
  const preferences = useAppSelector((state) => state.preferences);
  if (!isDeskRole(actor.role)) return null;

  return (
    <ListSection title={t('badges.settings.title')}>
      <SwitchRow
        title={t('badges.settings.printAtCheckIn')}
        subtitle={t('badges.settings.printAtCheckInHint')}
        value={preferences.isPrintAtCheckInEnabled}
        onChange={(isPrintAtCheckInEnabled) =>
          dispatch(changePreferences({ isPrintAtCheckInEnabled }))
        }
      />
      <View style={styles.labelSize}>
        <ChoiceField
          label={t('badges.settings.labelSize')}
          options={LABEL_SIZES.map((value) => ({ value, label: t(`badges.labelSizes.${value}`) }))}
          value={preferences.labelSize}
          onChange={(labelSize) => dispatch(changePreferences({ labelSize }))}
        />
      </View>
    </ListSection>
  );
}

const styles = StyleSheet.create({ labelSize: { padding: spacing.lg } });
