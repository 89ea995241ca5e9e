import { screen } from '@testing-library/react-native';
import { openAndRevealGame, openGame, pressControl } from '../support/actions';
import { AWAY_TEAM, buildGame, buildPlayerLine, buildTeamStats } from '../support/builders';
import { renderApp } from '../support/renderApp';

describe('covered', () => {
  it('shows the date and the arena', async () => {
    await renderApp();

    await openGame();

    expect(screen.getByText('Sat 24 Oct, 19:00 · Nationwide Arena')).toBeOnTheScreen();
  });

  it('keeps a disabled button in place of each missing video', async () => {
    await renderApp({ games: [buildGame({ videos: [] })] });

    await openGame();

    expect(screen.getByRole('button', { name: 'Recap not ready yet' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Condensed game not ready yet' })).toBeDisabled();
  });

  it('has no condensed game outside the NHL', async () => {
    await renderApp({
      games: [buildGame({ leagueId: 'liiga' })],
      settings: { selectedLeague: 'liiga' },
    });

    await openGame();

    expect(screen.getByRole('button', { name: 'Recap' })).toBeEnabled();
    expect(screen.queryByText(/Condensed/)).toBeNull();
  });

  it('shows "Postponed" with no video buttons', async () => {
    await renderApp({ games: [buildGame({ status: 'postponed' })] });

    await openGame();

    expect(screen.getByText('Postponed')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Recap|Condensed/ })).toBeNull();
  });

  it('says when the region has no listings', async () => {
    const broadcasts = [{ gameId: '1', region: 'CA', name: 'Sportsnet', kind: 'tv' }];
    await renderApp({ games: [buildGame({ broadcasts })], settings: { tvRegion: 'FI' } });

    await openGame();

    expect(screen.getByText('No listings for your region')).toBeOnTheScreen();
  });
});

describe('revealed', () => {
  it("keeps the covered page's controls", async () => {
    await renderApp();

    await openAndRevealGame();

    for (const name of ['Recap', 'Share', 'Copy link', 'Columbus Blue Jackets'])
      expect(screen.getByRole('button', { name })).toBeEnabled();
  });

  it('lists the three stars in order', async () => {
    const playerLines = [3, 1, 2].map((star) =>
      buildPlayerLine({ playerId: `${star}`, name: `Player${star}`, star }),
    );
    await renderApp({ games: [buildGame({ playerLines })] });

    await openAndRevealGame();

    const labels = screen
      .getAllByLabelText(/^Star \d/)
      .map((tile) => tile.props.accessibilityLabel);
    expect(labels).toEqual(['Star 1, Player1', 'Star 2, Player2', 'Star 3, Player3']);
  });

  it('hides the three stars when the feed has none', async () => {
    await renderApp();

    await openAndRevealGame();

    expect(screen.getByText('Players')).toBeOnTheScreen();
    expect(screen.queryByText('Three stars')).toBeNull();
  });

  it.each([
    ['homeAway', 'Blue Jackets', '2 – 1', '24Shots33'],
    ['awayAtHome', 'Golden Knights', '1 – 2', '33Shots24'],
  ])(
    'orders the score and the stat columns as %s',
    async (matchupOrder, firstTeam, expectedScore, expectedShots) => {
      const teamStats = [
        buildTeamStats({ shots: 24 }),
        buildTeamStats({ teamId: AWAY_TEAM.id, shots: 33 }),
      ];
      await renderApp({ games: [buildGame({ teamStats })], settings: { matchupOrder } });

      await openAndRevealGame(firstTeam);

      expect(screen.getByText(expectedScore)).toBeOnTheScreen();
      expect(screen.getByLabelText(/^Shots/)).toHaveTextContent(expectedShots);
    },
  );

  it("shows one team's players per tab", async () => {
    await renderApp();
    await openAndRevealGame();

    await pressControl('tab', 'Golden Knights');

    expect(screen.getByLabelText('Shea Theodore, Goals 0, Assists 0, Points 0')).toBeOnTheScreen();
    expect(screen.queryByText('Adam Fantilli')).toBeNull();
  });
});
