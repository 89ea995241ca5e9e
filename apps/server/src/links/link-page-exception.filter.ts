import {
  Catch,
  HttpException,
  HttpStatus,
  Logger,
  type ArgumentsHost,
  type ExceptionFilter,
} from '@nestjs/common';
import type { FastifyReply } from 'fastify';
import { isConnectionError } from '../database/is-connection-error.ts';
import { renderErrorPage } from './render-link-page.ts';

export const HTML_CONTENT_TYPE = 'text/html; charset=utf-8';

const NOT_FOUND_PAGE = renderErrorPage(
  'Game not found',
  'The link may be incomplete, or the game is no longer on the schedule.',
);
const FAILURE_PAGE = renderErrorPage(
  'Game unavailable',
  'We could not load this game. Try again in a moment.',
);

/** A person reads these errors in a browser, so they are pages instead of JSON. */
@Catch()
export class LinkPageExceptionFilter implements ExceptionFilter {
  private readonly logger = new Logger('LinkPage');

  catch(exception: unknown, host: ArgumentsHost): void {
    const reply = host.switchToHttp().getResponse<FastifyReply>();
    reply.type(HTML_CONTENT_TYPE).header('cache-control', 'no-store');
    // The handler throws an HttpException only for an invalid path or an unknown game.
    if (exception instanceof HttpException) {
      reply.code(HttpStatus.NOT_FOUND).send(NOT_FOUND_PAGE);
      return;
    }
    this.logger.error(exception);
    const status = isConnectionError(exception)
      ? HttpStatus.SERVICE_UNAVAILABLE
      : HttpStatus.INTERNAL_SERVER_ERROR;
    reply.code(status).send(FAILURE_PAGE);
  }
}
