import { useTranslation } from 'react-i18next';
import { getFailure } from '../../../shared/api/failures';
import type { Organization } from '../../../shared/api/types';
import { useToast } from '../../../shared/components/ToastProvider';
import { useWorkspace } from '../../../store/workspace';
import { useUpdateSettingsMutation, type SettingsChanges } from '../services/settingsApi';

/**
 * One setting and the function that saves it. The new value shows while it is being saved, and
 * reverts if that fails. A mutation hook tracks only its latest request, so each setting has its own.
 */
export function useSetting<Name extends keyof SettingsChanges>(name: Name) {
  const { t } = useTranslation();
  const showToast = useToast();
  const { organization } = useWorkspace();
  const [updateSettings, { isLoading, originalArgs }] = useUpdateSettingsMutation();
  const settings: Organization = { ...organization, ...(isLoading && originalArgs) };

  async function saveValue(value: Organization[Name]): Promise<void> {
    const { error } = await updateSettings({ [name]: value });
    if (!error) return;
    showToast({
      tone: 'danger',
      icon: 'error',
      title: t('settings.saveFailed'),
      message: t(`errors.${getFailure(error).code}`),
    });
  }

  return [settings[name], saveValue] as const;
}
