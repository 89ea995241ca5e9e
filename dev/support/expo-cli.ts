import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');
/** Expo's server calls `Promise.withResolvers` on each reload, and Node 20 lacks it. */
const NODE_ARGUMENTS = ['--require', 'promise.withresolvers/auto'];

/** Runs the Expo CLI on the development app. It inherits the terminal, so its QR code and keys work. */
export function spawnExpo(
  expoArguments: string[],
  environment: NodeJS.ProcessEnv = {},
): ChildProcess {
  return spawn(process.execPath, [...NODE_ARGUMENTS, EXPO_CLI_PATH, ...expoArguments], {
    cwd: new URL('..', import.meta.url),
    // Nothing in development needs Expo's servers.
    env: { EXPO_OFFLINE: '1', ...process.env, ...environment },
    stdio: 'inherit',
  });
}

export async function runExpo(expoArguments: string[]): Promise<void> {
  const expo = spawnExpo(expoArguments);
  await once(expo, 'exit');
  if (expo.exitCode !== 0)
    throw new Error(`expo ${expoArguments[0]} exited with code ${expo.exitCode}`);
}
