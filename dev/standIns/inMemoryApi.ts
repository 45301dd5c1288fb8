import { type AxiosAdapter, AxiosError } from 'axios';
import { type Document, OpenAPIRouter } from 'openapi-backend';
import type { ApiResponse, ApiSchema, OperationId } from '@/api/types';
import openApiDocument from '../../server/openapi.json';

export interface RecordedRequest {
  operationId: OperationId;
  params: Record<string, unknown>;
  query: Record<string, unknown>;
  body: unknown;
}

/** A fixture for a failed request: problem details, or a transport error when `problem` is unset. */
export class FailureFixture {
  constructor(
    readonly axiosCode: string,
    readonly problem?: ApiSchema<'Problem'>,
  ) {}
}

export const NETWORK_FAILURE = new FailureFixture(AxiosError.ERR_NETWORK);
export const TIMEOUT_FAILURE = new FailureFixture(AxiosError.ETIMEDOUT);

export function createProblem(
  status: number,
  code: ApiSchema<'ErrorCode'>,
  extensions: Partial<ApiSchema<'Problem'>> = {},
): FailureFixture {
  const problem = { status, code, title: code, detail: code, ...extensions };
  return new FailureFixture(AxiosError.ERR_BAD_RESPONSE, problem);
}

type Result<Id extends OperationId> = ApiResponse<Id> | FailureFixture;

/** The response of each operation, or a function that computes it. */
export type ApiFixtures = {
  [Id in OperationId]?:
    Result<Id> | ((request: RecordedRequest) => Result<Id> | Promise<Result<Id>>);
};

const router = new OpenAPIRouter({ definition: openApiDocument as unknown as Document });

/** The routes of openapi.json, answered from `fixtures`. It holds no business rules. */
export function createInMemoryApi(fixtures: ApiFixtures) {
  const requests: RecordedRequest[] = [];

  const httpAdapter: AxiosAdapter = async (config) => {
    const rawRequest = { method: config.method ?? 'get', path: config.url ?? '', headers: {} };
    const operation = router.matchOperation(rawRequest, true);
    const operationId = operation.operationId as OperationId;
    const request = {
      operationId,
      params: router.parseRequest(rawRequest, operation).params,
      query: config.params ?? {},
      body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
    };
    requests.push(request);

    const fixture = fixtures[operationId];
    const hasEmptyResponse = '204' in (operation.responses ?? {});
    const result: unknown =
      (typeof fixture === 'function' ? await fixture(request) : fixture) ??
      (hasEmptyResponse
        ? null
        : createProblem(404, 'not_found', { detail: `No fixture for ${operationId}` }));

    const response = { config, headers: {}, statusText: '' };
    if (!(result instanceof FailureFixture))
      return { ...response, status: 200, data: JSON.stringify(result) };
    const { axiosCode, problem } = result;
    const errorResponse = problem && { ...response, status: problem.status, data: problem };
    throw new AxiosError(axiosCode, axiosCode, config, undefined, errorResponse);
  };

  return {
    httpAdapter,
    /** Assign to a property to change that operation's answer from now on. */
    fixtures,
    getRequests: (operationId: OperationId) =>
      requests.filter((request) => request.operationId === operationId),
  };
}
