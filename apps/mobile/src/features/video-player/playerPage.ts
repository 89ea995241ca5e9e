import type { Video } from '@freshice/api-contract';
import { z } from 'zod';
import type { AdapterName, PageCommand, PageConfig } from './page-script/protocol';
import { PAGE_SCRIPT } from './pageScript.generated';

export interface PlayerPage {
  embedUrl: string;
  source: { uri: string } | { html: string; baseUrl: string };
  /** Idempotent, so it can be injected both before and after the document loads. */
  script: string;
}

const ADAPTER_BY_HOST = new Map<string, AdapterName>([
  ['players.brightcove.net', 'brightcove'],
  ['www.youtube.com', 'youTube'],
]);

/**
 * YouTube fails with error 153 unless the Referer is an https URL, here with the bundle identifier.
 * The page script adds the frame, so this markup contains no outside text.
 */
const YOUTUBE_WRAPPER = {
  html: '<!doctype html><meta name="viewport" content="width=device-width, initial-scale=1"><body></body>',
  baseUrl: 'https://app.freshice/',
};

const embedUrlSchema = z.url({ protocol: /^https?$/ });

/** Returns undefined if `embedUrl` is not an http(s) URL. */
export function buildPlayerPage(
  { embedUrl, durationSec }: Pick<Video, 'embedUrl' | 'durationSec'>,
  options: Pick<PageConfig, 'title' | 'startAtSec' | 'isLeaguePlayerShown'>,
): PlayerPage | undefined {
  if (!embedUrlSchema.safeParse(embedUrl).success) return undefined;

  const adapterName = ADAPTER_BY_HOST.get(new URL(embedUrl).hostname) ?? 'plainVideo';
  const config: PageConfig = { ...options, adapterName, embedUrl, statedDurationSec: durationSec };
  return {
    embedUrl,
    source: adapterName === 'youTube' ? YOUTUBE_WRAPPER : { uri: embedUrl },
    script: wrapScript(`${PAGE_SCRIPT} pageScript.startPageScript(${JSON.stringify(config)});`),
  };
}

export function buildCommandScript(command: PageCommand): string {
  return wrapScript(`window.freshIcePlayer?.runCommand(${JSON.stringify(command)});`);
}

/** WKWebView reports an error unless an injected script evaluates to a serializable value. */
function wrapScript(statements: string): string {
  return `(function () { ${statements} })(); true;`;
}
