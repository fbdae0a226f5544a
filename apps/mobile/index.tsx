import 'react-native-get-random-values';
// Must precede every module that defines a schema. Compiled schemas parse several times faster.
import 'zod/compile';
import Ionicons from '@expo/vector-icons/Ionicons';
import { registerRootComponent } from 'expo';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { App } from '@/app/App';
import { refreshMarketAlert } from '@/features/notifications';
import { nativeFileTransfer } from '@/platform/native/fileTransfer';
import { nativeImageSharing } from '@/platform/native/imageSharing';
import { nativeInAppBrowser } from '@/platform/native/inAppBrowser';
import { defineMarketAlertTask } from '@/platform/native/marketAlertTask';
import { NativeWebSignInView } from '@/platform/native/NativeWebSignInView';
import { createNativePushGateway } from '@/platform/native/pushGateway';
import { keychainTokenStore } from '@/platform/native/tokenStore';
import type { Services } from '@/platform/services';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set when the bundle is built');

const services: Services = {
  apiBaseUrl: apiUrl.replace(/\/+$/, ''),
  fetch,
  tokenStore: keychainTokenStore,
  pushGateway: createNativePushGateway(),
  imageSharing: nativeImageSharing,
  fileTransfer: nativeFileTransfer,
  inAppBrowser: nativeInAppBrowser,
  WebSignInView: NativeWebSignInView,
};

// The system can start the bundle for this task alone, without mounting a component.
defineMarketAlertTask(() => refreshMarketAlert(services));

void preventAutoHideAsync();
// The font loads while the store is read, so the first screen has its icons.
void Ionicons.loadFont();
registerRootComponent(() => <App services={services} onReady={hideSplashScreen} />);
