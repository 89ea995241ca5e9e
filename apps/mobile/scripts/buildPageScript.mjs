// Bundles the video player's page script into a string constant. The app cannot derive that string
// at run time, because `Function.prototype.toString` returns no source on Hermes.
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { build } from 'esbuild';

const playerDirectory = path.join(import.meta.dirname, '../src/features/video-player');

const { outputFiles } = await build({
  entryPoints: [path.join(playerDirectory, 'page-script/index.ts')],
  bundle: true,
  minify: true,
  format: 'iife',
  globalName: 'pageScript',
  target: ['chrome80', 'ios16.4'],
  write: false,
});

await writeFile(
  path.join(playerDirectory, 'pageScript.generated.ts'),
  `// Generated from page-script/ by scripts/buildPageScript.mjs.
export const PAGE_SCRIPT: string = ${JSON.stringify(outputFiles[0].text)};
`,
);
