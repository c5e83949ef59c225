import { useTranslation } from 'react-i18next';
import { getFailure } from '../api/failures';
import Banner from './Banner';

/** Says in the user's words why an action failed. Renders nothing without a failure. */
export default function FailureBanner({ failure }: { failure: unknown }) {
  const { t } = useTranslation();
  if (!failure) return null;
  return <Banner tone="danger" icon="error" message={t(`errors.${getFailure(failure).code}`)} />;
}
