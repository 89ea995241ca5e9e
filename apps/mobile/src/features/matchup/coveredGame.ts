import type { Broadcast, CoveredGame, CoveredVideo } from '@freshice/api-contract';
import type { Palette } from '@freshice/design-tokens';
import { useSetting } from '../settings/useSettings';

/** Only a final game has videos, because finishing a recap reveals the game. */
export function findVideo(game: CoveredGame, kind: CoveredVideo['kind']): CoveredVideo | undefined {
  return game.status === 'final' ? game.videos.find((video) => video.kind === kind) : undefined;
}

export function getFrameColor(game: CoveredGame, isRevealed: boolean): keyof Palette {
  if (isRevealed || game.status === 'postponed') return 'muted';
  return findVideo(game, 'recap') ? 'gold' : 'blue';
}

export function useRegionalBroadcasts(game: CoveredGame): Broadcast[] {
  const tvRegion = useSetting('tvRegion');
  return game.broadcasts.filter(({ region }) => region === tvRegion);
}
