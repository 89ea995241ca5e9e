import { maxHeaderSize } from 'node:http';
import { ConsoleLogger } from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import { FastifyAdapter, type NestFastifyApplication } from '@nestjs/platform-fastify';
import { DocumentBuilder, SwaggerModule } from '@nestjs/swagger';
import { AppModule, type AppOptions } from './app.module.ts';
import { SERVER_CONFIG, type ServerConfig } from './config/server-config.ts';
import { describeError } from './describe-error.ts';
import { registerPlugins } from './http/register-plugins.ts';
import { ResponseCache } from './http/response-cache.ts';
import { registerFontRoutes } from './links/fonts.ts';

/** Opens and migrates the database. The caller can add routes until it calls `startServer`. */
export async function createApplication(options: AppOptions): Promise<NestFastifyApplication> {
  const adapter = new FastifyAdapter({
    trustProxy: options.config.trustProxy,
    // The application has no Express-style middleware, whose support adds a hook to every request.
    skipMiddie: true,
    // Validation names an overlong parameter in its error. The router's own limit would not.
    routerOptions: { ignoreTrailingSlash: true, maxParamLength: maxHeaderSize },
  });
  // Without a logger, Nest leaves a startup error to the caller instead of printing its stack.
  const app = await NestFactory.create<NestFastifyApplication>(
    AppModule.register(options),
    adapter,
    {
      abortOnError: false,
      logger: false,
    },
  );
  app.useLogger(new ConsoleLogger({ logLevels: ['fatal', 'error', 'warn'], colors: false }));

  const fastify = app.getHttpAdapter().getInstance();
  await registerPlugins(fastify, app.get(ResponseCache), options.config.rateLimitPerMinute);
  await registerFontRoutes(fastify);

  const apiInfo = new DocumentBuilder().setTitle('Fresh Ice API').setVersion('1').build();
  SwaggerModule.setup('docs', app, () => SwaggerModule.createDocument(app, apiInfo), {
    customSiteTitle: apiInfo.info.title,
  });
  return app;
}

/** Listens on HOST and PORT. SIGTERM and SIGINT abort the sync, drain requests and exit with 0. */
export async function startServer(app: NestFastifyApplication): Promise<void> {
  const { host, port } = app.get<ServerConfig>(SERVER_CONFIG);
  app.useLogger(false);
  try {
    await app.listen(port, host);
  } catch (error) {
    await app.close();
    throw new Error(`Cannot listen on HOST ${host}, PORT ${port}: ${describeError(error)}`, {
      cause: error,
    });
  }
  const logger = new ConsoleLogger({ json: !process.stdout.isTTY });
  app.useLogger(logger);
  app.enableShutdownHooks(['SIGTERM', 'SIGINT'], { useProcessExit: true });
  logger.log(`Listening on ${await app.getUrl()}`, 'Server');
}
