import type { Broadcast } from '@freshice/api-contract';
import type { FeedGame } from '@freshice/server';
import { Random } from './random.ts';

/** Only the NHL's feed has broadcasts. The server adds the Finnish rows. */
export function generateBroadcasts({ id: gameId, leagueId }: FeedGame): Broadcast[] {
  if (leagueId !== 'nhl') return [];
  const random = new Random(gameId);
  return [
    { gameId, region: 'US', kind: 'tv', name: random.pickItem(['TNT', 'ESPN', 'NHL Network']) },
    { gameId, region: 'US', kind: 'stream', name: 'ESPN+' },
    { gameId, region: 'CA', kind: 'tv', name: random.pickItem(['Sportsnet', 'TVA Sports']) },
    { gameId, region: 'CA', kind: 'stream', name: 'Sportsnet+' },
  ];
}
