import { t } from 'i18next';
import type { FailureCode } from '../../../shared/api/failures';
import type { Mutation } from '../../../shared/api/types';
import type { IconName } from '../../../shared/theme/icons';
import { isAdmission } from '../../../store/database/mutationDependencies';
import type { QueuedMutation } from '../../../store/database/mutationTable';
import type { QueuedPhoto } from '../../../store/database/photoTables';

/** What a row of the Sync screen shows for a queued mutation or photo. */
export interface ChangeDescription {
  icon: IconName;
  label: string;
  /** Empty for a change that concerns no single visitor. */
  visitorName: string;
  timestamp: string;
}

/** The icon and the label key of each kind. */
const CHANGE_KINDS = {
  expected: ['calendar', 'expected'],
  check_in: ['checkIn', 'check_in'],
  check_out: ['checkOut', 'check_out'],
  approve: ['check', 'approve'],
  decline: ['declined', 'decline'],
  cancel: ['cancelled', 'cancel'],
  'visit.create': ['register', 'walkIn'],
  'visit.update': ['edit', 'edit'],
  'visit.assign_badge': ['users', 'badge'],
  'message.create': ['message', 'message'],
  'roll_call.start': ['rollCall', 'rollCallStart'],
  'roll_call.mark': ['rollCall', 'rollCallMark'],
  'roll_call.end': ['rollCall', 'rollCallEnd'],
  'watchlist.decide': ['watchlist', 'watchlistDecision'],
} as const;

/** A mutation's kind is its type, refined by the payload where users see a difference. */
function getChangeKind(mutation: Mutation) {
  if (mutation.type === 'visit.transition') return mutation.payload.action;
  const isExpected =
    mutation.type === 'visit.create' && mutation.payload.initialStatus === 'expected';
  return isExpected ? 'expected' : mutation.type;
}

export function describeMutation({ mutation, visitorName }: QueuedMutation): ChangeDescription {
  const [icon, labelKey] = CHANGE_KINDS[getChangeKind(mutation)];
  return { icon, label: t(`sync.changes.${labelKey}`), visitorName, timestamp: mutation.timestamp };
}

export function describePhoto({ visitorName, capturedAt }: QueuedPhoto): ChangeDescription {
  return { icon: 'camera', label: t('sync.changes.photo'), visitorName, timestamp: capturedAt };
}

/** What discarding a rejected mutation deletes. */
export function describeDiscard({ mutation, visitorName: name }: QueuedMutation): string {
  if (mutation.type === 'visit.create') return t('sync.discard.visit', { name });
  return isAdmission(mutation) ? t('sync.discard.admission', { name }) : t('sync.discard.change');
}

/** `actorName` names who made the conflicting change. */
export function describeRejection(
  code: FailureCode = 'INTERNAL_ERROR',
  actorName?: string,
): string {
  if (code === 'INVALID_TRANSITION' && actorName)
    return t('sync.reasons.statusChangedBy', { name: actorName });
  if (code === 'SUBSCRIPTION_READ_ONLY') return t('sync.reasons.readOnly');
  if (code === 'PHOTO_REQUIRED') return t('sync.reasons.photoRequired');
  if (code === 'PAYLOAD_TOO_LARGE') return t('sync.reasons.photoTooLarge');
  if (code === 'UNSUPPORTED_MEDIA_TYPE') return t('sync.reasons.photoUnreadable');
  return t(`errors.${code}`);
}
