import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { impactAsync } from 'expo-haptics';
import * as fc from 'fast-check';
import { AccessibilityInfo } from 'react-native';
import { advanceTime, openGame, openLink, pressButton, pullToRefresh } from '../support/actions';
import { buildGame, buildStanding, GAME_DAY, GAME_ID, NOW } from '../support/builders';
import { reportPosition, startPlayback } from '../support/playerDriver';
import { renderApp } from '../support/renderApp';
import { serializeScreen, serializeStorage } from '../support/snapshots';
import { resultArbitrary } from './resultArbitrary';

/** Everything that a viewer can do with a game without revealing it. */
const COVERED_ACTIONS = [
  () => pullToRefresh('game-list'),
  () => openGame(),
  () => pressButton('Share'),
  () => pressButton('Copy link'),
  () => pressButton('Columbus Blue Jackets'),
  () => openLink(`freshice://game/nhl/${GAME_ID}`),
  () => pressButton('Recap'),
  () => startPlayback().then(() => reportPosition(291, 300)),
  () => pressButton('Close video'),
  () => advanceTime(15 * 60_000),
];

/** Runs the actions on a fresh install and returns everything that the app emitted. */
async function recordCoveredSession(result) {
  jest.clearAllMocks();
  jest.setSystemTime(Date.parse(NOW));
  await AsyncStorage.clear();
  const standings = [
    buildStanding(),
    buildStanding({ asOfDate: GAME_DAY, points: result.homeScore }),
  ];
  const { api, shareMessage } = await renderApp({ games: [buildGame(result)], standings });

  const componentTrees = [];
  for (const performAction of COVERED_ACTIONS) {
    await performAction();
    componentTrees.push(serializeScreen());
  }
  await screen.unmount();

  return {
    componentTrees,
    requests: api.requests,
    storage: await serializeStorage(),
    deviceCalls: [
      shareMessage,
      setStringAsync,
      impactAsync,
      AccessibilityInfo.announceForAccessibility,
    ].map(({ mock }) => mock.calls),
  };
}

it('renders, requests, stores and shares the same for two games that differ only in their result', async () => {
  const property = fc.asyncProperty(
    resultArbitrary,
    resultArbitrary,
    async (firstResult, secondResult) => {
      expect(await recordCoveredSession(firstResult)).toEqual(
        await recordCoveredSession(secondResult),
      );
    },
  );

  await fc.assert(property, { seed: 20270108, numRuns: 10, endOnFailure: true });
});
