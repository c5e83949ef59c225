import type {
  NotificationContent,
  NotificationTemplate,
} from '../modules/notifications/schemas.ts';

type Titles = Record<NotificationTemplate, (content: NotificationContent) => string>;

const titles: Titles = {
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

export const en = {
  /** Formats times with the 24-hour clock, as the app does. */
  locale: 'en-GB',
  direction: 'ltr',
  titles,
  labels: {
    visitor: 'Visitor',
    company: 'Company',
    arrived: 'Arrived',
    when: 'When',
    host: 'Host',
    department: 'Department',
  },
  starterTypes: ['Guest', 'Customer', 'Vendor', 'Contractor', 'Candidate'],
  starterPurposes: [
    { category: 'Business', name: 'Meeting' },
    { category: 'Business', name: 'Interview' },
    { category: 'Business', name: 'Contract review' },
    { category: 'Business', name: 'Training' },
    { category: 'Service', name: 'Delivery' },
    { category: 'Service', name: 'Maintenance' },
    { category: 'Service', name: 'Inspection' },
    { category: 'Personal', name: 'Family or friend' },
    { category: 'Personal', name: 'Event' },
  ],
  signIn: {
    subject: (code: string) => `${code} is your Gatebook sign-in code`,
    heading: 'Your sign-in code',
    instruction: (minuteCount: number) =>
      `Enter this code in Gatebook. It works once, for ${minuteCount} minutes.`,
    footnote: 'If you did not ask for it, you can ignore this email.',
  },
  invitation: {
    subject: (organizationName: string) => `Join ${organizationName} on Gatebook`,
    heading: (organizationName: string) => `You are invited to ${organizationName}`,
    introduction: (organizationName: string) =>
      `${organizationName} uses Gatebook to welcome its visitors.`,
    roles: {
      admin: 'As an admin, you will manage its people, settings and front desk.',
      security: 'At the front desk, you will register visitors and check them in and out.',
      user: 'As a host, you can invite visitors and will be told the moment they arrive.',
    },
    steps: (email: string) => `To accept, open the Gatebook app and sign in as ${email}.`,
    footnote: 'If you were not expecting this, you can ignore this email.',
  },
  host: {
    arrival: (organizationName: string) =>
      `Your visitor has checked in at the front desk of ${organizationName}.`,
    approval: (organizationName: string) =>
      `Your visitor is at the front desk of ${organizationName} and needs your approval to come in.`,
    approvalSteps: (email: string) =>
      `To approve or decline, open the Gatebook app and sign in as ${email}, or call the front desk.`,
    footnote:
      'You get this email because Gatebook cannot notify you on a phone or tablet. Allow notifications in the app to be told there instead, or turn them off in your profile.',
  },
  pass: {
    subject: (organizationName: string) => `Your visitor pass for ${organizationName}`,
    heading: (organizationName: string) => `You are expected at ${organizationName}`,
    instruction: 'Show this pass at the front desk when you arrive.',
    imageDescription: 'QR code of your visitor pass',
    footnote: 'If you cannot show the pass, give your name at the desk.',
    /** en-US names American time zones, where en-GB gives only their offsets. */
    timeLocale: 'en-US',
    /** A Luxon format string. */
    timePattern: "cccc d MMMM yyyy 'at' HH:mm ZZZZ",
    eventSummary: (organizationName: string) => `Visit to ${organizationName}`,
    eventDescription: 'Show the pass from your email at the front desk.',
  },
};
