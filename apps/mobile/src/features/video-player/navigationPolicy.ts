import type { PlayerPage } from './playerPage';

interface NavigationRequest {
  url: string;
  /** Android reports true or nothing for every frame, so only false is informative. */
  isTopFrame?: boolean;
}

const LOCAL_DOCUMENT_PATTERN = /^(about|blob|data):/;
const WEB_URL_PATTERN = /^https?:\/\//;

/** Allows the player's own document and its frames, and rejects other pages and other apps. */
export function isNavigationAllowed(
  { source, embedUrl }: PlayerPage,
  { url, isTopFrame }: NavigationRequest,
): boolean {
  if (LOCAL_DOCUMENT_PATTERN.test(url)) return true;
  if (!WEB_URL_PATTERN.test(url) || !URL.canParse(url)) return false;
  if (isTopFrame === false) return true;

  const allowedUrls = 'baseUrl' in source ? [embedUrl, source.baseUrl] : [embedUrl];
  return allowedUrls.some((allowedUrl) => isSameDocument(new URL(url), new URL(allowedUrl)));
}

/** A redirect may add parameters or a trailing slash. A changed parameter selects another video. */
function isSameDocument(url: URL, allowedUrl: URL): boolean {
  return (
    url.origin === allowedUrl.origin &&
    url.pathname.replace(/\/$/, '') === allowedUrl.pathname.replace(/\/$/, '') &&
    [...allowedUrl.searchParams].every(([name, value]) => url.searchParams.get(name) === value)
  );
}
