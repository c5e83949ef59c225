import { expect, test } from 'vitest';
import { createTestApp } from '../support/testApp.ts';
import { createTestOrganization } from '../support/testOrganization.ts';

const STATUSES = [
  'expected',
  'pending_approval',
  'checked_in',
  'declined',
  'checked_out',
  'cancelled',
] as const;
const ACTIONS = ['check_in', 'check_out', 'approve', 'decline', 'cancel'] as const;
const ACTORS = ['admin', 'security', 'host', 'creator', 'otherUser'] as const;

/** Written from the specification, and independent of src/rules. */
const EXPECTED_RULES = {
  check_in: { from: 'expected', to: 'checked_in', actors: ['admin', 'security'] },
  check_out: { from: 'checked_in', to: 'checked_out', actors: ['admin', 'security'] },
  approve: { from: 'pending_approval', to: 'checked_in', actors: ['host'] },
  decline: { from: 'pending_approval', to: 'declined', actors: ['host', 'admin', 'security'] },
  cancel: { from: 'expected', to: 'cancelled', actors: ['host', 'creator', 'admin', 'security'] },
};

const testApp = await createTestApp();

async function createFixture(settings: object) {
  const { admin, security, host, addMember, createVisit, orgId } = await createTestOrganization(
    testApp,
    settings,
  );
  const clients = {
    admin,
    security,
    host,
    creator: await addMember('user'),
    otherUser: await addMember('user'),
  };

  async function createVisitWithStatus(status: (typeof STATUSES)[number]): Promise<string> {
    const expectedAt = testApp.clock.getTime().toISOString();
    const { id } = await createVisit(
      { initialStatus: 'expected', expectedAt, hostUserId: host.userId },
      clients.creator,
    );
    await testApp.database.visit.updateMany({ where: { orgId, id }, data: { status } });
    return id;
  }
  return { clients, createVisitWithStatus };
}

const defaultFixture = await createFixture({});
const deskApprovalFixture = await createFixture({ securityCanApprove: true });

const combinations = STATUSES.flatMap((status) =>
  ACTIONS.flatMap((action) =>
    ACTORS.map((actor) => {
      const { from, to, actors } = EXPECTED_RULES[action];
      const refusal = actor === 'otherUser' ? 'NOT_FOUND' : 'FORBIDDEN';
      const outcome = status === from ? to : 'INVALID_TRANSITION';
      return { status, action, actor, expected: actors.includes(actor) ? outcome : refusal };
    }),
  ),
);

test.each(combinations)(
  '$action by $actor from $status gives $expected',
  async ({ status, action, actor, expected }) => {
    const { clients, createVisitWithStatus } = defaultFixture;
    const visitId = await createVisitWithStatus(status);

    const body = (
      await clients[actor].transitionVisit(visitId, action, { reason: 'By phone' })
    ).json();

    expect(body.code ?? body.status).toBe(expected);
  },
);

test.each([
  { actor: 'security', reason: 'By phone', expected: 'checked_in' },
  { actor: 'admin', reason: 'By phone', expected: 'checked_in' },
  { actor: 'security', reason: undefined, expected: 'REASON_REQUIRED' },
  { actor: 'creator', reason: 'By phone', expected: 'FORBIDDEN' },
] as const)(
  'with securityCanApprove, approve by $actor with reason $reason gives $expected',
  async ({ actor, reason, expected }) => {
    const { clients, createVisitWithStatus } = deskApprovalFixture;
    const visitId = await createVisitWithStatus('pending_approval');

    const body = (await clients[actor].transitionVisit(visitId, 'approve', { reason })).json();

    expect(body.code ?? body.status).toBe(expected);
  },
);

test('of two racing decisions one commits, and the other side learns who decided', async () => {
  const { clients, createVisitWithStatus } = defaultFixture;
  const { host, security } = clients;
  const visitId = await createVisitWithStatus('pending_approval');

  const [approval, refusal] = await Promise.all([
    host.transitionVisit(visitId, 'approve'),
    security.transitionVisit(visitId, 'decline', { reason: 'No answer' }),
  ]);

  const [decider, rejection] = approval.statusCode === 200 ? [host, refusal] : [security, approval];
  expect(rejection.json()).toMatchObject({ code: 'INVALID_TRANSITION', actorId: decider.userId });
});
