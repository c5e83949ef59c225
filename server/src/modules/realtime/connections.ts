import type { FastifyBaseLogger } from 'fastify';
import { z } from 'zod';
import type { AppContext } from '../../context.ts';
import { ApiError } from '../../errors.ts';
import { reportServerError } from '../../plugins/errors.ts';
import { idSchema, parseInput } from '../../schemas.ts';
import { loadMemberContext } from '../auth/memberContext.ts';
import { verifyAccessToken } from '../auth/tokens.ts';
import { sendMessage } from '../sync/directMutations.ts';
import { messageSchema, newMessageSchema } from '../visits/schemas.ts';
import { getSocketRooms, type SocketServer } from './rooms.ts';

const handshakeSchema = z.object({ token: z.string(), orgId: idSchema });
const messageEventSchema = newMessageSchema.extend({ id: idSchema, visitId: idSchema });

export function acceptConnections(
  io: SocketServer,
  context: AppContext,
  log: FastifyBaseLogger,
): void {
  function convertError(error: unknown): ApiError {
    return error instanceof ApiError ? error : reportServerError(error, log);
  }

  io.use(async (socket, next) => {
    try {
      const { token, orgId } = parseInput(handshakeSchema, socket.handshake.auth);
      const identity = verifyAccessToken(context, token);
      const { actor } = await loadMemberContext(context, identity, orgId);
      socket.data = { identity, orgId, actor };
      next();
    } catch (error) {
      // The client receives only `message` and `data`.
      const apiError = convertError(error);
      next(Object.assign(new Error(apiError.code), { data: apiError.toJSON() }));
    }
  });

  io.on('connection', async (socket) => {
    const { identity, orgId, actor } = socket.data;

    socket.on('message:send', async (input: unknown, acknowledge: unknown) => {
      let response: object;
      try {
        const member = await loadMemberContext(context, identity, orgId);
        response = messageSchema.encode(
          await sendMessage(member, parseInput(messageEventSchema, input)),
        );
      } catch (error) {
        response = convertError(error).toJSON();
      }
      if (typeof acknowledge === 'function') acknowledge(response);
    });

    await socket.join(getSocketRooms(orgId, actor, identity.sessionId));
    // An access change that committed between the handshake and the join disconnected no socket.
    const currentMember = await loadMemberContext(context, identity, orgId).catch(() => null);
    if (currentMember?.actor.role !== actor.role) socket.disconnect();
  });
}
