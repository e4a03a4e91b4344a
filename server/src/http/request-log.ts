import {
  type FastifyError,
  type FastifyLoggerOptions,
  type FastifyReply,
  type FastifyRequest,
  LogController,
} from 'fastify';
import type { Settings } from '../settings';

export function createLoggerOptions(settings: Settings): FastifyLoggerOptions {
  return {
    level: settings.LOG_LEVEL,
    serializers: {
      // Other properties hold user data: pg's `detail` quotes the row, an HTTP error the request.
      err: ({ name, message, code, stack = '' }: FastifyError) => ({
        type: name,
        message,
        code,
        stack,
      }),
      req: ({ method }) => ({ method }),
    },
  };
}

/** Logs the route pattern, because a URL can hold search text, a location or a token. */
export class RequestLogController extends LogController {
  override incomingRequest(): void {}

  override requestCompleted(
    error: Error | null | undefined,
    request: FastifyRequest,
    reply: FastifyReply,
  ): void {
    request.log.info(
      {
        method: request.method,
        route: request.routeOptions.url,
        statusCode: reply.statusCode,
        durationMs: Math.round(reply.elapsedTime),
        ...(error && { err: error }),
      },
      'Request completed',
    );
  }
}
