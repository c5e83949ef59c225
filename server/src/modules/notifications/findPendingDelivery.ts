import type { AppContext } from '../../context.ts';
import type {
  Membership,
  Notification,
  Organization,
  User,
} from '../../generated/prisma/client.ts';
import { addMilliseconds, HOUR_MS } from '../../time.ts';

/** An older notification gets no push or email, which ends the retries of its job. */
const MAX_DELIVERY_AGE_MS = HOUR_MS;

interface PendingDelivery extends Notification {
  recipient: Pick<Membership, 'userId' | 'role' | 'accepted'> & Pick<User, 'email' | 'locale'>;
  organization: Pick<Organization, 'name' | 'timezone'>;
}

/**
 * The notification with its recipient, unless it is read, deleted or too old, or the recipient is
 * inactive or has notifications off. One query, because every check-in runs it.
 */
export async function findPendingDelivery(
  { pool, services }: AppContext,
  orgId: string,
  notificationId: string,
): Promise<PendingDelivery | undefined> {
  const { rows } = await pool.query<PendingDelivery>(
    `SELECT notifications.*,
       json_build_object('userId', users.id, 'role', role, 'accepted', accepted, 'email', email, 'locale', locale) AS recipient,
       json_build_object('name', organizations.name, 'timezone', timezone) AS organization
     FROM notifications
     JOIN memberships USING ("orgId", "userId")
     JOIN users ON users.id = "userId"
     JOIN organizations ON organizations.id = "orgId"
     WHERE "orgId" = $1 AND notifications.id = $2 AND NOT read AND NOT deleted
       AND notifications."createdAt" >= $3 AND active AND "notificationsOn"`,
    [orgId, notificationId, addMilliseconds(services.getCurrentTime(), -MAX_DELIVERY_AGE_MS)],
  );
  return rows[0];
}
