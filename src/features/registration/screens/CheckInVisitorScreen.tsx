import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import CheckInForm from '../components/CheckInForm';
import VisitLoader from '../components/VisitLoader';

export default function CheckInVisitorScreen({
  route,
}: StaticScreenProps<{ visitId: string; photoBase64?: string | null }>) {
  const { t } = useTranslation();
  const { visitId, photoBase64 = null } = route.params;
  return (
    <VisitLoader visitId={visitId} title={t('registration.checkInTitle')}>
      {(visit) => <CheckInForm visit={visit} initialPhotoBase64={photoBase64} />}
    </VisitLoader>
  );
}
