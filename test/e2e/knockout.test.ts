import { afterAll, beforeAll, expect, test } from 'vitest';
import { openPreview, startStack, type Stack } from '../support/browser';

let stack: Stack;

beforeAll(async () => {
  stack = await startStack({ simulator: { startRound: 24, startState: 'open' } });
});

afterAll(() => stack.stop());

function getOfficialWinnerId(round: number, teamIds: number[]): number {
  const getPoints = (teamId: number) => stack.simulator.getOfficialResult(teamId, round).points;
  return teamIds.toSorted((first, second) => getPoints(second) - getPoints(first))[0];
}

test('plays a knockout of 4 teams through two rounds to its champion', async () => {
  const namesByTeamId = {
    1: 'Tigres da Vila',
    2: 'Resenha United',
    3: 'Perna de Pau FC',
    4: 'Chama o VAR',
  };
  const { page, pageErrors, openTab, pressButton, waitForText } = await openPreview(stack, {
    locale: 'en',
    followedTeamIds: [1, 2, 3, 4],
  });
  const waitForLabel = (label: RegExp) =>
    page.getByLabel(label).filter({ visible: true }).waitFor();

  /** With the market open the app does not poll, so it learns of the deadline on a new launch. */
  async function startRound(): Promise<void> {
    await stack.advanceMarket();
    await page.reload();
    await openTab('leagues');
    await pressButton(/^Office Cup/);
  }

  /** Passes through maintenance to the next open market. */
  async function finishRound(): Promise<void> {
    await stack.advanceMarket();
    await stack.advanceMarket();
  }

  await openTab('leagues');
  await pressButton('Create knockout');
  await page.getByLabel('Name', { exact: true }).fill('Office Cup');
  for (const name of ['Choose teams', 'Select all', 'Done', 'Generate bracket'])
    await pressButton(name);
  await waitForText(/^Starts in round 24\./);

  await startRound();
  await waitForLabel(/^Semi-final: Tigres da Vila, .* versus Chama o VAR, .*chance of winning$/);
  await finishRound();

  const finalistIds = [getOfficialWinnerId(24, [1, 4]), getOfficialWinnerId(24, [2, 3])];
  const [homeName, awayName] = finalistIds.map((teamId) => namesByTeamId[teamId]);
  await startRound();
  await waitForLabel(
    new RegExp(`^Final: ${homeName}, .* versus ${awayName}, .*chance of winning$`),
  );
  await finishRound();

  const championName = namesByTeamId[getOfficialWinnerId(25, finalistIds)];
  await startRound();
  expect(await page.getByLabel(/^Champion: /).getAttribute('aria-label')).toBe(
    `Champion: ${championName}`,
  );
  expect(pageErrors).toEqual([]);
});
