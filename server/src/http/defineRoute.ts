import type { Request, RequestHandler, Response } from 'express';
import { z } from 'zod';
import type { Context } from '../context.ts';
import type { AccessRule } from './access.ts';
import { idSchema } from './fields.ts';
import { parseInput, readJsonBody, readUploadedFile, type UploadedFile } from './input.ts';

/** Returned by a handler that writes the response itself: a file, a redirect or a cached body. */
export class RawResponse {
  constructor(readonly send: (response: Response, request: Request) => unknown) {}
}

type ParameterName<Path> = Path extends `${string}{${infer Name}}${infer Rest}`
  ? Name | ParameterName<Rest>
  : never;

export interface RouteContract {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** An OpenAPI path template. Every parameter is a UUID. */
  path: string;
  operationId: string;
  summary: string;
  access: AccessRule<object>;
  query?: z.ZodObject;
  /** The JSON body, or the text fields of a multipart body when `maxFileBytes` is set. */
  body?: z.ZodType;
  /** Makes the body multipart, with one part named `file`. */
  maxFileBytes?: number;
  /** Defaults to 200 when there is a `response` or `contentType`, and to 204 otherwise. */
  status?: number;
  /** Fields that this schema does not declare are dropped from the response. */
  response?: z.ZodType;
  /** The media type of a `RawResponse` that is not JSON. */
  contentType?: string;
}

interface RouteDefinition<
  Path extends string,
  Actor extends object,
  Query,
  Body,
  Result,
  FileLimit,
> extends Omit<RouteContract, 'query' | 'body' | 'response' | 'maxFileBytes'> {
  path: Path;
  access: AccessRule<Actor>;
  query?: z.ZodType<Query> & z.ZodObject;
  body?: z.ZodType<Body>;
  maxFileBytes?: FileLimit;
  response?: z.ZodType<unknown, Result>;
  handler(
    context: Context,
    input: Actor & {
      params: Record<ParameterName<Path>, string>;
      query: Query;
      body: Body;
      file: FileLimit extends number ? UploadedFile : undefined;
    },
  ): Promise<NoInfer<Result> | RawResponse>;
}

export interface Route extends RouteContract {
  status: number;
  params: z.ZodObject;
  createHandler(context: Context): RequestHandler;
}

function createParamsSchema(path: string): z.ZodObject {
  const names = [...path.matchAll(/{(\w+)}/g)].map((match) => match[1]);
  return z.object(Object.fromEntries(names.map((name) => [name, idSchema])));
}

/** Declares a route once; validation, the handler's types and the OpenAPI entry derive from it. */
export function defineRoute<
  Path extends string,
  Actor extends object,
  Query = undefined,
  Body = undefined,
  Result = void,
  FileLimit extends number | undefined = undefined,
>(definition: RouteDefinition<Path, Actor, Query, Body, Result, FileLimit>): Route {
  const { access, query, body, maxFileBytes, response: responseSchema, handler } = definition;
  const params = createParamsSchema(definition.path);
  const status = definition.status ?? (responseSchema || definition.contentType ? 200 : 204);

  async function readInput(request: Request, response: Response) {
    const file = maxFileBytes && (await readUploadedFile(request, response, maxFileBytes));
    if (body && !maxFileBytes) await readJsonBody(request, response);
    return {
      file,
      params: parseInput(params, request.params),
      query: query && parseInput(query, request.query),
      body: body && parseInput(body, request.body ?? {}),
    };
  }

  return {
    ...definition,
    status,
    params,
    createHandler: (context) => async (request, response) => {
      // Authorize first, so that no body is buffered for a caller who is refused.
      const actor = await access.authorize(context, request);
      const input = { ...actor, ...(await readInput(request, response)) };
      const result = await handler(context, input as Parameters<typeof handler>[1]);
      if (result instanceof RawResponse) await result.send(response, request);
      else if (responseSchema) response.status(status).json(responseSchema.parse(result));
      else response.status(status).end();
    },
  };
}
