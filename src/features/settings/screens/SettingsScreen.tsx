import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Avatar from '../../../shared/components/Avatar';
import FormScrollView from '../../../shared/components/FormScrollView';
import ListRow from '../../../shared/components/ListRow';
import ListSection from '../../../shared/components/ListSection';
import SelectField from '../../../shared/components/SelectField';
import SwitchRow from '../../../shared/components/SwitchRow';
import { spacing } from '../../../shared/theme/tokens';
import { useWorkspace } from '../../../store/workspace';
import TimezoneField from '../../organizations/components/TimezoneField';
import Screen from '../../shell/components/Screen';
import CheckInSettings from '../components/CheckInSettings';
import DataLinks from '../components/DataLinks';
import RenameDialog from '../components/RenameDialog';
import { useSetting } from '../hooks/useSetting';
import { formatHour } from '../services/formatHour';

const DEFAULT_AUTO_CHECKOUT_HOUR = 20;
const HOUR_OPTIONS = Array.from({ length: 24 }, (_, hour) => ({
  value: String(hour),
  label: formatHour(hour),
}));

/** Each change is saved at once. */
export default function SettingsScreen() {
  const { t } = useTranslation();
  const { organization, isReadOnly } = useWorkspace();
  const [timezone, saveTimezone] = useSetting('timezone');
  const [autoCheckoutHour, saveAutoCheckoutHour] = useSetting('autoCheckoutHour');
  const [isRenaming, setIsRenaming] = useState(false);

  return (
    <Screen title={t('settings.title')} subtitle={t('settings.subtitle')} isNarrow>
      <FormScrollView>
        <ListSection title={t('settings.sections.organization')}>
          <ListRow
            title={organization.name}
            subtitle={t('organizations.name')}
            leading={<Avatar name={organization.name} size={40} fill="primary" color="onPrimary" />}
            onPress={isReadOnly ? undefined : () => setIsRenaming(true)}
          />
          <View style={styles.field}>
            <TimezoneField value={timezone} isDisabled={isReadOnly} onChange={saveTimezone} />
          </View>
        </ListSection>
        <CheckInSettings />
        <ListSection title={t('settings.sections.checkOut')}>
          <SwitchRow
            title={t('settings.autoCheckout.title')}
            subtitle={t('settings.autoCheckout.hint')}
            value={autoCheckoutHour !== null}
            isDisabled={isReadOnly}
            onChange={(isOn) => saveAutoCheckoutHour(isOn ? DEFAULT_AUTO_CHECKOUT_HOUR : null)}
          />
          {autoCheckoutHour !== null && (
            <View style={styles.field}>
              <SelectField
                label={t('settings.autoCheckout.hour')}
                options={HOUR_OPTIONS}
                value={String(autoCheckoutHour)}
                isDisabled={isReadOnly}
                onChange={(hour) => saveAutoCheckoutHour(Number(hour))}
                testID="settings.autoCheckoutHour"
              />
            </View>
          )}
        </ListSection>
        <DataLinks />
      </FormScrollView>
      {isRenaming && <RenameDialog onClose={() => setIsRenaming(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ field: { padding: spacing.lg } });
