import { describe, expect, test } from 'vitest';
import { createTestApp } from '../support/testApp.ts';
import { createTestOrganization } from '../support/testOrganization.ts';

const testApp = await createTestApp();

test.each([
  ['departments', 'departmentId'],
  ['types', 'typeId'],
  ['purposes', 'purposeId'],
] as const)('a queued visit is accepted after its item in %s was archived', async (path, field) => {
  const organization = await createTestOrganization(testApp);
  const { admin, security, buildWalkIn } = organization;
  const archival = await admin.request('PATCH', `${path}/${organization[field]}`, {
    archived: true,
  });

  const { results } = await security.sync(buildWalkIn());

  expect([archival.json(), ...results]).toMatchObject([{ archived: true }, { status: 'applied' }]);
});

test('a queued visit is accepted after its host was deactivated', async () => {
  const { admin, security, host, buildWalkIn } = await createTestOrganization(testApp);
  const deactivation = await admin.request('PATCH', `members/${host.membershipId}`, {
    active: false,
  });

  const { results } = await security.sync(buildWalkIn({ hostUserId: host.userId }));

  expect([deactivation.json(), ...results]).toMatchObject([
    { active: false },
    { status: 'applied' },
  ]);
});

test("a queued visit that names another organization's department is rejected", async () => {
  const { security, buildWalkIn } = await createTestOrganization(testApp);
  const { departmentId } = await createTestOrganization(testApp);

  expect((await security.sync(buildWalkIn({ departmentId }))).results).toMatchObject([
    { code: 'INVALID_REFERENCE' },
  ]);
});

describe.each([
  {
    setting: 'requireHostApproval',
    enforced: { visits: [{ status: 'pending_approval', badgeNo: null }] },
  },
  { setting: 'photoRequired', enforced: { results: [{ code: 'PHOTO_REQUIRED' }] } },
])('$setting is turned on', ({ setting, enforced }) => {
  async function createSettingFixture() {
    const { admin, security, host, buildWalkIn } = await createTestOrganization(testApp);
    const { changeSeq: changeSeqBefore } = await security.getChanges();
    await admin.request('PATCH', 'settings', { [setting]: true });
    const { changeSeq: changeSeqAfter } = await security.getChanges();
    const syncWalkIn = (baseChangeSeq?: number) =>
      security.sync(buildWalkIn({ hostUserId: host.userId }, { baseChangeSeq }));
    return { changeSeqBefore, changeSeqAfter, syncWalkIn };
  }

  test('it does not apply to an earlier baseChangeSeq, and the event says so', async () => {
    const { changeSeqBefore, syncWalkIn } = await createSettingFixture();

    expect(await syncWalkIn(changeSeqBefore)).toMatchObject({
      visits: [{ status: 'checked_in' }],
      events: [{ ignoredSettings: [setting] }],
    });
  });

  test('it applies to a later baseChangeSeq', async () => {
    const { changeSeqAfter, syncWalkIn } = await createSettingFixture();

    expect(await syncWalkIn(changeSeqAfter)).toMatchObject(enforced);
  });

  test('it applies without baseChangeSeq', async () => {
    const { syncWalkIn } = await createSettingFixture();

    expect(await syncWalkIn()).toMatchObject(enforced);
  });
});

test('a photo that waits for upload satisfies photoRequired', async () => {
  const { security, buildWalkIn } = await createTestOrganization(testApp, { photoRequired: true });

  expect((await security.sync(buildWalkIn({ hasPhoto: true }))).visits).toMatchObject([
    { status: 'checked_in', photoKey: null },
  ]);
});
