import { mkdir, readdir, rm } from 'node:fs/promises';
import { join, parse } from 'node:path';
import { writeContactSheet } from './contactSheet';
import { parseOptions, type Variant } from './parseOptions';
import { runScene, type Screenshot } from './runScene';
import type { Scene } from './scene';

const OUTPUT_DIRECTORY = join(import.meta.dirname, '../../screenshots');

async function listFeatures(): Promise<string[]> {
  const fileNames = await readdir(join(import.meta.dirname, 'scenes'));
  return fileNames.filter((name) => name.endsWith('.ts')).map((name) => parse(name).name);
}

async function loadScenes(feature: string, sceneName: string | undefined): Promise<Scene[]> {
  const { scenes }: { scenes: Scene[] } = await import(`./scenes/${feature}.ts`);
  const selectedScenes = scenes.filter(({ name }) => sceneName === undefined || name === sceneName);
  if (selectedScenes.length === 0) {
    throw new RangeError(`Feature ${feature} has no scene named ${sceneName}`);
  }
  return selectedScenes;
}

async function captureFeature(feature: string, scenes: Scene[], variant: Variant): Promise<void> {
  const { colorScheme, locale, width, fontScale } = variant;
  const size = fontScale === 1 ? width : `${width}-font${fontScale}`;
  const directory = join(OUTPUT_DIRECTORY, `${feature}-${colorScheme}-${locale}-${size}`);
  await rm(directory, { recursive: true, force: true });
  await mkdir(directory, { recursive: true });
  const screenshots: Screenshot[] = [];
  for (const scene of scenes) {
    screenshots.push(...(await runScene(scene, variant, directory)));
  }
  await writeContactSheet(`${directory}.png`, screenshots, width);
  console.log(`${directory}.png`);
}

const { features, sceneName, variants } = parseOptions(await listFeatures());
for (const feature of features) {
  const scenes = await loadScenes(feature, sceneName);
  for (const variant of variants) {
    await captureFeature(feature, scenes, variant);
  }
}
