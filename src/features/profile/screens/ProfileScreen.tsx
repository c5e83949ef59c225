import { useTranslation } from 'react-i18next';
import Avatar from '../../../shared/components/Avatar';
import FormScrollView from '../../../shared/components/FormScrollView';
import ListRow from '../../../shared/components/ListRow';
import ListSection from '../../../shared/components/ListSection';
import { useWorkspace } from '../../../store/workspace';
import SignOutButton from '../../auth/components/SignOutButton';
import Screen from '../../shell/components/Screen';

export default function ProfileScreen() {
  const { t } = useTranslation();
  const { displayName, email } = useWorkspace().profile;
  return (
    <Screen title={t('profile.title')} isNarrow>
      <FormScrollView>
        <ListSection>
          <ListRow
            title={displayName ?? email}
            subtitle={email}
            leading={<Avatar name={displayName ?? email} isRound />}
          />
        </ListSection>
        <SignOutButton />
      </FormScrollView>
    </Screen>
  );
}
