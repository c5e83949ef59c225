import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useWorkspace } from '../../../store/workspace';
import NoDepartmentsPrompt from '../../registration/components/NoDepartmentsPrompt';
import ModalScreen from '../../shell/components/ModalScreen';
import RequestForm from '../components/RequestForm';

export default function NewRequestScreen({
  route,
}: StaticScreenProps<ReactNavigation.RootParamList['NewRequest']>) {
  const { t } = useTranslation();
  const hasDepartment = useWorkspace().departments.some(({ archived }) => !archived);
  return hasDepartment ? (
    <RequestForm previousVisit={route.params?.previousVisit} />
  ) : (
    <ModalScreen title={t('home.request.title')} isNarrow>
      <NoDepartmentsPrompt />
    </ModalScreen>
  );
}
