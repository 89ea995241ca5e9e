import type { PreviewDriver, Scene } from './preview-driver.ts';

// Teams of the stand-in games on the day before the screenshots' fixed date.
const OVERTIME_TEAM = 'Hurricanes';
const SHOOTOUT_TEAM_WITHOUT_VIDEOS = 'Devils';

const DETAILS_REQUEST = /\/games\/nhl\/\d+$/;

async function openGame(driver: PreviewDriver, teamName = OVERTIME_TEAM): Promise<void> {
  await driver.launchApp();
  await driver.pressControl(teamName);
}

async function revealGame(driver: PreviewDriver, teamName?: string): Promise<void> {
  await openGame(driver, teamName);
  await driver.pressControl(driver.messages.game.reveal);
}

async function openGameOfToday(driver: PreviewDriver, statusLabel: string): Promise<void> {
  await driver.launchApp();
  await driver.findControl(OVERTIME_TEAM).waitFor();
  await driver.pressControl(driver.messages.games.nextDay);
  await driver.pressControl(`, ${statusLabel}`);
}

async function playRecap(driver: PreviewDriver): Promise<void> {
  await openGame(driver);
  await driver.pressControl(driver.messages.videos.recap.title);
  await driver.rotateToLandscape();
}

export const GAME_SCENES: Record<string, Scene> = {
  'game-covered': (driver) => openGame(driver),
  'game-without-recap': (driver) => openGame(driver, SHOOTOUT_TEAM_WITHOUT_VIDEOS),
  'game-live': (driver, { statuses }) => openGameOfToday(driver, statuses.live),
  'game-upcoming': (driver, { statuses }) => openGameOfToday(driver, statuses.scheduled),
  'game-postponed': (driver, { statuses }) => openGameOfToday(driver, statuses.postponed),
  'game-offline': async (driver) => {
    await driver.failRequests(/\/covered$/);
    await openGame(driver);
  },
  'game-revealed': (driver) => revealGame(driver),
  'game-timeline': async (driver, { timeline }) => {
    await revealGame(driver);
    await driver.page
      .getByRole('button', { name: /^\S\. .+, .+, \d\d:\d\d$/ })
      .first()
      .click();
    await driver.scrollToTopOfScreen(String(timeline.periods[0]));
  },
  'game-shootout': async (driver, { timeline }) => {
    await revealGame(driver, SHOOTOUT_TEAM_WITHOUT_VIDEOS);
    await driver.scrollToTopOfScreen(String(timeline.periods[2]));
  },
  'game-stats': async (driver, { stats }) => {
    await revealGame(driver);
    await driver.scrollToTopOfScreen(stats.threeStars);
  },
  'game-players': async (driver, { stats }) => {
    await revealGame(driver);
    await driver.scrollToTopOfScreen(stats.players);
  },
  'game-score-loading': async (driver) => {
    await driver.suspendRequests(DETAILS_REQUEST);
    await revealGame(driver);
  },
  'game-score-error': async (driver) => {
    await driver.failRequests(DETAILS_REQUEST);
    await revealGame(driver);
  },
  'team-card': async (driver) => {
    await openGame(driver);
    await driver.pressControl(OVERTIME_TEAM);
  },
  'team-card-warning': async (driver, { statuses }) => {
    await openGameOfToday(driver, statuses.live);
    await driver.pressControl(SHOOTOUT_TEAM_WITHOUT_VIDEOS);
  },
  'team-card-unavailable': async (driver) => {
    await driver.page.route(/\/standings/, (route) =>
      route.fulfill({ json: { leagueId: 'nhl', standings: [] } }),
    );
    await openGame(driver);
    await driver.pressControl(OVERTIME_TEAM);
  },
  'player-card': async (driver, { stats }) => {
    await revealGame(driver);
    await driver.pressControl(stats.star(1));
  },
  'video-playing': async (driver, { videoPlayer }) => {
    await playRecap(driver);
    await driver.waitUntilEnabled(videoPlayer.seekBack);
  },
  'video-paused': async (driver, { videoPlayer }) => {
    await playRecap(driver);
    await driver.waitUntilEnabled(videoPlayer.seekBack);
    await driver.pressControl(videoPlayer.pause);
  },
  'video-goal-loading': async (driver, { timeline }) => {
    await driver.suspendRequests(/\.mp4/);
    await revealGame(driver);
    await driver.pressControl(timeline.playGoal('', '').replace(/ ,.*/, ''));
    await driver.rotateToLandscape();
  },
  'video-unavailable': async (driver, { common }) => {
    await driver.failRequests(/\.mp4/);
    await playRecap(driver);
    await driver.findControl(common.retry).waitFor();
  },
  'video-not-started': async (driver, { videoPlayer }) => {
    await driver.suspendRequests(/\.mp4/);
    await playRecap(driver);
    await driver.findControl(videoPlayer.showLeaguePlayer).waitFor();
  },
};
