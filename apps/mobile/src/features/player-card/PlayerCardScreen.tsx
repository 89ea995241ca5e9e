import { getTeam } from '@freshice/api-contract';
import { type ReactNode, useEffect } from 'react';
import { useMessages } from '../../i18n/useMessages';
import type { RootScreenProps } from '../../navigation/types';
import { getTeamAccent } from '../../theme/teamColors';
import { usePalette } from '../../theme/ThemeProvider';
import { AppText } from '../../ui/AppText';
import { Section } from '../../ui/Section';
import { Sheet } from '../../ui/Sheet';
import { StatTiles } from '../../ui/StatTiles';
import { Jersey } from '../matchup/Jersey';
import { useGameResult } from '../reveal/useGameResult';
import { listScoringStats } from './listScoringStats';

export function PlayerCardScreen({ navigation, route }: RootScreenProps<'PlayerCard'>): ReactNode {
  const messages = useMessages();
  const palette = usePalette();
  const { result } = useGameResult(route.params.game);
  const line = result?.playerLines.find(({ playerId }) => playerId === route.params.playerId);

  // The line disappears when the game is covered again.
  useEffect(() => {
    if (!line) navigation.goBack();
  }, [line, navigation]);

  if (!result || !line) return null;

  const team = getTeam(result.teams, line.teamId);
  const overline = line.position
    ? `${team.shortName} · ${messages.positions[line.position].long}`
    : team.shortName;

  return (
    <Sheet
      image={<Jersey team={team} width={64} />}
      overline={overline}
      title={line.name}
      edgeColor={getTeamAccent(team, palette)}
    >
      <Section title={messages.playerCard.thisGame}>
        <StatTiles stats={listScoringStats(line.goals, line.assists, messages)} />
      </Section>
      <Section title={messages.playerCard.season}>
        {line.seasonGoals === null || line.seasonAssists === null ? (
          <AppText color="textSecondary">{messages.playerCard.seasonUnavailable}</AppText>
        ) : (
          <StatTiles stats={listScoringStats(line.seasonGoals, line.seasonAssists, messages)} />
        )}
      </Section>
    </Sheet>
  );
}
