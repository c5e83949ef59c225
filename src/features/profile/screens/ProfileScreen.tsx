import { useTranslation } from 'react-i18next';
import AppText from '../../../shared/components/AppText';
import Avatar from '../../../shared/components/Avatar';
import Card from '../../../shared/components/Card';
import FormScrollView from '../../../shared/components/FormScrollView';
import Stack from '../../../shared/components/Stack';
import { joinParts } from '../../../shared/i18n/formatting';
import { useWorkspace } from '../../../store/workspace';
import SignOutButton from '../../auth/components/SignOutButton';
import BadgePrintingSettings from '../../badges/components/BadgePrintingSettings';
import PushPermissionBanner from '../../notifications/components/PushPermissionBanner';
import DeleteAccountButton from '../../privacy/components/DeleteAccountButton';
import Screen from '../../shell/components/Screen';
import ContactForm from '../components/ContactForm';
import DefaultDepartmentField from '../components/DefaultDepartmentField';
import DisplayPreferences from '../components/DisplayPreferences';
import NotificationToggle from '../components/NotificationToggle';
import SyncLink from '../components/SyncLink';

export default function ProfileScreen() {
  const { t } = useTranslation();
  const { profile, actor } = useWorkspace();
  const name = profile.displayName ?? profile.email;
  return (
    <Screen title={t('profile.title')} isNarrow>
      <FormScrollView>
        <Card gap="lg">
          <Stack isRow gap="md">
            <Avatar name={name} size={56} isRound />
            <Stack isFlexible>
              <AppText variant="heading" role="heading">
                {name}
              </AppText>
              <AppText variant="caption" color="textSecondary">
                {joinParts(t(`common.roles.${actor.role}`), profile.email)}
              </AppText>
            </Stack>
          </Stack>
          <ContactForm />
          <DefaultDepartmentField />
        </Card>
        <NotificationToggle />
        <PushPermissionBanner />
        <DisplayPreferences />
        <BadgePrintingSettings />
        {actor.role === 'user' && <SyncLink />}
        <SignOutButton />
        <DeleteAccountButton />
      </FormScrollView>
    </Screen>
  );
}
