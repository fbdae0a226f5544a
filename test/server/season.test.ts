import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { TEAM_IDS } from '../../dev/simulator';
import { startServerForTest, type TestServer } from '../support/server';

const CHECKED_TEAM_IDS = [...range(1, 7), TEAM_IDS.noLineup];

function startSeasonServer(startRound: number) {
  const simulator = {
    teamCount: 30,
    revisedScoutCount: 0,
    startRound,
    startState: 'open' as const,
  };
  return startServerForTest({ simulator });
}

async function fetchTotals(server: TestServer, field: 'projectedPoints' | 'finalPoints') {
  const { body } = await server.request(`/team-rounds?teamIds=${CHECKED_TEAM_IDS.join()}`);
  return body.teamRounds.map((teamRound) => teamRound[field]);
}

async function hasFinishedSnapshot(server: TestServer) {
  const { scores, matches } = (await server.request('/scores/live')).body;
  return (
    scores.length > 0 && matches.every((match) => !match.isValid || match.status === 'finished')
  );
}

/** Plays from an open market until its round is final. */
async function playRound(server: TestServer) {
  const { round } = server.simulator.advanceMarket();
  server.simulator.playMinutes(500);
  await expect.poll(() => hasFinishedSnapshot(server)).toBe(true);
  const projected = await fetchTotals(server, 'projectedPoints');
  server.simulator.advanceMarket();
  await server.advanceMarket();
  const official = CHECKED_TEAM_IDS.map(
    (id) => server.simulator.getOfficialResult(id, round).points,
  );
  return { round, projected, final: await fetchTotals(server, 'finalPoints'), official };
}

async function expectOfficialTotals(server: TestServer, rounds: number[]) {
  for (const round of rounds) {
    const { official, ...totals } = await playRound(server);
    expect(totals).toEqual({ round, projected: official, final: official });
  }
}

test("every projected and final total equals the game's, through a season and into the next", async () => {
  const server = await startSeasonServer(1);

  await expectOfficialTotals(server, range(1, 39));
  await server.advanceMarket();
  await expectOfficialTotals(server, range(1, 6));
}, 180_000);

test('a new leader deletes the rounds of the previous season', async () => {
  const server = await startSeasonServer(38);
  await server.request('/players');
  await playRound(server);
  const { season } = await server.advanceMarket();

  await server.restart();

  const listSeasons = () =>
    server.database.query(
      `SELECT season FROM snapshots UNION SELECT season FROM round_events
       UNION SELECT season FROM team_rounds UNION SELECT season FROM player_markets`,
    );
  await expect.poll(listSeasons).toMatchObject({ rows: [{ season }] });
});
