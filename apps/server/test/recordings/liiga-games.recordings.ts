import { describe, expect, it } from 'vitest';
import { createFakeFeed } from '../feeds/fake-feeds.ts';
import { captureWarnings } from '../feeds/capture-warnings.ts';
import {
  doGoalsMatchScore,
  expectLinkedPowerPlayGoals,
  expectValidDetails,
  listPowerPlayGoals,
} from './details-assertions.ts';
import { listRecordingFiles, readJsonRecording } from './read-recordings.ts';

const statsFiles = listRecordingFiles('liiga', /^games__stats__/);

async function loadGame(file) {
  const detail = readJsonRecording('liiga', file);
  const { season, id } = detail.game;
  const statsFile = statsFiles.find((name) => name.endsWith(`__${season}__${id}.json`));
  const feed = createFakeFeed('liiga', {
    'tournament=runkosarja': [detail.game],
    'tournament=playoffs': [],
    [`/games/${season}/${id}`]: detail,
    [`/games/stats/${season}/${id}`]: statsFile && readJsonRecording('liiga', statsFile),
  });
  const [game] = (await feed.fetchSchedule(season - 1)).games;
  return { file, game, details: await feed.fetchGameDetails(game) };
}

const detailFiles = listRecordingFiles('liiga', /^games__\d{4}__(?!.*(pregame|future))/);
const entries = await Promise.all(detailFiles.map(loadGame));
const findEntry = (namePart) => entries.find(({ file }) => file.includes(namePart));

describe(`${entries.length} Liiga game details`, () => {
  const entryWithoutPenalties = findEntry('2023__4');
  const entriesWithPenalties = entries.filter((entry) => entry !== entryWithoutPenalties);

  it('have goals that add up to the score', () => {
    expect(entries.filter((entry) => !doGoalsMatchScore(entry))).toEqual([]);
  });

  it('are valid', () => {
    entries.forEach(expectValidDetails);
  });

  it(`link all ${entriesWithPenalties.flatMap(listPowerPlayGoals).length} power-play goals of the games with penalties`, () => {
    expectLinkedPowerPlayGoals(entriesWithPenalties);
  });

  it('keep power-play goals unlinked where the feed has no penalties', () => {
    const goals = listPowerPlayGoals(entryWithoutPenalties);
    expect(goals.map((goal) => goal.causedByPenaltyId)).toEqual([null, null, null]);
  });

  it('give the same events for both captures of game 2024/1', () => {
    const { events } = findEntry('under_offender').details;
    expect(events.filter((event) => event.type === 'penalty')).toHaveLength(9);
    expect(findEntry('under_opponent').details.events).toEqual(events);
  });

  it('have three stars each', () => {
    for (const { file, details } of entries) {
      expect(details.playerLines.flatMap((line) => line.star ?? []).sort(), file).toEqual([
        1, 2, 3,
      ]);
    }
  });

  it('list only the 22 dressed players of each team', () => {
    expect(findEntry('2701332').details.playerLines).toHaveLength(44);
  });

  it.each([
    ['2027__2701332.json', { shots: 33, pim: 6, faceoffPct: 36.2 }, { shots: 31, pim: 8 }],
    ['2026__1.json', { shots: 24, faceoffPct: 46.7 }, { shots: 31, faceoffPct: 53.3 }],
  ])("have the manifest's team stats in %s", (namePart, expectedHome, expectedAway) => {
    expect(findEntry(namePart).details.teamStats).toMatchObject([expectedHome, expectedAway]);
  });
});

describe('Liiga day lists', () => {
  it.each([
    ['games__all__date_2026-09-01.json', '2026-09-01', 7],
    ['games__all__date_2026-09-11_empty.json', '2026-09-11', 0],
  ])('replace a failing season list with %s', async (file, day, expectedGameCount) => {
    captureWarnings();
    const feed = createFakeFeed('liiga', {
      'tournament=runkosarja': 502,
      [`date=${day}`]: readJsonRecording('liiga', file),
    });

    const { games } = await feed.fetchSchedule(2026, { firstDay: day, lastDay: day });

    expect(games).toHaveLength(expectedGameCount);
  });
});
