import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Visit } from '../../../shared/api/types';
import { useWorkspace } from '../../../store/workspace';
import ModalScreen from '../../shell/components/ModalScreen';
import DeskRegistration from '../components/DeskRegistration';
import NoDepartmentsPrompt from '../components/NoDepartmentsPrompt';

export default function RegisterVisitorScreen({
  route,
}: StaticScreenProps<{ previousVisit: Visit } | undefined>) {
  const { t } = useTranslation();
  const { departments } = useWorkspace();
  if (departments.every(({ archived }) => archived)) {
    return (
      <ModalScreen title={t('registration.title')} isNarrow>
        <NoDepartmentsPrompt />
      </ModalScreen>
    );
  }
  return <DeskRegistration previousVisit={route.params?.previousVisit} />;
}
