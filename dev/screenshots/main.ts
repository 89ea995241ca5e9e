import { runMain } from '@freshice/server';
import { fileURLToPath } from 'node:url';
import type { Browser } from 'playwright-core';
import { de } from '../../apps/mobile/src/i18n/de.ts';
import { en } from '../../apps/mobile/src/i18n/en.ts';
import { fi } from '../../apps/mobile/src/i18n/fi.ts';
import { runWithPreview, setPreviewTime } from '../support/run-with-preview.ts';
import { GAME_SCENES } from './game-scenes.ts';
import { LIST_SCENES } from './list-scenes.ts';
import { PreviewDriver, type Scene } from './preview-driver.ts';
import { SETTINGS_SCENES } from './settings-scenes.ts';

const OUTPUT_DIRECTORY = fileURLToPath(new URL('../output/screenshots', import.meta.url));
/** Longer than any animation in the app. */
const SETTLE_TIME_MS = 1000;

const STANDARD_PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 640 };

const VARIANTS = [
  { name: 'dark', theme: 'dark', language: 'en', messages: en, viewport: STANDARD_PHONE },
  { name: 'light', theme: 'light', language: 'en', messages: en, viewport: STANDARD_PHONE },
  { name: 'fi-320', theme: 'dark', language: 'fi', messages: fi, viewport: SMALL_PHONE },
  { name: 'de-320', theme: 'light', language: 'de', messages: de, viewport: SMALL_PHONE },
];

async function captureScene(
  browser: Browser,
  baseURL: string,
  sceneName: string,
  scene: Scene,
): Promise<void> {
  await Promise.all(
    VARIANTS.map(async ({ name, theme, language, messages, viewport }) => {
      const page = await browser.newPage({
        baseURL,
        viewport,
        deviceScaleFactor: 2,
        locale: 'en-GB',
        timezoneId: 'America/New_York',
      });
      const pageErrors: Error[] = [];
      page.on('pageerror', (error) => pageErrors.push(error));
      await setPreviewTime(page);

      await scene(new PreviewDriver(page, messages, { theme, language, tvRegion: 'US' }), messages);
      await page.getByRole('button').first().waitFor();
      await page.waitForTimeout(SETTLE_TIME_MS);
      await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${sceneName}.${name}.png` });
      await page.close();
      if (pageErrors.length > 0) throw new Error(`${sceneName}.${name}: ${pageErrors.join('; ')}`);
    }),
  );
}

await runMain(async () => {
  const [namePrefix = ''] = process.argv.slice(2);
  const scenes = Object.entries({ ...LIST_SCENES, ...GAME_SCENES, ...SETTINGS_SCENES }).filter(
    ([name]) => name.startsWith(namePrefix),
  );
  if (scenes.length === 0) throw new Error(`No scene name starts with "${namePrefix}"`);

  await runWithPreview(async (browser, baseUrl) => {
    for (const [sceneName, scene] of scenes) {
      console.log(sceneName);
      await captureScene(browser, baseUrl, sceneName, scene);
    }
  });
  console.log(`Wrote ${scenes.length * VARIANTS.length} files to ${OUTPUT_DIRECTORY}`);
});
