import { getOpposingSide, SIDES, type Side } from '../game-sides.ts';
import type { LiigaGameDetail, LiigaPenalty } from './liiga-detail-schemas.ts';

export interface ResolvedPenalty {
  penalty: LiigaPenalty;
  side: Side;
}

/**
 * The feed lists a penalty under the offending team in some responses and under the opponent in
 * others, so the rosters decide. A penalty without a known player follows the game's majority.
 */
export function resolvePenalizedSides(detail: LiigaGameDetail): ResolvedPenalty[] {
  const entries = SIDES.flatMap((listedSide) =>
    detail[listedSide].penaltyEvents.map((penalty) => ({
      penalty,
      listedSide,
      rosterSide:
        findRosterSide(detail, penalty.playerId) ??
        findRosterSide(detail, penalty.suffererPlayerId),
    })),
  );
  const resolvedEntries = entries.filter(({ rosterSide }) => rosterSide !== undefined);
  const reversedEntries = resolvedEntries.filter((entry) => entry.rosterSide !== entry.listedSide);
  const isReversed = reversedEntries.length > resolvedEntries.length / 2;
  return entries.map(({ penalty, listedSide, rosterSide }) => ({
    penalty,
    side: rosterSide ?? (isReversed ? getOpposingSide(listedSide) : listedSide),
  }));
}

/** A player who changed clubs during the season can be on both rosters. */
function findRosterSide(detail: LiigaGameDetail, playerId: string | null): Side | undefined {
  const sides = SIDES.filter((side) => detail[side].roster.some(({ id }) => id === playerId));
  return sides.length === 1 ? sides[0] : undefined;
}
