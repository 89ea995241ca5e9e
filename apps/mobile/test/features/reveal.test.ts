import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  openAndRevealGame,
  openGame,
  pressButton,
  pressControl,
} from '../support/actions';
import { buildGame, OTHER_TEAMS } from '../support/builders';
import { renderApp } from '../support/renderApp';
import { serializeScreen, serializeStorage } from '../support/snapshots';

const otherGame = buildGame({ id: '2', teams: OTHER_TEAMS, homeScore: 5, awayScore: 3 });

async function answerClearDialog(answer: 'Cover all' | 'Cancel') {
  await pressButton('Back');
  await pressControl('tab', 'Settings');
  await pressButton('Clear revealed games');
  await pressButton(answer);
  await pressControl('tab', 'Games');
}

describe('Reveal score', () => {
  it.each([
    ['ot', 'OT'],
    ['so', 'SO'],
  ])('marks the end type %s beside the score', async (endType, expectedMark) => {
    await renderApp({ games: [buildGame({ endType })] });

    await openAndRevealGame();

    expect(screen.getByLabelText(/^Final score/)).toHaveTextContent(
      new RegExp(`2 – 1${expectedMark}`),
    );
  });

  it('reveals only that game', async () => {
    await renderApp({ games: [buildGame(), otherGame] });

    await openAndRevealGame();
    await pressButton('Back');

    expect(screen.getByText('2 – 1')).toBeOnTheScreen();
    expect(screen.queryByText('5 – 3')).toBeNull();
  });

  it('does not reveal a game with the same id in another league', async () => {
    await renderApp({ games: [buildGame(), buildGame({ leagueId: 'shl', teams: OTHER_TEAMS })] });
    await openAndRevealGame();
    await pressButton('Back');

    await pressControl('tab', 'SHL');

    expect(screen.getByLabelText('Penguins – Predators, 19:00, Finished')).toBeOnTheScreen();
  });

  it('persists across a restart', async () => {
    const { restartApp } = await renderApp();
    await openAndRevealGame();

    await restartApp();

    expect(screen.getByText('2 – 1')).toBeOnTheScreen();
  });

  it('keeps "Recap available" on the revealed row', async () => {
    await renderApp();

    await openAndRevealGame();
    await pressButton('Back');

    expect(screen.getByRole('button', { name: /^Recap available/ })).toBeEnabled();
  });

  it.each([
    ['scheduled', /once the game has finished/],
    ['live', /once the game has finished/],
    ['postponed', /was postponed/],
  ])('is disabled, with the reason, for a %s game', async (status, expectedReason) => {
    await renderApp({ games: [buildGame({ status })] });

    await openGame();

    expect(screen.getByRole('button', { name: 'Reveal score' })).toBeDisabled();
    expect(screen.getByText(expectedReason)).toBeOnTheScreen();
  });

  it('keeps the reveal when the score cannot load, and loads it on Retry', async () => {
    const { api } = await renderApp();
    await openGame();
    api.isUnavailable = true;
    await pressButton('Reveal score');
    expect(screen.getByText('Could not load the score')).toBeOnTheScreen();

    api.isUnavailable = false;
    await pressButton('Retry');

    expect(screen.getByText('2 – 1')).toBeOnTheScreen();
  });
});

describe('Cover again', () => {
  it('removes the score from the page and from the list', async () => {
    await renderApp();
    await openAndRevealGame();

    await pressButton('Cover again');

    expect(screen.getByText('Covered')).toBeOnTheScreen();
    expect(serializeScreen()).not.toMatch(/2 – 1|Final score/);
  });

  it('deletes the stored reveal and the stored result', async () => {
    await renderApp();
    await openAndRevealGame();
    expect(await serializeStorage()).toMatch(/homeScore[^]*revealedAt/);

    await pressButton('Cover again');

    expect(await serializeStorage()).not.toMatch(/homeScore|revealedAt/);
  });

  it('cancels the pending request', async () => {
    const { api } = await renderApp();
    api.delayMs = 1000;
    await openAndRevealGame();

    await pressButton('Cover again');

    expect(api.detailsSignals.map((signal) => signal.aborted)).toEqual([true]);
  });

  it('neither shows nor stores a late response', async () => {
    const { api } = await renderApp();
    api.delayMs = 1000;
    await openAndRevealGame();
    await pressButton('Cover again');

    await advanceTime(1000);

    expect(serializeScreen()).not.toContain('2 – 1');
    expect(await serializeStorage()).not.toContain('homeScore');
  });
});

describe('Clear revealed games', () => {
  it('covers every game and deletes every result after confirmation', async () => {
    await renderApp({ games: [buildGame(), otherGame] });
    await openAndRevealGame();
    await pressButton('Back');
    await openAndRevealGame('Penguins');

    await answerClearDialog('Cover all');

    expect(screen.getAllByLabelText(/, Finished$/)).toHaveLength(2);
    expect(await serializeStorage()).not.toMatch(/homeScore|revealedAt/);
  });

  it('changes nothing when cancelled', async () => {
    await renderApp();
    await openAndRevealGame();

    await answerClearDialog('Cancel');

    expect(screen.getByText('2 – 1')).toBeOnTheScreen();
  });
});
