import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Avatar from '../../../shared/components/Avatar';
import Button from '../../../shared/components/Button';
import FailureBanner from '../../../shared/components/FailureBanner';
import ListRow from '../../../shared/components/ListRow';
import ListSection from '../../../shared/components/ListSection';
import Stack from '../../../shared/components/Stack';
import Tag from '../../../shared/components/Tag';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { activateOrganization, refreshProfile } from '../../../store/session/profileThunks';
import { activateNewOrganization } from '../services/organizationThunks';
import CheckInvitationsButton from './CheckInvitationsButton';
import CreateOrganizationDialog from './CreateOrganizationDialog';
import InvitationCard from './InvitationCard';

interface OrganizationListProps {
  /** Called when the user chooses the organization that is already active. */
  onActiveChosen?(): void;
}

export default function OrganizationList({ onActiveChosen }: OrganizationListProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { profile, orgId: activeOrgId } = useAppSelector((state) => state.session);
  const memberships = profile?.memberships ?? [];
  const invitations = memberships.filter(({ accepted }) => !accepted);
  const [isCreating, setIsCreating] = useState(false);
  const activate = useAsyncAction((orgId: string) => dispatch(activateOrganization(orgId)));
  const activateNew = useAsyncAction((orgId: string) => dispatch(activateNewOrganization(orgId)));

  // Loads new invitations. If the request fails, the cached list stays.
  useEffect(() => void dispatch(refreshProfile()).catch(() => {}), [dispatch]);

  return (
    <>
      <ListSection title={t('organizations.invitations')}>
        {invitations.map((membership) => (
          <InvitationCard key={membership.id} membership={membership} />
        ))}
      </ListSection>
      <ListSection title={invitations.length > 0 ? t('organizations.joined') : undefined}>
        {memberships
          .filter(({ accepted }) => accepted)
          .map(({ orgId, orgName, role }) => (
            <ListRow
              key={orgId}
              title={orgName}
              subtitle={t(`common.roles.${role}`)}
              leading={<Avatar name={orgName} size={40} fill="primary" color="onPrimary" />}
              tag={
                orgId === activeOrgId && (
                  <Tag tone="success" icon="check" label={t('organizations.current')} />
                )
              }
              onPress={() => (orgId === activeOrgId ? onActiveChosen?.() : activate.run(orgId))}
            />
          ))}
      </ListSection>
      <FailureBanner failure={activate.failure ?? activateNew.failure} />
      <Stack gap="sm">
        <Button
          variant={memberships.length === 0 ? 'primary' : 'secondary'}
          icon="add"
          label={t('organizations.create.title')}
          isLoading={activateNew.isRunning}
          onPress={() => setIsCreating(true)}
        />
        {memberships.length === 0 && <CheckInvitationsButton />}
      </Stack>
      {isCreating && (
        <CreateOrganizationDialog
          onCreated={activateNew.run}
          onClose={() => setIsCreating(false)}
        />
      )}
    </>
  );
}
