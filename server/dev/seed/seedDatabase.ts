import { DateTime } from 'luxon';
import type { AppContext, MemberContext } from '../../src/context.ts';
import { requireFound } from '../../src/errors.ts';
import { loadMemberContext } from '../../src/modules/auth/memberContext.ts';
import { createSession } from '../../src/modules/auth/sessions.ts';
import { verifyAccessToken } from '../../src/modules/auth/tokens.ts';
import { createOrganization } from '../../src/modules/organizations/createOrganization.ts';
import { updateSettings } from '../../src/modules/organizations/updateSettings.ts';
import { createReferenceItem } from '../../src/modules/referenceData/referenceItems.ts';
import { departmentTable } from '../../src/modules/referenceData/referenceTables.ts';
import { DEMO_ORGANIZATIONS, type DemoMember, type DemoOrganization } from './demoData.ts';
import { planVisits } from './planVisits.ts';
import { seedRollCall, seedWatchlist } from './seedSafety.ts';
import { seedVisits } from './seedVisits.ts';

async function createUser(context: AppContext, { email, name }: DemoMember, index: number) {
  const identity = verifyAccessToken(context, (await createSession(context, email)).accessToken);
  await context.database.user.update({
    where: { email },
    data: { displayName: name, phone: `+1202555011${index}` },
  });
  return identity;
}

async function seedPaidSubscription({ database, orgId }: MemberContext): Promise<void> {
  const periodStart = DateTime.now().minus({ days: 9 });
  await database.subscription.updateMany({
    data: {
      plan: 'Business',
      status: 'active',
      trialEndsAt: null,
      currentPeriodEnd: periodStart.plus({ months: 1 }).toJSDate(),
    },
  });
  await database.payment.createMany({
    data: (['succeeded', 'succeeded', 'refunded', 'succeeded', 'failed'] as const).map(
      (status, index) => ({
        id: `demo-payment-${index}`,
        orgId,
        status,
        amount: 14900,
        currency: 'USD',
        paidAt: periodStart.minus({ months: index }).toJSDate(),
      }),
    ),
  });
}

async function seedOrganization(
  context: AppContext,
  demo: DemoOrganization,
): Promise<MemberContext> {
  // The machine's time zone makes the demo's "today" the developer's.
  const timezone = DateTime.local().zoneName;
  const founder = await createUser(context, demo.members[0], 0);
  const { id: orgId } = await createOrganization(context, founder.userId, {
    name: demo.name,
    timezone,
  });
  const admin = await loadMemberContext(context, founder, orgId);
  await updateSettings(admin, { requireHostApproval: demo.requireHostApproval });

  const contextsByEmail = new Map<string, MemberContext>();
  for (const [index, member] of demo.members.entries()) {
    const name = member.department;
    const department =
      (await admin.database.department.findFirst({ where: { name } })) ??
      (await createReferenceItem(admin, departmentTable, { name }));
    const identity = await createUser(context, member, index);
    const key = { orgId, userId: identity.userId };
    await admin.database.membership.upsert({
      where: { orgId_userId: key },
      create: {
        ...key,
        role: member.role,
        departmentId: department.id,
        invitedEmail: member.email,
        accepted: true,
        changeSeq: department.changeSeq,
      },
      update: { departmentId: department.id },
    });
    contextsByEmail.set(member.email, await loadMemberContext(context, identity, orgId));
  }

  const desk = requireFound(
    [...contextsByEmail.values()].find(({ actor }) => actor.role === 'security'),
    'a security member',
  );
  await seedVisits(
    desk,
    contextsByEmail,
    planVisits(demo, context.services.getCurrentTime(), timezone),
  );
  await seedRollCall(desk);
  await seedWatchlist(admin);
  return admin;
}

export async function seedDatabase(context: AppContext): Promise<void> {
  for (const [index, demo] of DEMO_ORGANIZATIONS.entries()) {
    const admin = await seedOrganization(context, demo);
    if (index === 0) await seedPaidSubscription(admin);
  }
  // The seeded past sends no email or push.
  await context.database
    .$executeRaw`SELECT graphile_worker.complete_jobs(array_agg(id)) FROM graphile_worker.jobs`;
}
