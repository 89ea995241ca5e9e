import type { LeagueId } from '@freshice/api-contract';
import { Column, Entity, PrimaryColumn } from 'typeorm';

/** The poll schedule of one league, shared by all instances. */
@Entity('league_sync')
export class LeagueSyncEntity {
  @PrimaryColumn('text') leagueId!: LeagueId;
  @Column('timestamptz', { nullable: true }) lastSyncedAt!: Date | null;
  @Column('timestamptz', { nullable: true }) dueAt!: Date | null;
}

/** Exists once the whole schedule of a season is stored. Until then, earlier games may be missing. */
@Entity('season_sync')
export class SeasonSyncEntity {
  @PrimaryColumn('text') leagueId!: LeagueId;
  @PrimaryColumn('integer') season!: number;
  @Column('timestamptz') lastSyncedAt!: Date;
}

/** The last request for the standings of one date. */
@Entity('standings_sync')
export class StandingsSyncEntity {
  @PrimaryColumn('text') leagueId!: LeagueId;
  @PrimaryColumn('date') asOfDate!: string;
  /** Identifies the results through `asOfDate` at the time of the request. */
  @Column('text') resultsHash!: string;
  /** Null when the request returned a complete table. */
  @Column('timestamptz', { nullable: true }) retryAt!: Date | null;
}
