import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import * as fc from 'fast-check';
import {
  advanceTime,
  openGame,
  pressButton,
  pressControl,
  setDeviceConnected,
} from '../support/actions';
import {
  buildGame,
  buildGoal,
  buildPlayerLine,
  buildVideo,
  OTHER_TEAMS,
} from '../support/builders';
import { resetDevice } from '../support/device';
import { finishVideo, reportPosition, startPlayback } from '../support/playerDriver';
import { renderApp } from '../support/renderApp';
import { serializeScreen, serializeStorage } from '../support/snapshots';

const RESPONSE_DELAY_MS = 3000;
const videos = [buildVideo(), buildVideo({ id: '1002', kind: 'condensed' })];

/** `resultPattern` matches any part of that game's result, on screen or in storage. */
const GAMES = [
  {
    firstTeam: 'Blue Jackets',
    score: '2 – 1',
    resultPattern: /2 – 1|Blue Jackets 2|Fantilli/,
    record: buildGame({ id: '1', videos, events: [buildGoal()] }),
  },
  {
    firstTeam: 'Penguins',
    score: '5 – 3',
    resultPattern: /5 – 3|Penguins 5|Malkin/,
    record: buildGame({
      id: '2',
      videos,
      teams: OTHER_TEAMS,
      homeScore: 5,
      awayScore: 3,
      playerLines: [buildPlayerLine({ name: 'Evgeni Malkin', teamId: 'PIT' })],
    }),
  },
];

async function showList(model) {
  if (model.openGame) await pressButton('Back');
  model.openGame = undefined;
}

async function showGame(model, game) {
  if (model.openGame === game) return;
  await showList(model);
  await openGame(game.firstTeam);
  model.openGame = game;
}

/** Returns false when the button is disabled because the app is offline. */
async function playVideo(model, game, buttonName) {
  await showGame(model, game);
  if (!screen.queryByLabelText(buttonName)) return false;
  await pressButton(buttonName);
  await startPlayback();
  return true;
}

async function closeRecapAt(percent, model, game) {
  if (!(await playVideo(model, game, 'Recap'))) return;
  await reportPosition(3 * percent, 300);
  await pressButton('Close video');
  if (percent >= 98) model.revealedGames.add(game);
}

/** Each command acts on the app and applies the expected change to the model. */
const COMMANDS = {
  async revealGame(model, game) {
    await showGame(model, game);
    if (!model.revealedGames.has(game)) await pressButton('Reveal score');
    model.revealedGames.add(game);
  },
  async coverGame(model, game) {
    await COMMANDS.revealGame(model, game);
    await pressButton('Cover again');
    model.revealedGames.delete(game);
  },
  async clearRevealedGames(model) {
    await showList(model);
    await pressControl('tab', 'Settings');
    await pressButton('Clear revealed games');
    await pressButton('Cover all');
    await pressControl('tab', 'Games');
    model.revealedGames.clear();
  },
  closeRecapEarly: (model, game) => closeRecapAt(97, model, game),
  closeRecapLate: (model, game) => closeRecapAt(98, model, game),
  async finishRecap(model, game) {
    if (!(await playVideo(model, game, 'Recap'))) return;
    await finishVideo();
    model.revealedGames.add(game);
  },
  async finishCondensedGame(model, game) {
    if (await playVideo(model, game, 'Condensed game')) await finishVideo();
  },
  async restartApp(model, _game, app) {
    await app.restartApp();
    model.openGame = undefined;
  },
  async delayResponses(_model, _game, { api }) {
    api.delayMs = RESPONSE_DELAY_MS;
  },
  deliverLateResponses: () => advanceTime(RESPONSE_DELAY_MS),
  async toggleConnection(_model, _game, { api }) {
    api.isUnavailable = !api.isUnavailable;
    await setDeviceConnected(!api.isUnavailable);
  },
};

async function expectNoCoveredResult(model) {
  const screenAndStorage = serializeScreen() + (await serializeStorage());
  for (const game of GAMES.filter((candidate) => !model.revealedGames.has(candidate))) {
    expect(screenAndStorage.match(game.resultPattern)?.[0]).toBeUndefined();
  }
}

it('shows and stores a result only while its game is revealed, in any sequence of actions', async () => {
  const stepArbitrary = fc.tuple(
    fc.constantFrom(...Object.keys(COMMANDS)),
    fc.nat(GAMES.length - 1),
  );

  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 12, maxLength: 12 }),
    async (steps) => {
      resetDevice();
      await AsyncStorage.clear();
      const model = { revealedGames: new Set(), openGame: undefined };
      const app = await renderApp({ games: GAMES.map(({ record }) => record) });

      for (const [commandName, gameIndex] of [...steps, ['deliverLateResponses']]) {
        await COMMANDS[commandName](model, GAMES[gameIndex], app);
        await advanceTime();
        await expectNoCoveredResult(model);
      }

      Object.assign(app.api, { delayMs: 0, isUnavailable: false });
      await app.restartApp();
      expect(new Set(GAMES.filter(({ score }) => screen.queryByText(score)))).toEqual(
        model.revealedGames,
      );
      await screen.unmount();
    },
  );

  await fc.assert(property, { seed: 20270108, numRuns: 20, endOnFailure: true });
});
