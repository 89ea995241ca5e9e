import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { FinalGame } from '../../../api/gameResult';
import { useMessages } from '../../../i18n/useMessages';
import { usePalette } from '../../../theme/ThemeProvider';
import { AppText } from '../../../ui/AppText';
import { Panel, panelStyles } from '../../../ui/Panel';
import { RowText } from '../../../ui/RowText';
import { Section } from '../../../ui/Section';
import { type Matchup, orderScore } from '../../matchup/matchup';
import { TeamBadge } from './TeamBadge';

export function ShootoutSection({
  game,
  matchup,
}: {
  game: FinalGame;
  matchup: Matchup;
}): ReactNode {
  const { timeline } = useMessages();
  const palette = usePalette();
  const winner = game.homeScore > game.awayScore ? matchup.home : matchup.away;

  return (
    <Section title={timeline.shootout}>
      <Panel>
        <View accessible style={[panelStyles.row, { backgroundColor: palette.surfaceAccent }]}>
          <TeamBadge team={winner} matchup={matchup} />
          <RowText title={timeline.shootoutWinner(winner.shortName)} />
          <AppText variant="smallScore">{orderScore(game, matchup).join('–')}</AppText>
        </View>
      </Panel>
    </Section>
  );
}
