import { screen } from '@testing-library/react-native';
import { advanceTime, openGame, pressButton } from '../support/actions';
import { buildGame, buildGoal } from '../support/builders';
import { finishVideo, isPlayerOpen } from '../support/playerDriver';
import { renderApp } from '../support/renderApp';

describe.each([
  ['from the game page', () => openGame().then(() => pressButton('Recap'))],
  ['with one tap on its row', () => pressButton(/^Recap available/)],
])('a recap that is played to the end %s', (_name, playRecap) => {
  beforeEach(async () => {
    await renderApp({ games: [buildGame({ homeScore: 1, awayScore: 0, events: [buildGoal()] })] });
    await playRecap();
    await finishVideo();
    await advanceTime();
  });

  it('closes the player by itself', () => {
    expect(isPlayerOpen()).toBe(false);
  });

  it('shows the score and the timeline on the game page', () => {
    expect(screen.getByText('1 – 0')).toBeOnTheScreen();
    expect(
      screen.getByLabelText('11:51, Goal, Blue Jackets, A. Fantilli, Unassisted, 1–0'),
    ).toBeOnTheScreen();
  });

  it("shows the score on the game's row", async () => {
    await pressButton('Back');

    expect(
      screen.getByRole('button', { name: /^Blue Jackets – Golden Knights/ }),
    ).toHaveTextContent(/1 – 0/);
  });
});
