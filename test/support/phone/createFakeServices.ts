import type { Services } from '@/platform/services';
import type { TokenStore } from '@/platform/tokenStore';
import { createFakePushGateway } from '../../../dev/stand-ins/pushGateway';
import type { FakeServer } from '../../fake-server/createFakeServer';
import { isDeviceOnline } from './device';

function createMemoryTokenStore(): TokenStore {
  let storedToken: string | null = null;
  return {
    readToken: async () => storedToken,
    writeToken: async (_, token) => void (storedToken = token),
    deleteToken: async () => void (storedToken = null),
  };
}

export function createFakeServices(server: FakeServer): Services {
  return {
    apiBaseUrl: 'https://api.test',
    fetch: (url, init) =>
      isDeviceOnline()
        ? server.fetch(url, init)
        : Promise.reject(new TypeError('device is offline')),
    tokenStore: createMemoryTokenStore(),
    pushGateway: createFakePushGateway(),
    imageSharing: {
      captureView: jest.fn(async () => 'file:///cache/card.png'),
      shareImage: jest.fn(async () => {}),
    },
    fileTransfer: {
      shareJsonFile: jest.fn(async () => {}),
      pickJsonFile: jest.fn(async () => null),
    },
    inAppBrowser: { openPage: jest.fn(async () => {}) },
    WebSignInView: () => null,
  };
}
