import type { GameStatus, Team } from '@freshice/api-contract';
import { type Palette, spacing } from '@freshice/design-tokens';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMessages } from '../../i18n/useMessages';
import { usePalette } from '../../theme/ThemeProvider';
import { AppText } from '../../ui/AppText';
import { FixedWidthText } from '../../ui/FixedWidthText';
import { Badge } from '../../ui/Badge';
import { Jersey } from './Jersey';
import type { Matchup } from './matchup';

export const FRAME_STROKE_WIDTH = 1.5;
export const CENTER_COLUMN_WIDTH = 100;
const CORNER_HEIGHT = 11;

interface Props {
  matchup: Matchup;
  status: GameStatus;
  color: keyof Palette;
  jerseyWidth: number;
  /** Leaves room for a `FrameButton` on the bottom edge. */
  hasButton: boolean;
  /** Drawn behind the teams. */
  background?: ReactNode;
  footer?: ReactNode;
}

/** The unfilled frame around two teams, with the status set into its top edge. `children` go between the teams. */
export function MatchFrame({
  matchup,
  status,
  color,
  jerseyWidth,
  hasButton,
  background,
  footer,
  children,
}: PropsWithChildren<Props>): ReactNode {
  const statusLabel = useMessages().statuses[status];
  const borderColor = usePalette()[color];

  return (
    <View>
      <View style={styles.topEdge}>
        <View style={[styles.corner, { borderColor, borderLeftWidth: FRAME_STROKE_WIDTH }]} />
        {status === 'live' ? (
          <Badge label={statusLabel.toUpperCase()} color="onDarkFill" fill="dangerFill" />
        ) : (
          <AppText variant="button" color={color} isSlanted style={styles.status}>
            {statusLabel}
          </AppText>
        )}
        <View style={[styles.corner, { borderColor, borderRightWidth: FRAME_STROKE_WIDTH }]} />
      </View>
      <View style={[styles.body, { borderColor }, hasButton && styles.bodyAboveButton]}>
        {background !== undefined && <View style={styles.background}>{background}</View>}
        <View style={styles.teams}>
          <TeamColumn team={matchup.first} jerseyWidth={jerseyWidth} />
          <View style={styles.centerColumn}>{children}</View>
          <TeamColumn team={matchup.second} jerseyWidth={jerseyWidth} />
        </View>
        {footer}
      </View>
    </View>
  );
}

function TeamColumn({ team, jerseyWidth }: { team: Team; jerseyWidth: number }): ReactNode {
  return (
    <View style={styles.teamColumn}>
      <Jersey team={team} width={jerseyWidth} />
      <FixedWidthText variant="teamName" isSlanted isCentered>
        {team.shortName}
      </FixedWidthText>
    </View>
  );
}

const styles = StyleSheet.create({
  topEdge: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  corner: { flex: 1, height: CORNER_HEIGHT, borderTopWidth: FRAME_STROKE_WIDTH },
  status: { marginBottom: 1 },
  body: {
    gap: spacing.sm,
    borderWidth: FRAME_STROKE_WIDTH,
    borderTopWidth: 0,
    paddingHorizontal: 2,
    paddingTop: 6,
    paddingBottom: spacing.md,
  },
  bodyAboveButton: { paddingBottom: 22 },
  background: { position: 'absolute', top: -CORNER_HEIGHT, bottom: 0, left: 0, right: 0 },
  teams: { flexDirection: 'row' },
  teamColumn: { flex: 1, alignItems: 'center', gap: 6 },
  centerColumn: {
    minWidth: CENTER_COLUMN_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
});
