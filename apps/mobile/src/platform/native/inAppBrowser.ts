import { openBrowserAsync } from 'expo-web-browser';
import type { InAppBrowser } from '../inAppBrowser';

export const nativeInAppBrowser: InAppBrowser = { openPage: openBrowserAsync };
