import { existsSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import type { Route } from 'playwright-core';

const { resolve: resolveModule } = createRequire(import.meta.url);
const FIXTURE_DIRECTORY = path.join(import.meta.dirname, '../fixtures');

export const BRIGHTCOVE_URL = 'https://players.brightcove.net/1/a_default/index.html?videoId=1';
export const STAYLIVE_URL = 'https://embed.staylive.tv/video/1?autoplay=1';
export const YOUTUBE_URL = 'https://www.youtube.com/embed/aaaaaaaaaaa?controls=0';

const FILE_BY_PATHNAME = {
  [new URL(BRIGHTCOVE_URL).pathname]: 'brightcove.html',
  [new URL(STAYLIVE_URL).pathname]: 'plain-video.html',
  [new URL(YOUTUBE_URL).pathname]: 'youtube-frame.html',
  '/iframe_api': 'youtube-api.js',
  '/video.min.js': resolveModule('video.js/dist/video.min.js'),
  '/video-js.css': resolveModule('video.js/dist/video-js.css'),
  '/videojs-contrib-ads.min.js': resolveModule('videojs-contrib-ads/dist/videojs.ads.min.js'),
  '/videojs-contrib-ads.css': resolveModule('videojs-contrib-ads/dist/videojs.ads.css'),
};

/** Answers a request from a local file, and aborts it if there is none. */
export function serveFixture(route: Route) {
  const { pathname } = new URL(route.request().url());
  const fileName = FILE_BY_PATHNAME[pathname] ?? path.basename(pathname);
  const filePath = path.resolve(FIXTURE_DIRECTORY, fileName);
  if (fileName === '' || !existsSync(filePath)) return route.abort();

  // Chromium seeks only in media whose server answers range requests.
  const rangeStart = route.request().headers().range?.match(/\d+/)[0];
  if (rangeStart === undefined) return route.fulfill({ path: filePath });
  const bytes = readFileSync(filePath);
  return route.fulfill({
    status: 206,
    contentType: 'video/webm',
    headers: { 'content-range': `bytes ${rangeStart}-${bytes.length - 1}/${bytes.length}` },
    body: bytes.subarray(Number(rangeStart)),
  });
}
