import type { ComponentType } from 'react';
import type { FileTransfer } from './fileTransfer';
import type { ImageSharing } from './imageSharing';
import type { InAppBrowser } from './inAppBrowser';
import type { PushGateway } from './pushGateway';
import type { TokenStore } from './tokenStore';
import type { WebSignInViewProps } from './webSignInView';

/** Everything that touches the device or the network. The entry point passes it to `<App>`. */
export interface Services {
  /** Without a trailing slash. */
  apiBaseUrl: string;
  fetch: (url: string, init: RequestInit) => Promise<Response>;
  tokenStore: TokenStore;
  pushGateway: PushGateway;
  imageSharing: ImageSharing;
  fileTransfer: FileTransfer;
  inAppBrowser: InAppBrowser;
  WebSignInView: ComponentType<WebSignInViewProps>;
}
