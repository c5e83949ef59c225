import { useTranslation } from 'react-i18next';
import Stack from '../../../shared/components/Stack';
import { useAppSelector } from '../../../store/hooks';
import SignOutButton from '../../auth/components/SignOutButton';
import DeleteAccountButton from '../../privacy/components/DeleteAccountButton';
import WelcomeLayout from '../../shell/components/WelcomeLayout';
import OrganizationList from '../components/OrganizationList';

/** Follows sign-in, unless the user belongs to exactly one organization. */
export default function ChooseOrganizationScreen() {
  const { t } = useTranslation();
  const profile = useAppSelector((state) => state.session.profile);
  const hasMemberships = Boolean(profile?.memberships.length);
  return (
    <WelcomeLayout
      title={t(hasMemberships ? 'organizations.choose' : 'organizations.none.title')}
      message={
        hasMemberships ? undefined : t('organizations.none.message', { email: profile?.email })
      }
    >
      <OrganizationList />
      <Stack>
        <SignOutButton variant="text" />
        <DeleteAccountButton />
      </Stack>
    </WelcomeLayout>
  );
}
