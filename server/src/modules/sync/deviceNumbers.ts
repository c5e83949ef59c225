import type { MemberContext } from '../../context.ts';
import { runLockedWrite } from '../../database/organizationWrite.ts';

function assignDeviceNumber(context: MemberContext, deviceId: string): Promise<number> {
  const key = { orgId: context.orgId, userId: context.actor.userId, deviceId };
  return runLockedWrite(context, async ({ transaction }) => {
    const { _max } = await transaction.device.aggregate({ _max: { deviceNumber: true } });
    // A concurrent first sync of the same device may have inserted the row.
    const device = await transaction.device.upsert({
      where: { orgId_userId_deviceId: key },
      create: { ...key, deviceNumber: (_max.deviceNumber ?? 0) + 1 },
      update: {},
    });
    return device.deviceNumber;
  });
}

/** The number in the actor's provisional badges on `deviceId`, assigned at its first sync. */
export async function getDeviceNumber(context: MemberContext, deviceId: string): Promise<number> {
  const { rows } = await context.pool.query<{ deviceNumber: number }>({
    name: 'find_device',
    text: 'SELECT "deviceNumber" FROM devices WHERE "orgId" = $1 AND "userId" = $2 AND "deviceId" = $3',
    values: [context.orgId, context.actor.userId, deviceId],
  });
  return rows[0]?.deviceNumber ?? assignDeviceNumber(context, deviceId);
}
