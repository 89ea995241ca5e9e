import type { Video } from '@freshice/api-contract';
import { z } from 'zod';
import { createRowListSchema } from '../feed-schemas.ts';
import type { FeedGame } from '../league-feed.ts';
import { listLeagueTeams } from '../teams/league-teams.ts';
import { buildVideos } from '../videos.ts';

export const LIIGA_CHANNEL_ID = 'UCGxrUE2U-ncnBf4vDww-gAQ';

/** "Ottelukooste: HPK – Ilves | 8.9.2026". The dash varies, and a prefix is possible. */
const RECAP_TITLE_PATTERN =
  /ottelukooste:\s*(.+?)\s+[-\u2013\u2014\u2212]\s+(.+?)\s*\|\s*(\d{1,2})\.(\d{1,2})\.(\d{4})/i;

const uploadSchema = z.object({ 'yt:videoId': z.string(), title: z.string().max(300) });
type ChannelUpload = z.infer<typeof uploadSchema>;

export const channelFeedSchema = z.object({
  feed: z.object({
    // The XML parser returns an array only for a repeated element.
    entry: z
      .preprocess(
        (entries) => [entries].flat(),
        createRowListSchema(uploadSchema, 'YouTube upload', 'yt:videoId'),
      )
      .default([]),
  }),
});

type Matchup = Pick<FeedGame, 'homeTeamId' | 'awayTeamId' | 'gameDay'>;

/** `uploads` are newest first, so a recap that was uploaded again takes its latest video. */
export function matchRecaps(games: FeedGame[], uploads: ChannelUpload[]): Video[] {
  const videoIdByMatchup = new Map<string, string>();
  for (const upload of uploads.toReversed()) {
    const matchup = parseRecapTitle(upload.title);
    if (matchup) videoIdByMatchup.set(buildMatchupKey(matchup), upload['yt:videoId']);
  }
  return buildVideos(
    'liiga',
    games.map((game) => ({
      gameId: game.id,
      kind: 'recap',
      videoId: videoIdByMatchup.get(buildMatchupKey(game)),
    })),
  );
}

function parseRecapTitle(title: string): Matchup | null {
  const [, homeName = '', awayName = '', day = '', month = '', year = ''] =
    RECAP_TITLE_PATTERN.exec(title.normalize()) ?? [];
  const homeTeamId = findTeamId(homeName);
  const awayTeamId = findTeamId(awayName);
  if (!homeTeamId || !awayTeamId) return null;
  const gameDay = `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return { homeTeamId, awayTeamId, gameDay };
}

/** Titles have either name of a team: "Kiekko-Espoo" or "K-Espoo". */
function findTeamId(teamName: string): string | undefined {
  return listLeagueTeams('liiga').find(({ name, shortName }) =>
    [name.toLowerCase(), shortName.toLowerCase()].includes(teamName.toLowerCase()),
  )?.id;
}

function buildMatchupKey({ gameDay, homeTeamId, awayTeamId }: Matchup): string {
  return `${gameDay} ${homeTeamId} ${awayTeamId}`;
}
