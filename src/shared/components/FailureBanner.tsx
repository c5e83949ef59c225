import { useTranslation } from 'react-i18next';
import { getFailure } from '../api/failures';
import { useAnnouncement } from '../hooks/useAnnouncement';
import Banner from './Banner';

/** Says in the user's words why an action failed. Renders nothing without a failure. */
export default function FailureBanner({ failure }: { failure: unknown }) {
  const { t } = useTranslation();
  const message = failure ? t(`errors.${getFailure(failure).code}`) : undefined;
  useAnnouncement(message);
  return message && <Banner tone="danger" icon="error" message={message} />;
}
