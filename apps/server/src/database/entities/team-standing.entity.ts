import type { LeagueId, TeamStanding } from '@freshice/api-contract';
import { Column, Entity, PrimaryColumn } from 'typeorm';

@Entity('team_standing')
export class TeamStandingEntity {
  @PrimaryColumn('text') leagueId!: LeagueId;
  @PrimaryColumn('date') asOfDate!: string;
  @PrimaryColumn('text') teamId!: string;
  @Column('integer') rank!: number;
  @Column('integer') points!: number;
  @Column('integer') gamesPlayed!: number;
  @Column('jsonb', { nullable: true }) lastCountedGame!: TeamStanding['lastCountedGame'];
}
