import { randomUUID } from 'node:crypto';
import { Client } from 'pg';
import { getServerAddresses } from './temporaryServer';

export type TestAccount = Awaited<ReturnType<typeof createAccount>>;
export type TestOrganization = Awaited<ReturnType<typeof createTestOrganization>>;

async function sendRequest(method: string, path: string, body?: object, headers: object = {}) {
  const response = await fetch(getServerAddresses().apiUrl + path, {
    method,
    body: body && JSON.stringify(body),
    // A kept-alive socket can be closed by the server while a slow render blocks this process.
    headers: {
      ...headers,
      connection: 'close',
      ...(body && { 'content-type': 'application/json' }),
    },
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${method} ${path} returned ${text}`);
  return text ? JSON.parse(text) : null;
}

/** For states that no route can produce. */
export async function runSql(sql: string, values: unknown[] = []) {
  const client = new Client(getServerAddresses().databaseUrl);
  await client.connect();
  try {
    return (await client.query(sql, values)).rows;
  } finally {
    await client.end();
  }
}

export function createEmailAddress(): string {
  return `${randomUUID().slice(0, 8)}@test.example`;
}

/** Newest first. */
export async function listEmails(
  emailAddress: string,
): Promise<{ subject: string; text: string; html: string; attachmentNames: string[] }[]> {
  return (await fetch(`${getServerAddresses().inboxUrl}/emails?to=${emailAddress}`)).json();
}

export async function readSignInCode(emailAddress: string): Promise<string> {
  const subjects = (await listEmails(emailAddress)).map(({ subject }) => subject);
  return subjects.join(' ').match(/\d{6}/)?.[0] ?? '';
}

/** A user with a display name, signed in through the API. Set `orgId` to choose the organization. */
export async function createAccount(displayName: string, email = createEmailAddress()) {
  await sendRequest('POST', '/auth/request-code', { email });
  const tokens = await sendRequest('POST', '/auth/verify', {
    email,
    code: await readSignInCode(email),
  });
  const authorization = `Bearer ${tokens.accessToken}`;
  const { userId } = await sendRequest('PATCH', '/me', { displayName }, { authorization });

  const account = {
    email,
    displayName,
    tokens,
    userId: userId as string,
    orgId: '',
    membershipId: '',
    /** Returns the response body. A `path` without a leading slash is relative to `/orgs/:orgId/`. */
    request: (method: string, path: string, body?: object) =>
      sendRequest(method, path.startsWith('/') ? path : `/orgs/${account.orgId}/${path}`, body, {
        authorization,
        'x-org-id': account.orgId,
      }),
  };
  return account;
}

/** An organization with an admin, a security member, a host and, by default, one department. */
export async function createTestOrganization({
  name = 'Northwind Labs',
  settings = {},
  hasDepartment = true,
} = {}) {
  const admin = await createAccount('Dana Okafor');
  const { id: orgId } = await admin.request('POST', '/orgs', {
    name,
    timezone: 'America/New_York',
  });
  admin.orgId = orgId;
  await admin.request('PATCH', 'settings', settings);
  const departmentId = hasDepartment
    ? (await admin.request('POST', 'departments', { name: 'Facilities' })).id
    : null;
  const { types, purposes } = await admin.request('GET', '/changes');
  const referenceIds = { typeId: types[0].id, purposeId: purposes[0].id, departmentId };

  async function addMember(
    account: TestAccount,
    role: string,
    fields: object = {},
  ): Promise<TestAccount> {
    const { id: membershipId } = await admin.request('POST', 'members', {
      email: account.email,
      role,
      ...fields,
    });
    await account.request('POST', `/me/invitations/${membershipId}/accept`);
    return Object.assign(account, { orgId, membershipId });
  }

  const security = await addMember(await createAccount('Victor Reyes'), 'security');
  const host = await addMember(await createAccount('Anika Shah'), 'user', { departmentId });
  const buildVisitFields = (fields: object = {}) => ({
    initialStatus: 'checked_in' as const,
    name: 'Tomás Herrera',
    phone: '+12025550177',
    ...referenceIds,
    ...fields,
  });

  return {
    orgId: orgId as string,
    admin,
    security,
    host,
    ...referenceIds,
    addMember,
    buildVisitFields,
    /** A walk-in registered by the admin, unless `fields` say otherwise. */
    createVisit: (fields: object = {}) => admin.request('POST', 'visits', buildVisitFields(fields)),
  };
}
