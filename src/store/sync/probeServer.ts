import { getFailure, type Failure } from '../../shared/api/failures';
import type { SendRequest } from '../../shared/api/httpClient';

const PROBE_TIMEOUT_MS = 4000;

/**
 * Resolves to a failure unless the server answers a minimal request. This distinguishes a network
 * that passes nothing from a slow transfer, well before the transfer's own timeout.
 */
export async function probeServer(sendPublicRequest: SendRequest): Promise<Failure | null> {
  try {
    await sendPublicRequest({ url: '/health', timeout: PROBE_TIMEOUT_MS });
    return null;
  } catch (error) {
    return getFailure(error);
  }
}
