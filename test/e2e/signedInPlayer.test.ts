import { formatMoney, sumDecimals } from '@parciometro/domain';
import { escapeRegExp, range } from 'es-toolkit';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { TEST_LOGINS } from '../../dev/testLogins';
import { openPreview, startStack, type Preview, type Stack } from '../support/browser';

const ROUND = 2;
const OWN_TEAM_ID = TEST_LOGINS.password.teamId;
const LEAGUE_TEAM_IDS = range(1, 11);

let stack: Stack;

beforeAll(async () => {
  stack = await startStack({ simulator: { startRound: ROUND, startState: 'open' } });
});

afterAll(() => stack.stop());

function computeOfficialTotal(teamId: number, lastRound: number): number {
  const rounds = range(1, lastRound + 1);
  return sumDecimals(
    rounds.map((round) => stack.simulator.getOfficialResult(teamId, round).points),
  );
}

function computeOfficialPosition(teamId: number, lastRound: number): number {
  const total = computeOfficialTotal(teamId, lastRound);
  return 1 + LEAGUE_TEAM_IDS.filter((id) => computeOfficialTotal(id, lastRound) > total).length;
}

/** Matches the position, arrow and value change of the simulator's results in a row's label. */
function buildRowMatcher(teamId: number) {
  const position = computeOfficialPosition(teamId, ROUND);
  const change = computeOfficialPosition(teamId, ROUND - 1) - position;
  const arrowText = change === 0 ? '' : `${change > 0 ? 'up' : 'down'} ${Math.abs(change)}, `;
  const { valueChange } = stack.simulator.getOfficialResult(teamId, ROUND);
  const valueChangeText = escapeRegExp(formatMoney(valueChange, 'en', { isSigned: true }));
  return expect.stringMatching(
    new RegExp(`position ${position}, ${arrowText}\\d.*value change ${valueChangeText}`),
  );
}

async function addLeagueToPartials({ openTab, pressButton, waitForText }: Preview) {
  await openTab('leagues');
  await pressButton('Liga da Firma');
  await pressButton('Add all to Partials');
  await waitForText('9 teams added to Partials');
  await pressButton(/^Back$/);
  await openTab('partials');
}

async function saveNewLineup({ page, openTab, pressButton, waitForText }: Preview) {
  await openTab('myTeam');
  await pressButton('Pick lineup');
  await pressButton('Remove all players');
  await pressButton(/^Formation/);
  await page.getByLabel('5-4-1', { exact: true }).click();
  await pressButton('Complete my lineup');
  await pressButton(', Forward, C$');
  await pressButton('Make captain');
  await pressButton('Forward reserve, empty slot');
  await pressButton(', Average ');
  await pressButton(', Forward reserve, C$');
  await pressButton('Make luxury reserve');
  const saveRequest = page.waitForRequest(
    (request) => request.method() === 'PUT' && request.url().endsWith('/lineup'),
  );
  await pressButton('Save lineup');
  await waitForText('Lineup saved');
  return (await saveRequest).postDataJSON();
}

/** Passes through the closed market and maintenance. An open market is not polled, so the app restarts. */
async function finishRound({ page }: Preview) {
  await stack.advanceMarket();
  await stack.advanceMarket();
  await stack.advanceMarket();
  await page.reload();
}

test('signs in, follows a league, saves a lineup and sees the changes after the round', async () => {
  const preview = await openPreview(stack, { locale: 'en' });
  const { page, pageErrors, openTab, pressButton, signIn } = preview;
  await signIn();

  await addLeagueToPartials(preview);
  await page.getByRole('button', { name: /^Pipoca Mecânica, / }).waitFor();

  const draft = await saveNewLineup(preview);
  const savedLineup = stack.simulator.getLineup(OWN_TEAM_ID);
  expect(savedLineup.starterIds.toSorted()).toEqual(draft.lineup.toSorted());
  expect(savedLineup).toMatchObject({
    formationId: 7,
    captainId: draft.captainId,
    reserveIds: [draft.luxuryReserveId],
    luxuryReserveId: draft.luxuryReserveId,
  });

  await finishRound(preview);
  await openTab('leagues');
  await pressButton('Liga da Firma');
  await pressButton(/^Championship$/);

  const rows = page.getByRole('button', { name: / in the round/ });
  await expect
    .poll(() => rows.evaluateAll((elements) => elements.map(({ ariaLabel }) => ariaLabel)))
    .toEqual(expect.arrayContaining(LEAGUE_TEAM_IDS.map(buildRowMatcher)));
  expect(await rows.and(page.getByLabel(/, up \d/)).count()).toBeGreaterThan(0);
  expect(pageErrors).toEqual([]);
});
