import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { updateProfile } from '../features/profile/services/profileApi';
import { applyLanguage, getDeviceLanguage } from '../shared/i18n/i18n';
import { useServices } from '../shared/platform/services';
import { useAppDispatch, useAppSelector } from '../store/hooks';

/** Mount it after the preferences are restored, or the layout direction could change twice. */
export default function LanguageProvider({ children }: { children: ReactNode }) {
  const { i18n } = useTranslation();
  const dispatch = useAppDispatch();
  const { LayoutDirection } = useServices();
  const preference = useAppSelector((state) => state.preferences.language);
  const profileLanguage = useAppSelector((state) => state.session.profile?.locale);
  const language = preference === 'system' ? getDeviceLanguage() : preference;
  const isSignedIn = profileLanguage !== undefined;

  useEffect(() => void applyLanguage(language), [language]);

  // Email and push follow the device that was started last. Offline, the next start reports it.
  const reportLanguage = useEffectEvent(() => {
    if (profileLanguage !== language) dispatch(updateProfile({ locale: language })).catch(() => {});
  });
  useEffect(() => {
    if (isSignedIn) reportLanguage();
  }, [isSignedIn, language]);

  return (
    <LayoutDirection isRightToLeft={language === 'ar'}>
      {i18n.language === language && children}
    </LayoutDirection>
  );
}
