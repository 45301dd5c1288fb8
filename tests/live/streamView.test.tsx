import { render, screen } from '@testing-library/react-native';
import { NativeStreamView } from '@/adapters/StreamView';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

const PAGE = { type: 'page', url: 'https://meet.example.org/room' };
const YOUTUBE = { type: 'iframe', url: 'https://www.youtube.com/embed/abcdefghijk' };

function getWebViewProps(playback, onError = jest.fn()) {
  render(<NativeStreamView playback={playback} onLoad={jest.fn()} onError={onError} />);
  return screen.root.props;
}

it('plays a hosted player inline, from a page with an https Referer', () => {
  expect(getWebViewProps(YOUTUBE)).toMatchObject({
    allowsInlineMediaPlayback: true,
    source: { baseUrl: 'https://org.conclave.app/', html: expect.stringContaining(YOUTUBE.url) },
  });
});

it('keeps markup in an address as text', () => {
  const { html } = getWebViewProps({ type: 'video', url: 'https://example.org/"><b>.mp4' }).source;

  expect(html).not.toContain('<b>');
});

it.each([
  ['https://meet.example.org/other', true],
  ['https://meet.example.org.example.com/', false],
  ['http://meet.example.org/room', false],
  ['tel:5550100', false],
])('decides whether an allowlisted page may navigate to %s: %s', (url, isAllowed) => {
  expect(getWebViewProps(PAGE).onShouldStartLoadWithRequest({ url, isTopFrame: true })).toBe(
    isAllowed,
  );
});

it("loads a hosted player's frame but not its links", () => {
  const isAllowed = getWebViewProps(YOUTUBE).onShouldStartLoadWithRequest;

  expect(isAllowed({ url: YOUTUBE.url, isTopFrame: false })).toBe(true);
  expect(isAllowed({ url: 'https://www.youtube.com/watch', isTopFrame: true })).toBe(false);
});

it('reports a video that fails inside the page', () => {
  const onError = jest.fn();
  const props = getWebViewProps({ type: 'video', url: 'https://example.org/a.m3u8' }, onError);
  const [, data] = /postMessage\('(\w+)'\)/.exec(props.source.html);

  props.onMessage({ nativeEvent: { data } });

  expect(onError).toHaveBeenCalledTimes(1);
});
