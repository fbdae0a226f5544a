import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import type { ReactElement, ReactNode } from 'react';
import { AccessibilityInfo, Modal, StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';

import { LocaleProvider } from '../i18n';
import { ConfirmSheet, DropdownChip, ErrorBoundary, ImageLoadContext, RemoteImage, Text } from '.';
import { ReorderingCell, RowKeysContext } from './layout/ReorderingCell';

function Providers({ children }: { children: ReactNode }) {
  return (
    <LocaleProvider locale="en">
      <NavigationContainer>{children}</NavigationContainer>
    </LocaleProvider>
  );
}

async function renderComponent(element: ReactElement) {
  render(element, { wrapper: Providers });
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
  afterEach(() => jest.useRealTimers());

  test('loads a failed image again after a minute', async () => {
    await renderComponent(
      <RemoteImage url="https://images.test/1.png" size={34} fallback={null} />,
    );
    jest.useFakeTimers();
    act(() => screen.UNSAFE_getByType(Image).props.onError());
    expect(screen.UNSAFE_queryAllByType(Image)).toHaveLength(0);

    act(() => jest.advanceTimersByTime(60_000));

    expect(screen.UNSAFE_queryAllByType(Image)).toHaveLength(1);
  });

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

describe('ReorderingCell', () => {
  const buildCell = (rowKeys: string[], index: number) => (
    <RowKeysContext value={rowKeys}>
      <ReorderingCell index={index} />
    </RowKeysContext>
  );

  test.each([
    ['its row changes index', ['b', 'a'], 300],
    ['it is recycled for another row', ['a', 'b'], 0],
  ])('declares a transition of `top` when %s', async (_, rowKeys, transitionDuration) => {
    await renderComponent(buildCell(['a', 'b'], 0));

    screen.rerender(buildCell(rowKeys, 1));

    const { style } = screen.UNSAFE_getByType(Animated.View).props;
    expect(StyleSheet.flatten(style)).toMatchObject({
      transitionProperty: 'top',
      transitionDuration,
    });
  });
});

describe('Text', () => {
  test('has no lineHeight when isFitted', async () => {
    await renderComponent(<Text isFitted>Label</Text>);

    expect(screen.getByText('Label')).toHaveStyle({ lineHeight: undefined, fontSize: 14 });
  });

  test.each([
    ['body', 2],
    ['title', 1.7],
    ['score', 1.3],
  ])('limits the font scale of variant %s to %d', async (variant, expectedScale) => {
    await renderComponent(<Text variant={variant}>Label</Text>);

    expect(screen.getByText('Label')).toHaveProp('maxFontSizeMultiplier', expectedScale);
  });
});
