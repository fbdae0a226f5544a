import { runInNewContext } from 'node:vm';
import { render, screen } from '@testing-library/react-native';
import { NativeWebSignInView } from './NativeWebSignInView';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

const PAGE = { url: 'https://game.test/#!/login', storageKey: 'tokens "key"' };
const STORED_VALUE = '{"access_token":"access"}';

/** Runs one poll of the injected script in a page of `origin`. */
function pollPage(origin: string, storedValue: string) {
  const onMessage = jest.fn();
  render(<NativeWebSignInView page={PAGE} onMessage={onMessage} onLoadError={jest.fn()} />);
  const { props } = screen.root;
  const storage = new Map([[PAGE.storageKey, storedValue]]);
  const postMessage = (data: string) => props.onMessage({ nativeEvent: { url: origin, data } });
  runInNewContext(props.injectedJavaScript, {
    location: { origin },
    localStorage: { getItem: (key: string) => storage.get(key), clear: () => storage.clear() },
    setInterval: (callback: () => void) => callback(),
    window: { ReactNativeWebView: { postMessage } },
  });
  return { onMessage, storage };
}

test('reports the stored tokens and removes them from the page', () => {
  const { onMessage, storage } = pollPage('https://game.test', STORED_VALUE);

  expect(onMessage).toHaveBeenCalledWith({ senderUrl: 'https://game.test', data: STORED_VALUE });
  expect(storage.size).toBe(0);
});

test.each([
  ['https://other.test', STORED_VALUE],
  ['https://game.test', '{}'],
])('leaves the storage of %s with the value %s unchanged', (origin, storedValue) => {
  const { onMessage, storage } = pollPage(origin, storedValue);

  expect(onMessage).not.toHaveBeenCalled();
  expect(storage.size).toBe(1);
});
