import type { AppServices } from '@freshice/mobile/src';
import {
  type ComponentProps,
  type CSSProperties,
  type ReactNode,
  useImperativeHandle,
  useRef,
} from 'react';

type Props = ComponentProps<AppServices['PlayerView']>;

/** Runs the app's page script in an iframe, which works only for a page of the preview's origin. */
export function PreviewPlayerView({ ref, page, onMessage, onError }: Props): ReactNode {
  const frameRef = useRef<HTMLIFrameElement>(null);

  useImperativeHandle(ref, () => ({
    runScript(script) {
      frameRef.current?.contentDocument?.defaultView?.eval(script);
    },
  }));

  function injectPageScript(): void {
    // `contentDocument` is null for another origin, which includes the browser's error page.
    const frameWindow = frameRef.current?.contentDocument?.defaultView;
    if (!frameWindow) return onError();
    Object.assign(frameWindow, { ReactNativeWebView: { postMessage: onMessage } });
    frameWindow.eval(page.script);
  }

  return (
    <iframe
      ref={frameRef}
      title="Video"
      src={page.embedUrl}
      allow="autoplay"
      style={frameStyle}
      onLoad={injectPageScript}
    />
  );
}

const frameStyle: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  border: 0,
};
