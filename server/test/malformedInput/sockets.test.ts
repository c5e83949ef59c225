import fc from 'fast-check';
import { io } from 'socket.io-client';
import { expect, test } from 'vitest';
import { connectSocket } from '../support/sockets.ts';
import { createTestApp } from '../support/testApp.ts';
import { createTestOrganization } from '../support/testOrganization.ts';
import { generateValue, malformedValue, RUN_COUNT, SEED } from './arbitraries.ts';

const testApp = await createTestApp();
const apiUrl = await testApp.listen();
const { security, createVisit } = await createTestOrganization(testApp);
const visit = await createVisit();
const parameters = { seed: SEED, numRuns: RUN_COUNT };

test('message:send answers generated input without a 5xx', async () => {
  const { socket } = await connectSocket(apiUrl, security);
  const message = generateValue(
    {
      type: 'object',
      required: ['id', 'visitId', 'body'],
      properties: { id: { type: 'string', format: 'uuid' }, visitId: {}, body: { type: 'string' } },
    },
    { schemas: {}, knownValues: { visitId: [visit.id] } },
  );

  for (const input of fc.sample(message, parameters)) {
    const { statusCode = 200 } = await socket.emitWithAck('message:send', input);

    expect(statusCode, JSON.stringify(input)).toBeLessThan(500);
  }
});

test('unknown events and wrong argument lists leave the socket usable', async () => {
  const { socket } = await connectSocket(apiUrl, security);
  const event = fc.tuple(
    fc.constantFrom('message:send', 'visit:updated', 'error', 'constructor', ''),
    fc.array(fc.oneof(malformedValue, fc.uint8Array()), { maxLength: 3 }),
  );

  for (const [name, eventArguments] of fc.sample(event, parameters))
    socket.emit(name, ...eventArguments);

  expect(await socket.emitWithAck('message:send', {})).toMatchObject({ code: 'VALIDATION_FAILED' });
});

test.each([
  '2[',
  '2{}',
  '2[null]',
  '2["disconnect"]',
  '9',
  '51-["message:send",{"_placeholder":true,"num":9}]',
  '0/unknown,',
  '31[]',
])('the server keeps serving after the packet %s', async (packet) => {
  const { socket } = await connectSocket(apiUrl, security);

  await new Promise<void>((resolve) => socket.io.engine.write(packet, {}, resolve));

  expect((await connectSocket(apiUrl, security)).socket.connected).toBe(true);
});

test('a malformed handshake is refused without a 5xx', async () => {
  const handshake = fc.record({
    token: malformedValue,
    orgId: fc.oneof(malformedValue, fc.uuid()),
  });

  for (const auth of fc.sample(handshake, parameters)) {
    const socket = io(apiUrl, {
      transports: ['websocket'],
      reconnection: false,
      forceNew: true,
      auth,
    });
    const error = await new Promise<Error>((resolve) => socket.once('connect_error', resolve));
    socket.close();

    expect(['VALIDATION_FAILED', 'UNAUTHENTICATED']).toContain(error.message);
  }
});
