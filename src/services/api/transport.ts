import { AxiosError, create, isAxiosError } from 'axios';

import { ApiError, type ApiErrorKind } from '../../lib/apiError';

export const REQUEST_TIMEOUT_MS = 8000;

export interface ApiRequest {
  method: 'GET' | 'POST';
  path: string;
  params?: Record<string, string | number | undefined>;
  body?: unknown;
}

/** The app's only path to the server. */
export interface Transport {
  baseUrl: string;
  /** Resolves to the JSON body of a 2xx response; otherwise rejects with an `ApiError`. */
  sendRequest<ResponseBody>(request: ApiRequest): Promise<ResponseBody>;
}

function getErrorKind(error: unknown): ApiErrorKind {
  if (!isAxiosError(error)) return 'network';
  if (error.code === AxiosError.ETIMEDOUT) return 'timeout';
  if (error.code === AxiosError.ERR_BAD_RESPONSE) return 'server';
  if (!error.response) return 'network';
  return error.response.status === 404 ? 'notFound' : 'request';
}

export function createHttpTransport(baseUrl: string): Transport {
  const client = create({
    baseURL: baseUrl,
    timeout: REQUEST_TIMEOUT_MS,
    responseType: 'json',
    // A captive portal answers 200 with HTML, which must be an error and not a string body.
    transitional: { clarifyTimeoutError: true, silentJSONParsing: false },
  });

  return {
    baseUrl,
    async sendRequest<ResponseBody>({
      method,
      path,
      params,
      body,
    }: ApiRequest): Promise<ResponseBody> {
      try {
        const response = await client.request<ResponseBody>({
          method,
          url: path,
          params,
          data: body,
        });
        return response.data;
      } catch (error) {
        throw new ApiError(getErrorKind(error), `${method} ${path} failed: ${String(error)}`);
      }
    },
  };
}
