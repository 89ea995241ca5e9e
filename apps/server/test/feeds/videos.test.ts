import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { buildVideos } from '../../src/feeds/videos.ts';

describe.each([
  ['nhl', '6400000001112', 'https://players.brightcove.net'],
  ['liiga', 'JAJCarRm-_Q', 'https://www.youtube.com'],
  ['shl', '660001', 'https://embed.staylive.tv'],
])('%s videos', (leagueId, validId, expectedOrigin) => {
  const buildRecaps = (videoId) => buildVideos(leagueId, [{ gameId: '1', kind: 'recap', videoId }]);

  it("builds the URL on the league player's host", () => {
    const [{ embedUrl }] = buildRecaps(validId);
    expect(new URL(embedUrl).origin).toBe(expectedOrigin);
    expect(embedUrl).toContain(validId);
  });

  it('discards an id that contains URL syntax or markup', () => {
    const idArbitrary = fc
      .tuple(fc.nat(validId.length - 1), fc.constantFrom(...'/\\?#&@:.%"<> \n\0'))
      .map(([index, character]) => [...validId].with(index, character).join(''));
    fc.assert(
      fc.property(idArbitrary, (videoId) => {
        expect(buildRecaps(videoId)).toEqual([]);
      }),
      { seed: 1 },
    );
  });
});
