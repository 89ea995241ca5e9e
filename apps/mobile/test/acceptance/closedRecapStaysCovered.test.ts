import { screen } from '@testing-library/react-native';
import { pressButton } from '../support/actions';
import { buildGame, buildVideo } from '../support/builders';
import { reportPosition, startPlayback } from '../support/playerDriver';
import { renderApp } from '../support/renderApp';

it('keeps the game covered when its recap is closed at the halfway point', async () => {
  const { api } = await renderApp({
    games: [buildGame({ videos: [buildVideo({ durationSec: 300 })] })],
  });
  await pressButton(/^Recap available/);
  await startPlayback();
  await reportPosition(150, 300);

  await pressButton('Close video');

  expect(screen.getByText('Covered')).toBeOnTheScreen();
  expect(api.requests).not.toContain('/games/nhl/2026020169');
});
