import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import { defineConfig } from 'vitest/config';

const { FEED_RECORDINGS_DIRECTORY, INIT_CWD = '' } = process.env;
if (!FEED_RECORDINGS_DIRECTORY) {
  throw new Error(
    'FEED_RECORDINGS_DIRECTORY is not set. Set it to the directory that contains nhl/, liiga/ and shl/ (see docs/feeds.md).',
  );
}

// npm runs a workspace script in the workspace. INIT_CWD is the directory in which npm was run.
const recordingsDirectory = resolve(INIT_CWD, FEED_RECORDINGS_DIRECTORY);
if (!existsSync(recordingsDirectory)) {
  throw new Error(`FEED_RECORDINGS_DIRECTORY does not exist: ${recordingsDirectory}`);
}

export default defineConfig({
  test: {
    // The suffix keeps these files out of `npm test`, which needs no recordings.
    include: ['test/recordings/*.recordings.ts'],
    env: { FEED_RECORDINGS_DIRECTORY: recordingsDirectory },
    reporters: ['verbose'],
    testTimeout: 60_000,
  },
});
