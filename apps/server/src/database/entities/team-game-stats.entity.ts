import { Column, Entity, PrimaryColumn } from 'typeorm';
import { GameChildEntity } from './game-child.entity.ts';

@Entity('team_game_stats')
export class TeamGameStatsEntity extends GameChildEntity {
  @PrimaryColumn('text') teamId!: string;
  @Column('integer') shots!: number;
  @Column('integer') ppGoals!: number;
  @Column('integer') ppChances!: number;
  @Column('integer') pim!: number;
  @Column('double precision') faceoffPct!: number;
}
