import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, openAndRevealGame, openGame, pressButton } from '../support/actions';
import {
  buildGame,
  buildPlayerLine,
  buildStanding,
  HOME_TEAM,
  OTHER_TEAMS,
} from '../support/builders';
import { renderApp } from '../support/renderApp';
import { serializeScreen } from '../support/snapshots';

async function openTeamCard() {
  await openGame();
  await pressButton('Columbus Blue Jackets');
}

describe('team card', () => {
  const recentGame = { id: '1', startUtc: '2026-10-23T23:00:00Z' };

  it('shows the standing as of the day before the game', async () => {
    await renderApp({
      standings: [
        buildStanding({ asOfDate: '2026-10-24', rank: 9 }),
        buildStanding({ asOfDate: '2026-10-23' }),
      ],
    });

    await openTeamCard();

    for (const label of ['Rank 14', 'Points 12', 'Games 10'])
      expect(screen.getByLabelText(label)).toBeOnTheScreen();
  });

  it('says when no standing exists', async () => {
    await renderApp({ standings: [] });

    await openTeamCard();

    expect(screen.getByText('Standings not available')).toBeOnTheScreen();
  });

  it('needs one more tap when the figures include a recent covered game', async () => {
    await renderApp({ standings: [buildStanding({ lastCountedGame: recentGame })] });
    await openTeamCard();
    expect(screen.getByText(/game of 23 October, which you have not revealed/)).toBeOnTheScreen();
    expect(serializeScreen()).not.toContain('Points');

    await pressButton('Show anyway');

    expect(screen.getByLabelText('Points 12')).toBeOnTheScreen();
  });

  it('shows the figures at once when that game is revealed', async () => {
    const earlierGame = buildGame({
      id: recentGame.id,
      gameDay: '2026-10-23',
      teams: [OTHER_TEAMS[0], HOME_TEAM],
    });
    await renderApp({
      games: [earlierGame, buildGame()],
      standings: [buildStanding({ lastCountedGame: recentGame })],
    });
    await pressButton('Previous day');
    await openAndRevealGame('Penguins');
    await pressButton('Back');
    await pressButton('Next day');

    await openTeamCard();

    expect(screen.getByLabelText('Points 12')).toBeOnTheScreen();
  });

  it('shows the figures at once when that game started over 48 hours ago', async () => {
    await renderApp({
      standings: [
        buildStanding({ lastCountedGame: { id: '1', startUtc: '2026-10-23T11:00:00Z' } }),
      ],
    });

    await openTeamCard();

    expect(screen.getByLabelText('Points 12')).toBeOnTheScreen();
  });

  it('closes with its button', async () => {
    await renderApp();
    await openTeamCard();

    await pressButton('Close');

    expect(screen.getByRole('button', { name: 'Reveal score' })).toBeOnTheScreen();
    expect(screen.queryByText('Standings not available')).toBeNull();
  });
});

describe('player card', () => {
  it('shows the season totals through this game', async () => {
    await renderApp({
      games: [buildGame({ playerLines: [buildPlayerLine({ seasonGoals: 7, seasonAssists: 5 })] })],
    });
    await openAndRevealGame();

    await pressButton(/^Adam Fantilli/);

    for (const label of ['Goals 7', 'Assists 5', 'Points 12'])
      expect(screen.getByLabelText(label)).toBeOnTheScreen();
  });

  it('says when the season totals are pending', async () => {
    await renderApp({
      games: [
        buildGame({ playerLines: [buildPlayerLine({ seasonGoals: null, seasonAssists: null })] }),
      ],
    });
    await openAndRevealGame();

    await pressButton(/^Adam Fantilli/);

    expect(screen.getByText('Season totals are not ready yet.')).toBeOnTheScreen();
  });

  it('closes when its game is covered again', async () => {
    await renderApp();
    await openAndRevealGame();
    const coverButton = screen.getByRole('button', { name: 'Cover again' });
    await pressButton(/^Adam Fantilli/);

    await fireEvent.press(coverButton);
    await advanceTime();

    expect(screen.getByRole('button', { name: 'Reveal score' })).toBeOnTheScreen();
    expect(serializeScreen()).not.toContain('Fantilli');
  });
});
