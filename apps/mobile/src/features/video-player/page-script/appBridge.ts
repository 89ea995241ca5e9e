import type { PageMessage } from '../pageMessage';
import type { PlaybackSnapshot } from './playerAdapter';
import { MESSAGE_SENDER } from './protocol';

declare global {
  interface Window {
    ReactNativeWebView?: { postMessage: (data: string) => void };
  }
}

export function postToApp(message: PageMessage): void {
  window.ReactNativeWebView?.postMessage(JSON.stringify({ sender: MESSAGE_SENDER, message }));
}

/** Returns a function that posts what has changed since the previous snapshot. */
export function createSnapshotReporter(): (snapshot: PlaybackSnapshot) => void {
  let previous: PlaybackSnapshot | undefined;

  return (snapshot) => {
    const { status, position } = snapshot;
    if (status !== previous?.status) postToApp({ type: status });
    if (position && position.positionSec !== previous?.position?.positionSec) {
      postToApp({ type: 'position', ...position });
    }
    previous = snapshot;
  };
}
