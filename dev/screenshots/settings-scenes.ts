import type { PreviewDriver, Scene } from './preview-driver.ts';

async function openSettings(driver: PreviewDriver, rowTitle?: string): Promise<void> {
  await driver.launchApp();
  await driver.pressControl(driver.messages.settings.title, 'tab');
  if (rowTitle) await driver.pressControl(rowTitle);
}

async function searchTimeZones(driver: PreviewDriver, query: string): Promise<void> {
  await openSettings(driver, driver.messages.settings.timeZone);
  await driver.page.getByRole('searchbox').fill(query);
}

export const SETTINGS_SCENES: Record<string, Scene> = {
  welcome: (driver) => driver.launchApp({ hasCompletedWelcome: false }),
  settings: (driver) => openSettings(driver),
  'settings-end': async (driver, { settings }) => {
    await openSettings(driver);
    await driver.scrollToTopOfScreen(settings.theme);
  },
  'settings-clear': (driver, { settings }) => openSettings(driver, settings.clearRevealed),
  language: (driver, { settings }) => openSettings(driver, settings.language),
  'tv-region': (driver, { settings }) => openSettings(driver, settings.tvRegion),
  'time-zone': (driver) => searchTimeZones(driver, ''),
  'time-zone-no-match': (driver) => searchTimeZones(driver, 'Atlantis'),
  about: (driver, { about }) => openSettings(driver, about.title),
};
