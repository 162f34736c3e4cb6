import { ApiError } from '../../src/lib/apiError';
import type { ApiRequest, Transport } from '../../src/services/api/transport';

/** A response body, an error to reject with, or a function that returns either. */
export type ScriptedResponse = object | ((request: ApiRequest) => object | Promise<object>);

/** Responses by path. An array is consumed in order, and its last element repeats. */
export type ApiScript = Record<string, ScriptedResponse | ScriptedResponse[]>;

export interface FakeApi extends Transport {
  /** Every request so far, oldest first. */
  requests: ApiRequest[];
  listRequests(path: string): ApiRequest[];
  /** Replaces the responses for `path`. */
  setResponses(path: string, ...responses: ScriptedResponse[]): void;
}

export function createFakeApi(script: ApiScript = {}): FakeApi {
  const requests: ApiRequest[] = [];
  const queues = new Map<string, ScriptedResponse[]>(
    Object.entries(script).map(([path, responses]) => [path, [responses].flat()]),
  );

  return {
    baseUrl: 'https://api.sampai.test',
    requests,
    listRequests: (path) => requests.filter((request) => request.path === path),
    setResponses: (path, ...responses) => void queues.set(path, responses),
    async sendRequest(request) {
      // The JSON round trips drop undefined fields and shared references, as HTTP does.
      requests.push(JSON.parse(JSON.stringify(request)));
      const queue = queues.get(request.path) ?? [];
      const response = queue.length > 1 ? queue.shift() : queue[0];
      if (!response) throw new ApiError('network', `No scripted response for ${request.path}`);

      const result = typeof response === 'function' ? await response(request) : response;
      if (result instanceof Error) throw result;
      return JSON.parse(JSON.stringify(result));
    },
  };
}
