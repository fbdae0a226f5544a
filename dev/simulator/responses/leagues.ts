import { mapValues, omit, sum } from 'es-toolkit';
import type { SimulatorContext } from '../context';
import { FIRST_ROUNDS_OF_MONTHS, SECOND_HALF_FIRST_ROUND } from '../data/gameRules';
import type { League } from '../data/leagues';
import { findLastFinalRound } from '../model/game';
import { sortDescending } from '../model/random';
import { getLatestValue, hasTeam, listTeamResults } from '../model/teams';
import type { Game, LeagueOrder, Ranking, Rankings } from '../model/types';
import { toDecimal, toStoredTotal } from './format';
import { buildTeamSummary } from './teams';

const PAGE_SIZE = 20;

export const LEAGUE_ORDERS = ['campeonato', 'turno', 'mes', 'rodada', 'patrimonio'] as const;

export function listMemberIds(game: Game, league: League): number[] {
  return league.teamIds.filter((teamId) => hasTeam(game, teamId));
}

function rankTeams(teamIds: number[], listAmounts: (teamId: number) => number[]): Ranking {
  const rows = teamIds.flatMap((teamId) => {
    const amounts = listAmounts(teamId);
    return amounts.length > 0 ? [{ teamId, total: sum(amounts) }] : [];
  });
  return new Map(
    sortDescending(rows, ({ total }) => total).map(({ teamId, total }, index) => [
      teamId,
      { position: index + 1, total },
    ]),
  );
}

function computeRankings(game: Game, league: League, lastRound: number): Rankings {
  const teamIds = listMemberIds(game, league);
  const rankByPoints = (firstRound: number): Ranking =>
    rankTeams(teamIds, (teamId) =>
      listTeamResults(game, teamId)
        .slice(firstRound - 1, lastRound)
        .flatMap(({ points, captainBonus }) =>
          points === null ? [] : [points - (league.hasCaptainBonus ? 0 : captainBonus)],
        ),
    );
  return {
    campeonato: rankByPoints(1),
    turno: rankByPoints(lastRound < SECOND_HALF_FIRST_ROUND ? 1 : SECOND_HALF_FIRST_ROUND),
    mes: rankByPoints(FIRST_ROUNDS_OF_MONTHS.findLast((round) => round <= lastRound) ?? 1),
    rodada: rankByPoints(lastRound),
    patrimonio: rankTeams(teamIds, (teamId) => [
      getLatestValue(listTeamResults(game, teamId).slice(0, lastRound)),
    ]),
  };
}

function getRankings(game: Game, league: League, lastRound: number): Rankings {
  const key = `${league.id}/${lastRound}`;
  const rankings = game.leagueRankings.get(key) ?? computeRankings(game, league, lastRound);
  game.leagueRankings.set(key, rankings);
  return rankings;
}

function buildRow(
  context: SimulatorContext,
  teamId: number,
  current: Rankings,
  previous: Rankings,
): object {
  const entries = mapValues(current, (ranking) => ranking.get(teamId));
  return {
    ...buildTeamSummary(context, teamId),
    patrimonio: toDecimal(entries.patrimonio?.total ?? 0),
    pontos: mapValues(omit(entries, ['patrimonio']), (entry) => toStoredTotal(entry?.total)),
    ranking: mapValues(entries, (entry) => entry?.position ?? null),
    variacao: mapValues(omit(entries, ['rodada']), (entry, order) => {
      const previousEntry = previous[order].get(teamId);
      return entry && previousEntry ? previousEntry.position - entry.position : null;
    }),
  };
}

export function buildLeagueSummary({ game, publicUrl }: SimulatorContext, league: League): object {
  const pennantUrl = `${publicUrl}/images/leagues/${league.id}/pennant.svg`;
  return {
    liga_id: league.id,
    nome: league.name,
    slug: league.slug,
    descricao: 'Quem ficar em último paga o churrasco.',
    tipo: league.ownerTeamId === null ? 'A' : 'F',
    time_dono_id: league.ownerTeamId,
    total_times_liga: listMemberIds(game, league).length,
    mata_mata: league.isKnockout,
    sem_capitao: !league.hasCaptainBonus,
    url_flamula_png: pennantUrl,
    url_flamula_svg: pennantUrl,
    imagem: pennantUrl,
    editorial: false,
    patrocinador: false,
    sorteada: false,
    clube_id: null,
    inicio_rodada: null,
    fim_rodada: null,
    quantidade_times: null,
  };
}

/** Like the game, it adds no live points to the rows. */
export function buildLeaguePage(
  context: SimulatorContext,
  league: League,
  query: { viewerTeamId: number; orderBy: LeagueOrder; page: number },
): object {
  const { game } = context;
  const { viewerTeamId, orderBy, page } = query;
  const lastRound = findLastFinalRound(game)?.number ?? 0;
  const current = getRankings(game, league, lastRound);
  const previous = getRankings(game, league, Math.max(0, lastRound - 1));
  const orderedTeamIds = [...new Set([...current[orderBy].keys(), ...listMemberIds(game, league)])];
  return {
    liga: buildLeagueSummary(context, league),
    times: orderedTeamIds
      .slice((page - 1) * PAGE_SIZE, page * PAGE_SIZE)
      .map((teamId) => buildRow(context, teamId, current, previous)),
    time_usuario: buildRow(context, viewerTeamId, current, previous),
    time_dono: league.ownerTeamId && buildTeamSummary(context, league.ownerTeamId),
    pagina: page,
    membro: true,
    amigos: [],
    destaques: null,
    chaves_mata_mata: league.isKnockout ? {} : undefined,
  };
}
