import { parseGameLink } from './parseGameLink';

it.each([
  'freshice://game/shl/qcz-3SPGjk8Fl',
  'freshice:///game/shl/qcz-3SPGjk8Fl',
  'https://freshice.example/game/shl/qcz-3SPGjk8Fl',
  'https://freshice.example/game/shl/qcz-3SPGjk8Fl/',
  'https://freshice.example/game/shl/qcz-3SPGjk8Fl.',
  'https://freshice.example/game/shl/qcz-3SPGjk8Fl%20',
  'https://freshice.example/game/shl/qcz-3SPGjk8Fl?fbclid=a/b#top',
  ' HTTPS://FRESHICE.EXAMPLE/Game/SHL/qcz-3SPGjk8Fl\n',
  'exp://192.0.2.1:8081/--/game/shl/qcz-3SPGjk8Fl',
])('finds the game in %j', (url) => {
  expect(parseGameLink(url)).toEqual({
    kind: 'game',
    game: { leagueId: 'shl', id: 'qcz-3SPGjk8Fl' },
  });
});

it.each([
  'freshice://game/nhl',
  'freshice://game/khl/1',
  'freshice://game/nhl/..%2F1',
  `freshice://game/nhl/${'1'.repeat(65)}`,
])('reports %s as malformed', (url) => {
  expect(parseGameLink(url)).toEqual({ kind: 'malformed' });
});

it.each(['', 'freshice://', 'https://freshice.example/?next=/game/nhl/1'])(
  'reports %j as unrelated',
  (url) => {
    expect(parseGameLink(url)).toEqual({ kind: 'unrelated' });
  },
);
