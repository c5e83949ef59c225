import { create, isAxiosError, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { FailureError, type Failure } from './failures';
import type { Schemas } from './types';

const TIMEOUT_MS = 15_000;

export type SendRequest = <Result>(config: AxiosRequestConfig) => Promise<Result>;

function getContentType(response: AxiosResponse): string {
  return String(response.headers['content-type'] ?? '');
}

function readErrorBody(response: AxiosResponse): Partial<Schemas['Error']> | undefined {
  const { data } = response;
  if (!getContentType(response).includes('json')) return undefined;
  // axios leaves the body of an `arraybuffer` request unparsed, whatever its status.
  const isBinary = data instanceof ArrayBuffer || ArrayBuffer.isView(data);
  return isBinary ? JSON.parse(new TextDecoder().decode(data)) : data;
}

/** Only the API's own error format counts as a refusal. Anything else came from the network. */
function convertError(error: unknown): Failure {
  const response = isAxiosError(error) ? error.response : undefined;
  const body = response && readErrorBody(response);
  if (body?.code && body.statusCode) {
    return {
      code: body.code,
      message: body.message ?? '',
      fields: body.fields,
      actorId: body.actorId,
    };
  }
  // A reverse proxy enforces its own body size limit.
  if (response?.status === 413)
    return { code: 'PAYLOAD_TOO_LARGE', message: 'a proxy answered with status 413' };
  return { code: 'NETWORK_UNAVAILABLE', message: String(error) };
}

/** The returned function resolves to the response body, or rejects with a FailureError. */
export function createHttpClient(apiUrl: string): SendRequest {
  const axiosInstance = create({ baseURL: apiUrl, timeout: TIMEOUT_MS });
  return async <Result>(config: AxiosRequestConfig) => {
    const response = await axiosInstance.request<Result>(config).catch((error: unknown) => {
      throw new FailureError(convertError(error));
    });
    // A captive portal answers 200 with its own page. The API never sends HTML.
    if (response.status !== 204 && !/json|jpeg|csv/.test(getContentType(response))) {
      throw new FailureError({
        code: 'NETWORK_UNAVAILABLE',
        message: `unexpected Content-Type "${getContentType(response)}"`,
      });
    }
    return response.data;
  };
}
