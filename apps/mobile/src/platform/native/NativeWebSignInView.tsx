import type { WebLoginPage } from '@parciometro/contract';
import type { ReactElement } from 'react';
import { WebView } from 'react-native-webview';
import type { WebSignInViewProps } from '../webSignInView';

const POLL_INTERVAL_MS = 250;

// On iOS the list also filters frames, and a captcha widget uses `about:srcdoc` ones.
const ALLOWED_ORIGINS = ['https://*', 'http://*', 'about:*'];

// On Android `incognito` leaves localStorage on disk, so the script removes the tokens itself.
function buildPollingScript({ url, storageKey }: WebLoginPage): string {
  return `
    if (location.origin === ${JSON.stringify(new URL(url).origin)}) {
      setInterval(function () {
        var value = localStorage.getItem(${JSON.stringify(storageKey)});
        if (!value || value.indexOf('access_token') === -1) return;
        localStorage.clear();
        window.ReactNativeWebView.postMessage(value);
      }, ${POLL_INTERVAL_MS});
    }
    true;
  `;
}

export function NativeWebSignInView({
  page,
  onMessage,
  onLoadError,
}: WebSignInViewProps): ReactElement {
  return (
    <WebView
      incognito
      startInLoadingState
      source={{ uri: page.url }}
      originWhitelist={ALLOWED_ORIGINS}
      // Android would open a second window in the system browser, outside this sign-in.
      setSupportMultipleWindows={false}
      injectedJavaScript={buildPollingScript(page)}
      onMessage={({ nativeEvent: { url, data } }) => onMessage({ senderUrl: url, data })}
      onError={onLoadError}
      onContentProcessDidTerminate={onLoadError}
      onRenderProcessGone={onLoadError}
    />
  );
}
