import type { AppServices } from '@freshice/mobile/src';
import {
  type ComponentProps,
  type CSSProperties,
  type ReactNode,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';

type Props = ComponentProps<AppServices['PlayerView']>;

/**
 * Runs the app's page script in an iframe. The page is fetched and set as `srcDoc`, because a script
 * cannot be injected into a frame of another origin.
 */
export function PreviewPlayerView({ ref, page, onMessage, onError }: Props): ReactNode {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [html, setHtml] = useState<string>();
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    fetch(page.embedUrl)
      .then((response) => response.text())
      .then((markup) => setHtml(`<base href="${encodeURI(page.embedUrl)}">${markup}`))
      .catch(() => reportError());
  }, [page.embedUrl]);

  useImperativeHandle(ref, () => ({
    runScript(script) {
      frameRef.current?.contentDocument?.defaultView?.eval(script);
    },
  }));

  function injectPageScript(): void {
    const frameWindow = frameRef.current?.contentDocument?.defaultView;
    if (!frameWindow) return onError();
    Object.assign(frameWindow, { ReactNativeWebView: { postMessage: onMessage } });
    frameWindow.eval(page.script);
  }

  if (html === undefined) return null;

  return (
    <iframe
      ref={frameRef}
      title="Video"
      srcDoc={html}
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
