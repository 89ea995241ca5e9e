import { fireEvent, screen } from '@testing-library/react-native';
import { pressButton, pressControl } from '../support/actions';
import { buildGame } from '../support/builders';
import { renderApp } from '../support/renderApp';

it('lists a 19:00 Eastern game on the following date at 02:00 in Helsinki', async () => {
  await renderApp({
    games: [buildGame({ gameDay: '2026-10-24', startUtc: '2026-10-24T23:00:00Z' })],
  });

  await pressControl('tab', 'Settings');
  await pressControl('radio', 'My calendar');
  await pressButton(/^Time zone/);
  await fireEvent.changeText(screen.getByLabelText('Search for a city'), 'helsinki');
  await pressControl('radio', 'Helsinki');
  await pressControl('tab', 'Games');

  expect(screen.getByRole('heading', { name: 'Sunday 25 October' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Blue Jackets – Golden Knights, 02:00, Finished')).toBeOnTheScreen();
});
