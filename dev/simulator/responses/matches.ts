import { sumBy } from 'es-toolkit';
import type { SimulatorContext } from '../context';
import { CLUBS, type Club } from '../data/clubs';
import { HALF_SECONDS } from '../model/match';
import { sortDescending } from '../model/random';
import type { Match, Round } from '../model/types';
import { toBrasiliaDate, toSlug, toUnixSeconds } from './format';
import { buildClubs } from './market';

const OUTCOME_POINTS = { v: 3, e: 1, d: 0 };
const RECENT_OUTCOME_COUNT = 5;

type Outcome = keyof typeof OUTCOME_POINTS;

function listOutcomes(matches: Match[], club: Club): Outcome[] {
  return matches
    .filter(({ home, away }) => home.club === club || away.club === club)
    .map(({ home, away }) => {
      if (home.goalCount === away.goalCount) {
        return 'e';
      }
      const winner = home.goalCount > away.goalCount ? home : away;
      return winner.club === club ? 'v' : 'd';
    });
}

/** The game empties these fields once the round is consolidated. */
function getClock(
  round: Round,
  match: Match,
): { broadcast?: string; period?: string; status?: string; startedAtMs?: number } {
  if (round.result) {
    return {};
  }
  switch (match.status) {
    case 'scheduled':
      return { broadcast: 'CRIADA' };
    case 'finished':
      return {
        broadcast: 'ENCERRADA',
        period: 'POS_JOGO',
        status: 'PAUSADO',
        startedAtMs: match.updatedAtMs,
      };
    case 'inPlay':
      return {
        broadcast: 'EM_ANDAMENTO',
        period: match.elapsedSeconds < HALF_SECONDS ? 'PRIMEIRO_TEMPO' : 'SEGUNDO_TEMPO',
        status: 'INICIADO',
        startedAtMs: match.updatedAtMs - (match.elapsedSeconds % HALF_SECONDS) * 1000,
      };
  }
}

function buildMatch({ publicUrl }: SimulatorContext, round: Round, match: Match): object {
  const { home, away } = match;
  const hasStarted = match.status !== 'scheduled';
  const clock = getClock(round, match);
  const slug = toSlug(`${home.club.name} ${away.club.name}`);
  return {
    partida_id: match.id,
    campeonato_id: 26,
    valida: true,
    clube_casa_id: home.club.id,
    clube_visitante_id: away.club.id,
    placar_oficial_mandante: hasStarted ? home.goalCount : null,
    placar_oficial_visitante: hasStarted ? away.goalCount : null,
    partida_data: toBrasiliaDate(match.kickOffMs).toISOString().slice(0, 19).replace('T', ' '),
    timestamp: toUnixSeconds(match.kickOffMs),
    local: home.club.stadium,
    transmissao: {
      label: 'acompanhe',
      url: `${publicUrl}/futebol/campeonato-brasileiro/jogo/${match.id}/${slug}.html?utm_source=simulator`,
    },
    status_transmissao_tr: clock.broadcast ?? '',
    periodo_tr: clock.period ?? '',
    status_cronometro_tr: clock.status ?? '',
    inicio_cronometro_tr: clock.startedAtMs ? new Date(clock.startedAtMs).toISOString() : '',
  };
}

export function buildMatches(context: SimulatorContext, round: Round): object {
  const pastMatches = context.game.rounds
    .slice(0, round.number - 1)
    .flatMap(({ matches }) => matches);
  const table = sortDescending(CLUBS, (club) =>
    sumBy(listOutcomes(pastMatches, club), (outcome) => OUTCOME_POINTS[outcome]),
  );
  const listRecentOutcomes = (club: Club): Outcome[] =>
    listOutcomes(pastMatches, club).slice(-RECENT_OUTCOME_COUNT);
  return {
    clubes: buildClubs(context),
    rodada: round.number,
    partidas: round.matches.map((match) => ({
      ...buildMatch(context, round, match),
      clube_casa_posicao: table.indexOf(match.home.club) + 1,
      clube_visitante_posicao: table.indexOf(match.away.club) + 1,
      aproveitamento_mandante: listRecentOutcomes(match.home.club),
      aproveitamento_visitante: listRecentOutcomes(match.away.club),
    })),
  };
}
