import { afterAll, beforeAll, expect, test } from 'vitest';
import { openPreview, startStack, type Stack } from '../support/browser';

let stack: Stack;

beforeAll(async () => {
  stack = await startStack();
});

afterAll(() => stack.stop());

test('a goal reaches the relay and the open app, whose alert opens the team', async () => {
  const { page, pageErrors, openTab } = await openPreview(stack, {
    locale: 'en',
    followedTeamIds: [1],
  });
  const [scorer] = stack.simulator.listPlayersInPlay(1);
  const title = `Goal by ${scorer.nickname}!`;
  await openTab('settings');
  await Promise.all([
    page.waitForResponse((response) => response.request().method() === 'PUT'),
    page.getByRole('switch', { name: 'Goals' }).click(),
  ]);

  stack.simulator.scoreGoal(scorer.playerId);
  await page.getByRole('alert').filter({ hasText: title }).click();

  await page.getByRole('heading', { name: 'Tigres da Vila' }).waitFor();
  await expect
    .poll(() => stack.relay.notifications)
    .toMatchObject([{ tokens: ['fake-push-token'], title }]);
  expect(pageErrors).toEqual([]);
});
