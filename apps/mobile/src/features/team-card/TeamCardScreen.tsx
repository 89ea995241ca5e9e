import { LEAGUES, shiftDay } from '@freshice/api-contract';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useAppRuntime } from '../../bootstrap/appRuntime';
import { useMessages } from '../../i18n/useMessages';
import type { RootScreenProps } from '../../navigation/types';
import { getTeamAccent } from '../../theme/teamColors';
import { usePalette } from '../../theme/ThemeProvider';
import { LoadError } from '../../ui/LoadError';
import { Sheet } from '../../ui/Sheet';
import { Skeleton } from '../../ui/Skeleton';
import { StatusMessage } from '../../ui/StatusMessage';
import { StandingFigures } from './StandingFigures';
import { TeamLogo } from './TeamLogo';

export function TeamCardScreen({ route }: RootScreenProps<'TeamCard'>): ReactNode {
  const { team, gameDay } = route.params;
  const { queries } = useAppRuntime();
  const messages = useMessages();
  const palette = usePalette();
  const { data, isError } = useQuery(queries.standings(team.leagueId, shiftDay(gameDay, -1)));

  function renderStanding(): ReactNode {
    const standing = data?.standings.find(({ teamId }) => teamId === team.id);
    if (standing) return <StandingFigures leagueId={team.leagueId} standing={standing} />;
    if (data)
      return <StatusMessage icon="format-list-numbered" title={messages.teamCard.unavailable} />;
    return isError ? (
      <LoadError title={messages.teamCard.loadFailed} />
    ) : (
      <Skeleton blockHeights={[116]} />
    );
  }

  return (
    <Sheet
      image={<TeamLogo team={team} />}
      overline={LEAGUES[team.leagueId].name}
      title={team.name}
      edgeColor={getTeamAccent(team, palette)}
    >
      {renderStanding()}
    </Sheet>
  );
}
