import type { Team } from '@freshice/api-contract';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Badge } from '../../../ui/Badge';
import type { Matchup } from '../../matchup/matchup';
import { useMatchupAccent } from '../../matchup/useMatchupAccent';

export const TEAM_BADGE_WIDTH = 40;

export function TeamBadge({ team, matchup }: { team: Team; matchup: Matchup }): ReactNode {
  const borderColor = useMatchupAccent(team, matchup);
  return <Badge label={team.abbrev} style={[styles.badge, { borderColor }]} />;
}

const styles = StyleSheet.create({
  badge: { minWidth: TEAM_BADGE_WIDTH, borderWidth: 1.5, paddingHorizontal: 3 },
});
