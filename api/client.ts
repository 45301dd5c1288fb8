import { type AxiosRequestConfig, create as createAxios, isAxiosError } from 'axios';
import { getAdapters } from '@/adapters/registry';
import { clearCredentials, getCredentials } from '@/store/credentials';
import { RequestError } from './requestError';
import type { HttpMethod, OperationAt, PathOf, RequestOf, ResponseOf } from './types';

const REQUEST_TIMEOUT_MS = 15_000;

const httpClient = createAxios({
  timeout: REQUEST_TIMEOUT_MS,
  responseType: 'json',
  // Tell a timeout from an abort, and reject a captive portal's HTML that arrives with status 200.
  transitional: { clarifyTimeoutError: true, silentJSONParsing: false },
});

type TransferOptions = Pick<AxiosRequestConfig, 'signal' | 'timeout' | 'onUploadProgress'>;

interface UntypedRequest extends TransferOptions {
  path?: Record<string, string>;
  query?: object;
  body?: unknown;
}

/** Resolves a path that the API returned, such as a media URL, against the API's address. */
export function getApiUrl(path: string): string {
  return getAdapters().apiUrl + path;
}

/** For URLs from `getApiUrl` only: the token must not be sent to any other origin. */
export function getAuthorizationHeaders(): Record<string, string> {
  const credentials = getCredentials();
  return credentials ? { Authorization: `Bearer ${credentials.accessToken}` } : {};
}

/** Calls the API. The path, parameters, body and response are typed by the OpenAPI file. */
export async function requestApi<Method extends HttpMethod, Path extends PathOf<Method>>(
  method: Method,
  pathTemplate: Path,
  request: RequestOf<OperationAt<Method, Path>> & TransferOptions,
): Promise<ResponseOf<OperationAt<Method, Path>>> {
  const { path = {}, query, body, ...transferOptions } = request as UntypedRequest;
  const headers = getAuthorizationHeaders();
  try {
    const response = await httpClient.request({
      ...transferOptions,
      method,
      baseURL: getAdapters().apiUrl,
      url: pathTemplate.replace(/{(\w+)}/g, (_match, name) => encodeURIComponent(path[name] ?? '')),
      params: query,
      data: body,
      headers,
      adapter: getAdapters().httpAdapter,
    });
    return response.data;
  } catch (error) {
    if (!isAxiosError(error)) throw error;
    const requestError = new RequestError(error);
    // A late 401 for a previous account's token must not sign the current account out.
    const isCurrentToken = headers.Authorization === getAuthorizationHeaders().Authorization;
    if (requestError.code === 'unauthenticated' && isCurrentToken) await clearCredentials();
    throw requestError;
  }
}
