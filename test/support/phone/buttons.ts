import { screen } from '@testing-library/react-native';
import { advanceTime } from './device';
import type { RenderedApp } from './renderApp';

export function getButton(name: string | RegExp) {
  return screen.getByRole('button', { name });
}

/** Presses the buttons in order, waiting for the requests that each one starts. */
export async function pressButtons({ user }: RenderedApp, ...names: (string | RegExp)[]) {
  for (const name of names) {
    await user.press(getButton(name));
    await advanceTime(0);
  }
}
