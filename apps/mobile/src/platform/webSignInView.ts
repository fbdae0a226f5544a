import type { WebLoginPage } from '@parciometro/contract';

export interface PageMessage {
  /** The URL or origin of the frame that sent `data`. Any frame of any site can send one. */
  senderUrl: string;
  data: string;
}

/** Shows `page.url` without a stored sign-in, and reports the value stored at `page.storageKey`. */
export interface WebSignInViewProps {
  page: WebLoginPage;
  onMessage: (message: PageMessage) => void;
  onLoadError: () => void;
}
