import { screen } from '@testing-library/react-native';
import { openGame, pressButton, pressControl } from '../support/actions';
import { buildGame, GAME_ID } from '../support/builders';
import { renderApp } from '../support/renderApp';

beforeEach(async () => {
  const broadcasts = [
    { gameId: GAME_ID, region: 'US', name: 'ESPN+', kind: 'stream' },
    { gameId: GAME_ID, region: 'CA', name: 'Sportsnet', kind: 'tv' },
    { gameId: GAME_ID, region: 'FI', name: 'Viaplay', kind: 'stream' },
  ];
  await renderApp({ games: [buildGame({ status: 'scheduled', broadcasts })] });
  await pressControl('tab', 'Settings');
  await pressButton(/^TV region/);
  await pressControl('radio', 'Canada');
  await pressControl('tab', 'Games');
});

it('shows only Canadian badges on an upcoming row', () => {
  expect(screen.getByText('Sportsnet')).toBeOnTheScreen();
  expect(screen.queryByText(/ESPN|Viaplay/)).toBeNull();
});

it('lists only Canadian channels on the game page', async () => {
  await openGame();

  expect(screen.getByText('Sportsnet')).toBeOnTheScreen();
  expect(screen.queryByText(/ESPN|Viaplay/)).toBeNull();
});
