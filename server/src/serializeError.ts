interface ErrorProperties {
  code?: unknown;
  responseCode?: unknown;
  cause?: unknown;
  meta?: { driverAdapterError?: unknown };
  kind?: unknown;
  originalCode?: unknown;
}

const MAX_CAUSE_DEPTH = 5;

/** `error` and its causes, including the PostgreSQL error that Prisma keeps under `meta`. */
export function listCauses(error: unknown): ErrorProperties[] {
  const causes: ErrorProperties[] = [];
  let current = error;
  while (typeof current === 'object' && current !== null && causes.length < MAX_CAUSE_DEPTH) {
    const properties: ErrorProperties = current;
    causes.push(properties);
    current = properties.cause ?? properties.meta?.driverAdapterError;
  }
  return causes;
}

/** System error names, SQLSTATE values, Prisma codes and SMTP reply codes. */
export function listErrorCodes(error: unknown): string[] {
  const codes = listCauses(error)
    .flatMap(({ code, responseCode, kind, originalCode }) => [
      code,
      responseCode,
      kind,
      originalCode,
    ])
    .filter((code) => typeof code === 'string' || typeof code === 'number');
  return [...new Set(codes.map(String))];
}

function getStackFrames({ stack = '', message }: Error): string {
  // The stack starts with the message, whose own lines can look like frames.
  return stack
    .replace(message, '')
    .split('\n')
    .filter((line) => /^\s+at /.test(line))
    .join('\n');
}

/**
 * Describes `error` by class, codes and stack frames. The original message is left out, because
 * PostgreSQL, Prisma, SMTP servers and JSON.parse quote the values that they refuse.
 */
export function serializeError(error: unknown) {
  const type = error instanceof Error ? error.constructor.name : typeof error;
  return {
    type,
    message: [type, ...listErrorCodes(error)].join(' '),
    stack: error instanceof Error ? getStackFrames(error) : '',
  };
}
