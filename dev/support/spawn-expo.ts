import { type ChildProcess, spawn } from 'node:child_process';
import { createRequire } from 'node:module';

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Runs the Expo CLI on the development app. It inherits the terminal, so its QR code and keys work. */
export function spawnExpo(
  expoArguments: string[],
  environment: NodeJS.ProcessEnv = {},
): ChildProcess {
  return spawn(process.execPath, [EXPO_CLI_PATH, ...expoArguments], {
    cwd: new URL('..', import.meta.url),
    env: { ...process.env, ...environment },
    stdio: 'inherit',
  });
}
