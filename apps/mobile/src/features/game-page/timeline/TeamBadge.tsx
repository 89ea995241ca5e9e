import type { Team } from '@freshice/api-contract';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { getTeamAccent } from '../../../theme/teamColors';
import { usePalette } from '../../../theme/ThemeProvider';
import { Badge } from '../../../ui/Badge';

export function TeamBadge({ team }: { team: Team }): ReactNode {
  return (
    <Badge
      label={team.abbrev}
      style={[styles.badge, { borderColor: getTeamAccent(team, usePalette()) }]}
    />
  );
}

const styles = StyleSheet.create({
  badge: { minWidth: 40, borderWidth: 1.5, paddingHorizontal: 3 },
});
