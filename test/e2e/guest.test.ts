import { formatPoints } from '@parciometro/domain';
import { readFile } from 'node:fs/promises';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { openPreview, startStack } from '../support/browser';

const PNG_WIDTH_OFFSET = 16;

let stack;

beforeEach(async () => {
  stack = await startStack();
});

afterEach(() => stack.stop());

function readRowLabel(page) {
  return page.getByRole('button', { name: /Tigres da Vila.* points/ }).getAttribute('aria-label');
}

test('a guest searches for a team and sees a goal change its points', async () => {
  const { page, pageErrors, pressButton, t } = await openPreview(stack, { locale: 'en' });
  await pressButton(t('common.actions.searchTeam'));
  await page.getByLabel('Team name').fill('  TIGRES ');
  await pressButton('Tigres da Vila');
  await readRowLabel(page);

  stack.simulator.scoreGoal(stack.simulator.listPlayersInPlay(1)[0].playerId);

  const expectedPoints = formatPoints(stack.simulator.getLivePoints(1), 'en');
  await expect.poll(() => readRowLabel(page)).toContain(`${expectedPoints} points`);
  expect(pageErrors).toEqual([]);
});

test('an open app shows the official total once the market reopens', async () => {
  const { page } = await openPreview(stack, { locale: 'en', followedTeamIds: [1] });
  await readRowLabel(page);

  await stack.advanceMarket();
  await stack.advanceMarket();

  const expectedPoints = formatPoints(stack.simulator.getOfficialResult(1, 24).points, 'en');
  await expect.poll(() => readRowLabel(page)).toContain(`${expectedPoints} points`);
});

test('a shared team card is a PNG 1080 px wide', async () => {
  const { page, pressButton } = await openPreview(stack, { locale: 'en', followedTeamIds: [1] });
  await pressButton('Tigres da Vila');
  await pressButton('Share');

  const [download] = await Promise.all([page.waitForEvent('download'), pressButton('Share image')]);

  const image = await readFile(await download.path());
  expect(image.readUInt32BE(PNG_WIDTH_OFFSET)).toBe(1080);
});
