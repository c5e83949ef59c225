import { listCauses, listErrorCodes } from '../serializeError.ts';

const OUTAGE_CODE_PATTERNS = [
  /^E(CONNREFUSED|CONNRESET|PIPE|TIMEDOUT|NOTFOUND|AI_AGAIN|HOSTUNREACH|NETUNREACH)$/,
  // SQLSTATE: connection exception, shutdown or start-up, too many or no allowed connections.
  /^(08...|57P0[123]|53300|55000)$/,
  // Prisma: unreachable, timed out, closed, transaction not started in time, too many connections.
  /^P(1001|1002|1008|1017|2024|2028|2037)$/,
  /^(DatabaseNotReachable|ConnectionClosed|SocketTimeout)$/,
];

// pg gives these errors no code.
const OUTAGE_MESSAGE_PATTERN =
  /^(Connection terminated|timeout exceeded when trying to connect|Client (has encountered a connection error|was closed))/;

/** Whether `error` is a refused, lost or timed-out connection, so that a retry can succeed. */
export function isOutageError(error: unknown): boolean {
  return (
    listErrorCodes(error).some((code) =>
      OUTAGE_CODE_PATTERNS.some((pattern) => pattern.test(code)),
    ) ||
    listCauses(error).some(
      (cause) => cause instanceof Error && OUTAGE_MESSAGE_PATTERN.test(cause.message),
    )
  );
}
