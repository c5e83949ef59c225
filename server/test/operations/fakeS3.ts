import Fastify from 'fastify';

const NO_SUCH_KEY_BODY = '<?xml version="1.0"?><Error><Code>NoSuchKey</Code></Error>';

/** PutObject, GetObject and DeleteObject in memory. It does not check signatures. */
export async function startFakeS3() {
  const objects = new Map<string, unknown>();
  const server = Fastify();
  server.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) =>
    done(null, body),
  );

  server.all<{ Params: { '*': string } }>('/*', ({ method, params, body }, reply) => {
    const key = params['*'];
    if (method === 'PUT') objects.set(key, body);
    if (method === 'DELETE') objects.delete(key);
    if (method !== 'GET') return reply.send();
    if (objects.has(key)) return reply.send(objects.get(key));
    return reply.code(404).type('application/xml').send(NO_SUCH_KEY_BODY);
  });

  return {
    endpoint: await server.listen({ host: '127.0.0.1', port: 0 }),
    close: () => server.close(),
  };
}
