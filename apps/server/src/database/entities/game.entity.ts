import type { EndType, GameStatus, LeagueId } from '@freshice/api-contract';
import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import type { SeasonPhase } from '../../feeds/league-feed.ts';
import { TeamEntity } from './team.entity.ts';

/** A final game with `pending` details keeps the season totals of later games null. */
export type DetailsStatus = 'pending' | 'partial' | 'loaded' | 'unavailable';

@Entity('game')
@ForeignKey(() => TeamEntity, ['leagueId', 'homeTeamId'], ['leagueId', 'id'], { name: 'home_team' })
@ForeignKey(() => TeamEntity, ['leagueId', 'awayTeamId'], ['leagueId', 'id'], { name: 'away_team' })
@Index('game_by_day', ['leagueId', 'gameDay'])
@Index('game_by_final_day', ['leagueId', 'gameDay'], { where: `status = 'final'` })
@Index('game_by_season', ['leagueId', 'season', 'phase', 'startUtc'])
@Index('game_with_details_due', ['leagueId', 'startUtc'], { where: '"detailsDueAt" IS NOT NULL' })
export class GameEntity {
  @PrimaryColumn('text') leagueId!: LeagueId;
  @PrimaryColumn('text') id!: string;
  @Column('integer') season!: number;
  @Column('text') phase!: SeasonPhase;
  @Column('date') gameDay!: string;
  @Column('timestamptz') startUtc!: Date;
  @Column('text') homeTeamId!: string;
  @Column('text') awayTeamId!: string;
  @Column('text') status!: GameStatus;
  @Column('text') arena!: string;
  @Column('integer', { nullable: true }) homeScore!: number | null;
  @Column('integer', { nullable: true }) awayScore!: number | null;
  @Column('text', { nullable: true }) endType!: EndType | null;

  @Column('text', { default: 'pending' }) detailsStatus!: DetailsStatus;
  /** When the details are next requested. Null when no request is planned. */
  @Column('timestamptz', { nullable: true }) detailsDueAt!: Date | null;
  /** Consecutive requests that returned no details. */
  @Column('integer', { default: 0 }) detailsFailureCount!: number;
  @Column('boolean', { default: true }) isRecapLookupPending!: boolean;
}
