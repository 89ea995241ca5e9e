import { describe, expect, it } from 'vitest';
import { sumValues } from '../../src/feeds/sum-values.ts';
import { NEUTRAL_COLORS } from '../../src/feeds/teams/league-teams.ts';
import { createFakeFeed } from '../feeds/fake-feeds.ts';
import { setCurrentTime } from '../feeds/set-current-time.ts';
import { buildShlVideo } from '../feeds/shl-fixtures.ts';
import {
  doGoalsMatchScore,
  expectLinkedPowerPlayGoals,
  expectValidDetails,
  listPowerPlayGoals,
} from './details-assertions.ts';
import {
  listRecordingFiles,
  listRecordings,
  readJsonRecording,
  readRecording,
  readTsvRecording,
} from './read-recordings.ts';

/** Maps each recorded URL to its body. Longer URLs come first, because the first match applies. */
function readResponses(filePattern) {
  return Object.fromEntries(
    listRecordings('shl', filePattern)
      .map((row) => [row.request_url.split('/api')[1], readRecording('shl', row.file)])
      .sort(([first], [second]) => second.length - first.length),
  );
}

const getFileGameId = (file) => file.split('/').at(-1).split('.')[0];

const scheduleResponses = readResponses(/game-types-filter|game-schedule/);
const feed = createFakeFeed('shl', {
  ...scheduleResponses,
  ...readResponses(/^gameday\/(play-by-play|boxscore|team-stats)\/[\w-]+\.json$/),
});
const schedules = await Promise.all([2023, 2025, 2026].map((season) => feed.fetchSchedule(season)));
const games = schedules.flatMap((schedule) => schedule.games);
const entries = [];
for (const game of games.filter(({ status }) => status === 'final')) {
  const details = await feed.fetchGameDetails(game);
  if (details) entries.push({ game, details });
}

describe('SHL schedules', () => {
  it(`map all ${games.length} rows`, () => {
    const rows = listRecordingFiles('shl', /game-schedule/).flatMap(
      (file) => readJsonRecording('shl', file).gameInfo,
    );
    expect(games.map((game) => `${game.id} ${game.status === 'final'}`).sort()).toEqual(
      rows.map((row) => `${row.uuid} ${row.state === 'post-game'}`).sort(),
    );
  });

  it('have colours for every team', () => {
    const colors = schedules.flatMap(({ teams }) => teams.map((team) => team.primaryColor));
    expect(colors).not.toContain(NEUTRAL_COLORS.primaryColor);
  });

  it.each([
    ['mtn5yq64mp.pregame.json', 'scheduled'],
    ['d0ucyo36vb.live.json', 'live'],
    ['p2qoh7wot5.intermission.json', 'live'],
  ])('read a pre-game row with the play-by-play %s as %s', async (file, expectedStatus) => {
    const { id, startUtc } = games.find((game) => game.status !== 'final');
    setCurrentTime(Date.parse(startUtc) + 60_000);

    const schedule = await createFakeFeed('shl', {
      ...scheduleResponses,
      [`/play-by-play/${id}`]: readRecording('shl', `gameday/play-by-play/${file}`),
    }).fetchSchedule(2026);

    expect(schedule.games.find((game) => game.id === id).status).toBe(expectedStatus);
  });
});

describe(`${entries.length} SHL games with details`, () => {
  const timelineEntries = entries.filter(({ details }) => details.events.length > 0);
  const playByPlayRecordings = listRecordings('shl', /play-by-play\/[\w-]+\.json$/);
  const defectGameIds = playByPlayRecordings
    .filter((row) => /FEED DEFECT: (missing|surplus) goal/.test(row.case))
    .map(({ file }) => getFileGameId(file));

  it('are valid', () => {
    entries.forEach(expectValidDetails);
  });

  it(`have a timeline for all ${playByPlayRecordings.length} recorded play-by-plays`, () => {
    expect(timelineEntries.map(({ game }) => game.id).sort()).toEqual(
      playByPlayRecordings.map(({ file }) => getFileGameId(file)).sort(),
    );
  });

  it(`have goals that add up to the score, except in ${defectGameIds.length} marked feed defects`, () => {
    const mismatches = timelineEntries.filter((entry) => !doGoalsMatchScore(entry));
    expect(mismatches.map(({ game }) => game.id).sort()).toEqual(defectGameIds.toSorted());
  });

  it(`link all ${entries.flatMap(listPowerPlayGoals).length} power-play goals to an opposing penalty`, () => {
    expectLinkedPowerPlayGoals(entries);
  });

  it('give 2025-26 goals with shootout winners that equal the official top 50', () => {
    const [file] = listRecordingFiles('shl', /players_summary/);
    const lines = entries
      .filter(({ game }) => game.season === 2025 && game.phase === 'regular')
      .flatMap(({ details }) => details.playerLines);
    // The official totals have other player ids, and their names differ in accents.
    const { compare } = new Intl.Collator('en', { sensitivity: 'base' });
    const sumGoals = (name) => {
      const { playerId } = lines.find((line) => compare(line.name, name) === 0);
      return sumValues(lines, (line) => (line.playerId === playerId ? line.goals : 0));
    };
    const [{ stats: rows }] = readJsonRecording('shl', file);

    expect(rows).toHaveLength(50);
    expect(rows.map((row) => sumGoals(row.info.fullName))).toEqual(rows.map((row) => row.G));
  });

  it('have the whole-game team stats', () => {
    const { details } = entries.find(({ game }) => game.id === 'et9erhx0si');
    expect(details.teamStats[0]).toMatchObject({ shots: 16, ppGoals: 0, ppChances: 2, pim: 4 });
  });
});

describe('computed SHL standings', () => {
  it.each([
    ['statistics-v2/league-standings/iuzqg7dqk9.json', 2025, '2026-06-30'],
    ['statistics-v2/league-standings/qa98unlbd6.empty.json', 2026, '2026-09-11'],
    ['gameday/team-standings/qa98unlbd6.json', 2026, '2026-10-20'],
  ])('equal %s', async (file, season, asOfDate) => {
    const seasonGames = games.filter((game) => game.season === season);
    const expectedStandings = readJsonRecording('shl', file).leagueStandings.map((row) => ({
      teamId: row.info.teamInfo.teamUuid,
      rank: row.Rank ?? row.rank,
      points: row.Points ?? row.P,
      gamesPlayed: row.GP,
    }));

    expect(await feed.getStandings(asOfDate, seasonGames)).toEqual(expectedStandings);
  });
});

describe('SHL recaps', () => {
  const rows = readTsvRecording('shl', 'derived/recap_videos_2026-27.tsv');

  it(`keep all ${rows.length} recorded embed URLs, with null for a duration of 0`, async () => {
    for (const row of rows) {
      const seconds = Number(row.duration_seconds);
      const item = buildShlVideo({
        renderedMedia: { videourl: row.embed_url },
        duration: { s: seconds },
      });
      const recapFeed = createFakeFeed('shl', { [row.game_uuid]: { items: [item] } });

      expect(await recapFeed.fetchRecaps([{ id: row.game_uuid }])).toMatchObject([
        { embedUrl: row.embed_url, durationSec: seconds || null },
      ]);
    }
  });
});
