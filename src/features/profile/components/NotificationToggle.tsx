import { useTranslation } from 'react-i18next';
import FailureBanner from '../../../shared/components/FailureBanner';
import ListSection from '../../../shared/components/ListSection';
import SwitchRow from '../../../shared/components/SwitchRow';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { useAppDispatch } from '../../../store/hooks';
import { useWorkspace } from '../../../store/workspace';
import { updateProfile } from '../services/profileApi';

export default function NotificationToggle() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { notificationsOn } = useWorkspace().profile;
  const save = useAsyncAction((isOn: boolean) =>
    dispatch(updateProfile({ notificationsOn: isOn })),
  );
  return (
    <>
      <ListSection>
        <SwitchRow
          title={t('profile.notifications.title')}
          subtitle={t('profile.notifications.description')}
          value={save.isRunning ? !notificationsOn : notificationsOn}
          onChange={save.run}
        />
      </ListSection>
      <FailureBanner failure={save.failure} />
    </>
  );
}
