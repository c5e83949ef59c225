import type { AppContext } from '../../context.ts';
import type { PushPayload, PushRecipient } from './pushService.ts';

/** Binds `device.token` to `sessionId`, replacing the token's session and the session's token. */
export async function registerPushDevice(
  { database }: AppContext,
  sessionId: string,
  device: Pick<PushRecipient, 'token' | 'platform'>,
): Promise<void> {
  const { token, platform } = device;
  await database.pushDevice.upsert({
    where: { token },
    create: { token, platform, sessionId },
    update: { platform, sessionId },
  });
  await database.pushDevice.deleteMany({ where: { sessionId, token: { not: token } } });
}

export async function removePushDevice({ database }: AppContext, sessionId: string): Promise<void> {
  await database.pushDevice.deleteMany({ where: { sessionId } });
}

/**
 * Sends `payload` to every device of `userId`, and returns whether any accepted it. Rejects only
 * when none did and a send failed, so that a retry never repeats a delivered push.
 */
export async function sendPush(
  { database, services }: AppContext,
  userId: string,
  payload: PushPayload,
): Promise<boolean> {
  const { pushService } = services;
  if (!pushService) return false;
  const recipients = await database.$queryRaw<PushRecipient[]>`
    SELECT "userId", token, platform
    FROM sessions JOIN push_devices ON push_devices."sessionId" = sessions.id
    WHERE "userId" = ${userId}::uuid AND "expiresAt" > ${services.getCurrentTime()}`;

  const outcomes = await Promise.allSettled(
    recipients.map(async (recipient) => {
      const result = await pushService.send(recipient, payload);
      if (result === 'invalid_token')
        await database.pushDevice.deleteMany({ where: { token: recipient.token } });
      return result;
    }),
  );
  if (outcomes.some((outcome) => outcome.status === 'fulfilled' && outcome.value === 'sent'))
    return true;
  const failure = outcomes.find((outcome) => outcome.status === 'rejected');
  if (failure) throw failure.reason;
  return false;
}
