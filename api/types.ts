import type { components, operations, paths } from './generated/schema';

/** A named schema of the API, such as `ApiSchema<'Session'>`. */
export type ApiSchema<Name extends keyof components['schemas']> = components['schemas'][Name];

export type HttpMethod = 'get' | 'post' | 'put' | 'patch' | 'delete';

export type PathOf<Method extends HttpMethod> = {
  [Path in keyof paths]: paths[Path][Method] extends undefined ? never : Path;
}[keyof paths];

export type OperationAt<Method extends HttpMethod, Path extends keyof paths> = paths[Path][Method];

type JsonContent<Body> = { content: { 'application/json': Body } };

export type ResponseOf<Operation> = Operation extends {
  responses: { 200: JsonContent<infer Body> } | { 201: JsonContent<infer Body> };
}
  ? Body
  : undefined;

type BodyOption<Operation> = Operation extends { requestBody: JsonContent<infer Body> }
  ? { body: Body }
  : Operation extends { requestBody: unknown }
    ? { body: FormData }
    : { body?: never };

export type RequestOf<Operation> = BodyOption<Operation> &
  (Operation extends { parameters: infer Parameters }
    ? Omit<Parameters, 'header' | 'cookie'>
    : never);

export type OperationId = keyof operations;
/** The JSON response of an operation, such as `ApiResponse<'listEvents'>`. */
export type ApiResponse<Id extends OperationId> = ResponseOf<operations[Id]>;
/** The request body of an operation, such as `ApiBody<'updateEvent'>`. */
export type ApiBody<Id extends OperationId> = BodyOption<operations[Id]>['body'];

export type SocketMessages = ApiSchema<'SocketMessages'>;
