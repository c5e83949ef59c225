import { useTranslation } from 'react-i18next';
import { Switch } from 'react-native';
import FailureBanner from '../../../shared/components/FailureBanner';
import IconTile from '../../../shared/components/IconTile';
import ListRow from '../../../shared/components/ListRow';
import ListSection from '../../../shared/components/ListSection';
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
        <ListRow
          title={t('profile.notifications.title')}
          subtitle={t('profile.notifications.description')}
          leading={<IconTile icon="notifications" />}
          trailing={
            <Switch
              aria-label={t('profile.notifications.title')}
              value={save.isRunning ? !notificationsOn : notificationsOn}
              onValueChange={save.run}
            />
          }
        />
      </ListSection>
      <FailureBanner failure={save.failure} />
    </>
  );
}
