import { useTranslation } from 'react-i18next';
import Banner from '../../../shared/components/Banner';
import { useWorkspace } from '../../../store/workspace';

export default function ReadOnlyBanner() {
  const { t } = useTranslation();
  const { isReadOnly } = useWorkspace();
  return isReadOnly ? (
    <Banner tone="danger" icon="locked" message={t('errors.SUBSCRIPTION_READ_ONLY')} />
  ) : null;
}
