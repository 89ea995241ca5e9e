import type { FastifyHelmetOptions } from '@fastify/helmet';
import { applyDecorators, UseInterceptors } from '@nestjs/common';
import { RouteConfig } from '@nestjs/platform-fastify';
import { ApiOkResponse } from '@nestjs/swagger';
import type { z } from 'zod';
import { ResponseCacheInterceptor } from './response-cache.interceptor.ts';

/** These headers govern documents only, and would add about 500 bytes to each JSON response. */
const JSON_HELMET_OPTIONS: FastifyHelmetOptions = {
  contentSecurityPolicy: false,
  crossOriginOpenerPolicy: false,
  originAgentCluster: false,
  referrerPolicy: false,
  xDnsPrefetchControl: false,
  xDownloadOptions: false,
  xFrameOptions: false,
  xPermittedCrossDomainPolicies: false,
  xXssProtection: false,
};

/** Marks a handler whose JSON response depends only on the URL. */
export function CachedJson(responseSchema: z.ZodType): MethodDecorator {
  return applyDecorators(
    UseInterceptors(ResponseCacheInterceptor),
    RouteConfig({ helmet: JSON_HELMET_OPTIONS }),
    ApiOkResponse({ standardSchema: responseSchema }),
  );
}
