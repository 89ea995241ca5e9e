import { describe, expect, it } from 'vitest';
import { createFakeFeed } from '../feeds/fake-feeds.ts';
import {
  doGoalsMatchScore,
  expectLinkedPowerPlayGoals,
  expectValidDetails,
  findCausingPenalty,
  listGoals,
  listPowerPlayGoals,
} from './details-assertions.ts';
import { listRecordingFiles, listRecordings, readJsonRecording } from './read-recordings.ts';

const ENDPOINTS = ['landing', 'play-by-play', 'right-rail'];
const END_TYPE_BY_MANIFEST_TERM = { regulation: 'regulation', overtime: 'ot', shootout: 'so' };

async function loadGameSet({ file, case: description }) {
  const responses = Object.fromEntries(
    ENDPOINTS.map((name) => [name, readJsonRecording('nhl', file.replace('landing', name))]),
  );
  // A play-by-play response starts with the fields of the game's schedule row.
  const row = responses['play-by-play'];
  const feed = createFakeFeed('nhl', { schedule: { gameWeek: [{ games: [row] }] }, ...responses });
  const season = Number(String(row.id).slice(0, 4));
  const range = { firstDay: row.gameDate, lastDay: row.gameDate };
  const [game] = (await feed.fetchSchedule(season, range)).games;
  return { game, details: await feed.fetchGameDetails(game), responses, description };
}

function listRecordedGoals(landing) {
  return landing.summary.scoring
    .filter((period) => period.periodDescriptor.periodType !== 'SO')
    .flatMap((period) => period.goals);
}

function listGoalClips({ details }) {
  return details.videos.filter((video) => video.kind === 'goal');
}

const files = listRecordingFiles('nhl', /gamecenter/);
const gameSets = await Promise.all(
  listRecordings('nhl', /\/landing\.json$/)
    .filter(({ file }) => ENDPOINTS.every((name) => files.includes(file.replace('landing', name))))
    .map(loadGameSet),
);
const findGameSet = (gameId) => gameSets.find(({ game }) => game.id === gameId);

describe(`${gameSets.length} complete NHL games`, () => {
  it('have the recorded day, score and end type', () => {
    for (const { game, responses, description } of gameSets) {
      expect(game).toMatchObject({
        id: String(responses.landing.id),
        status: 'final',
        gameDay: responses.landing.gameDate,
        homeScore: responses.landing.homeTeam.score,
        awayScore: responses.landing.awayTeam.score,
        endType: END_TYPE_BY_MANIFEST_TERM[description.match(/regulation|overtime|shootout/)[0]],
      });
    }
  });

  it(`have ${gameSets.flatMap(listGoals).length} goals that add up to their scores`, () => {
    const mismatches = gameSets.filter((gameSet) => !doGoalsMatchScore(gameSet));
    expect(mismatches.map(({ game }) => game.id)).toEqual([]);
  });

  it('have valid details', () => {
    gameSets.forEach(expectValidDetails);
  });

  it(`have ${gameSets.flatMap(listGoalClips).length} clips, each on its own goal`, () => {
    for (const gameSet of gameSets) {
      const clips = listGoals(gameSet).map((goal) => {
        const clip = listGoalClips(gameSet).find(({ eventId }) => eventId === goal.id);
        return [goal.clock, clip && Number(new URL(clip.embedUrl).searchParams.get('videoId'))];
      });
      const expectedClips = listRecordedGoals(gameSet.responses.landing).map((goal) => [
        goal.timeInPeriod,
        goal.highlightClip,
      ]);
      expect(clips, gameSet.game.id).toEqual(expectedClips);
    }
    const embedUrls = gameSets.flatMap(listGoalClips).map((clip) => clip.embedUrl);
    expect(new Set(embedUrls).size).toBe(embedUrls.length);
  });

  it(`link all ${gameSets.flatMap(listPowerPlayGoals).length} power-play goals to an opposing penalty`, () => {
    expectLinkedPowerPlayGoals(gameSets);
  });

  it('have the recorded stars', () => {
    for (const { game, details, responses } of gameSets) {
      const stars = details.playerLines.filter((line) => line.star !== null);
      const formatStars = (rows) => rows.map(({ star, playerId }) => `${star} ${playerId}`).sort();
      expect(formatStars(stars), game.id).toEqual(
        formatStars(responses.landing.summary.threeStars),
      );
    }
  });

  it('have team stats whose power-play goals equal those of the timeline', () => {
    for (const gameSet of gameSets) {
      const expectedStats = [gameSet.game.homeTeamId, gameSet.game.awayTeamId].map((teamId) => ({
        teamId,
        ppGoals: listPowerPlayGoals(gameSet).filter((goal) => goal.teamId === teamId).length,
      }));
      expect(gameSet.details.teamStats, gameSet.game.id).toMatchObject(expectedStats);
    }
  });
});

describe('single NHL games', () => {
  it("links Fantilli's overtime goal to Theodore's holding penalty", () => {
    const gameSet = findGameSet('2026020174');
    const getPlayerName = ({ playerIds }) =>
      gameSet.details.playerLines.find((line) => line.playerId === playerIds[0]).name;
    const [goal] = listPowerPlayGoals(gameSet);
    const penalty = findCausingPenalty(gameSet, goal);

    expect([goal, penalty].map(getPlayerName)).toEqual(['Adam Fantilli', 'Shea Theodore']);
    expect(penalty.infraction).toBe('holding');
  });

  it('maps a final game whose recap and last goal clip are not published yet', async () => {
    const { game, responses } = findGameSet('2026020385');
    const readCapture = (name) =>
      readJsonRecording('nhl', `v1/gamecenter/${game.id}/${name}.final-no-recap.json`);
    const details = await createFakeFeed('nhl', {
      ...responses,
      landing: readCapture('landing'),
      'right-rail': readCapture('right-rail'),
    }).fetchGameDetails(game);

    const expectedClips = listGoals({ details })
      .slice(0, -1)
      .map((goal) => ({ kind: 'goal', eventId: goal.id }));
    expect(doGoalsMatchScore({ game, details })).toBe(true);
    expect(details.videos).toMatchObject(expectedClips);
  });

  it.each(listRecordingFiles('nhl', /(landing|play-by-play)\.(future|live|critical)/))(
    'rejects %s as the details of a final game',
    async (file) => {
      const { game, responses } = findGameSet('2026020385');
      const endpoint = ENDPOINTS.find((name) => file.includes(name));
      const feed = createFakeFeed('nhl', {
        ...responses,
        [endpoint]: readJsonRecording('nhl', file),
      });

      await expect(feed.fetchGameDetails(game)).rejects.toThrow('the game is not final');
    },
  );
});
