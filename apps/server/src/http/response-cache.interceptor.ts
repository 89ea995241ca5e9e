import {
  Injectable,
  type CallHandler,
  type ExecutionContext,
  type NestInterceptor,
} from '@nestjs/common';
import type { FastifyReply } from 'fastify';
import { from, lastValueFrom, type Observable } from 'rxjs';
import { ResponseCache } from './response-cache.ts';

@Injectable()
export class ResponseCacheInterceptor implements NestInterceptor {
  constructor(private readonly responseCache: ResponseCache) {}

  intercept(context: ExecutionContext, next: CallHandler): Observable<Buffer> {
    const reply = context.switchToHttp().getResponse<FastifyReply>();
    return from(this.responseCache.fetchBody(reply, () => lastValueFrom(next.handle())));
  }
}
