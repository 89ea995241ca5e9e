import type { Scene } from './preview-driver.ts';

const LIST_REQUEST = /\/games\?/;

export const LIST_SCENES: Record<string, Scene> = {
  games: async (driver, { game, common }) => {
    await driver.launchApp();
    await driver.pressControl('Senators');
    await driver.pressControl(game.reveal);
    await driver.pressControl(common.back);
  },
  'games-today': async (driver, { games }) => {
    await driver.launchApp();
    await driver.findControl(games.recapAvailable).waitFor();
    await driver.pressControl(games.nextDay);
  },
  'games-shl': (driver) =>
    driver.launchApp({ selectedLeague: 'shl', timeZone: 'Europe/Stockholm' }),
  'games-liiga-upcoming': async (driver, { games }) => {
    await driver.launchApp({
      selectedLeague: 'liiga',
      matchupOrder: 'awayAtHome',
      tvRegion: 'FI',
      timeZone: 'Europe/Helsinki',
    });
    await driver.findControl(games.recapAvailable).waitFor();
    await driver.findControl(games.nextDay).click({ clickCount: 4, delay: 50 });
  },
  'games-empty': async (driver, { games }) => {
    await driver.launchApp({ selectedLeague: 'liiga' });
    await driver.findControl(games.recapAvailable).waitFor();
    await driver.pressControl(games.previousDay);
  },
  'games-loading': async (driver) => {
    await driver.suspendRequests(LIST_REQUEST);
    await driver.launchApp();
  },
  'games-error': async (driver) => {
    await driver.failRequests(LIST_REQUEST);
    await driver.launchApp();
  },
  'games-offline': async (driver, { games }) => {
    await driver.launchApp();
    await driver.findControl(games.recapAvailable).waitFor();
    await driver.failRequests(LIST_REQUEST);
    await driver.page.reload();
  },
  'link-not-found': (driver) => driver.launchFromLink('/game/nhl/0'),
  'link-offline': async (driver) => {
    await driver.failRequests(/\/games/);
    await driver.launchFromLink('/game/nhl/0');
  },
};
