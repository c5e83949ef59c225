import type { en } from './en.ts';

/** Machine-translated. */
export const ar: typeof en = {
  locale: 'ar-u-hc-h23-nu-latn',
  direction: 'rtl',
  titles: {
    visitor_arrived: ({ visitorName }) => `وصل ${visitorName}`,
    department_arrival: ({ departmentName }) => `وصل زائر إلى ${departmentName}`,
    approval_needed: ({ visitorName }) => `${visitorName} بانتظارك`,
    approval_reminder: ({ visitorName }) => `ما زال ${visitorName} بانتظارك`,
    visit_approved: ({ actorName, visitorName }) => `وافق ${actorName} على ${visitorName}`,
    visit_declined: ({ actorName, visitorName }) => `رفض ${actorName} زيارة ${visitorName}`,
    visit_cancelled: ({ actorName, visitorName }) => `ألغى ${actorName} زيارة ${visitorName}`,
    visitor_checked_out: ({ visitorName }) => `غادر ${visitorName}`,
    admission_conflict: ({ visitorName }) => `وصل ${visitorName} رغم إلغاء الزيارة`,
    roll_call_started: () => 'بدأ تفقّد الطوارئ',
    watchlist_match: ({ actorName }) => `اتخذ ${actorName} قرارًا بشأن تطابق مع قائمة المراقبة`,
    message: ({ actorName, visitorName }) => `كتب ${actorName} بشأن ${visitorName}`,
  },
  labels: {
    visitor: 'الزائر',
    company: 'الشركة',
    arrived: 'الوصول',
    when: 'الموعد',
    host: 'المضيف',
    department: 'القسم',
  },
  starterTypes: ['ضيف', 'عميل', 'مورّد', 'مقاول', 'مرشح'],
  starterPurposes: [
    { category: 'عمل', name: 'اجتماع' },
    { category: 'عمل', name: 'مقابلة' },
    { category: 'عمل', name: 'مراجعة عقد' },
    { category: 'عمل', name: 'تدريب' },
    { category: 'خدمة', name: 'توصيل' },
    { category: 'خدمة', name: 'صيانة' },
    { category: 'خدمة', name: 'تفتيش' },
    { category: 'شخصي', name: 'عائلة أو صديق' },
    { category: 'شخصي', name: 'فعالية' },
  ],
  signIn: {
    subject: (code) => `رمز الدخول إلى Gatebook هو ${code}`,
    heading: 'رمز الدخول',
    instruction: (minuteCount) =>
      `أدخل هذا الرمز في Gatebook. يصلح لمرة واحدة خلال ${minuteCount} دقائق.`,
    footnote: 'إن لم تطلبه فتجاهل هذه الرسالة.',
  },
  invitation: {
    subject: (organizationName) => `انضم إلى ${organizationName} على Gatebook`,
    heading: (organizationName) => `أنت مدعو إلى ${organizationName}`,
    introduction: (organizationName) =>
      `تستخدم ${organizationName} تطبيق Gatebook لاستقبال زوارها.`,
    roles: {
      admin: 'بصفتك مسؤولًا، ستدير الأعضاء والإعدادات ومكتب الاستقبال.',
      security: 'في مكتب الاستقبال، ستسجّل الزوار ووصولهم ومغادرتهم.',
      user: 'بصفتك مضيفًا، يمكنك دعوة الزوار وستُبلَّغ لحظة وصولهم.',
    },
    steps: (email) => `للقبول، افتح تطبيق Gatebook وسجّل الدخول بالبريد ${email}.`,
    footnote: 'إن لم تكن تتوقع هذه الرسالة فتجاهلها.',
  },
  host: {
    arrival: (organizationName) => `سجّل زائرك وصوله في مكتب استقبال ${organizationName}.`,
    approval: (organizationName) =>
      `زائرك في مكتب استقبال ${organizationName} ويحتاج إلى موافقتك للدخول.`,
    approvalSteps: (email) =>
      `للموافقة أو الرفض، افتح تطبيق Gatebook وسجّل الدخول بالبريد ${email}، أو اتصل بمكتب الاستقبال.`,
    footnote:
      'تصلك هذه الرسالة لأن Gatebook لا يستطيع تنبيهك على هاتف أو جهاز لوحي. اسمح بالإشعارات في التطبيق لتصلك هناك، أو أوقفها من ملفك الشخصي.',
  },
  pass: {
    subject: (organizationName) => `تصريح زيارتك إلى ${organizationName}`,
    heading: (organizationName) => `نحن بانتظارك في ${organizationName}`,
    instruction: 'أبرِز هذا التصريح عند مكتب الاستقبال لدى وصولك.',
    imageDescription: 'رمز QR لتصريح زيارتك',
    footnote: 'إن تعذّر إبراز التصريح فاذكر اسمك عند المكتب.',
    timeLocale: 'ar-u-nu-latn',
    timePattern: "cccc d MMMM yyyy 'الساعة' HH:mm ZZZZ",
    eventSummary: (organizationName) => `زيارة ${organizationName}`,
    eventDescription: 'أبرِز التصريح الوارد في بريدك عند مكتب الاستقبال.',
  },
};
