import { screen } from '@testing-library/react-native';
import { pressButton } from '../support/actions';
import { buildGame, OTHER_TEAMS } from '../support/builders';
import { renderApp } from '../support/renderApp';

it('shows the non-affiliation statement with every league followed', async () => {
  await renderApp({ settings: null });

  expect(screen.getByText(/not an official app of any league or team/)).toBeOnTheScreen();
  expect(screen.getAllByRole('switch', { checked: true })).toHaveLength(3);
});

it("then lists last night's finished NHL games without scores", async () => {
  const tonightsGame = buildGame({
    id: '2',
    teams: OTHER_TEAMS,
    gameDay: '2026-10-25',
    status: 'scheduled',
  });
  await renderApp({ settings: null, games: [buildGame(), tonightsGame] });

  await pressButton('Show games');

  expect(screen.getByRole('heading', { name: 'Saturday 24 October' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Blue Jackets – Golden Knights, 19:00, Finished')).toBeOnTheScreen();
  expect(screen.queryByText('2 – 1')).toBeNull();
  expect(screen.queryByText('Penguins')).toBeNull();
});
