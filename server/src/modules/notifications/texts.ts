import type { NotificationContent, NotificationTemplate } from './schemas.ts';

const TITLES: Record<NotificationTemplate, (content: NotificationContent) => string> = {
  visitor_arrived: ({ visitorName }) => `${visitorName} has arrived`,
  department_arrival: ({ departmentName }) => `A visitor has arrived for ${departmentName}`,
  approval_needed: ({ visitorName }) => `${visitorName} is waiting for you`,
  approval_reminder: ({ visitorName }) => `${visitorName} is still waiting for you`,
  visit_approved: ({ actorName, visitorName }) => `${actorName} approved ${visitorName}`,
  visit_declined: ({ actorName, visitorName }) => `${actorName} declined ${visitorName}`,
  visit_cancelled: ({ actorName, visitorName }) =>
    `${actorName} cancelled the visit of ${visitorName}`,
  visitor_checked_out: ({ visitorName }) => `${visitorName} checked out`,
  admission_conflict: ({ visitorName }) =>
    `${visitorName} arrived although the visit was called off`,
  roll_call_started: () => 'An emergency roll call has started',
  watchlist_match: ({ actorName }) => `${actorName} decided on a watchlist match`,
  message: ({ actorName, visitorName }) => `${actorName} wrote about ${visitorName}`,
};

/** All the wording of notification titles, pushes and host emails. */
export const TEXTS = {
  /** Formats times with the 24-hour clock, as the app does. */
  locale: 'en-GB',
  titles: TITLES,
  email: {
    arrival: (organizationName: string) =>
      `Your visitor has checked in at the front desk of ${organizationName}.`,
    approval: (organizationName: string) =>
      `Your visitor is at the front desk of ${organizationName} and needs your approval to come in.`,
    approvalSteps: (email: string) =>
      `To approve or decline, open the Gatebook app and sign in as ${email}, or call the front desk.`,
    visitorLabel: 'Visitor',
    companyLabel: 'Company',
    arrivalLabel: 'Arrived',
    footnote:
      'You get this email because Gatebook cannot notify you on a phone or tablet. Allow notifications in the app to be told there instead, or turn them off in your profile.',
  },
};
