import type { InAppBrowser } from '@/platform/inAppBrowser';

/** Stands in for the in-app browser with a new browser tab. */
export const newTabBrowser: InAppBrowser = {
  openPage: (url) => Promise.resolve(window.open(url, '_blank', 'noopener')),
};
