import { darkPalette, lightPalette } from '@freshice/design-tokens';
import { fireEvent, screen } from '@testing-library/react-native';
import { pressButton, pressControl } from '../support/actions';
import { buildGame } from '../support/builders';
import { device } from '../support/device';
import { renderApp } from '../support/renderApp';

jest.mock('expo-constants', () => ({ expoConfig: { version: '3.2.1' } }));

it.each([
  ['sv', 'Visa matcher'],
  ['ja', 'Show games'],
])('starts a device set to "%s" with "%s"', async (languageCode, expectedLabel) => {
  device.languageCode = languageCode;

  await renderApp({ settings: null });

  expect(screen.getByRole('button', { name: expectedLabel })).toBeOnTheScreen();
});

it.each([
  ['CA', 'Canada'],
  ['US', 'United States'],
  ['DE', 'Finland'],
])('sets the TV region of a device in %s to %s', async (regionCode, expectedRegion) => {
  device.regionCode = regionCode;
  await renderApp();

  await pressControl('tab', 'Settings');

  expect(screen.getByLabelText(`TV region, ${expectedRegion}`)).toBeOnTheScreen();
});

it("keeps Welcome's choices after a restart", async () => {
  const { restartApp } = await renderApp({ settings: null });
  await pressControl('switch', 'NHL');
  await pressButton(/^Language/);
  await pressControl('radio', 'Suomi');
  await pressButton('Näytä ottelut');

  await restartApp();

  expect(screen.getByRole('tab', { name: 'Ottelut' })).toBeSelected();
  expect(screen.getByRole('tab', { name: 'Liiga' })).toBeSelected();
});

it.each([
  ['fi', 'lauantai 24. lokakuuta', '19.00'],
  ['de', 'Samstag, 24. Oktober', '19:00'],
  ['fr', 'samedi 24 octobre', '19:00'],
  ['sv', 'lördag 24 oktober', '19:00'],
])('formats dates and times in "%s"', async (language, expectedDate, expectedTime) => {
  await renderApp({ settings: { language } });

  expect(screen.getByRole('heading', { name: expectedDate })).toBeOnTheScreen();
  expect(screen.getByText(expectedTime)).toBeOnTheScreen();
});

it('applies a theme at once', async () => {
  await renderApp({ settings: { theme: 'dark' } });
  await pressControl('tab', 'Settings');
  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({
    color: darkPalette.text,
  });

  await pressControl('radio', 'Light');

  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({
    color: lightPalette.text,
  });
});

it("returns to the device's time zone", async () => {
  await renderApp({ settings: { timeZone: 'Asia/Tokyo' } });
  await pressControl('tab', 'Settings');
  await pressButton('Time zone, Tokyo');

  await pressControl('radio', 'Device (New York)');

  expect(screen.getByLabelText('Time zone, Device (New York)')).toBeOnTheScreen();
});

it('says when no time zone matches the search', async () => {
  await renderApp();
  await pressControl('tab', 'Settings');
  await pressButton(/^Time zone/);

  await fireEvent.changeText(screen.getByLabelText('Search for a city'), 'Atlantis');

  expect(screen.getByText('No time zone found')).toBeOnTheScreen();
});

it('shows the version and the non-affiliation statement on About', async () => {
  await renderApp();
  await pressControl('tab', 'Settings');

  await pressButton('About');

  expect(screen.getByText('Version 3.2.1')).toBeOnTheScreen();
  expect(screen.getByText(/is not affiliated with them/)).toBeOnTheScreen();
});

it.each([
  ['2027-01-08', '2027-01-08T19:00:00-05:00', 'Saturday 9 January', '02:00'],
  ['2027-03-20', '2027-03-20T19:00:00-04:00', 'Sunday 21 March', '01:00'],
])(
  'shows 19:00 Eastern on %s in Helsinki time',
  async (gameDay, start, expectedDate, expectedTime) => {
    const games = [buildGame({ gameDay, startUtc: new Date(start).toISOString() })];

    await renderApp({ games, settings: { dayMode: 'calendar', timeZone: 'Europe/Helsinki' } });

    expect(screen.getByRole('heading', { name: expectedDate })).toBeOnTheScreen();
    expect(screen.getByText(expectedTime)).toBeOnTheScreen();
  },
);
