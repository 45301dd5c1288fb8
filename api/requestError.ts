import { type AxiosError } from 'axios';
import type { ApiSchema } from './types';

export type RequestErrorCode = ApiSchema<'ErrorCode'> | 'network_error' | 'timeout';

/** A failed API request. `problem` is set when the API itself answered. */
export class RequestError extends Error {
  readonly code: RequestErrorCode;
  readonly status?: number;
  readonly problem?: ApiSchema<'Problem'>;

  constructor({ response, code, message }: AxiosError<ApiSchema<'Problem'> | undefined>) {
    // A proxy or a hotel's captive portal may answer with a body that is not problem details.
    const problem = response?.data?.code ? response.data : undefined;
    super(problem?.detail ?? message);
    this.problem = problem;
    this.status = problem?.status;
    this.code = problem?.code ?? (code === 'ETIMEDOUT' ? 'timeout' : 'network_error');
  }
}

export function hasErrorCode(error: unknown, code: RequestErrorCode): error is RequestError {
  return error instanceof RequestError && error.code === code;
}

/** True when the API refused the request, so that repeating it unchanged cannot succeed. */
export function isRefusal(error: unknown): error is RequestError {
  const status = error instanceof RequestError ? error.status : undefined;
  return status !== undefined && status < 500 && status !== 429;
}
