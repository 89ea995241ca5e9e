import type { LeagueId } from '@freshice/api-contract';
import { ForeignKey, PrimaryColumn } from 'typeorm';
import { GameEntity } from './game.entity.ts';

/** The key prefix of every row that belongs to one game. Feed ids are unique only within a game. */
@ForeignKey(() => GameEntity, ['leagueId', 'gameId'], ['leagueId', 'id'], {
  name: 'parent_game',
  onDelete: 'CASCADE',
})
export abstract class GameChildEntity {
  @PrimaryColumn('text') leagueId!: LeagueId;
  @PrimaryColumn('text') gameId!: string;
}
