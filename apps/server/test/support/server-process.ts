import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { expect, onTestFinished } from 'vitest';

const SERVER_DIRECTORY = new URL('../..', import.meta.url);

/** Runs an entry point of `src/` in a process of its own. Its feeds are always on loopback. */
export function startProcess(args, feedServer, environment) {
  const child = spawn(process.execPath, ['--import', '@swc-node/register/esm-register', ...args], {
    cwd: SERVER_DIRECTORY,
    env: { HOST: '127.0.0.1', PORT: '0', ...feedServer.environment, ...environment },
  });
  let output = '';
  child.stdout.on('data', (chunk) => (output += chunk));
  child.stderr.on('data', (chunk) => (output += chunk));
  const closed = once(child, 'close');

  async function waitForExit() {
    const [exitCode] = await closed;
    return { exitCode, lines: output.trimEnd().split('\n') };
  }

  async function waitForOrigin() {
    await expect.poll(() => output).toContain('Listening on');
    return output.match(/Listening on (http:[^"]+)/)[1];
  }

  onTestFinished(async () => {
    child.kill('SIGKILL');
    await closed;
  });
  return { waitForExit, waitForOrigin, sendSignal: (signal) => child.kill(signal) };
}
