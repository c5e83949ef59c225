import { useTranslation } from 'react-i18next';
import { View, type ViewProps } from 'react-native';
import Banner from '../../../shared/components/Banner';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { useServices } from '../../../shared/platform/services';
import { useWorkspace } from '../../../store/workspace';
import { useGetPushPermissionQuery } from '../services/pushPermissionApi';

/** Says what alerts are for before the system asks, and leads to Settings after a refusal. */
export default function PushPermissionBanner({ style }: Pick<ViewProps, 'style'>) {
  const { t } = useTranslation();
  const { push } = useServices();
  const { notificationsOn } = useWorkspace().profile;
  const { data: permission, refetch } = useGetPushPermissionQuery();
  const isDenied = permission === 'denied';
  const enablePush = useAsyncAction(async () => {
    await (isDenied ? push.openSettings() : push.requestPermission());
    await refetch();
  });

  if (!notificationsOn || !permission || permission === 'granted') return null;
  return (
    <View style={style}>
      <Banner
        tone={isDenied ? 'warning' : 'primary'}
        icon="notifications"
        message={t(`notifications.push.${permission}.message`)}
        action={{ label: t(`notifications.push.${permission}.action`), onPress: enablePush.run }}
      />
    </View>
  );
}
