export const NOTIFICATION_FILTERS = ['all', 'unread', 'arrivals', 'messages', 'status'] as const;

export type NotificationFilter = (typeof NOTIFICATION_FILTERS)[number];

interface FilterCriteria {
  read?: boolean;
  kinds?: ('arrival' | 'approval_needed' | 'status' | 'message')[];
}

/** An absent criterion matches every notification. */
export const NOTIFICATION_FILTER_CRITERIA: Record<NotificationFilter, FilterCriteria> = {
  all: {},
  unread: { read: false },
  arrivals: { kinds: ['arrival', 'approval_needed'] },
  messages: { kinds: ['message'] },
  status: { kinds: ['status'] },
};

/** The Android channel that the app creates and that every push names. */
export const PUSH_CHANNEL_ID = 'visitors';
