import { Catch, Logger, ServiceUnavailableException, type ArgumentsHost } from '@nestjs/common';
import { BaseExceptionFilter } from '@nestjs/core';
import type { FastifyReply } from 'fastify';
import { isConnectionError } from '../database/is-connection-error.ts';
import { describeError } from '../describe-error.ts';

/** Answers 503 while the database is unavailable, and keeps every error out of HTTP caches. */
@Catch()
export class ApiExceptionFilter extends BaseExceptionFilter {
  private readonly databaseLogger = new Logger('Database');

  override catch(exception: unknown, host: ArgumentsHost): void {
    const reply = host.switchToHttp().getResponse<FastifyReply>();
    reply.header('cache-control', 'no-store').removeHeader('cdn-cache-control');
    if (isConnectionError(exception)) {
      this.databaseLogger.error(describeError(exception));
      super.catch(new ServiceUnavailableException('The database is unavailable'), host);
    } else {
      super.catch(exception, host);
    }
  }
}
