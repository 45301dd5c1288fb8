import compression from 'compression';
import express, { type Express, type Request, type RequestHandler, type Response } from 'express';
import helmet from 'helmet';
import type { Logger } from 'pino';
import { pinoHttp } from 'pino-http';
import type { Context } from '../context.ts';
import { serializeError } from '../utils/logger.ts';
import type { Route } from './defineRoute.ts';
import { ApiError, createErrorHandler } from './errors.ts';

/** A smaller body fits TCP's first window, so compressing it costs CPU and saves no round trip. */
const MIN_COMPRESSED_BYTES = 8 * 1024;

/** Logs no header and no query string: they hold bearer tokens, OIDC codes and search terms. */
function createRequestLogger(logger: Logger): RequestHandler {
  return pinoHttp({
    logger,
    wrapSerializers: false,
    serializers: {
      req: (request: Request) => ({ method: request.method, path: request.path }),
      res: (response: Response) => ({ status: response.statusCode }),
      err: serializeError,
    },
  });
}

export function createHttpApp(
  context: Context,
  routes: Route[],
  extraMiddleware: RequestHandler[],
): Express {
  const app = express();
  app.disable('x-powered-by');
  // Responses are per user and not cacheable, apart from the few that set their own validators.
  app.disable('etag');
  app.use(createRequestLogger(context.logger), helmet());
  app.use(compression({ level: 1, threshold: MIN_COMPRESSED_BYTES }));
  app.use((_request, response, next) => {
    response.setHeader('Cache-Control', 'no-store');
    next();
  });
  for (const middleware of extraMiddleware) app.use(middleware);
  for (const route of routes) {
    app[route.method](route.path.replace(/{(\w+)}/g, ':$1'), route.createHandler(context));
  }
  app.use((request) => {
    throw new ApiError('not_found', `No route matches method ${request.method} and this path`);
  });
  app.use(createErrorHandler(context.logger));
  return app;
}
