import type { PlayerLine } from '@freshice/api-contract';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { GameResult } from '../../../api/gameResult';
import { useMessages } from '../../../i18n/useMessages';
import { usePalette } from '../../../theme/ThemeProvider';
import { AppText } from '../../../ui/AppText';
import { Panel, panelStyles } from '../../../ui/Panel';
import { RowText } from '../../../ui/RowText';
import { Section } from '../../../ui/Section';
import { SlantTabs } from '../../../ui/SlantTabs';
import { Touchable } from '../../../ui/Touchable';
import type { Matchup } from '../../matchup/matchup';
import { listScoringStats } from '../../player-card/listScoringStats';
import { useOpenPlayerCard } from '../../player-card/useOpenPlayerCard';

function compareByPoints(first: PlayerLine, second: PlayerLine): number {
  return (
    second.goals + second.assists - (first.goals + first.assists) || second.goals - first.goals
  );
}

export function PlayerStats({
  result,
  matchup,
}: {
  result: GameResult;
  matchup: Matchup;
}): ReactNode {
  const { stats } = useMessages();
  const palette = usePalette();
  const openPlayerCard = useOpenPlayerCard(result.game);
  const [selectedTeamId, setSelectedTeamId] = useState(matchup.first.id);

  if (result.playerLines.length === 0) return null;

  const lines = result.playerLines
    .filter(({ teamId }) => teamId === selectedTeamId)
    .sort(compareByPoints);
  return (
    <Section title={stats.players}>
      <SlantTabs
        role="tab"
        label={stats.players}
        options={[matchup.first, matchup.second].map((team) => ({
          value: team.id,
          label: team.shortName,
        }))}
        selectedValue={selectedTeamId}
        onSelect={setSelectedTeamId}
      />
      <Panel>
        <View
          aria-hidden
          style={[panelStyles.row, styles.header, { backgroundColor: palette.surfaceAccent }]}
        >
          <AppText variant="label" color="textSecondary" style={panelStyles.mainCell}>
            {stats.player}
          </AppText>
          {[stats.goals, stats.assists, stats.points].map(({ short, long }) => (
            <AppText key={long} variant="label" color="textSecondary" style={styles.statCell}>
              {short}
            </AppText>
          ))}
        </View>
        {lines.map((line) => (
          <PlayerRow
            key={line.playerId}
            line={line}
            onPress={() => openPlayerCard(line.playerId)}
          />
        ))}
      </Panel>
    </Section>
  );
}

function PlayerRow({ line, onPress }: { line: PlayerLine; onPress: () => void }): ReactNode {
  const messages = useMessages();
  const statLabels = listScoringStats(line.goals, line.assists, messages).map(
    ({ label, value }) => `${label} ${value}`,
  );

  return (
    <Touchable
      aria-label={[line.name, ...statLabels].join(', ')}
      onPress={onPress}
      style={panelStyles.row}
    >
      <AppText variant="badge" color="textSecondary" style={styles.positionCell}>
        {line.position && messages.positions[line.position].short}
      </AppText>
      <RowText title={line.name} />
      <AppText variant="rowTitle" style={styles.statCell}>
        {line.goals}
      </AppText>
      <AppText variant="rowTitle" style={styles.statCell}>
        {line.assists}
      </AppText>
      <AppText variant="rowTitle" color="accent" style={styles.statCell}>
        {line.goals + line.assists}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 30 },
  positionCell: { minWidth: 26 },
  statCell: { width: 28, textAlign: 'center' },
});
