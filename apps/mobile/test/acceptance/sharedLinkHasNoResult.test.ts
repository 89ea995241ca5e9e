import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { openGame, pressButton } from '../support/actions';
import { buildGame } from '../support/builders';
import { device } from '../support/device';
import { renderApp } from '../support/renderApp';

it.each([
  { homeScore: 2, awayScore: 1, endType: 'ot' },
  { homeScore: 3, awayScore: 4, endType: 'so' },
  { homeScore: 8, awayScore: 5, endType: 'regulation' },
])('shares the same message after $homeScore–$awayScore ($endType)', async (result) => {
  const { shareMessage } = await renderApp({ games: [buildGame(result)] });
  await openGame();

  await pressButton('Share');

  expect(shareMessage).toHaveBeenCalledWith(
    'Watch Vegas Golden Knights at Columbus Blue Jackets, 24 October — no spoilers\nhttps://freshice.example/game/nhl/2026020169',
  );
});

it('opens the shared link covered on a second device', async () => {
  const { shareMessage } = await renderApp();
  await openGame();
  await pressButton('Share');
  await screen.unmount();
  await AsyncStorage.clear();

  device.initialUrl = shareMessage.mock.lastCall[0].split('\n')[1];
  await renderApp({ settings: null });

  expect(screen.getByLabelText('Blue Jackets – Golden Knights, Finished')).toBeOnTheScreen();
  expect(screen.getByText('Covered')).toBeOnTheScreen();
});
