import { type Ref, useImperativeHandle } from 'react';
import { View } from 'react-native';
import type { WebViewProps } from 'react-native-webview';

export const WEB_VIEW_TEST_ID = 'web-view';

/** Records each script that the app runs in a loaded page. */
export const injectJavaScript = jest.fn();

/** Renders a host view that exposes the WebView's props, so tests can read and call them. */
export function WebView({ ref, ...props }: WebViewProps & { ref?: Ref<unknown> }) {
  useImperativeHandle(ref, () => ({ injectJavaScript }));
  return <View {...props} testID={WEB_VIEW_TEST_ID} />;
}
