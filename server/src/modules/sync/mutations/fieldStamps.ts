import { z } from 'zod';
import type { Visit } from '../../../generated/prisma/client.ts';

const fieldStampsSchema = z.record(
  z.string(),
  z.object({ timestamp: z.number(), deviceId: z.string() }),
);

type FieldStamps = z.output<typeof fieldStampsSchema>;
type FieldStamp = FieldStamps[string];

export function getFieldStamps(visit: Visit): FieldStamps {
  return fieldStampsSchema.parse(visit.fieldStamps);
}

/**
 * Returns the stamp to store if the write stamped `next` wins over `current`, else null.
 * The later timestamp wins, then the greater deviceId. A device always wins over its own earlier
 * write, which keeps its queue order.
 */
export function getWinningStamp(
  current: FieldStamp | undefined,
  next: FieldStamp,
): FieldStamp | null {
  if (!current) return next;
  if (current.deviceId === next.deviceId)
    return { ...next, timestamp: Math.max(current.timestamp, next.timestamp) };
  const isLater =
    next.timestamp === current.timestamp
      ? next.deviceId > current.deviceId
      : next.timestamp > current.timestamp;
  return isLater ? next : null;
}
