import { screen } from '@testing-library/react-native';
import { pressControl } from '../support/actions';
import { renderApp } from '../support/renderApp';

it('removes an unfollowed league from the switcher', async () => {
  await renderApp({ settings: { selectedLeague: 'liiga' } });

  await pressControl('tab', 'Settings');
  await pressControl('switch', 'Liiga');
  await pressControl('tab', 'Games');

  expect(screen.queryByRole('tab', { name: 'Liiga' })).toBeNull();
  expect(screen.getByRole('tab', { name: 'NHL' })).toBeSelected();
  expect(screen.getByRole('tab', { name: 'SHL' })).toBeOnTheScreen();
});

it('does not turn off the last followed league', async () => {
  await renderApp({ settings: { followedLeagues: ['shl'] } });
  await pressControl('tab', 'Settings');

  await pressControl('switch', 'SHL');

  expect(screen.getByRole('switch', { name: 'SHL', checked: true })).toBeDisabled();
});
