import { t } from 'i18next';
import type { FailureCode } from '../../../shared/api/failures';
import type { Mutation } from '../../../shared/api/types';
import type { IconName } from '../../../shared/theme/icons';
import type { QueuedMutation } from '../../../store/database/mutationTable';
import type { QueuedPhoto } from '../../../store/database/photoTables';

/** What a row of the Sync screen shows for a queued mutation or photo. */
export interface ChangeDescription {
  icon: IconName;
  label: string;
  visitorName: string;
  timestamp: string;
}

const ACTION_ICONS = {
  check_in: 'checkIn',
  check_out: 'checkOut',
  approve: 'check',
  decline: 'declined',
  cancel: 'cancelled',
} as const;

function getIconAndLabel(mutation: Mutation): [IconName, string] {
  switch (mutation.type) {
    case 'visit.create':
      return mutation.payload.initialStatus === 'expected'
        ? ['calendar', t('sync.changes.expected')]
        : ['register', t('sync.changes.walkIn')];
    case 'visit.update':
      return ['edit', t('sync.changes.edit')];
    case 'visit.transition':
      return [ACTION_ICONS[mutation.payload.action], t(`sync.changes.${mutation.payload.action}`)];
    case 'visit.assign_badge':
      return ['users', t('sync.changes.badge')];
    case 'message.create':
      return ['message', t('sync.changes.message')];
  }
}

export function describeMutation({ mutation, visitorName }: QueuedMutation): ChangeDescription {
  const [icon, label] = getIconAndLabel(mutation);
  return { icon, label, visitorName, timestamp: mutation.timestamp };
}

export function describePhoto({ visitorName, capturedAt }: QueuedPhoto): ChangeDescription {
  return { icon: 'camera', label: t('sync.changes.photo'), visitorName, timestamp: capturedAt };
}

/** `actorName` names who made the conflicting change. */
export function describeRejection(
  code: FailureCode = 'INTERNAL_ERROR',
  actorName?: string,
): string {
  if (code === 'INVALID_TRANSITION' && actorName)
    return t('sync.reasons.statusChangedBy', { name: actorName });
  if (code === 'SUBSCRIPTION_READ_ONLY') return t('sync.reasons.readOnly');
  if (code === 'PAYLOAD_TOO_LARGE') return t('sync.reasons.photoTooLarge');
  if (code === 'UNSUPPORTED_MEDIA_TYPE') return t('sync.reasons.photoUnreadable');
  return t(`errors.${code}`);
}
