import AsyncStorage from '@react-native-async-storage/async-storage';
import { runInNewContext } from 'node:vm';
import { openGame, pressButton } from '../support/actions';
import { buildGame, buildVideo, GAME_ID } from '../support/builders';
import { renderApp } from '../support/renderApp';
import { injectJavaScript } from '../support/webViewMock';

/** Launches the app and plays a recap or a condensed game from its covered page. */
export async function openVideo(videoFields = {}, settings = {}) {
  const video = buildVideo(videoFields);
  const app = await renderApp({ games: [buildGame({ videos: [video] })], settings });
  await openGame();
  await pressButton(video.kind === 'recap' ? /recap/i : /condensed/i);
  return app;
}

export async function readStoredReveal() {
  const storedJson = await AsyncStorage.getItem('freshice.reveals');
  return JSON.parse(storedJson)?.state.games[`nhl/${GAME_ID}`];
}

/** Runs the scripts that the app injected, and returns the commands that they gave to the page. */
export function listPageCommands() {
  const commands = [];
  const window = { freshIcePlayer: { runCommand: (command) => commands.push(command) } };
  for (const [script] of injectJavaScript.mock.calls) runInNewContext(script, { window });
  return commands;
}
