import type { Problem } from './schema';

/** The server answered with an error status. */
export class ApiError extends Error {
  readonly status: number;
  readonly code: string;
  readonly conflictingId?: string;

  constructor(problem: Omit<Problem, 'title'>) {
    super(`${problem.status} ${problem.code}: ${problem.detail}`);
    this.status = problem.status;
    this.code = problem.code;
    this.conflictingId = problem.conflictingId;
  }
}

/** No answer arrived. The request may still have reached the server. */
export class NetworkError extends Error {
  readonly code = 'needs_connection';
}

const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];

/** True when repeating the same request cannot succeed. A 401 concerns the session, not the request. */
export function isRefusal(error: unknown): error is ApiError {
  return error instanceof ApiError && error.status < 500 && !RETRYABLE_CLIENT_STATUSES.includes(error.status);
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code;
}

/** A proxy or a captive portal can answer with something other than a problem document. */
export function parseApiError(status: number, body: string): ApiError {
  try {
    const problem = JSON.parse(body) as Problem;
    if (typeof problem.code === 'string') return new ApiError({ ...problem, status });
  } catch {
    // Handled below, like a document without a code.
  }
  return new ApiError({ status, code: 'unexpected_response', detail: 'the body is not a problem document' });
}
