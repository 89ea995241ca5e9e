import { act, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { buildVideo } from '../support/builders';
import { getLoadedVideoUrl, getWebView, reportPosition } from '../support/playerDriver';
import { openVideo } from './openVideo';

jest.mock('expo-status-bar', () => ({ StatusBar: 'StatusBar' }));

describe('the WebView', () => {
  it('plays inline without a tap, and never in a system player', async () => {
    await openVideo();

    expect(getWebView().props).toMatchObject({
      mediaPlaybackRequiresUserAction: false,
      allowsInlineMediaPlayback: true,
      allowsFullscreenVideo: false,
      allowsPictureInPictureMediaPlayback: false,
      allowsAirPlayForMediaPlayback: false,
    });
  });

  it('keeps a consent choice between videos', async () => {
    await openVideo();

    expect(getWebView().props.incognito).toBeFalsy();
  });

  it.each([buildVideo().embedUrl, 'https://embed.staylive.tv/video/1?autoplay=1'])(
    'loads %s as the top-level document, with an early and a late injection',
    async (embedUrl) => {
      await openVideo({ embedUrl });

      expect(getWebView().props).toMatchObject({
        source: { uri: embedUrl },
        injectedJavaScriptBeforeContentLoaded: expect.stringContaining('startPageScript'),
        injectedJavaScript: expect.stringContaining('startPageScript'),
      });
    },
  );

  it('loads YouTube in a wrapper page with an https base URL', async () => {
    const embedUrl = 'https://www.youtube.com/embed/aaaaaaaaaaa?controls=0';

    await openVideo({ embedUrl });

    expect(getWebView().props.source.baseUrl).toMatch(/^https:/);
    expect(getLoadedVideoUrl()).toBe(embedUrl);
  });

  it("opens the league's site neither in place, in a new window nor in the browser", async () => {
    await openVideo();
    const { onShouldStartLoadWithRequest, onOpenWindow, originWhitelist } = getWebView().props;

    expect(onShouldStartLoadWithRequest({ url: buildVideo().embedUrl })).toBe(true);
    expect(onShouldStartLoadWithRequest({ url: 'https://www.nhl.com/scores' })).toBe(false);
    expect(onOpenWindow).toEqual(expect.any(Function));
    expect(originWhitelist).toEqual(['*']);
  });

  it('is not reloaded when the window rotates', async () => {
    await openVideo();
    const webView = getWebView();
    const { source } = webView.props;
    const window = Dimensions.get('window');

    await act(() =>
      Dimensions.set({ window: { ...window, width: window.height, height: window.width } }),
    );
    await reportPosition(1);

    expect(screen.getByTestId('video-player')).toHaveStyle({ flexDirection: 'row' });
    expect(getWebView()).toBe(webView);
    expect(getWebView().props.source).toBe(source);
  });
});

describe('the screen', () => {
  it('is the only one in landscape', async () => {
    await openVideo();

    const nativeScreens = screen.container.queryAll(({ props }) => 'screenOrientation' in props);

    expect(nativeScreens.map(({ props }) => props.screenOrientation)).toEqual([
      'portrait_up',
      'portrait_up',
      'landscape',
    ]);
  });

  it('hides the status bar', async () => {
    await openVideo();

    const statusBars = screen.container.queryAll(({ type }) => type === 'StatusBar');

    expect(statusBars.at(-1).props.hidden).toBe(true);
  });

  it('keeps its controls inside the safe area', async () => {
    jest.mocked(useSafeAreaInsets).mockReturnValue({ top: 0, right: 59, bottom: 21, left: 59 });

    await openVideo();

    expect(screen.getByTestId('video-player')).toHaveStyle({
      paddingRight: 59,
      paddingBottom: 21,
      paddingLeft: 59,
    });
  });
});
