import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Avatar from '../../../shared/components/Avatar';
import Button from '../../../shared/components/Button';
import FailureBanner from '../../../shared/components/FailureBanner';
import ListRow from '../../../shared/components/ListRow';
import ListSection from '../../../shared/components/ListSection';
import Tag from '../../../shared/components/Tag';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { activateOrganization, refreshProfile } from '../../../store/session/profileThunks';
import CreateOrganizationDialog from './CreateOrganizationDialog';
import InvitationCard from './InvitationCard';

export default function OrganizationList({ onActiveChosen }: { onActiveChosen?(): void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { profile, orgId: activeOrgId } = useAppSelector((state) => state.session);
  const memberships = profile?.memberships ?? [];
  const [isCreating, setIsCreating] = useState(false);
  const activate = useAsyncAction((orgId: string) => dispatch(activateOrganization(orgId)));

  // Looks for new invitations. Offline, the cached list stays.
  useEffect(() => void dispatch(refreshProfile()).catch(() => {}), [dispatch]);

  return (
    <>
      <ListSection title={t('organizations.invitations')}>
        {memberships
          .filter(({ accepted }) => !accepted)
          .map((membership) => (
            <InvitationCard key={membership.id} membership={membership} />
          ))}
      </ListSection>
      <ListSection>
        {memberships
          .filter(({ accepted }) => accepted)
          .map(({ orgId, orgName, role }) => (
            <ListRow
              key={orgId}
              title={orgName}
              subtitle={t(`common.roles.${role}`)}
              leading={<Avatar name={orgName} size={40} fill="primary" color="onPrimary" />}
              trailing={
                orgId === activeOrgId ? (
                  <Tag tone="success" icon="check" label={t('organizations.current')} />
                ) : undefined
              }
              onPress={() => (orgId === activeOrgId ? onActiveChosen?.() : activate.run(orgId))}
            />
          ))}
      </ListSection>
      <FailureBanner failure={activate.failure} />
      <Button
        variant={memberships.length === 0 ? 'primary' : 'secondary'}
        icon="add"
        label={t('organizations.create.title')}
        onPress={() => setIsCreating(true)}
      />
      {isCreating && <CreateOrganizationDialog onClose={() => setIsCreating(false)} />}
    </>
  );
}
