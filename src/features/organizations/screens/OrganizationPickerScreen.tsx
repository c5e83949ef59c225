import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import FormScrollView from '../../../shared/components/FormScrollView';
import ModalScreen from '../../shell/components/ModalScreen';
import OrganizationList from '../components/OrganizationList';

export default function OrganizationPickerScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ModalScreen title={t('organizations.title')} isNarrow>
      <FormScrollView>
        <OrganizationList onActiveChosen={navigation.goBack} />
      </FormScrollView>
    </ModalScreen>
  );
}
