import { describe, expect, it } from 'vitest';
import { getSeasonOfDay } from '../../src/feeds/league-calendar.ts';
import { NEUTRAL_COLORS } from '../../src/feeds/teams/league-teams.ts';
import { createFakeFeed, NO_RESULT } from '../feeds/fake-feeds.ts';
import { listRecordingFiles, readJsonRecording } from './read-recordings.ts';

const getFileDay = (file) => file.match(/\d{4}-\d\d-\d\d/)[0];

/** Returns each recorded row with what the adapter made of it. */
async function loadWeek(file) {
  const week = readJsonRecording('nhl', file);
  const day = getFileDay(file);
  const feed = createFakeFeed('nhl', { [`/schedule/${day}`]: week });
  const schedule = await feed.fetchSchedule(getSeasonOfDay(day), { firstDay: day, lastDay: day });
  return week.gameWeek.flatMap(({ date, games }) =>
    games.map((row) => ({
      row,
      date,
      teams: schedule.teams,
      game: schedule.games.find(({ id }) => id === String(row.id)),
      videos: schedule.videos.filter(({ gameId }) => gameId === String(row.id)),
    })),
  );
}

const weeks = await Promise.all(listRecordingFiles('nhl', /^v1\/schedule\//).map(loadWeek));
const entries = weeks.flat().filter(({ row }) => row.gameType <= 3);

function selectEntries(states) {
  return entries.filter(({ row }) =>
    states.includes(
      ['OK', 'TBD'].includes(row.gameScheduleState) ? row.gameState : row.gameScheduleState,
    ),
  );
}

describe(`${weeks.length} NHL schedule weeks`, () => {
  const finalEntries = selectEntries(['FINAL', 'OFF']);
  const entriesWithoutRecap = finalEntries.filter(({ row }) => !row.threeMinRecap);

  it(`map all ${entries.length} league games to the day that lists them`, () => {
    expect(entries.map(({ game }) => game?.gameDay)).toEqual(entries.map(({ date }) => date));
  });

  it('omit international games', () => {
    const internationalEntries = weeks.flat().filter(({ row }) => row.gameType > 3);
    expect(new Set(internationalEntries.map(({ game }) => game))).toEqual(new Set([undefined]));
  });

  it('have colours for every team', () => {
    const colors = entries.flatMap(({ teams }) => teams.map((team) => team.primaryColor));
    expect(colors).not.toContain(NEUTRAL_COLORS.primaryColor);
  });

  it.each([
    { status: 'scheduled', selection: selectEntries(['FUT', 'PRE']) },
    { status: 'live', selection: selectEntries(['LIVE', 'CRIT']) },
    { status: 'postponed', selection: selectEntries(['PPD', 'CNCL']) },
  ])('map $selection.length $status games without result or videos', ({ status, selection }) => {
    expect(selection).not.toHaveLength(0);
    for (const { game, videos } of selection) {
      expect({ ...game, videos }).toMatchObject({ status, ...NO_RESULT, videos: [] });
    }
  });

  it(`map ${finalEntries.length} final games with their scores and videos`, () => {
    for (const { row, game, videos } of finalEntries) {
      const expectedVideos = Object.entries({
        recap: row.threeMinRecap,
        condensed: row.condensedGame,
      })
        .filter(([, path]) => path)
        .map(([kind, path]) => ({ kind, id: path.match(/\d{13}/)[0] }));
      expect({ ...game, videos }).toMatchObject({
        status: 'final',
        homeScore: row.homeTeam.score,
        awayScore: row.awayTeam.score,
        videos: expectedVideos,
      });
    }
  });

  it(`map ${entriesWithoutRecap.length} final games without a recap`, () => {
    const videos = entriesWithoutRecap.flatMap((entry) => entry.videos);
    expect(entriesWithoutRecap).not.toHaveLength(0);
    expect(videos.map((video) => video.kind)).not.toContain('recap');
  });
});

describe('NHL standings', () => {
  it.each(listRecordingFiles('nhl', /^v1\/standings\//))('ranks 32 teams in %s', async (file) => {
    const day = getFileDay(file);
    const feed = createFakeFeed('nhl', { [`/standings/${day}`]: readJsonRecording('nhl', file) });

    const standings = (await feed.getStandings(day)).sort(
      (first, second) => first.rank - second.rank,
    );

    const points = standings.map((row) => row.points);
    expect(new Set(standings.map((row) => row.rank)).size).toBe(32);
    expect(points).toEqual(points.toSorted((first, second) => second - first));
  });
});
