import { type Browser, chromium } from 'playwright-core';
import which from 'which';

export async function launchChromium(): Promise<Browser> {
  const executablePath = process.env.CHROMIUM_PATH || (await which('chromium', { nothrow: true }));
  if (!executablePath) throw new Error('chromium is not on PATH. Install it or set CHROMIUM_PATH.');
  return chromium.launch({
    executablePath,
    args: ['--autoplay-policy=no-user-gesture-required', '--disable-quic', '--disable-sync'],
  });
}
