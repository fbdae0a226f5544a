import { Hono } from 'hono';
import { z } from 'zod';
import type { SimulatorContext } from '../context';
import { LEAGUES } from '../data/leagues';
import { buildLineup, lineupRequestSchema } from '../model/buildLineup';
import { getRound } from '../model/game';
import { getSavedLineup } from '../model/teams';
import { buildLeaguePage, buildLeagueSummary, LEAGUE_ORDERS } from '../responses/leagues';
import { buildTeamRound } from '../responses/teams';

const leagueQuerySchema = z.object({
  page: z.coerce.number().int().min(1).catch(1),
  orderBy: z.enum(LEAGUE_ORDERS).catch('campeonato'),
});

interface AccountEnvironment {
  Variables: { teamId: number };
}

export function createAccountRoutes(context: SimulatorContext): Hono<AccountEnvironment> {
  const { game, tokens } = context;
  return new Hono<AccountEnvironment>()
    .use(async (c, next) => {
      const token =
        c.req.header('X-GLB-Token') ?? c.req.header('Authorization')?.replace('Bearer ', '');
      const teamId = tokens.findTeamId(token ?? '');
      if (teamId === undefined) {
        return c.json({ mensagem: 'Usuário não autorizado.' }, 401);
      }
      c.set('teamId', teamId);
      return next();
    })
    .get('/time', (c) => {
      const round = getRound(game);
      return c.json(
        buildTeamRound(context, c.var.teamId, round, getSavedLineup(game, c.var.teamId, round)),
      );
    })
    .post('/time/salvar', async (c) => {
      const request = lineupRequestSchema.safeParse(await c.req.json().catch(() => null));
      if (!request.success) {
        return c.json(
          { mensagem: 'Houve algum problema e seu time não foi escalado. Tente novamente!' },
          400,
        );
      }
      const lineup = buildLineup(game, c.var.teamId, request.data);
      if ('refusal' in lineup) {
        return c.json({ mensagem: lineup.refusal }, 409);
      }
      getRound(game).savedLineups.set(c.var.teamId, lineup);
      return c.json({ mensagem: 'Time Escalado! Boa Sorte!' });
    })
    .get('/ligas', (c) => {
      const leagues = Object.values(LEAGUES).filter((league) =>
        league.viewerTeamIds.includes(c.var.teamId),
      );
      return c.json({ ligas: leagues.map((league) => buildLeagueSummary(context, league)) });
    })
    .get('/liga/:slug', (c) => {
      const league = Object.values(LEAGUES).find(({ slug }) => slug === c.req.param('slug'));
      if (!league) {
        return c.json({ mensagem: 'Liga não encontrada.' }, 404);
      }
      if (!league.viewerTeamIds.includes(c.var.teamId)) {
        return c.json({ mensagem: 'Você não participa desta liga.' }, 403);
      }
      const query = leagueQuerySchema.parse(c.req.query());
      return c.json(buildLeaguePage(context, league, { ...query, viewerTeamId: c.var.teamId }));
    });
}
