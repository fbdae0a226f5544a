import { getScoredRound, isFinalRound, STARTER_COUNT } from '@parciometro/domain';
import type { GameClient } from './client';

const MATCHES_PER_ROUND = 10;
const SAMPLED_TEAM_COUNT = 5;

interface RouteCheck {
  route: string;
  isPassed: boolean;
  summary: string;
}

function assertCount(name: string, count: number, minimumCount: number): string {
  if (count >= minimumCount) return `${count} ${name}`;
  throw new Error(`expected at least ${minimumCount} valid ${name}, received ${count}`);
}

async function checkMarket(game: GameClient): Promise<string> {
  const { season, round, status } = await game.fetchMarket();
  return `season ${season}, round ${round}, ${status}`;
}

async function checkPlayerMarket(game: GameClient): Promise<string> {
  const { players, clubs } = await game.fetchPlayerMarket();
  return `${players.length} players, ${assertCount('clubs', clubs.length, 2 * MATCHES_PER_ROUND)}`;
}

async function checkScores(game: GameClient): Promise<string> {
  const [market, { matches }, scores] = await Promise.all([
    game.fetchMarket(),
    game.fetchMatches(),
    game.fetchScores(),
  ]);
  const hasStartedMatch = matches.some(({ isValid, homeScore }) => isValid && homeScore !== null);
  if (market.status !== 'closed' || !hasStartedMatch) return 'no live scores to check now';
  return assertCount('scores', scores?.players.length ?? 0, 1);
}

async function checkMatches(game: GameClient): Promise<string> {
  return assertCount('matches', (await game.fetchMatches()).matches.length, MATCHES_PER_ROUND);
}

async function checkSearch(game: GameClient, searchText: string): Promise<string> {
  return assertCount('teams', (await game.searchTeams(searchText, { priority: 'bulk' })).length, 1);
}

/** Samples several teams, since an abandoned one has no lineup or no record. */
async function checkTeam(game: GameClient, searchText: string): Promise<string> {
  const market = await game.fetchMarket();
  const round = getScoredRound({ ...market, fetchedAt: new Date().toISOString() });
  if (round === null) return 'no lineups to check before round 1';
  const key = { season: market.season, round, isFinal: isFinalRound(market, round) };
  const teams = await game.searchTeams(searchText, { priority: 'bulk' });
  return Promise.any(
    teams.slice(0, SAMPLED_TEAM_COUNT).map(async ({ teamId }) => {
      const { players } = await game.fetchTeamRecord({ ...key, teamId }, { priority: 'bulk' });
      return assertCount('players', players.length, STARTER_COUNT);
    }),
  );
}

const CHECKS_BY_ROUTE = {
  '/mercado/status': checkMarket,
  '/atletas/mercado': checkPlayerMarket,
  '/atletas/pontuados': checkScores,
  '/partidas': checkMatches,
  '/times?q=': checkSearch,
  '/time/id/{id}/{round}': checkTeam,
};

function describeFailure(error: unknown): string {
  if (error instanceof AggregateError) return describeFailure(error.errors[0] ?? 'no team found');
  return error instanceof Error ? error.message : String(error);
}

/** Mappers drop malformed items silently, so each check also counts what is left. */
export function checkGameRoutes(game: GameClient, searchText: string): Promise<RouteCheck[]> {
  return Promise.all(
    Object.entries(CHECKS_BY_ROUTE).map(([route, checkRoute]) =>
      checkRoute(game, searchText).then(
        (summary) => ({ route, isPassed: true, summary }),
        (error: unknown) => ({ route, isPassed: false, summary: describeFailure(error) }),
      ),
    ),
  );
}
