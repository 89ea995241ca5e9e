import type { ReactNode } from 'react';
import { useRefresh } from '../../api/useRefresh';
import { useMessages } from '../../i18n/useMessages';
import { LoadError } from '../../ui/LoadError';
import { OfflineBanner } from '../../ui/OfflineBanner';
import { ScreenScrollView } from '../../ui/ScreenScrollView';
import { Skeleton } from '../../ui/Skeleton';
import { useScrollUpTo } from '../../ui/useScrollUpTo';
import { useMatchup } from '../matchup/matchup';
import { useGameResult } from '../reveal/useGameResult';
import { CopyLinkButton } from '../sharing/CopyLinkButton';
import { GameHeader } from './GameHeader';
import { RevealPrompt } from './RevealPrompt';
import { PlayerStats } from './stats/PlayerStats';
import { TeamStats } from './stats/TeamStats';
import { ThreeStars } from './stats/ThreeStars';
import { TeamCardLinks } from './TeamCardLinks';
import { Timeline } from './timeline/Timeline';
import type { CachedGame } from './useCoveredGame';
import { VideoButtons } from './VideoButtons';
import { WhereToWatch } from './WhereToWatch';

interface Props extends CachedGame {
  isOffline: boolean;
  startsCovered: boolean;
}

export function GamePage({ game, teams, updatedAtMs, isOffline, startsCovered }: Props): ReactNode {
  const messages = useMessages();
  const refresh = useRefresh();
  const matchup = useMatchup(game, teams);
  const { scrollViewProps, scrollUpTo } = useScrollUpTo();
  const resultState = useGameResult(game, { startsCovered });
  const { status, result } = resultState;

  return (
    <ScreenScrollView testID="game-page" refresh={refresh} {...scrollViewProps}>
      {isOffline && <OfflineBanner updatedAtMs={updatedAtMs} />}
      <GameHeader game={game} matchup={matchup} resultState={resultState} />
      {game.status !== 'postponed' && (
        <VideoButtons game={game} matchup={matchup} isOffline={isOffline} />
      )}
      {status === 'covered' && <RevealPrompt game={game} />}
      {status === 'loading' && <Skeleton blockHeights={[110, 110]} />}
      {status === 'failed' && <LoadError title={messages.game.resultLoadFailed} />}
      {result && (
        <>
          <Timeline
            result={result}
            matchup={matchup}
            isOffline={isOffline}
            scrollUpTo={scrollUpTo}
          />
          <ThreeStars result={result} />
          <TeamStats result={result} matchup={matchup} />
          <PlayerStats result={result} matchup={matchup} />
        </>
      )}
      <TeamCardLinks game={game} matchup={matchup} />
      <WhereToWatch game={game} />
      <CopyLinkButton game={game} />
    </ScreenScrollView>
  );
}
