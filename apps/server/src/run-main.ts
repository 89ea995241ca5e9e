import { describeError } from './describe-error.ts';

/** Runs an entry point. A failure prints one line and exits with code 1. */
export async function runMain(main: () => Promise<void>): Promise<void> {
  try {
    await main();
  } catch (error) {
    console.error(describeError(error));
    process.exit(1);
  }
}
