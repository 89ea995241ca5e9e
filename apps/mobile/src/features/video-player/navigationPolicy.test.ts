import { isNavigationAllowed } from './navigationPolicy';
import { buildPlayerPage } from './playerPage';

const EMBED_URL = 'https://players.brightcove.net/1/player?videoId=7';

function buildPage(embedUrl) {
  return buildPlayerPage(
    { embedUrl, durationSec: null },
    { title: '', startAtSec: 0, isLeaguePlayerShown: false },
  );
}

it.each([
  { url: EMBED_URL, isTopFrame: true },
  { url: 'https://players.brightcove.net/1/player/?videoId=7&consent=1#t', isTopFrame: true },
  { url: 'https://ads.example/frame', isTopFrame: false },
  { url: 'about:srcdoc', isTopFrame: undefined },
])('allows $url when isTopFrame is $isTopFrame', (request) => {
  expect(isNavigationAllowed(buildPage(EMBED_URL), request)).toBe(true);
});

it.each([
  { url: 'https://www.nhl.com/scores', isTopFrame: true },
  { url: 'https://www.nhl.com/scores', isTopFrame: undefined },
  { url: 'https://players.brightcove.net/1/player?videoId=8', isTopFrame: true },
  { url: 'https://players.brightcove.net/gallery?videoId=7', isTopFrame: true },
  { url: 'nhl://game/1', isTopFrame: false },
  { url: 'https://', isTopFrame: true },
])('rejects $url when isTopFrame is $isTopFrame', (request) => {
  expect(isNavigationAllowed(buildPage(EMBED_URL), request)).toBe(false);
});

it("allows YouTube's wrapper page and frame, but not its watch page", () => {
  const page = buildPage('https://www.youtube.com/embed/aaaaaaaaaaa?controls=0');

  expect(isNavigationAllowed(page, { url: page.source.baseUrl })).toBe(true);
  expect(isNavigationAllowed(page, { url: `${page.embedUrl}&enablejsapi=1` })).toBe(true);
  expect(isNavigationAllowed(page, { url: 'https://www.youtube.com/watch?v=a' })).toBe(false);
});
