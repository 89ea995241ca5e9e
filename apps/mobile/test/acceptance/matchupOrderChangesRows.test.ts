import { screen } from '@testing-library/react-native';
import { pressControl } from '../support/actions';
import { renderApp } from '../support/renderApp';

it('shows rows as "Away @ Home" after that order is chosen', async () => {
  await renderApp();

  await pressControl('tab', 'Settings');
  await pressControl('radio', 'Away @ Home');
  await pressControl('tab', 'Games');

  const row = screen.getByLabelText('Golden Knights @ Blue Jackets, 19:00, Finished');
  expect(row).toHaveTextContent(/Golden Knights.*@.*Blue Jackets/);
});
