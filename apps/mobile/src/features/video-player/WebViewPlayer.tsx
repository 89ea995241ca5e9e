import { type ReactNode, useImperativeHandle, useRef } from 'react';
import { WebView } from 'react-native-webview';
import { usePalette } from '../../theme/ThemeProvider';
import { isNavigationAllowed } from './navigationPolicy';
import type { PlayerViewProps } from './playerView';

/** react-native-webview opens any URL outside `originWhitelist` in the browser or another app. */
const ALL_ORIGINS = ['*'];

/** Without an `onOpenWindow` handler, iOS loads the new window's URL in the player. */
function discardNewWindow(): void {}

export function WebViewPlayer({ ref, page, onMessage, onError }: PlayerViewProps): ReactNode {
  const palette = usePalette();
  const webViewRef = useRef<WebView<object>>(null);

  useImperativeHandle(ref, () => ({
    runScript: (script) => webViewRef.current?.injectJavaScript(script),
  }));

  return (
    // The default type argument, `undefined`, reduces the props type to `never`.
    <WebView<object>
      ref={webViewRef}
      source={page.source}
      style={{ backgroundColor: palette.surface }}
      // On Android the early injection can miss the document.
      injectedJavaScriptBeforeContentLoaded={page.script}
      injectedJavaScript={page.script}
      onMessage={(event) => onMessage(event.nativeEvent.data)}
      mediaPlaybackRequiresUserAction={false}
      allowsInlineMediaPlayback
      allowsFullscreenVideo={false}
      allowsPictureInPictureMediaPlayback={false}
      allowsAirPlayForMediaPlayback={false}
      allowsLinkPreview={false}
      setBuiltInZoomControls={false}
      bounces={false}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={(request) => isNavigationAllowed(page, request)}
      onOpenWindow={discardNewWindow}
      onError={onError}
      onHttpError={onError}
      onContentProcessDidTerminate={onError}
      onRenderProcessGone={onError}
    />
  );
}
