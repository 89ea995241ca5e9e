import { screen } from '@testing-library/react-native';
import {
  openAndRevealGame,
  openGame,
  pressButton,
  pullToRefresh,
  setDeviceConnected,
} from '../support/actions';
import {
  AWAY_TEAM,
  buildGame,
  buildGoal,
  buildPenalty,
  buildPlayerLine,
  buildVideo,
} from '../support/builders';
import { renderApp } from '../support/renderApp';

const awayGoal = buildGoal({
  id: 'away-goal',
  period: 2,
  clock: '05:00',
  teamId: AWAY_TEAM.id,
  playerIds: ['theodore'],
});
const gameWithClip = {
  events: [buildGoal({ id: 'goal' })],
  goalVideos: [buildVideo({ kind: 'goal', eventId: 'goal' })],
};

async function renderTimeline(gameFields, settings = {}) {
  const app = await renderApp({ games: [buildGame(gameFields)], settings });
  await openAndRevealGame('(Blue Jackets –|Golden Knights @)');
  return app;
}

describe('goals', () => {
  it.each([
    ['homeAway', ['1–0', '1–1', '2–1']],
    ['awayAtHome', ['0–1', '1–1', '1–2']],
  ])('shows the running score as %s', async (matchupOrder, expectedScores) => {
    await renderTimeline(
      { events: [buildGoal(), awayGoal, buildGoal({ id: 'winner', period: 3 })] },
      { matchupOrder },
    );

    expect(screen.getAllByText(/^\d–\d$/).map((text) => text.props.children)).toEqual(
      expectedScores,
    );
  });

  it('names the assists', async () => {
    const playerLines = ['Adam Fantilli', 'J.T. Miller', 'James van Riemsdyk'].map((name) =>
      buildPlayerLine({ playerId: name, name }),
    );

    await renderTimeline({
      playerLines,
      events: [buildGoal({ playerIds: playerLines.map(({ playerId }) => playerId) })],
    });

    expect(screen.getByText('J.T. Miller, J. van Riemsdyk')).toBeOnTheScreen();
  });

  it('tags a short-handed goal into an empty net with both', async () => {
    await renderTimeline({ events: [buildGoal({ strength: 'sh', isEmptyNet: true })] });

    expect(screen.getByLabelText(/Short-handed goal, Empty-net goal/)).toHaveTextContent(/SHEN/);
  });

  it('omits the running score when the goals do not add up to the final score', async () => {
    await renderTimeline({ homeScore: 3, awayScore: 1, events: [awayGoal] });

    expect(screen.queryByText('0–1')).toBeNull();
    expect(screen.getByText(/does not match the final score/)).toBeOnTheScreen();
  });

  it('says so when the league has published no events', async () => {
    await renderTimeline({ events: [] });

    expect(screen.getByText(/has not published the goals/)).toBeOnTheScreen();
    expect(screen.queryByText(/^No goals/)).toBeNull();
  });
});

describe('periods', () => {
  it('numbers several overtimes', async () => {
    await renderTimeline({ endType: 'ot', events: [buildGoal({ period: 6 })] });

    expect(screen.getByRole('heading', { name: 'Overtime 3' })).toBeOnTheScreen();
  });

  it('ends a scoreless game with the shootout winner', async () => {
    await renderTimeline({ endType: 'so', homeScore: 0, awayScore: 1, events: [] });

    expect(screen.getAllByText('No goals')).toHaveLength(4);
    expect(screen.getByText('Golden Knights won the shootout')).toBeOnTheScreen();
  });
});

describe('penalties', () => {
  it('shows a penalty without an offender as a team penalty', async () => {
    await renderTimeline({
      events: [buildPenalty({ playerIds: [], infraction: 'tooManyPlayers' })],
    });

    expect(screen.getByText('Team penalty · Too many players')).toBeOnTheScreen();
  });

  it("highlights a penalty when its goal's penalty line is pressed", async () => {
    const events = [
      buildPenalty({ id: 'other', clock: '01:00' }),
      buildPenalty({ id: 'cause' }),
      buildGoal({ strength: 'pp', causedByPenaltyId: 'cause' }),
    ];
    await renderTimeline({ events });

    await pressButton('S. Theodore, Holding, 10:15');

    expect(
      screen.getByLabelText('10:15, Golden Knights, S. Theodore, Holding, 2 min'),
    ).toBeSelected();
    expect(screen.getByLabelText(/^01:00/)).not.toBeSelected();
  });
});

describe('goal clips', () => {
  it('has none before the reveal', async () => {
    await renderApp({ games: [buildGame(gameWithClip)] });

    await openGame();

    expect(screen.queryByLabelText(/^Play goal/)).toBeNull();
  });

  it('has none outside the NHL', async () => {
    await renderTimeline({ leagueId: 'shl', events: [buildGoal()] }, { selectedLeague: 'shl' });

    expect(screen.getByText('A. Fantilli')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Play goal/)).toBeNull();
  });

  it('shows the scorer and the clock while a clip loads', async () => {
    await renderTimeline(gameWithClip);

    await pressButton(/^Play goal/);

    expect(screen.getByTestId('video-player')).toHaveTextContent(
      /1st period · 11:51.*A\. Fantilli/,
    );
  });

  it('disables an unpublished clip until a refresh brings it', async () => {
    const { api } = await renderTimeline({ ...gameWithClip, goalVideos: [] });
    expect(screen.getByLabelText(/^Play goal.*Clip not ready yet$/)).toBeDisabled();
    api.games = [buildGame(gameWithClip)];

    await pullToRefresh('game-page');

    expect(screen.getByLabelText('Play goal: A. Fantilli, 11:51')).toBeEnabled();
  });

  it('disables a clip offline', async () => {
    await renderTimeline(gameWithClip);

    await setDeviceConnected(false);

    expect(screen.getByLabelText(/^Play goal.*No connection$/)).toBeDisabled();
  });
});
