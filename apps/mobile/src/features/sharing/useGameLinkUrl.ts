import { buildGameLinkPath } from '@freshice/api-contract';
import type { GameRef } from '../../api/apiClient';
import { useAppRuntime } from '../../bootstrap/appRuntime';

export function useGameLinkUrl(game: GameRef): string {
  return useAppRuntime().services.buildLinkUrl(buildGameLinkPath(game.leagueId, game.id));
}
