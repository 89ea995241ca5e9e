import type { AppServices } from '@freshice/mobile/src';
import { PreviewPlayerView } from './PreviewPlayerView';
import { PreviewSheet } from './PreviewSheet';

/** Stand-ins for what a browser lacks: the WebView, the share sheet and native bottom sheets. */
export const previewServices: Partial<AppServices> = {
  PlayerView: PreviewPlayerView,
  shareMessage: (message) => Promise.resolve(window.alert(message)),
  sheetPresentation: {
    screenOptions: { presentation: 'transparentModal' },
    screenLayout: ({ children }) => <PreviewSheet>{children}</PreviewSheet>,
  },
};
