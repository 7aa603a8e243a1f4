import { act, render } from '@testing-library/react-native';
import { ReaderWebView } from './ReaderWebView';

const mockWebViews: { props: Record<string, never>; postMessage: jest.Mock }[] = [];

jest.mock('react-native-webview', () => ({
  WebView: class extends jest.requireActual('react').Component {
    postMessage = jest.fn();
    componentDidMount() {
      mockWebViews.push(this as never);
    }
    render() {
      return null;
    }
  },
}));

function renderWebView() {
  const listeners = { onLoad: jest.fn(), onMessage: jest.fn() };
  render(<ReaderWebView html="<p>page</p>" {...listeners} />);
  return listeners;
}

function callProp(name: string, argument?: unknown) {
  const callback: (argument: unknown) => unknown = mockWebViews.at(-1)!.props[name]!;
  return callback(argument);
}

beforeEach(() => {
  mockWebViews.length = 0;
});

it('posts messages to the page once it has loaded', () => {
  const { onLoad } = renderWebView();
  callProp('onLoad');
  const postMessage = onLoad.mock.lastCall[0];

  postMessage('command');

  expect(mockWebViews[0]!.postMessage).toHaveBeenCalledWith('command');
});

it('passes on the page’s messages', () => {
  const { onMessage } = renderWebView();

  callProp('onMessage', { nativeEvent: { data: 'event' } });

  expect(onMessage).toHaveBeenCalledWith('event');
});

it.each([
  ['about:blank', true],
  ['https://example.com/', false],
  ['tel:123', false],
  ['data:text/html,page', false],
])('answers a request to load %s with %s', (url, isAllowed) => {
  renderWebView();

  expect(callProp('onShouldStartLoadWithRequest', { url })).toBe(isAllowed);
});

it('lists every origin, so that the library opens no URL in another app', () => {
  renderWebView();

  expect(mockWebViews[0]!.props.originWhitelist).toEqual(['*']);
});

it.each(['onContentProcessDidTerminate', 'onRenderProcessGone'])(
  'mounts a new WebView at %s',
  (name) => {
    renderWebView();

    act(() => void callProp(name));

    expect(mockWebViews).toHaveLength(2);
  },
);
