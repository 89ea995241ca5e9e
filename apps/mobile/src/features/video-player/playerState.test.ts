import * as fc from 'fast-check';
import { createPlayerState, isPageVisible, reducePlayerState } from './playerState';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 1000 };

const EVENT_TYPES = [
  'loaded',
  'waiting',
  'advertisement',
  'playing',
  'paused',
  'ended',
  'error',
  'pauseRequested',
  'playRequested',
  'timedOut',
];
const eventsArbitrary = fc.array(
  fc.constantFrom(
    ...EVENT_TYPES.map((type) => ({ type })),
    { type: 'retried', isLeaguePlayerShown: false },
    { type: 'position', positionSec: 10, durationSec: 300 },
    { type: 'position', positionSec: 300, durationSec: 300 },
  ),
  { maxLength: 30, size: 'max' },
);

function runEvents(events, { kind = 'recap', durationSec = null } = {}) {
  return events.reduce(reducePlayerState, createPlayerState({ kind, durationSec }));
}

it.each([
  { statedSec: null, reportedSec: 300, positionSec: 293.9, expected: false },
  { statedSec: null, reportedSec: 300, positionSec: 294, expected: true },
  { statedSec: 200, reportedSec: 300, positionSec: 200, expected: false },
  { statedSec: 200, reportedSec: 300, positionSec: 294, expected: true },
  { statedSec: 300, reportedSec: 200, positionSec: 199, expected: false },
])(
  'shouldReveal is $expected at $positionSec s of $reportedSec s with a stated duration of $statedSec',
  ({ statedSec, reportedSec, positionSec, expected }) => {
    const state = runEvents(
      [{ type: 'playing' }, { type: 'position', positionSec, durationSec: reportedSec }],
      { durationSec: statedSec },
    );

    expect(state).toMatchObject({ status: 'playing', shouldReveal: expected });
  },
);

it.each(['condensed', 'goal'])('never reveals for a video of kind %s', (kind) => {
  fc.assert(
    fc.property(eventsArbitrary, (events) => {
      expect(runEvents(events, { kind }).shouldReveal).toBe(false);
    }),
    PROPERTY_OPTIONS,
  );
});

it('never reveals or ends once an advertisement is all that plays', () => {
  fc.assert(
    fc.property(eventsArbitrary, (events) => {
      const laterEvents = events.filter(({ type }) => type !== 'playing' && type !== 'retried');

      const state = runEvents([{ type: 'advertisement' }, ...laterEvents]);

      expect(state.shouldReveal).toBe(false);
      expect(state.status).not.toBe('ended');
    }),
    PROPERTY_OPTIONS,
  );
});

it('never shows a page that has played nothing', () => {
  fc.assert(
    fc.property(eventsArbitrary, (events) => {
      const idleEvents = events.filter(
        ({ type }) => type !== 'playing' && type !== 'advertisement',
      );

      expect(isPageVisible(runEvents(idleEvents))).toBe(false);
    }),
    PROPERTY_OPTIONS,
  );
});

it('returns to loading when playback is resumed before the page has loaded', () => {
  expect(runEvents([{ type: 'pauseRequested' }, { type: 'playRequested' }]).status).toBe('loading');
});
