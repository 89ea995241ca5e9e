import { createAppServices } from './createAppServices';

it.each(['https://freshice.example', ' HTTPS://FreshIce.example/ '])(
  'builds links on the server URL %j',
  (serverUrl) => {
    expect(createAppServices(serverUrl).buildLinkUrl('game/nhl/1')).toBe(
      'https://freshice.example/game/nhl/1',
    );
  },
);

it.each([undefined, '', 'freshice.example'])(
  'names the variable when the server URL is %j',
  (serverUrl) => {
    expect(() => createAppServices(serverUrl)).toThrow(
      'EXPO_PUBLIC_API_URL must be an http(s) URL',
    );
  },
);
