import { act, fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import * as matchFrameModule from '../../src/features/matchup/MatchFrame';
import { advanceTime, openGame, pressButton, pressControl } from '../support/actions';
import { buildGame, buildTeam, OTHER_TEAMS } from '../support/builders';
import { device } from '../support/device';
import { FakeApiClient } from '../support/fakeApiClient';
import { renderApp } from '../support/renderApp';

function getDayTitle() {
  return screen.getByRole('heading', { name: /\d/ });
}

describe('rows', () => {
  it.each([
    ['scheduled', 'Upcoming'],
    ['live', 'Live'],
    ['postponed', 'Postponed'],
  ])('labels a %s game "%s" and offers no recap', async (status, expectedLabel) => {
    await renderApp({ games: [buildGame({ status })] });

    expect(
      screen.getByLabelText(`Blue Jackets – Golden Knights, 19:00, ${expectedLabel}`),
    ).toBeOnTheScreen();
    expect(screen.queryByText('Recap available')).toBeNull();
  });

  it('offers no recap for a finished game without one', async () => {
    await renderApp({ games: [buildGame({ videos: [] })] });

    expect(screen.getByText('Finished')).toBeOnTheScreen();
    expect(screen.queryByText('Recap available')).toBeNull();
  });

  it('opens one player after a double tap on "Recap available"', async () => {
    await renderApp();
    const recapButton = screen.getByRole('button', { name: /^Recap available/ });

    await fireEvent.press(recapButton);
    await fireEvent.press(recapButton);

    expect(screen.getAllByTestId('video-player', { includeHiddenElements: true })).toHaveLength(1);
  });

  it("uses the device's 12-hour clock in English", async () => {
    device.uses24hourClock = false;

    await renderApp();

    expect(screen.getByText('7:00 PM')).toBeOnTheScreen();
  });

  it('renders only the revealed row again in a 16-game list', async () => {
    const games = Array.from({ length: 16 }, (_, index) =>
      buildGame({
        id: `${index}`,
        teams: ['Home', 'Away'].map((side) =>
          buildTeam(`${side}${index}`, side, `${side}${index}`),
        ),
      }),
    );
    const renderFrame = jest.spyOn(matchFrameModule, 'MatchFrame');
    await renderApp({ games });
    await openGame('Home7 – Away7');
    renderFrame.mockClear();

    await pressButton('Reveal score');

    const renderedTeamIds = renderFrame.mock.calls.map(([props]) => props.matchup.home.id);
    expect(new Set(renderedTeamIds)).toEqual(new Set(['Home7']));
  });
});

describe('date bar', () => {
  it.each([
    ['Previous day', 'Friday 23 October'],
    ['Next day', 'Sunday 25 October'],
    ['Monday 26 October', 'Monday 26 October'],
  ])('"%s" moves to %s', async (buttonName, expectedTitle) => {
    await renderApp();

    await pressButton(buttonName);

    expect(getDayTitle()).toHaveTextContent(expectedTitle);
  });

  it.each([
    [-80, 'Sunday 25 October'],
    [80, 'Friday 23 October'],
  ])('a swipe of %i moves to %s', async (translationX, expectedTitle) => {
    await renderApp();

    await act(() => fireGestureHandler(getByGestureTestId('day-swipe'), [{ translationX }]));
    await advanceTime();

    expect(getDayTitle()).toHaveTextContent(expectedTitle);
  });

  it('returns to the latest games from a distant day', async () => {
    await renderApp();
    await pressButton('Monday 26 October');
    await pressButton('Wednesday 28 October');

    await pressButton('Back to latest games');

    expect(getDayTitle()).toHaveTextContent('Saturday 24 October');
  });
});

describe('a day without games', () => {
  const games = [
    buildGame(),
    buildGame({ id: '2', teams: OTHER_TEAMS, gameDay: '2026-10-29', status: 'scheduled' }),
  ];

  it.each([
    ['league', 'Sat 24 Oct', 'Thu 29 Oct'],
    ['calendar', 'Sun 25 Oct', 'Fri 30 Oct'],
  ])(
    'offers the nearest %s days with games',
    async (dayMode, expectedPreviousDay, expectedNextDay) => {
      await renderApp({ games, settings: { dayMode, timeZone: 'Europe/Helsinki' } });

      await pressButton('Next day');

      expect(screen.getByText('No games this day.')).toBeOnTheScreen();
      expect(screen.getByLabelText(`Previous games, ${expectedPreviousDay}`)).toBeOnTheScreen();
      await pressButton(`Next games, ${expectedNextDay}`);
      expect(screen.getByText('Penguins')).toBeOnTheScreen();
    },
  );
});

describe('loading', () => {
  it('shows a loading state until the first response', async () => {
    const api = new FakeApiClient([buildGame()]);
    api.delayMs = 1000;
    await renderApp({ api });
    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();

    await advanceTime(1000);

    expect(screen.getByText('Blue Jackets')).toBeOnTheScreen();
  });

  it("does not request the latest day's games twice", async () => {
    const { api } = await renderApp();

    expect(api.requests.filter((path) => /league=nhl(&day=2026-10-24)?$/.test(path))).toHaveLength(
      1,
    );
  });

  it.each([
    ['an adjacent day', () => pressButton('Previous day'), 'Penguins'],
    ['another league', () => pressControl('tab', 'SHL'), 'Penguins'],
    ['a covered game', () => openGame(), 'Covered'],
    ['a warm start', ({ restartApp }) => restartApp(), 'Blue Jackets'],
  ])('shows %s without waiting for a request', async (_name, navigate, expectedText) => {
    const games = [
      buildGame(),
      buildGame({ id: '2', teams: OTHER_TEAMS, gameDay: '2026-10-23' }),
      buildGame({ leagueId: 'shl', teams: OTHER_TEAMS }),
    ];
    const app = await renderApp({ games });
    app.api.delayMs = 10_000;

    await navigate(app);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});
