import type { PlayerPosition } from '@freshice/api-contract';
import { Column, Entity, Index, PrimaryColumn } from 'typeorm';
import { GameChildEntity } from './game-child.entity.ts';

@Entity('player_line')
@Index('player_line_by_season', ['leagueId', 'season', 'playerId'], {
  where: 'goals + assists > 0',
})
export class PlayerLineEntity extends GameChildEntity {
  @PrimaryColumn('text') playerId!: string;
  /** Repeats the game's season, so that summing totals reads one season of a player's career. */
  @Column('integer') season!: number;
  @Column('text') name!: string;
  @Column('text') teamId!: string;
  @Column('text', { nullable: true }) position!: PlayerPosition | null;
  @Column('integer') goals!: number;
  @Column('integer') assists!: number;
  @Column('integer', { nullable: true }) star!: number | null;
}
