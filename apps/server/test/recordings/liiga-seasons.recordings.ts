import { describe, expect, it } from 'vitest';
import { NEUTRAL_COLORS } from '../../src/feeds/teams/league-teams.ts';
import { createFakeFeed, NO_RESULT } from '../feeds/fake-feeds.ts';
import { buildYoutubeFeed } from '../feeds/liiga-fixtures.ts';
import { setCurrentTime } from '../feeds/set-current-time.ts';
import { doGoalsMatchScore, expectValidDetails } from './details-assertions.ts';
import {
  listRecordingFiles,
  listRecordings,
  readJsonRecording,
  readRecording,
  readTsvRecording,
} from './read-recordings.ts';

/** No detail endpoint answers, so every game's goals come from the season list. */
async function loadSeasonList(file) {
  const rows = readJsonRecording('liiga', file);
  const isPlayoffs = file.includes('playoffs');
  const feed = createFakeFeed('liiga', {
    'tournament=runkosarja': isPlayoffs ? [] : rows,
    'tournament=playoffs': isPlayoffs ? rows : [],
  });
  const { games, teams } = await feed.fetchSchedule(rows[0].season - 1);
  const finalEntries = await Promise.all(
    games
      .filter((game) => game.status === 'final')
      .map(async (game) => ({ game, details: await feed.fetchGameDetails(game) })),
  );
  return { file, rows, feed, games, teams, finalEntries };
}

const listFiles = listRecordingFiles('liiga', /^games__(runkosarja|playoffs)/);
const seasonLists = await Promise.all(listFiles.map(loadSeasonList));
const findSeasonList = (namePart) => seasonLists.find(({ file }) => file.includes(namePart));
const latestList = findSeasonList('2027__at_2026-10-26');

describe(`${seasonLists.length} Liiga season lists`, () => {
  const finalEntries = seasonLists.flatMap((list) => list.finalEntries);

  it('map every row', () => {
    for (const { file, rows, games } of seasonLists) expect(games, file).toHaveLength(rows.length);
  });

  it('have colours for every team', () => {
    const colors = seasonLists.flatMap(({ teams }) => teams.map((team) => team.primaryColor));
    expect(colors).not.toContain(NEUTRAL_COLORS.primaryColor);
  });

  it(`have goals that add up to the score in all ${finalEntries.length} final games`, () => {
    expect(finalEntries.filter((entry) => !doGoalsMatchScore(entry))).toEqual([]);
  });

  it('have valid details', () => {
    finalEntries.forEach(expectValidDetails);
  });

  it("give season goals without shootouts that equal the feed's own counters", () => {
    const expectedTotals = {};
    for (const { homeTeam, awayTeam } of latestList.rows) {
      for (const goal of [...homeTeam.goalEvents, ...awayTeam.goalEvents]) {
        if (goal.goalsSoFarInSeason > (expectedTotals[goal.scorerPlayerId] ?? 0)) {
          expectedTotals[goal.scorerPlayerId] = goal.goalsSoFarInSeason;
        }
      }
    }

    const totals = {};
    for (const line of latestList.finalEntries.flatMap(({ details }) => details.playerLines)) {
      if (line.goals > 0) totals[line.playerId] = (totals[line.playerId] ?? 0) + line.goals;
    }

    expect(totals).toEqual(expectedTotals);
  });

  it('map the five live games without a result', () => {
    const liveGames = findSeasonList('_live').games.filter((game) => game.status === 'live');
    expect(liveGames).toMatchObject(Array(5).fill(NO_RESULT));
  });

  it('map the game that never started as postponed', async () => {
    setCurrentTime('2026-10-10T06:00:00Z');
    const { games } = await findSeasonList('_postponed').feed.fetchSchedule(2026);
    expect(games.filter((game) => game.status === 'postponed')).toMatchObject([
      { id: '2027-2701370' },
    ]);
  });
});

describe('computed Liiga standings', () => {
  const tables = listRecordings('liiga', /^standings/).map((row) => [row.file, row.case]);

  it.each(tables)('equal %s', async (file, description) => {
    const asOfDate = description.match(/through (\d{4}-\d\d-\d\d)/)?.[1] ?? '2026-06-30';
    const { feed, games } = file.includes('2027') ? latestList : findSeasonList('runkosarja__2026');
    const expectedStandings = readJsonRecording('liiga', file)
      .season.map((row) => ({
        teamId: String(row.internalId),
        rank: row.ranking,
        points: row.points,
        gamesPlayed: row.games,
      }))
      .sort((first, second) => first.rank - second.rank);

    expect(await feed.getStandings(asOfDate, games)).toEqual(expectedStandings);
  });
});

describe('Liiga recaps', () => {
  const fetchRecaps = (xml) =>
    createFakeFeed('liiga', { '/videos.xml': xml }).fetchRecaps(latestList.games);

  it('match 211 recap titles to one game each, and none of the 175 other titles', async () => {
    const [file] = listRecordingFiles('liiga', /youtube_titles/);
    const matchCounts = { recap: [], other: [] };
    for (const { video_id: videoId, title } of readTsvRecording('liiga', file)) {
      const recaps = await fetchRecaps(buildYoutubeFeed([{ videoId, title }]));
      matchCounts[/ottelukooste/i.test(title) ? 'recap' : 'other'].push(recaps.length);
    }

    expect(matchCounts).toEqual({ recap: Array(211).fill(1), other: Array(175).fill(0) });
  });

  it("are read from YouTube's own XML format", async () => {
    const [file] = listRecordingFiles('liiga', /\.xml$/);
    const xml = readRecording('liiga', file).replace(
      'Ducks vs. Jets | NHL Highlights | Oct 9, 2026',
      'Ottelukooste: HPK – Ässät | 26.9.2026',
    );

    expect(await fetchRecaps(xml)).toMatchObject([{ gameId: '2027-2701332', id: 'M1-TOVgNclU' }]);
  });
});
