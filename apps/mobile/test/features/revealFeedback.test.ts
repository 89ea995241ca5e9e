import { screen } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';
import { useReducedMotion, withSequence } from 'react-native-reanimated';
import {
  advanceTime,
  openAndRevealGame,
  openGame,
  pressButton,
  pullToRefresh,
} from '../support/actions';
import { buildGame } from '../support/builders';
import { postPageMessage, reportPosition, startPlayback } from '../support/playerDriver';
import { renderApp } from '../support/renderApp';

jest.mock('react-native-reanimated', () => {
  const reanimated = jest.requireActual('react-native-reanimated');
  return {
    ...reanimated,
    __esModule: true,
    useReducedMotion: jest.fn(),
    withSequence: jest.fn(reanimated.withSequence),
  };
});

async function playRecapTo98Percent() {
  await pressButton(/^Recap available/);
  await startPlayback();
  await reportPosition(294, 300);
}

it.each([
  { homeScore: 2, awayScore: 1, endType: 'ot' },
  { homeScore: 0, awayScore: 7, endType: 'regulation' },
])('gives one medium haptic for $homeScore–$awayScore ($endType)', async (result) => {
  await renderApp({ games: [buildGame(result)] });

  await openAndRevealGame();

  expect(impactAsync.mock.calls).toEqual([['medium']]);
});

it.each([
  [1, false],
  [0, true],
])('plays %i flash when reduced motion is %s', async (expectedFlashCount, isMotionReduced) => {
  useReducedMotion.mockReturnValue(isMotionReduced);
  await renderApp();

  await openAndRevealGame();

  expect(withSequence).toHaveBeenCalledTimes(expectedFlashCount);
});

it('announces the score once, and not on a refresh or a later visit', async () => {
  await renderApp({ games: [buildGame({ endType: 'ot' })] });

  await openAndRevealGame();
  await pullToRefresh('game-page');
  await pressButton('Back');
  await openGame();

  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
    ['Final score, Blue Jackets 2, Golden Knights 1, after overtime'],
  ]);
});

it('announces nothing until a recap that passed 98% has closed', async () => {
  await renderApp();
  await playRecapTo98Percent();
  await advanceTime(1000);
  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();

  await postPageMessage({ type: 'ended' });

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledTimes(1);
});

it('loads the score from 98%, so that it is ready when the player closes', async () => {
  const { api } = await renderApp();
  api.delayMs = 5000;
  await playRecapTo98Percent();
  await advanceTime(6000);

  await postPageMessage({ type: 'ended' });

  expect(screen.getByText('2 – 1')).toBeOnTheScreen();
});
