import { t } from 'i18next';
import { requireSession, type AppThunk } from '../../../store/runtime';

/** Without permission the token is withdrawn, so that the server falls back to email. */
export const updatePushRegistration =
  (isPermitted: boolean): AppThunk<Promise<void>> =>
  async (_dispatch, _getState, runtime) => {
    const session = requireSession(runtime);
    const data = isPermitted
      ? await runtime.services.push.register(t('notifications.push.channelName'))
      : {};
    await session.sendRequest({
      method: isPermitted ? 'PUT' : 'DELETE',
      url: '/me/push-device',
      data,
    });
  };
