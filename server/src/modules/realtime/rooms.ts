import type { DefaultEventsMap, Server } from 'socket.io';
import type { Visit } from '../../generated/prisma/client.ts';
import { isDeskRole, type Actor } from '../../rules/visitRules.ts';
import type { SessionIdentity } from '../auth/tokens.ts';
import { notificationSchema } from '../notifications/schemas.ts';
import { formatNotification } from '../notifications/templates.ts';
import type { ChangeSet } from '../sync/changeSet.ts';
import { messageSchema, visitSchema } from '../visits/schemas.ts';

export type SocketServer = Server<
  DefaultEventsMap,
  DefaultEventsMap,
  DefaultEventsMap,
  { identity: SessionIdentity; orgId: string; actor: Actor }
>;
export type Realtime = ReturnType<typeof createRealtime>;

/** Each event is a round trip to PostgreSQL, so a larger change set is announced by one event. */
const MAX_ITEMIZED_VISIT_COUNT = 20;

/** Every member joins it, so it carries no visitor data. */
const getOrganizationRoom = (orgId: string) => `org:${orgId}`;
const getDeskRoom = (orgId: string) => `org:${orgId}:desk`;
const getMemberRoom = (orgId: string, userId: string) => `org:${orgId}:user:${userId}`;
const getSessionRoom = (sessionId: string) => `session:${sessionId}`;

export function getSocketRooms(orgId: string, actor: Actor, sessionId: string): string[] {
  const rooms = [
    getOrganizationRoom(orgId),
    getMemberRoom(orgId, actor.userId),
    getSessionRoom(sessionId),
  ];
  return isDeskRole(actor.role) ? [...rooms, getDeskRoom(orgId)] : rooms;
}

/** `canViewVisit` as a list of rooms. */
function getViewerRooms({ orgId, createdBy, hostUserId }: Visit): string[] {
  return [
    getDeskRoom(orgId),
    getMemberRoom(orgId, createdBy),
    getMemberRoom(orgId, hostUserId ?? createdBy),
  ];
}

/** Call its methods after commit. */
export function createRealtime(io: SocketServer) {
  function disconnectRoom(room: string): void {
    // The cluster-wide call reaches local sockets only after a round trip to PostgreSQL.
    io.local.in(room).disconnectSockets();
    io.in(room).disconnectSockets();
  }

  return {
    publishChangeSet({ visits, messages, notifications }: ChangeSet): void {
      if (visits.size > MAX_ITEMIZED_VISIT_COUNT) {
        const rooms = [
          ...[...visits.values()].flatMap((visit) => [
            ...getViewerRooms(visit),
            ...visit.formerHostUserIds.map((userId) => getMemberRoom(visit.orgId, userId)),
          ]),
          ...notifications.map(({ orgId, userId }) => getMemberRoom(orgId, userId)),
        ];
        io.to(rooms).emit('org:changed');
        return;
      }
      for (const visit of visits.values()) {
        const viewerRooms = getViewerRooms(visit);
        io.to(viewerRooms).emit('visit:updated', visitSchema.encode(visit));
        for (const message of messages.filter(({ visitId }) => visitId === visit.id)) {
          io.to(viewerRooms).emit('message:new', messageSchema.encode(message));
        }
        for (const userId of visit.formerHostUserIds) {
          io.to(getMemberRoom(visit.orgId, userId)).except(viewerRooms).emit('org:changed');
        }
      }
      for (const notification of notifications) {
        io.to(getMemberRoom(notification.orgId, notification.userId)).emit(
          'notification:new',
          notificationSchema.encode(formatNotification(notification)),
        );
      }
    },
    publishOrganizationChange: (orgId: string) =>
      void io.to(getOrganizationRoom(orgId)).emit('org:changed'),
    publishDeskChange: (orgId: string) => void io.to(getDeskRoom(orgId)).emit('org:changed'),
    publishMemberChange: (orgId: string, userId: string) =>
      void io.to(getMemberRoom(orgId, userId)).emit('org:changed'),
    disconnectMember: (orgId: string, userId: string) =>
      disconnectRoom(getMemberRoom(orgId, userId)),
    disconnectSession: (sessionId: string) => disconnectRoom(getSessionRoom(sessionId)),
  };
}
