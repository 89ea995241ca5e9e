import type { GameEvent } from '@freshice/api-contract';
import { Column, Entity, PrimaryColumn } from 'typeorm';
import { GameChildEntity } from './game-child.entity.ts';

@Entity('game_event')
export class GameEventEntity extends GameChildEntity {
  @PrimaryColumn('text') id!: string;
  /** The feed's order, which `period` and `clock` cannot restore for events in the same second. */
  @Column('integer') sortIndex!: number;
  @Column('text') type!: GameEvent['type'];
  @Column('integer') period!: number;
  @Column('text') clock!: string;
  @Column('text') teamId!: string;
  @Column('text', { array: true }) playerIds!: string[];
  @Column('text', { nullable: true }) strength!: GameEvent['strength'];
  @Column('boolean') isEmptyNet!: boolean;
  @Column('integer', { nullable: true }) minutes!: number | null;
  @Column('text', { nullable: true }) infraction!: GameEvent['infraction'];
  @Column('text', { nullable: true }) causedByPenaltyId!: string | null;
}
