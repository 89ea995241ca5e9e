import type { LeagueId, TeamStanding } from '@freshice/api-contract';
import { type ReactNode, useState } from 'react';
import { useMessages } from '../../i18n/useMessages';
import { useDateFormatter } from '../../time/useDateFormatter';
import { AppText } from '../../ui/AppText';
import { SlantButton } from '../../ui/SlantButton';
import { StatTiles } from '../../ui/StatTiles';
import { useRevealState } from '../reveal/useRevealState';

/** A viewer is unlikely to go back to a game older than this. */
const RECENT_GAME_MAX_AGE_MS = 48 * 3_600_000;

export function StandingFigures({
  leagueId,
  standing,
}: {
  leagueId: LeagueId;
  standing: TeamStanding;
}): ReactNode {
  const { teamCard, stats } = useMessages();
  const { formatDay, formatDate } = useDateFormatter();
  const [openedAtMs] = useState(Date.now);
  const [hasConfirmed, setHasConfirmed] = useState(false);
  const { lastCountedGame } = standing;
  const revealState = useRevealState(lastCountedGame && { leagueId, id: lastCountedGame.id });

  const includesCoveredResult =
    lastCountedGame &&
    !revealState &&
    openedAtMs - Date.parse(lastCountedGame.startUtc) <= RECENT_GAME_MAX_AGE_MS;

  if (includesCoveredResult && !hasConfirmed) {
    return (
      <>
        <AppText color="warning">
          {teamCard.spoilerWarning(formatDate(lastCountedGame.startUtc, 'dayAndMonth'))}
        </AppText>
        <SlantButton
          variant="neutral"
          icon="eye-outline"
          label={teamCard.showAnyway}
          onPress={() => setHasConfirmed(true)}
        />
      </>
    );
  }

  return (
    <>
      <StatTiles
        stats={[
          { label: teamCard.rank, value: standing.rank },
          { label: stats.points.long, value: standing.points },
          { label: teamCard.gamesPlayed, value: standing.gamesPlayed },
        ]}
      />
      <AppText variant="caption" color="textSecondary">
        {teamCard.asOf(formatDay(standing.asOfDate, 'dayAndMonth'))}
      </AppText>
    </>
  );
}
