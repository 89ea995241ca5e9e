import type { Ref } from 'react';
import type { PlayerPage } from './playerPage';

export interface PlayerViewHandle {
  runScript: (script: string) => void;
}

/** A view that loads `page.source`, runs `page.script` in it and fills its parent. */
export interface PlayerViewProps {
  ref: Ref<PlayerViewHandle>;
  page: PlayerPage;
  /** Receives whatever any frame passes to `window.ReactNativeWebView.postMessage`. */
  onMessage: (data: string) => void;
  /** The page failed to load, or its process was terminated. */
  onError: () => void;
}
