import type { HttpRequest, HttpResponse, NetworkService } from '@/device/types';

export const TEST_API_URL = 'https://fallbuch.test';

export interface RecordedRequest {
  method: string;
  path: string;
  headers: Record<string, string>;
  /** Parsed JSON. It is empty for a request without a JSON body. */
  body: Record<string, unknown>;
}

type Responder = (request: RecordedRequest) => HttpResponse | Promise<HttpResponse>;

export interface TestNetwork extends NetworkService {
  requests: RecordedRequest[];
  /** Answers requests that start with `route`, such as "PUT /tasks/". The newest responder wins; without one, the request gets no response. */
  respond(route: string, responder: Responder): void;
}

export function createJsonResponse(body: unknown): HttpResponse {
  return { status: 200, body: JSON.stringify(body) };
}

export function createProblemResponse(status: number, code: string): HttpResponse {
  return { status, body: JSON.stringify({ status, code, title: code, detail: code }) };
}

export function createTestNetwork(): TestNetwork {
  const requests: RecordedRequest[] = [];
  const responders: { route: string; responder: Responder }[] = [];
  return {
    requests,
    respond: (route, responder) => void responders.unshift({ route, responder }),
    async send({ method, url, headers, body }: HttpRequest) {
      const path = url.slice(TEST_API_URL.length);
      const request = { method, path, headers, body: typeof body === 'string' ? JSON.parse(body) : {} };
      requests.push(request);
      const match = responders.find(({ route }) => `${method} ${path}`.startsWith(route));
      if (!match) throw new Error(`no responder for ${method} ${path}`);
      return match.responder(request);
    },
    openSocket: () => () => undefined,
    subscribeToConnectivity: () => () => undefined,
  };
}
