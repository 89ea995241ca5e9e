import { getTeam } from '@freshice/api-contract';
import { spacing } from '@freshice/design-tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { GameResult } from '../../../api/gameResult';
import { useMessages } from '../../../i18n/useMessages';
import { AppText } from '../../../ui/AppText';
import { FixedWidthText } from '../../../ui/FixedWidthText';
import { Icon } from '../../../ui/Icon';
import { usePanelStyle } from '../../../ui/Panel';
import { Section } from '../../../ui/Section';
import { Touchable } from '../../../ui/Touchable';
import { Jersey } from '../../matchup/Jersey';
import { useOpenPlayerCard } from '../../player-card/useOpenPlayerCard';
import { abbreviateName } from '../abbreviateName';

export function ThreeStars({ result }: { result: GameResult }): ReactNode {
  const { stats } = useMessages();
  const openPlayerCard = useOpenPlayerCard(result.game);
  const panelStyle = usePanelStyle();
  const stars = [1, 2, 3].flatMap((rank) => {
    const line = result.playerLines.find(({ star }) => star === rank);
    return line ? { rank, line } : [];
  });

  if (stars.length === 0) return null;

  return (
    <Section title={stats.threeStars}>
      <View style={styles.row}>
        {stars.map(({ rank, line }) => (
          <Touchable
            key={rank}
            aria-label={`${stats.star(rank)}, ${line.name}`}
            onPress={() => openPlayerCard(line.playerId)}
            style={[panelStyle, styles.tile]}
          >
            <View style={styles.rank}>
              <Icon name="star" color="gold" size={16} />
              <AppText variant="rowTitle" color="gold">
                {rank}
              </AppText>
            </View>
            <Jersey team={getTeam(result.teams, line.teamId)} width={56} />
            <FixedWidthText variant="rowTitle" isCentered style={styles.name}>
              {abbreviateName(line.name)}
            </FixedWidthText>
          </Touchable>
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 2,
    paddingVertical: spacing.sm,
  },
  rank: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  name: { fontSize: 13, lineHeight: 17 },
});
