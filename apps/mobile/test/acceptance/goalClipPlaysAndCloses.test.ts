import { screen } from '@testing-library/react-native';
import { advanceTime, openAndRevealGame, pressButton } from '../support/actions';
import { buildGame, buildGoal, buildVideo } from '../support/builders';
import { finishVideo, getLoadedVideoUrl, isPlayerOpen } from '../support/playerDriver';
import { renderApp } from '../support/renderApp';

const events = [
  buildGoal({ id: 'first', clock: '03:00' }),
  buildGoal({ id: 'second', clock: '17:13' }),
];
const goalVideos = [
  buildVideo({ id: '72', kind: 'goal', eventId: 'second' }),
  buildVideo({ id: '71', kind: 'goal', eventId: 'first' }),
];

beforeEach(async () => {
  await renderApp({ games: [buildGame({ awayScore: 0, events, goalVideos })] });
  await openAndRevealGame();
});

it.each([
  ['03:00', 'videoId=71'],
  ['17:13', 'videoId=72'],
])('plays the clip of the goal at %s in place of the page', async (clock, expectedQuery) => {
  await pressButton(`Play goal: A. Fantilli, ${clock}`);

  expect(getLoadedVideoUrl()).toContain(expectedQuery);
  expect(screen.queryByTestId('game-page')).toBeNull();
});

it('closes the clip at its end and returns to the same scroll view, so the position is kept', async () => {
  const scrollView = screen.getByTestId('game-page');
  await pressButton('Play goal: A. Fantilli, 17:13');

  await finishVideo();
  await advanceTime();

  expect(isPlayerOpen()).toBe(false);
  expect(screen.getByTestId('game-page')).toBe(scrollView);
});
