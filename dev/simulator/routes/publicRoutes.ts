import { deburr, once, range } from 'es-toolkit';
import { Hono } from 'hono';
import type { SimulatorContext } from '../context';
import { LEAGUES } from '../data/leagues';
import { findLastFinalRound, getRound } from '../model/game';
import { getSavedLineup, getTeamNames, hasTeam } from '../model/teams';
import type { Game, Round } from '../model/types';
import { listMemberIds } from '../responses/leagues';
import { buildPlayerMarket, buildScores } from '../responses/market';
import { buildMatches } from '../responses/matches';
import { buildTeamRound, buildTeamSummary } from '../responses/teams';

const MAX_SEARCH_RESULT_COUNT = 40;
const MAX_BULK_LINEUP_COUNT = 100;

function normalizeText(text: string): string {
  return deburr(text).toLowerCase().trim();
}

function findRound(game: Game, roundParameter: string | undefined): Round | undefined {
  return roundParameter ? game.rounds[Number(roundParameter) - 1] : getRound(game);
}

export function createRoundRoutes(context: SimulatorContext): Hono {
  const { game } = context;
  return new Hono()
    .get('/atletas/mercado', (c) => c.json(buildPlayerMarket(context)))
    .get('/atletas/pontuados/:round?', (c) => {
      const roundParameter = c.req.param('round');
      const round = findRound(game, roundParameter);
      const hasScores = roundParameter ? round?.scouts.size : game.state === 'closed';
      return round && hasScores ? c.json(buildScores(context, round)) : c.body(null, 204);
    })
    .get('/partidas/:round?', (c) => {
      const round = findRound(game, c.req.param('round'));
      return round
        ? c.json(buildMatches(context, round))
        : c.json({ mensagem: 'Rodada inválida.' }, 404);
    });
}

export function createTeamRoutes(context: SimulatorContext): Hono {
  const { game } = context;
  const getSearchIndex = once(() =>
    range(1, game.teamCount + 1).map((teamId) => ({
      teamId,
      name: normalizeText(getTeamNames(teamId).name),
    })),
  );

  return new Hono()
    .get('/times', (c) => {
      const query = normalizeText(c.req.query('q') ?? '');
      const entries = getSearchIndex()
        .filter(({ name }) => name.includes(query))
        .slice(0, MAX_SEARCH_RESULT_COUNT);
      return c.json(entries.map(({ teamId }) => buildTeamSummary(context, teamId)));
    })
    .get('/time/id/:teamId/:round?', (c) => {
      const teamId = Number(c.req.param('teamId'));
      const round = findRound(game, c.req.param('round'));
      // A lineup for the coming round is private: the response describes the last final round.
      const isPrivate = game.state === 'open' && round === getRound(game);
      if (!round || !hasTeam(game, teamId) || (isPrivate && c.req.param('round'))) {
        return c.json({ mensagem: 'Time não encontrado.' }, 404);
      }
      const visibleRound = isPrivate ? findLastFinalRound(game) : round;
      const lineup = visibleRound ? getSavedLineup(game, teamId, visibleRound) : null;
      return c.json(buildTeamRound(context, teamId, visibleRound ?? round, lineup));
    })
    .get('/liga/:leagueId/times', (c) => {
      const league = Object.values(LEAGUES).find(
        ({ id }) => id === Number(c.req.param('leagueId')),
      );
      if (
        !league ||
        game.state !== 'closed' ||
        listMemberIds(game, league).length > MAX_BULK_LINEUP_COUNT
      ) {
        return c.json({ mensagem: 'Parciais indisponíveis para esta liga.' }, 400);
      }
      const entries = listMemberIds(game, league).flatMap((teamId) => {
        const lineup = getSavedLineup(game, teamId, getRound(game));
        if (!lineup) return [];
        const atletas = lineup.starters.map(({ id }) => id);
        return [[teamId, { atletas, capitao: lineup.captain.id }] as const];
      });
      return c.json(Object.fromEntries(entries));
    });
}
