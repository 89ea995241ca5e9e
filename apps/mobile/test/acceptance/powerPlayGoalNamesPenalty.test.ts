import { screen, within } from '@testing-library/react-native';
import { openAndRevealGame } from '../support/actions';
import { buildGame, buildGoal, buildPenalty } from '../support/builders';
import { renderApp } from '../support/renderApp';

it('tags a power-play goal PP and names the penalty that caused it', async () => {
  const events = [
    buildPenalty({ id: 'earlier', clock: '02:00', infraction: 'tripping' }),
    buildPenalty({ id: 'cause', clock: '10:15', infraction: 'holding' }),
    buildGoal({ strength: 'pp', causedByPenaltyId: 'cause' }),
  ];
  await renderApp({ games: [buildGame({ events })] });

  await openAndRevealGame();

  const goal = screen.getByLabelText(/Power-play goal, Blue Jackets, A. Fantilli/);
  expect(within(goal).getByText('PP')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'S. Theodore, Holding, 10:15' })).toBeOnTheScreen();
});
