import { MESSAGE_SENDER } from './page-script/protocol';
import { parsePageMessage } from './pageMessage';

it('parses a message of the page script', () => {
  const message = { type: 'position', positionSec: 1.5, durationSec: 300 };

  expect(parsePageMessage(JSON.stringify({ sender: MESSAGE_SENDER, message }))).toEqual(message);
});

it.each(['', '{', 'null', '[]', '{"type":"ended"}', '{"sender":"ad","message":{"type":"ended"}}'])(
  'ignores the data %p',
  (data) => {
    expect(parsePageMessage(data)).toBeUndefined();
  },
);

it.each([
  null,
  { type: 'finished' },
  { type: 'retried', isLeaguePlayerShown: true },
  { type: 'position', positionSec: 1 },
  { type: 'position', positionSec: 1, durationSec: 0 },
  { type: 'position', positionSec: -1, durationSec: 300 },
  { type: 'position', positionSec: '299', durationSec: 300 },
])('ignores the message %j', (message) => {
  expect(parsePageMessage(JSON.stringify({ sender: MESSAGE_SENDER, message }))).toBeUndefined();
});
