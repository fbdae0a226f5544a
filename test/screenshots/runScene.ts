import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { delay, uniq } from 'es-toolkit';
import { openPreview, startStack, type Preview } from '../support/browser';
import type { Variant } from './parseOptions';
import type { Scene } from './scene';

const STABILITY_INTERVAL_MS = 150;
const STABILITY_TIMEOUT_MS = 5_000;
const MAX_ERROR_LENGTH = 600;

export interface Screenshot {
  name: string;
  png: Buffer;
}

/** A screen that never stabilizes, such as a loading state, is captured at the timeout. */
async function takeStableScreenshot({ page, hasPendingRequests }: Preview): Promise<Buffer> {
  const deadlineMs = Date.now() + STABILITY_TIMEOUT_MS;
  let current = await page.screenshot();
  let previous: Buffer;
  do {
    previous = current;
    await delay(STABILITY_INTERVAL_MS);
    current = await page.screenshot();
  } while ((hasPendingRequests() || !current.equals(previous)) && Date.now() < deadlineMs);
  return current;
}

/** A failing scene sets the exit code, and its last screenshot shows the page at the failure. */
export async function runScene(
  scene: Scene,
  variant: Variant,
  outputDirectory: string,
): Promise<Screenshot[]> {
  const screenshots: Screenshot[] = [];
  const stack = await startStack(scene);
  try {
    const preview = await openPreview(stack, { ...scene, ...variant });
    const capture = async (name: string): Promise<void> => {
      const png = await takeStableScreenshot(preview);
      await writeFile(join(outputDirectory, `${name}.png`), png);
      screenshots.push({ name, png });
    };
    await scene.run({ ...preview, stack, capture }).catch((error: unknown) => {
      process.exitCode = 1;
      console.error(
        `Scene "${scene.name}" failed: ${error instanceof Error ? error.stack : error}`,
      );
      return capture(`FAILED-${scene.name}`);
    });
    for (const message of uniq(preview.pageErrors)) {
      console.error(`Page error in scene "${scene.name}": ${message.slice(0, MAX_ERROR_LENGTH)}`);
    }
  } finally {
    await stack.stop();
  }
  return screenshots;
}
