import type { Broadcast, TvRegion } from '@freshice/api-contract';
import { Column, Entity, PrimaryColumn } from 'typeorm';
import { GameChildEntity } from './game-child.entity.ts';

@Entity('broadcast')
export class BroadcastEntity extends GameChildEntity {
  @PrimaryColumn('integer') sortIndex!: number;
  @Column('text') region!: TvRegion;
  @Column('text') name!: string;
  @Column('text') kind!: Broadcast['kind'];
}
