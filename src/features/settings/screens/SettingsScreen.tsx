import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Avatar from '../../../shared/components/Avatar';
import FailureBanner from '../../../shared/components/FailureBanner';
import FormScrollView from '../../../shared/components/FormScrollView';
import ListRow from '../../../shared/components/ListRow';
import ListSection from '../../../shared/components/ListSection';
import SelectField from '../../../shared/components/SelectField';
import SwitchRow from '../../../shared/components/SwitchRow';
import { spacing } from '../../../shared/theme/tokens';
import { useWorkspace } from '../../../store/workspace';
import TimezoneField from '../../organizations/components/TimezoneField';
import Screen from '../../shell/components/Screen';
import RenameDialog from '../components/RenameDialog';
import { useUpdateSettingsMutation } from '../services/settingsApi';

const DEFAULT_AUTO_CHECKOUT_HOUR = 20;
const HOUR_OPTIONS = Array.from({ length: 24 }, (_, hour) => ({
  value: String(hour),
  label: `${String(hour).padStart(2, '0')}:00`,
}));

/** Each change is saved at once. */
export default function SettingsScreen() {
  const { t } = useTranslation();
  const { organization, isReadOnly } = useWorkspace();
  const [updateSettings, { isLoading, originalArgs, error }] = useUpdateSettingsMutation();
  const [isRenaming, setIsRenaming] = useState(false);
  // A change shows while it is being saved, and reverts if that fails.
  const settings = { ...organization, ...(isLoading && originalArgs) };
  const { autoCheckoutHour } = settings;

  function renderSwitch(name: 'requireHostApproval' | 'securityCanApprove' | 'photoRequired') {
    return (
      <SwitchRow
        title={t(`settings.${name}.title`)}
        subtitle={t(`settings.${name}.hint`)}
        value={settings[name]}
        isDisabled={isReadOnly}
        onChange={(value) => updateSettings({ [name]: value })}
      />
    );
  }

  return (
    <Screen title={t('settings.title')} subtitle={t('settings.subtitle')} isNarrow>
      <FailureBanner failure={error} />
      <FormScrollView>
        <ListSection title={t('settings.sections.organization')}>
          <ListRow
            title={settings.name}
            subtitle={t('organizations.name')}
            leading={<Avatar name={settings.name} size={40} fill="primary" color="onPrimary" />}
            onPress={isReadOnly ? undefined : () => setIsRenaming(true)}
          />
          <View style={styles.field}>
            <TimezoneField
              value={settings.timezone}
              isDisabled={isReadOnly}
              onChange={(timezone) => updateSettings({ timezone })}
            />
          </View>
        </ListSection>
        <ListSection title={t('settings.sections.checkIn')}>
          {renderSwitch('photoRequired')}
          {renderSwitch('requireHostApproval')}
          {(settings.requireHostApproval || settings.securityCanApprove) &&
            renderSwitch('securityCanApprove')}
        </ListSection>
        <ListSection title={t('settings.sections.checkOut')}>
          <SwitchRow
            title={t('settings.autoCheckout.title')}
            subtitle={t('settings.autoCheckout.hint')}
            value={autoCheckoutHour !== null}
            isDisabled={isReadOnly}
            onChange={(isOn) =>
              updateSettings({ autoCheckoutHour: isOn ? DEFAULT_AUTO_CHECKOUT_HOUR : null })
            }
          />
          {autoCheckoutHour !== null && (
            <View style={styles.field}>
              <SelectField
                label={t('settings.autoCheckout.hour')}
                options={HOUR_OPTIONS}
                value={String(autoCheckoutHour)}
                isDisabled={isReadOnly}
                onChange={(hour) => updateSettings({ autoCheckoutHour: Number(hour) })}
                testID="settings.autoCheckoutHour"
              />
            </View>
          )}
        </ListSection>
      </FormScrollView>
      {isRenaming && <RenameDialog onClose={() => setIsRenaming(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ field: { padding: spacing.lg } });
