import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '../../src/time.ts';
import { START_TIME, type TestApp } from '../support/testApp.ts';
import { createTestOrganization } from '../support/testOrganization.ts';

/** The instant `minute` minutes after START_TIME. */
export function getInstant(minute: number): string {
  return new Date(Date.parse(START_TIME) + minute * MINUTE_MS).toISOString();
}

function buildMutation(type: string, payload: object, minute: number) {
  return { id: randomUUID(), timestamp: getInstant(minute), visitId: null, type, payload };
}

/** The mutations of one roll call, as one device queues them. */
export function createRollCallBuilder() {
  const rollCallId = randomUUID();
  return {
    rollCallId,
    start: (minute: number, visitIds: string[] = []) =>
      buildMutation('roll_call.start', { rollCallId, visitIds }, minute),
    mark: (minute: number, visitId: string, isSafe = true) =>
      buildMutation('roll_call.mark', { rollCallId, visitId, isSafe }, minute),
    end: (minute: number) => buildMutation('roll_call.end', { rollCallId, visitIds: [] }, minute),
  };
}

/** One hosted visitor is on site since START_TIME, and the clock is five hours later. */
export async function createRollCallFixture(testApp: TestApp, settings?: object) {
  const organization = await createTestOrganization(testApp, settings);
  const visit = await organization.createVisit({ hostUserId: organization.host.userId });
  testApp.clock.setTime(getInstant(300));
  return {
    ...organization,
    visit,
    rollCall: createRollCallBuilder(),
    listRollCalls: () => organization.security.getItems('roll-calls'),
    async countHostNotifications(): Promise<number> {
      const notifications: { content: { template: string } }[] =
        await organization.host.getItems('notifications');
      return notifications.filter(({ content }) => content.template === 'roll_call_started').length;
    },
  };
}
