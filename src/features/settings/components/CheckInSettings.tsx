import { useTranslation } from 'react-i18next';
import ListSection from '../../../shared/components/ListSection';
import SwitchRow from '../../../shared/components/SwitchRow';
import { useWorkspace } from '../../../store/workspace';
import { useSetting } from '../hooks/useSetting';

interface SettingSwitchProps {
  name: 'photoRequired' | 'requireHostApproval' | 'securityCanApprove';
}

function SettingSwitch({ name }: SettingSwitchProps) {
  const { t } = useTranslation();
  const { isReadOnly } = useWorkspace();
  const [isOn, saveIsOn] = useSetting(name);
  return (
    <SwitchRow
      title={t(`settings.${name}.title`)}
      subtitle={t(`settings.${name}.hint`)}
      value={isOn}
      isDisabled={isReadOnly}
      onChange={saveIsOn}
    />
  );
}

export default function CheckInSettings() {
  const { t } = useTranslation();
  const { requireHostApproval, securityCanApprove } = useWorkspace().organization;
  return (
    <ListSection title={t('settings.sections.checkIn')}>
      <SettingSwitch name="photoRequired" />
      <SettingSwitch name="requireHostApproval" />
      {(requireHostApproval || securityCanApprove) && <SettingSwitch name="securityCanApprove" />}
    </ListSection>
  );
}
