import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Banner from '../../../shared/components/Banner';
import Button from '../../../shared/components/Button';
import FailureBanner from '../../../shared/components/FailureBanner';
import { useAnnouncement } from '../../../shared/hooks/useAnnouncement';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { useAppDispatch } from '../../../store/hooks';
import { refreshProfile } from '../../../store/session/profileThunks';

/** For a user without memberships, who has no sync that would deliver an invitation. */
export default function CheckInvitationsButton() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [hasChecked, setHasChecked] = useState(false);
  const check = useAsyncAction(async () => {
    setHasChecked(false);
    await dispatch(refreshProfile());
    setHasChecked(true);
  });
  const resultText = hasChecked ? t('organizations.none.noInvitation') : undefined;
  useAnnouncement(resultText);

  return (
    <>
      <Button
        variant="secondary"
        icon="retry"
        label={t('organizations.none.check')}
        isLoading={check.isRunning}
        onPress={check.run}
      />
      <FailureBanner failure={check.failure} />
      {resultText && <Banner tone="neutral" icon="info" message={resultText} />}
    </>
  );
}
