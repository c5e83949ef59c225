import { expect, test } from 'vitest';
import { createEmailAddress } from '../support/clients.ts';
import { createTestApp } from '../support/testApp.ts';
import { createTestOrganization } from '../support/testOrganization.ts';

const testApp = await createTestApp();
const findEmail = (address: string) => testApp.emails.find(({ to }) => to === address);

test('a sign-in email in Arabic reads right to left', async () => {
  const email = createEmailAddress();

  await testApp.app.inject({
    method: 'POST',
    url: '/auth/request-code',
    payload: { email, locale: 'ar' },
  });

  expect(findEmail(email)?.html).toMatch(/dir="rtl".*رمز الدخول/s);
});

test("an arrival email is in the host's language", async () => {
  const { host, createVisit } = await createTestOrganization(testApp);
  await host.request('PATCH', '/me', { locale: 'ar' });
  await createVisit({ hostUserId: host.userId });

  await testApp.runJobs();

  expect(findEmail(host.email)?.subject).toBe('وصل Tomás Herrera');
});

test("an invitation to a new person is in the admin's language", async () => {
  const { admin } = await createTestOrganization(testApp);
  const email = createEmailAddress();
  await admin.request('PATCH', '/me', { locale: 'ar' });
  await admin.request('POST', 'members', { email, role: 'user' });

  await testApp.runJobs();

  expect(findEmail(email)?.subject).toBe('انضم إلى Northwind Labs على Gatebook');
});

test("an invitation by import is in the admin's language", async () => {
  const { admin } = await createTestOrganization(testApp);
  const email = createEmailAddress();
  await admin.request('PATCH', '/me', { locale: 'ar' });
  await admin.uploadFile(
    'member-import?sendInvitations=true',
    'file',
    Buffer.from(`Email\n${email}`),
  );

  await testApp.runJobs();

  expect(findEmail(email)?.subject).toBe('انضم إلى Northwind Labs على Gatebook');
});
