import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { advanceClock, startServerForTest, type TestServer } from '../support/server';

const SMALL_GAME = { teamCount: 30, revisedScoutCount: 0 };

async function fetchTeamRound(server: TestServer) {
  return (await server.request('/teams/1/round')).body;
}

async function finishMatches(server: TestServer) {
  server.simulator.playMinutes(500);
  await server.waitForPoll();
}

async function reopenMarket(server: TestServer) {
  await server.advanceMarket();
  await server.advanceMarket();
}

async function startServerAtDeadline() {
  const server = await startServerForTest({ simulator: SMALL_GAME });
  server.simulator.setDeadline(new Date());
  await server.waitForPoll();
  return server;
}

test("replaces the previous round's lineup, read just after the deadline, in 5 minutes", async () => {
  const server = await startServerAtDeadline();
  const previousLineup = await fetch(`${server.simulator.url}/time/id/1/23`);
  server.simulator.injectFault('/time/id/1/24', { body: await previousLineup.text(), count: 1 });
  const provisional = await fetchTeamRound(server);

  advanceClock(4);
  expect((await fetchTeamRound(server)).lineup).toEqual(provisional.lineup);
  advanceClock(2);
  const { lineup } = await fetchTeamRound(server);

  expect(lineup.toSorted()).toEqual(server.simulator.getLineup(1).starterIds.toSorted());
});

test('sends no further lineup request once the provisional window has ended', async () => {
  const server = await startServerAtDeadline();
  advanceClock(31);
  await fetchTeamRound(server);

  advanceClock(600);

  expect((await fetchTeamRound(server)).expiresAt).toBeNull();
  expect(server.simulator.countRequests('/time/id/')).toBe(1);
});

test('serves an expired lineup while the game fails, without a request per read', async () => {
  const server = await startServerAtDeadline();
  const { lineup } = await fetchTeamRound(server);
  server.simulator.injectFault('/time/id/', { status: 500 });
  advanceClock(6);

  const responses = [await fetchTeamRound(server), await fetchTeamRound(server)];

  expect(responses).toMatchObject([{ lineup }, { lineup }]);
  expect(server.simulator.countRequests('/time/id/')).toBe(2);
});

test('under maintenance, serves what is stored and responds with 503 to the rest', async () => {
  const server = await startServerForTest({ simulator: SMALL_GAME });
  await finishMatches(server);
  const { livePoints } = await fetchTeamRound(server);

  await server.advanceMarket();

  expect((await server.request('/scores/live')).body.marketStatus).toBe('maintenance');
  expect(await fetchTeamRound(server)).toMatchObject({ round: 24, livePoints });
  for (const path of ['/teams/2/round', '/team-rounds?teamIds=2', '/teams/search?q=Tigre']) {
    expect(await server.request(path)).toMatchObject({
      status: 503,
      body: { code: 'maintenance' },
    });
  }
});

test('once the market reopens, serves final points and a snapshot of the coming round', async () => {
  const server = await startServerForTest({ simulator: SMALL_GAME });
  await fetchTeamRound(server);

  await reopenMarket(server);

  const { points, valueChange } = server.simulator.getOfficialResult(1, 24);
  expect(await fetchTeamRound(server)).toMatchObject({
    round: 24,
    livePoints: points,
    valueChange,
  });
  await expect
    .poll(async () => (await server.request('/scores/live')).body)
    .toMatchObject({ round: 25, marketStatus: 'open', scores: [], matches: { length: 10 } });
});

test('revalidates the last final round after an hour', async () => {
  const server = await startServerForTest({ simulator: { ...SMALL_GAME, startState: 'open' } });
  const before = await fetchTeamRound(server);
  server.simulator.correctFinalScore(before.captainId);

  advanceClock(59);
  expect((await fetchTeamRound(server)).finalPoints).toBe(before.finalPoints);
  advanceClock(2);

  expect((await fetchTeamRound(server)).finalPoints).toBeCloseTo(before.finalPoints + 2.25);
});

test('explains a scout that the game added after the last live snapshot', async () => {
  const server = await startServerForTest({ simulator: SMALL_GAME });
  await finishMatches(server);
  const { livePoints, lineup, captainId, luxuryReserveId, players } = await fetchTeamRound(server);
  const { scores } = (await server.request('/scores/live')).body;
  const luxuryPosition = players.find(({ playerId }) => playerId === luxuryReserveId)?.position;
  const { playerId } = players
    .filter((player) => lineup.includes(player.playerId) && player.playerId !== captainId)
    .filter(({ position }) => position !== luxuryPosition && position !== 'COACH')
    .find((player) =>
      scores.some((score) => score.playerId === player.playerId && score.hasPlayed),
    );
  await reopenMarket(server);
  server.simulator.correctFinalScore(playerId);

  const { body } = await server.request('/teams/1/corrections');

  expect(body.partialPoints).toBe(livePoints);
  expect(body.corrections.filter(({ type }) => type === 'scoutRevised')).toEqual([
    { type: 'scoutRevised', playerId, scout: 'DS', countChange: 1, pointsChange: 1.5 },
  ]);
  expect(body.players).toContainEqual(expect.objectContaining({ playerId }));
});

test('has no partial for a round that it did not store live', async () => {
  const server = await startServerForTest({ simulator: { ...SMALL_GAME, startState: 'open' } });

  const { body } = await server.request('/teams/1/corrections');

  expect(body).toMatchObject({ partialPoints: null, corrections: [] });
});

test('has no final round and no history while the market of round 1 is open', async () => {
  const simulator = { ...SMALL_GAME, startRound: 1, startState: 'open' as const };
  const server = await startServerForTest({ simulator });

  expect((await server.request('/market')).body.lastFinalRound).toBeNull();
  expect((await server.request('/teams/1/history')).body).toEqual([]);
  expect((await fetchTeamRound(server)).code).toBe('round_not_started');
});

test('serves round 38 as the last final round when the season is over', async () => {
  const simulator = { ...SMALL_GAME, startRound: 38, startState: 'seasonOver' as const };
  const server = await startServerForTest({ simulator });

  const { body: history } = await server.request('/teams/1/history');

  expect(await fetchTeamRound(server)).toMatchObject({ round: 38, isFinal: true });
  expect(history.map(({ round }) => round)).toEqual(range(1, 39));
});
