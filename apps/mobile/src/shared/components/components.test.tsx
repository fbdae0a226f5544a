import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import type { ReactElement, ReactNode } from 'react';
import { AccessibilityInfo, Modal } from 'react-native';

import { LocaleProvider } from '../i18n';
import { ConfirmSheet, DropdownChip, ErrorBoundary, ImageLoadContext, RemoteImage, Text } from '.';

function EnglishLocale({ children }: { children: ReactNode }) {
  return <LocaleProvider locale="en">{children}</LocaleProvider>;
}

async function renderComponent(element: ReactElement) {
  render(element, { wrapper: EnglishLocale });
  // Icons render again once their font has loaded.
  await act(async () => {});
}

describe('ErrorBoundary', () => {
  test('mounts its children again after the user restarts', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
    const Content = jest.fn((): ReactElement => {
      throw new Error('render failed');
    });
    await renderComponent(
      <ErrorBoundary>
        <Content />
      </ErrorBoundary>,
    );
    consoleError.mockRestore();
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

    Content.mockImplementation(() => <Text>Recovered</Text>);
    fireEvent.press(screen.getByRole('button', { name: 'Back to the start' }));

    expect(screen.getByText('Recovered')).toBeOnTheScreen();
  });
});

describe('ConfirmSheet', () => {
  test.each([
    [false, 1],
    [true, 0],
  ])(
    'with isBusy %s, the Android back button closes it %d times',
    async (isBusy, expectedCount) => {
      const onClose = jest.fn();
      await renderComponent(
        <ConfirmSheet
          isVisible
          title="Title"
          message="Message"
          confirmLabel="Delete"
          isBusy={isBusy}
          onConfirm={jest.fn()}
          onClose={onClose}
        />,
      );

      fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

      expect(onClose).toHaveBeenCalledTimes(expectedCount);
    },
  );
});

describe('DropdownChip', () => {
  test.each([false, true])(
    'selects an option when isScreenReaderEnabled is %s',
    async (isEnabled) => {
      jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValue(isEnabled);
      const onChange = jest.fn();
      await renderComponent(
        <DropdownChip
          label="Round"
          accessibilityLabel="Round"
          options={[{ value: 7, label: 'Round 7' }]}
          value={null}
          onChange={onChange}
        />,
      );

      fireEvent.press(screen.getByRole('button', { name: 'Round' }));
      fireEvent.press(await screen.findByLabelText('Round 7'));

      expect(onChange).toHaveBeenCalledWith(7);
    },
  );
});

describe('RemoteImage', () => {
  test.each([
    ['onLoad', 0],
    ['onError', 1],
  ])(
    'after %s, reports that it settled and draws %d fallbacks',
    async (handlerName, expectedCount) => {
      const onSettled = jest.fn();
      await renderComponent(
        <ImageLoadContext value={() => onSettled}>
          <RemoteImage url="https://images.test/1.png" size={34} fallback={<Text>Fallback</Text>} />
        </ImageLoadContext>,
      );
      expect(onSettled).not.toHaveBeenCalled();

      act(() => screen.UNSAFE_getByType(Image).props[handlerName]());

      expect(onSettled).toHaveBeenCalledTimes(1);
      expect(screen.queryAllByText('Fallback')).toHaveLength(expectedCount);
    },
  );
});
