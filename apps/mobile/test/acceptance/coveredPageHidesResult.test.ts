import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { openGame } from '../support/actions';
import { buildGame, buildGoal, buildPlayerLine } from '../support/builders';
import { renderApp } from '../support/renderApp';
import { serializeScreen } from '../support/snapshots';

const overtimeGame = buildGame({
  endType: 'ot',
  events: [buildGoal()],
  playerLines: [buildPlayerLine({ star: 1 })],
});

it('shows no score, timeline, stars or players', async () => {
  await renderApp({ games: [overtimeGame] });

  await openGame();

  expect(screen.getByRole('button', { name: 'Reveal score' })).toBeEnabled();
  expect(serializeScreen()).not.toMatch(/2 – 1|"OT"|overtime|1st period|Three stars|Fantilli/i);
});

it('has the same layout as a 0–0 game', async () => {
  await renderApp({ games: [overtimeGame] });
  await openGame();
  const overtimeTree = serializeScreen();
  await screen.unmount();
  await AsyncStorage.clear();

  await renderApp({ games: [buildGame({ homeScore: 0, awayScore: 0, playerLines: [] })] });
  await openGame();

  expect(serializeScreen()).toBe(overtimeTree);
});
