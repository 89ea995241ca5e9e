import { chromium } from 'playwright-core';
import which from 'which';

export async function launchChromium() {
  const executablePath = await which(process.env.CHROMIUM_PATH || 'chromium', { nothrow: true });
  if (!executablePath) {
    throw new Error(
      'The player tests need Chromium. Put `chromium` on PATH, or set CHROMIUM_PATH to its executable.',
    );
  }
  return chromium.launch({
    executablePath,
    args: [
      // The equivalent of the WebView's `mediaPlaybackRequiresUserAction={false}`.
      '--autoplay-policy=no-user-gesture-required',
      // A request that bypasses the fixture routes fails without leaving the machine.
      '--host-resolver-rules=MAP * ~NOTFOUND',
      '--no-proxy-server',
      '--disable-background-networking',
      '--disable-quic',
    ],
  });
}
