import type { Role } from '../../src/rules/visitRules.ts';

export interface DemoMember {
  name: string;
  email: string;
  role: Role;
  department: string;
}

export interface DemoOrganization {
  name: string;
  /** The first member creates the organization. */
  members: [DemoMember, ...DemoMember[]];
  requireHostApproval: boolean;
  weekdayVisitCount: number;
}

export interface DemoVisitor {
  name: string;
  company: string | null;
  phone: string;
  type: string;
  purpose: string;
}

function createMember(
  name: string,
  role: Role,
  department: string,
  domain = 'northwind',
): DemoMember {
  return {
    name,
    role,
    department,
    email: `${name.split(' ')[0]?.toLowerCase()}@${domain}.example`,
  };
}

export const DEMO_ORGANIZATIONS: DemoOrganization[] = [
  {
    name: 'Northwind Labs',
    requireHostApproval: true,
    weekdayVisitCount: 28,
    members: [
      createMember('Dana Okafor', 'admin', 'Facilities'),
      createMember('Victor Reyes', 'security', 'Facilities'),
      createMember('Anika Shah', 'user', 'Finance'),
      createMember('Marcus Bell', 'user', 'Engineering'),
      createMember('Lena Fischer', 'user', 'People'),
      createMember('Omar Haddad', 'user', 'Facilities'),
      createMember('Chloe Martin', 'user', 'Sales'),
      createMember('Kenji Mori', 'user', 'Engineering'),
    ],
  },
  {
    name: 'Harbor View Clinic',
    requireHostApproval: false,
    weekdayVisitCount: 7,
    members: [
      createMember('Ruth Alvarez', 'admin', 'Administration', 'harborview'),
      createMember('Dana Okafor', 'security', 'Administration'),
      createMember('Ivan Petrov', 'user', 'Radiology', 'harborview'),
      createMember('Grace Kim', 'user', 'Pediatrics', 'harborview'),
    ],
  },
];

export const DEMO_ACCOUNTS = [
  { name: 'Victor Reyes', email: 'victor@northwind.example', description: 'Security' },
  { name: 'Anika Shah', email: 'anika@northwind.example', description: 'Host' },
  {
    name: 'Dana Okafor',
    email: 'dana@northwind.example',
    description: 'Admin',
  },
  { name: 'Ruth Alvarez', email: 'ruth@harborview.example', description: 'Trial admin' },
  { name: 'New account', email: 'new@gatebook.example', description: 'Newcomer' },
];

const VISITOR_GROUPS: [type: string, purpose: string, company: string | null, names: string[]][] = [
  ['Customer', 'Meeting', 'Halden Robotics', ['Priya Raman', 'Erik Solberg', 'Noor Rahman']],
  ['Vendor', 'Delivery', 'Brightline Freight', ['Tomás Herrera', 'Dwayne Carter', 'Łukasz Nowak']],
  ['Vendor', 'Contract review', 'Corvid Legal', ['Mei-Ling Zhou', 'Ana De La Cruz']],
  ['Candidate', 'Interview', null, ['Samuel Adeyemi', 'Amara Mensah', 'Felix Braun', 'Hana Sato']],
  ['Contractor', 'Inspection', 'Apex Audit', ['Siobhán O’Neill', 'Diego Ferrari']],
  ['Contractor', 'Maintenance', 'Coolair HVAC', ['Yusuf Karim', 'Pavel Horak', 'Joy Otieno']],
  ['Customer', 'Meeting', 'Nordform', ['Greta Lindqvist', 'Inés Díaz', 'Mateo Silva']],
  ['Guest', 'Meeting', 'Weber & Sohn', ['Jonas Weber', 'Clara Vogt']],
  ['Vendor', 'Training', 'Skillbridge', ['Ravi Kapoor', 'Zoe Adams', 'Tariq Aziz']],
  ['Guest', 'Family or friend', null, ['Niamh O’Dea', 'Leo Okafor', 'Sofia Rossi']],
  ['Guest', 'Event', 'Open Science Guild', ['Maya Cohen', 'Idris Bello', 'Elena Popescu']],
  ['Vendor', 'Delivery', 'Fresh Table Catering', ['Bruno Costa', 'Aiko Tanaka', 'Will Turner']],
];

// 555-0100 to 555-0199 are reserved for fiction.
export const DEMO_VISITORS: DemoVisitor[] = VISITOR_GROUPS.flatMap(
  ([type, purpose, company, names]) => names.map((name) => ({ name, type, purpose, company })),
).map((visitor, index) => ({ ...visitor, phone: `+12025550${140 + index}` }));
