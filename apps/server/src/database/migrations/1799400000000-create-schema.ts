import type { MigrationInterface, QueryRunner } from 'typeorm';

const GAME_KEY = `
  "leagueId" text NOT NULL,
  "gameId" text NOT NULL,
  CONSTRAINT parent_game FOREIGN KEY ("leagueId", "gameId") REFERENCES game ON DELETE CASCADE`;

export class CreateSchema1799400000000 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE team (
        "leagueId" text NOT NULL,
        id text NOT NULL,
        name text NOT NULL,
        "shortName" text NOT NULL,
        abbrev text NOT NULL,
        "logoUrl" text,
        "primaryColor" text NOT NULL,
        "secondaryColor" text NOT NULL,
        PRIMARY KEY ("leagueId", id)
      );

      CREATE TABLE game (
        "leagueId" text NOT NULL,
        id text NOT NULL,
        season integer NOT NULL,
        phase text NOT NULL,
        "gameDay" date NOT NULL,
        "startUtc" timestamptz NOT NULL,
        "homeTeamId" text NOT NULL,
        "awayTeamId" text NOT NULL,
        status text NOT NULL,
        arena text NOT NULL,
        "homeScore" integer,
        "awayScore" integer,
        "endType" text,
        "detailsStatus" text NOT NULL DEFAULT 'pending',
        "detailsDueAt" timestamptz,
        "detailsFailureCount" integer NOT NULL DEFAULT 0,
        "isRecapLookupPending" boolean NOT NULL DEFAULT true,
        PRIMARY KEY ("leagueId", id),
        CONSTRAINT home_team FOREIGN KEY ("leagueId", "homeTeamId") REFERENCES team,
        CONSTRAINT away_team FOREIGN KEY ("leagueId", "awayTeamId") REFERENCES team
      );
      CREATE INDEX game_by_day ON game ("leagueId", "gameDay");
      CREATE INDEX game_by_final_day ON game ("leagueId", "gameDay") WHERE status = 'final';
      CREATE INDEX game_by_season ON game ("leagueId", season, phase, "startUtc");
      CREATE INDEX game_with_details_due ON game ("leagueId", "startUtc")
        WHERE "detailsDueAt" IS NOT NULL;

      CREATE TABLE covered_video (
        ${GAME_KEY},
        kind text NOT NULL,
        id text NOT NULL,
        "embedUrl" text NOT NULL,
        "durationSec" integer,
        PRIMARY KEY ("leagueId", "gameId", kind)
      );

      CREATE TABLE goal_video (
        ${GAME_KEY},
        "eventId" text NOT NULL,
        id text NOT NULL,
        "embedUrl" text NOT NULL,
        "durationSec" integer,
        PRIMARY KEY ("leagueId", "gameId", "eventId")
      );

      CREATE TABLE broadcast (
        ${GAME_KEY},
        "sortIndex" integer NOT NULL,
        region text NOT NULL,
        name text NOT NULL,
        kind text NOT NULL,
        PRIMARY KEY ("leagueId", "gameId", "sortIndex")
      );

      CREATE TABLE game_event (
        ${GAME_KEY},
        id text NOT NULL,
        "sortIndex" integer NOT NULL,
        type text NOT NULL,
        period integer NOT NULL,
        clock text NOT NULL,
        "teamId" text NOT NULL,
        "playerIds" text[] NOT NULL,
        strength text,
        "isEmptyNet" boolean NOT NULL,
        minutes integer,
        infraction text,
        "causedByPenaltyId" text,
        PRIMARY KEY ("leagueId", "gameId", id)
      );

      CREATE TABLE player_line (
        ${GAME_KEY},
        "playerId" text NOT NULL,
        season integer NOT NULL,
        name text NOT NULL,
        "teamId" text NOT NULL,
        position text,
        goals integer NOT NULL,
        assists integer NOT NULL,
        star integer,
        PRIMARY KEY ("leagueId", "gameId", "playerId")
      );
      CREATE INDEX player_line_by_season ON player_line ("leagueId", season, "playerId")
        WHERE goals + assists > 0;

      CREATE TABLE team_game_stats (
        ${GAME_KEY},
        "teamId" text NOT NULL,
        shots integer NOT NULL,
        "ppGoals" integer NOT NULL,
        "ppChances" integer NOT NULL,
        pim integer NOT NULL,
        "faceoffPct" double precision NOT NULL,
        PRIMARY KEY ("leagueId", "gameId", "teamId")
      );

      CREATE TABLE team_standing (
        "leagueId" text NOT NULL,
        "asOfDate" date NOT NULL,
        "teamId" text NOT NULL,
        rank integer NOT NULL,
        points integer NOT NULL,
        "gamesPlayed" integer NOT NULL,
        "lastCountedGame" jsonb,
        PRIMARY KEY ("leagueId", "asOfDate", "teamId")
      );

      CREATE TABLE league_sync (
        "leagueId" text PRIMARY KEY,
        "lastSyncedAt" timestamptz,
        "dueAt" timestamptz
      );

      CREATE TABLE season_sync (
        "leagueId" text NOT NULL,
        season integer NOT NULL,
        "lastSyncedAt" timestamptz NOT NULL,
        PRIMARY KEY ("leagueId", season)
      );

      CREATE TABLE standings_sync (
        "leagueId" text NOT NULL,
        "asOfDate" date NOT NULL,
        "resultsHash" text NOT NULL,
        "retryAt" timestamptz,
        PRIMARY KEY ("leagueId", "asOfDate")
      );
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      DROP TABLE standings_sync, season_sync, league_sync, team_standing, team_game_stats,
        player_line, game_event, broadcast, goal_video, covered_video, game, team
    `);
  }
}
