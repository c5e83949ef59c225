import { expect, test } from 'vitest';
import { createEmailAddress, type TestClient } from '../support/clients.ts';
import { createTestApp } from '../support/testApp.ts';
import { createTestOrganization } from '../support/testOrganization.ts';

const testApp = await createTestApp();

async function uploadRows(admin: TestClient, path: string, lines: string[]) {
  const bytes = Buffer.from(['Name,Email,Role,Department', ...lines].join('\n'));
  return (await admin.uploadFile(path, 'file', bytes)).json();
}

const importRows = (admin: TestClient, ...lines: string[]) =>
  uploadRows(admin, 'member-import?skipProblemRows=true', lines);

async function findMember(admin: TestClient, email: string) {
  const members: { invitedEmail: string }[] = await admin.getItems('members');
  return members.find(({ invitedEmail }) => invitedEmail === email);
}

test('a preview lists new members, changes and new departments', async () => {
  const { admin, host, security } = await createTestOrganization(testApp);

  const preview = await uploadRows(admin, 'member-import/preview', [
    'Inés Díaz,ines@test.example,,Finance',
    `,${host.email},security,FINANCE`,
    `,${security.email},security,`,
  ]);

  expect(preview).toMatchObject({
    newMembers: [{ after: { name: 'Inés Díaz', role: 'user', departmentName: 'Finance' } }],
    changedMembers: [
      { before: { role: 'user' }, after: { role: 'security', departmentName: 'Finance' } },
    ],
    unchangedCount: 1,
    newDepartmentNames: ['Finance'],
  });
});

test('a preview writes nothing', async () => {
  const { admin } = await createTestOrganization(testApp);
  const { changeSeq } = await admin.getChanges();

  await uploadRows(admin, 'member-import/preview', ['Inés Díaz,ines@test.example,,Finance']);

  expect(await admin.getChanges(changeSeq)).toMatchObject({ members: [], departments: [] });
});

test('adds a member to the existing department whose name differs only in case', async () => {
  const { admin, departmentId } = await createTestOrganization(testApp);

  await importRows(admin, 'Inés Díaz,ines@test.example,Security,facilities');

  expect(await findMember(admin, 'ines@test.example')).toMatchObject({
    displayName: 'Inés Díaz',
    role: 'security',
    accepted: false,
    departmentId,
  });
});

test('repeating an import changes nothing', async () => {
  const { admin, host } = await createTestOrganization(testApp);
  const lines = ['Inés Díaz,ines@test.example,,Finance', `Other Name,${host.email},admin,Legal`];
  await importRows(admin, ...lines);
  const { changeSeq } = await admin.getChanges();

  await importRows(admin, ...lines);

  expect(await admin.getChanges(changeSeq)).toMatchObject({ members: [], departments: [] });
});

test('a missing role keeps the role of an existing member', async () => {
  const { admin, security } = await createTestOrganization(testApp);

  await importRows(admin, `,${security.email},,Finance`);

  expect(await findMember(admin, security.email)).toMatchObject({ role: 'security' });
});

test("a role change resets the member's device cache", async () => {
  const { admin, security } = await createTestOrganization(testApp);
  const { changeSeq } = await security.getChanges();

  await importRows(admin, `,${security.email},user,`);

  expect((await security.getChanges(changeSeq)).reset).toBe(true);
});

test('does not reactivate a member', async () => {
  const { admin, host } = await createTestOrganization(testApp);
  await admin.request('PATCH', `members/${host.membershipId}`, { active: false });

  const { problems } = await importRows(admin, `,${host.email},admin,`);

  expect(problems).toMatchObject([{ cause: 'member_deactivated' }]);
  expect(await findMember(admin, host.email)).toMatchObject({ active: false, role: 'user' });
});

test('does not demote the last admin in favor of one who has not joined', async () => {
  const { admin } = await createTestOrganization(testApp);

  const { problems } = await importRows(admin, `,${admin.email},user,`, ',new@test.example,admin,');

  expect(problems).toMatchObject([{ rowNumber: 2, cause: 'last_admin' }]);
  expect(await findMember(admin, admin.email)).toMatchObject({ role: 'admin' });
});

test('does not assign an archived department', async () => {
  const { admin } = await createTestOrganization(testApp);
  const { id } = (await admin.request('POST', 'departments', { name: 'Legal' })).json();
  await admin.request('PATCH', `departments/${id}`, { archived: true });

  const { problems } = await importRows(admin, ',ines@test.example,,legal');

  expect(problems).toMatchObject([{ cause: 'department_archived' }]);
});

test('writes nothing for a file with a problem row unless skipProblemRows is set', async () => {
  const { admin } = await createTestOrganization(testApp);

  const response = await uploadRows(admin, 'member-import', [',ines@test.example,,', ',omar@,,']);

  expect(response.code).toBe('VALIDATION_FAILED');
  expect(await findMember(admin, 'ines@test.example')).toBeUndefined();
});

test('rolls everything back when a later step fails', async () => {
  const { admin, orgId } = await createTestOrganization(testApp);
  await testApp.database.rateLimit.create({
    data: { key: `inviting_import:${orgId}`, requestCount: 10, expiresAt: new Date('2199-01-01') },
  });
  const { changeSeq } = await admin.getChanges();

  const response = await uploadRows(admin, 'member-import?sendInvitations=true', [
    ',ines@test.example,,Finance',
  ]);

  expect(response.code).toBe('RATE_LIMITED');
  expect(await admin.getChanges(changeSeq)).toMatchObject({ members: [], departments: [] });
});

test.each([
  [true, 1],
  [false, 0],
])('sendInvitations=%s sends %i emails to a new member', async (sendInvitations, expected) => {
  const { admin } = await createTestOrganization(testApp);
  const email = createEmailAddress();

  await uploadRows(admin, `member-import?sendInvitations=${sendInvitations}`, [`,${email},,`]);
  await testApp.runJobs();

  expect(testApp.emails.filter(({ to }) => to === email)).toHaveLength(expected);
});

test('refuses a file of more than 5 MB', async () => {
  const { admin } = await createTestOrganization(testApp);

  const response = await uploadRows(admin, 'member-import/preview', ['a'.repeat(5 * 1024 * 1024)]);

  expect(response.code).toBe('PAYLOAD_TOO_LARGE');
});

test('audits the import and each role change', async () => {
  const { admin, host } = await createTestOrganization(testApp);

  await importRows(admin, `,${host.email},admin,`, ',ines@test.example,,');

  expect(await admin.getItems('audit-entries')).toEqual(
    expect.arrayContaining([
      expect.objectContaining({ after: { newMemberCount: 1, changedMemberCount: 1 } }),
      expect.objectContaining({ before: { role: 'user' }, after: { role: 'admin' } }),
    ]),
  );
});
