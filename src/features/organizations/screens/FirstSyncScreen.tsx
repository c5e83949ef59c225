import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import Button from '../../../shared/components/Button';
import FailureBanner from '../../../shared/components/FailureBanner';
import { useTheme } from '../../../shared/theme/ThemeContext';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { activateOrganization } from '../../../store/session/profileThunks';
import { selectActiveMembership } from '../../../store/session/sessionSlice';
import { requestSync } from '../../../store/sync/syncThunks';
import WelcomeLayout from '../../shell/components/WelcomeLayout';

/** Shown until the device holds the organization's first page of data. */
export default function FirstSyncScreen() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const name = useAppSelector(selectActiveMembership)?.orgName;
  const { failure, isSyncing } = useAppSelector((state) => state.sync);
  return (
    <WelcomeLayout
      title={t('organizations.firstSync.title', { name })}
      message={t('organizations.firstSync.message')}
    >
      {failure ? (
        <>
          <FailureBanner failure={failure} />
          <Button
            icon="retry"
            label={t('common.tryAgain')}
            isLoading={isSyncing}
            onPress={() => dispatch(requestSync())}
          />
          <Button
            variant="text"
            label={t('organizations.firstSync.chooseAnother')}
            onPress={() => dispatch(activateOrganization(null))}
          />
        </>
      ) : (
        <ActivityIndicator
          size="large"
          color={colors.primary}
          accessible
          aria-label={t('common.loading')}
        />
      )}
    </WelcomeLayout>
  );
}
