import 'react-native-get-random-values';
import 'zod/compile';
import { registerRootComponent } from 'expo';
import { App } from '@/app/App';
import type { Services } from '@/platform/services';
import { createBannerPushGateway } from '../stand-ins/bannerPushGateway';
import { browserFileTransfer } from '../stand-ins/fileTransfer';
import { browserImageSharing } from '../stand-ins/imageSharing';
import { IframeWebSignInView } from '../stand-ins/IframeWebSignInView';
import { newTabBrowser } from '../stand-ins/inAppBrowser';
import { browserTokenStore } from '../stand-ins/tokenStore';
import { emulateFontScale } from './emulateFontScale';

const searchParams = new URLSearchParams(location.search);
if (searchParams.has('fontScale')) emulateFontScale(Number(searchParams.get('fontScale')));

// Browser tests share one build of the preview, so each passes its own server as `?api=`.
const apiBaseUrl = searchParams.get('api') ?? process.env.EXPO_PUBLIC_API_URL;
if (!apiBaseUrl) throw new Error('EXPO_PUBLIC_API_URL or the "api" query parameter must be set');

const services: Services = {
  apiBaseUrl,
  fetch: (url, init) => fetch(url, init),
  tokenStore: browserTokenStore,
  pushGateway: createBannerPushGateway(),
  imageSharing: browserImageSharing,
  fileTransfer: browserFileTransfer,
  inAppBrowser: newTabBrowser,
  WebSignInView: IframeWebSignInView,
};

registerRootComponent(() => <App services={services} />);
