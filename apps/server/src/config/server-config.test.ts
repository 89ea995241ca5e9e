import { describe, expect, it } from 'vitest';
import { parseConfig } from './server-config.ts';

const DATABASE_URL = 'postgres://app@localhost/games';

describe('parseConfig', () => {
  it('has a default for everything but DATABASE_URL', () => {
    expect(parseConfig({ DATABASE_URL })).toMatchObject({
      port: 3000,
      trustProxy: false,
      isSyncEnabled: true,
      feeds: { nhlFeedUrl: 'https://api-web.nhle.com/v1', requestIntervalMs: 1200 },
    });
  });

  it('treats an empty variable as unset', () => {
    expect(parseConfig({ DATABASE_URL, PORT: '', PUBLIC_URL: '  ' })).toEqual(
      parseConfig({ DATABASE_URL }),
    );
  });

  it.each([
    ['PORT', ' 8080 ', { port: 8080 }],
    ['HOST', '::', { host: '::' }],
    ['SYNC_ENABLED', 'False', { isSyncEnabled: false }],
    ['SYNC_ENABLED', '0', { isSyncEnabled: false }],
    ['TRUST_PROXY', 'TRUE', { trustProxy: true }],
    ['TRUST_PROXY', '10.0.0.0/8, ::1', { trustProxy: ['10.0.0.0/8', '::1'] }],
    ['FEED_REQUEST_INTERVAL_MS', '0', { feeds: { requestIntervalMs: 0 } }],
    [
      'SHL_FEED_URL',
      'http://localhost:4010/api/',
      { feeds: { shlFeedUrl: 'http://localhost:4010/api' } },
    ],
    [
      'ANDROID_CERT_FINGERPRINTS',
      `${'ab:'.repeat(31)}ab,`,
      { androidCertFingerprints: [`${'AB:'.repeat(31)}AB`] },
    ],
  ])('reads %s=%s', (name, value, expectedConfig) => {
    expect(parseConfig({ DATABASE_URL, [name]: value })).toMatchObject(expectedConfig);
  });

  it.each([
    ['PORT', '65536'],
    ['PORT', '80a'],
    ['HOST', 'http://localhost'],
    ['PUBLIC_URL', 'ice.example'],
    ['TRUST_PROXY', '1'],
    ['RATE_LIMIT_PER_MINUTE', '0'],
    ['SYNC_ENABLED', 'maybe'],
    ['FEED_REQUEST_INTERVAL_MS', '-1'],
    ['NHL_FEED_URL', 'ftp://localhost/v1'],
    ['IOS_APP_ID', 'app.freshice'],
    ['ANDROID_CERT_FINGERPRINTS', 'AB:CD'],
  ])('rejects %s=%s and names the variable', (name, value) => {
    expect(() => parseConfig({ DATABASE_URL, [name]: value })).toThrow(
      new RegExp(`^Invalid configuration: ${name}\\S* must be`),
    );
  });

  it('does not repeat an invalid DATABASE_URL, which can contain a password', () => {
    expect(() => parseConfig({ DATABASE_URL: 'mysql://app:secret@localhost/games' })).toThrow(
      new Error(
        'Invalid configuration: DATABASE_URL must be set to a URL such as postgres://user@host:5432/database',
      ),
    );
  });
});
