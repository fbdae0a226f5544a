import { shareAsync } from 'expo-sharing';
import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { nativeFileTransfer } from './fileTransfer';
import { nativeImageSharing } from './imageSharing';

jest.mock('expo-document-picker', () => ({}));
jest.mock('expo-file-system', () => ({ Paths: {}, File: jest.fn(() => ({ write: jest.fn() })) }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

afterEach(() => jest.useRealTimers());

test.each([
  ['ios', '/tmp/card.png', { width: 360, height: 500 }],
  ['android', 'file:///tmp/card.png', { width: 1080, height: 1500 }],
])('on %s, captureView scales a view to a file of 1080 px', async (os, location, expectedSize) => {
  const platform = jest.replaceProperty(Platform, 'OS', os);
  jest.spyOn(PixelRatio, 'get').mockReturnValue(3);
  captureRef.mockResolvedValue(location);

  const uri = await nativeImageSharing.captureView('view', { widthPx: 1080, heightPx: 1500 });
  platform.restore();

  expect(captureRef).toHaveBeenLastCalledWith('view', { format: 'png', ...expectedSize });
  expect(uri).toBe('file:///tmp/card.png');
});

test('shareJsonFile opens the share sheet only after a closing modal has unmounted', async () => {
  jest.useFakeTimers();

  void nativeFileTransfer.shareJsonFile({ fileName: 'a.json', text: '{}', dialogTitle: 'A' });
  await jest.advanceTimersByTimeAsync(0);
  expect(shareAsync).not.toHaveBeenCalled();

  await jest.runAllTimersAsync();
  expect(shareAsync).toHaveBeenCalledTimes(1);
});
