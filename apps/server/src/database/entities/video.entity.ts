import type { CoveredVideo } from '@freshice/api-contract';
import { Column, Entity, PrimaryColumn } from 'typeorm';
import { GameChildEntity } from './game-child.entity.ts';

abstract class VideoEntity extends GameChildEntity {
  @Column('text') id!: string;
  @Column('text') embedUrl!: string;
  @Column('integer', { nullable: true }) durationSec!: number | null;
}

/** A recap or a condensed game. */
@Entity('covered_video')
export class CoveredVideoEntity extends VideoEntity {
  @PrimaryColumn('text') kind!: CoveredVideo['kind'];
}

/** Goal clips have their own table, so that no query for a covered response can return one. */
@Entity('goal_video')
export class GoalVideoEntity extends VideoEntity {
  @PrimaryColumn('text') eventId!: string;
}
