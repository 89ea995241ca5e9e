import { z } from 'zod';
import { describeError } from '../describe-error.ts';

export const SERVER_CONFIG = Symbol('SERVER_CONFIG');

function createIntegerSchema(minimum: number, maximum: number): z.ZodType<number, string> {
  const error = `must be an integer from ${minimum} to ${maximum}`;
  return z
    .string()
    .regex(/^\d+$/, error)
    .transform(Number)
    .pipe(z.number(error).min(minimum, error).max(maximum, error));
}

function createListSchema(itemSchema: z.ZodType<string, string>): z.ZodType<string[], string> {
  return z
    .string()
    .transform((list) => list.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(itemSchema));
}

const httpUrlSchema = z
  .url({ protocol: /^https?$/, error: 'must be an http or https URL' })
  .transform((url) => url.replace(/\/+$/, ''));

const addressListSchema = createListSchema(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]));

const fingerprintSchema = z
  .string()
  .toUpperCase()
  .regex(/^([\dA-F]{2}:){31}[\dA-F]{2}$/, 'must be a SHA-256 fingerprint as 32 pairs, AB:CD:...');

const environmentSchema = z
  .object({
    DATABASE_URL: z.url({
      protocol: /^postgres(ql)?$/,
      error: 'must be set to a URL such as postgres://user@host:5432/database',
    }),
    PORT: createIntegerSchema(0, 65_535).default(3000),
    HOST: z
      .union([z.hostname(), z.ipv6()], 'must be an IP address or a host name')
      .default('0.0.0.0'),
    PUBLIC_URL: httpUrlSchema.optional(),
    // "1" is not accepted as true: it reads as a hop count, but would trust every sender.
    TRUST_PROXY: z
      .union(
        [z.stringbool({ truthy: ['true'], falsy: ['false'] }), addressListSchema],
        'must be true, false or a comma-separated list of IP addresses and CIDR ranges',
      )
      .default(false),
    RATE_LIMIT_PER_MINUTE: createIntegerSchema(1, 1_000_000_000).default(6000),
    SYNC_ENABLED: z.stringbool('must be true or false').default(true),
    FEED_REQUEST_INTERVAL_MS: createIntegerSchema(0, 60_000).default(1200),
    NHL_FEED_URL: httpUrlSchema.default('https://api-web.nhle.com/v1'),
    LIIGA_FEED_URL: httpUrlSchema.default('https://liiga.fi/api/v2'),
    SHL_FEED_URL: httpUrlSchema.default('https://www.shl.se/api'),
    YOUTUBE_FEED_URL: httpUrlSchema.default('https://www.youtube.com/feeds/videos.xml'),
    IOS_APP_ID: z
      .string()
      .regex(/^[A-Z\d]{10}(\.[A-Za-z\d-]+)+$/, 'must be a team id, a dot and a bundle identifier')
      .optional(),
    ANDROID_CERT_FINGERPRINTS: createListSchema(fingerprintSchema).default([]),
  })
  .transform((variables) => ({
    databaseUrl: variables.DATABASE_URL,
    port: variables.PORT,
    host: variables.HOST,
    publicUrl: variables.PUBLIC_URL,
    trustProxy: variables.TRUST_PROXY,
    rateLimitPerMinute: variables.RATE_LIMIT_PER_MINUTE,
    isSyncEnabled: variables.SYNC_ENABLED,
    feeds: {
      nhlFeedUrl: variables.NHL_FEED_URL,
      liigaFeedUrl: variables.LIIGA_FEED_URL,
      shlFeedUrl: variables.SHL_FEED_URL,
      youtubeFeedUrl: variables.YOUTUBE_FEED_URL,
      requestIntervalMs: variables.FEED_REQUEST_INTERVAL_MS,
    },
    iosAppId: variables.IOS_APP_ID,
    androidCertFingerprints: variables.ANDROID_CERT_FINGERPRINTS,
  }));

export type ServerConfig = z.infer<typeof environmentSchema>;

/** Treats an empty variable as unset. The error names each invalid variable, never its value. */
export function parseConfig(environment: Record<string, string | undefined>): ServerConfig {
  const variables = Object.fromEntries(
    Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]),
  );
  const result = environmentSchema.safeParse(variables);
  if (!result.success) throw new Error(`Invalid configuration: ${describeError(result.error)}`);
  return result.data;
}
