import type { Preview, Stack, StackOptions, UserDataOptions } from '../support/browser';

export interface SceneContext extends Preview {
  stack: Stack;
  /** Waits until requests have finished and the screen is stable, then saves it. */
  capture: (name: string) => Promise<void>;
}

/** Each file in `scenes/` exports `scenes: Scene[]`. Every scene gets its own stack and page. */
export interface Scene extends StackOptions, UserDataOptions {
  name: string;
  run: (context: SceneContext) => Promise<void>;
}
