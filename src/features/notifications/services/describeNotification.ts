import { t } from 'i18next';
import type { Notification } from '../../../shared/api/types';
import type { Tone } from '../../../shared/theme/colors';
import type { IconName } from '../../../shared/theme/icons';

type Content = Notification['content'];

interface Appearance {
  icon: IconName;
  tone: Tone;
  hint?: 'approval' | 'department' | 'rollCall' | 'watchlist';
}

const APPEARANCES: Record<Content['template'], Appearance> = {
  visitor_arrived: { icon: 'onSite', tone: 'success' },
  department_arrival: { icon: 'department', tone: 'success', hint: 'department' },
  approval_needed: { icon: 'waiting', tone: 'warning', hint: 'approval' },
  approval_reminder: { icon: 'remind', tone: 'warning', hint: 'approval' },
  visit_approved: { icon: 'check', tone: 'success' },
  visit_declined: { icon: 'declined', tone: 'danger' },
  visit_cancelled: { icon: 'cancelled', tone: 'neutral' },
  visitor_checked_out: { icon: 'checkOut', tone: 'neutral' },
  admission_conflict: { icon: 'warning', tone: 'warning' },
  roll_call_started: { icon: 'rollCall', tone: 'danger', hint: 'rollCall' },
  watchlist_match: { icon: 'watchlist', tone: 'danger', hint: 'watchlist' },
  message: { icon: 'message', tone: 'primary' },
};

function getDetail({ template, text, company }: Content): string | undefined {
  if (text) return t('notifications.quotation', { text });
  const { hint } = APPEARANCES[template];
  return hint ? t(`notifications.hints.${hint}`) : company;
}

/** What a row and a toast show, in the app's language. */
export function describeNotification({ content }: Notification) {
  const { template, visitorName, actorName, departmentName } = content;
  const { icon, tone } = APPEARANCES[template];
  const title = t(`notifications.titles.${template}`, { visitorName, actorName, departmentName });
  return { icon, tone, title, detail: getDetail(content) };
}
