import { useTranslation } from 'react-i18next';
import Button from '../../../shared/components/Button';
import FailureBanner from '../../../shared/components/FailureBanner';
import IconTile from '../../../shared/components/IconTile';
import ListRow from '../../../shared/components/ListRow';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { joinParts } from '../../../shared/i18n/formatting';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { activateOrganization } from '../../../store/session/profileThunks';
import { selectAcceptedMemberships } from '../../../store/session/sessionSlice';
import type { OrganizationQueue } from '../services/queueApi';
import { discardOrganizationQueues } from '../services/queueThunks';
import DiscardButton from './DiscardButton';

/** Shows only counts, so that no visitor appears under another organization. */
export default function OtherQueueRow({ queue }: { queue: OrganizationQueue }) {
  const { orgId, pendingCount, rejectedCount } = queue;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const membership = useAppSelector(selectAcceptedMemberships).find(
    (other) => other.orgId === orgId,
  );
  const switchOrganization = useAsyncAction(() => dispatch(activateOrganization(orgId)));

  if (!membership) {
    return (
      <ListRow
        title={t('sync.otherOrganizations.former')}
        subtitle={t('sync.otherOrganizations.formerCount', { count: pendingCount + rejectedCount })}
        leading={<IconTile icon="locked" tone="neutral" />}
        trailing={
          <DiscardButton
            title={t('sync.discard.organizationTitle')}
            message={t('sync.discard.organization')}
            accessibilityLabel={t('sync.actions.label', {
              action: t('sync.actions.discard'),
              name: t('sync.otherOrganizations.former'),
            })}
            onDiscard={() => dispatch(discardOrganizationQueues(orgId))}
          />
        }
      />
    );
  }
  return (
    <>
      <ListRow
        title={membership.orgName}
        subtitle={joinParts(
          rejectedCount > 0 && t('sync.otherOrganizations.rejected', { count: rejectedCount }),
          pendingCount > 0 && t('sync.otherOrganizations.pending', { count: pendingCount }),
        )}
        leading={<IconTile icon="department" tone={rejectedCount > 0 ? 'danger' : 'primary'} />}
        trailing={
          <Button
            variant="secondary"
            size="small"
            label={t('sync.otherOrganizations.switch')}
            accessibilityLabel={t('sync.actions.label', {
              action: t('sync.otherOrganizations.switch'),
              name: membership.orgName,
            })}
            onPress={switchOrganization.run}
          />
        }
      />
      <FailureBanner failure={switchOrganization.failure} />
    </>
  );
}
