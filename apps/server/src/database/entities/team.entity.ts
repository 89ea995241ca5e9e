import type { LeagueId } from '@freshice/api-contract';
import { Column, Entity, PrimaryColumn } from 'typeorm';

@Entity('team')
export class TeamEntity {
  @PrimaryColumn('text') leagueId!: LeagueId;
  @PrimaryColumn('text') id!: string;
  @Column('text') name!: string;
  @Column('text') shortName!: string;
  @Column('text') abbrev!: string;
  @Column('text', { nullable: true }) logoUrl!: string | null;
  @Column('text') primaryColor!: string;
  @Column('text') secondaryColor!: string;
}
