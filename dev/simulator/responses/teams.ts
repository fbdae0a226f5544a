import { sum } from 'es-toolkit';
import type { SimulatorContext } from '../context';
import { DEFAULT_FORMATION } from '../data/gameRules';
import { getRound } from '../model/game';
import { applySubstitutions } from '../model/substitutions';
import { getLatestValue, getTeamNames, listTeamResults } from '../model/teams';
import type { Lineup, Player, Round } from '../model/types';
import { toDecimal, toSlug, toStoredTotal } from './format';
import { buildMarketPlayer } from './market';

const CONSTANT_PROFILE_FIELDS = {
  temporada_inicial: 2022,
  globo_id: '',
  clube_id: 262,
  sorteio_pro_num: null,
  simplificado: false,
  cadastro_completo: true,
  patrocinador1_id: 1,
  patrocinador2_id: 2,
  tipo_escudo: 1,
  tipo_adorno: 1,
  tipo_camisa: 1,
  tipo_estampa_camisa: 1,
  tipo_estampa_escudo: 1,
  cor_camisa: 'ffffff',
  cor_fundo_escudo: 'ffffff',
  cor_borda_escudo: '000000',
  cor_primaria_estampa_camisa: '000000',
  cor_secundaria_estampa_camisa: '000000',
  cor_primaria_estampa_escudo: '000000',
  cor_secundaria_estampa_escudo: '000000',
};

const OWNER_LEVEL = { ranking_id: 1, mes: 0, posicao: 0 };

export function buildTeamSummary({ publicUrl }: SimulatorContext, teamId: number): object {
  const { name, ownerName } = getTeamNames(teamId);
  const shieldUrl = `${publicUrl}/images/teams/${teamId}/shield.svg`;
  return {
    time_id: teamId,
    nome: name,
    nome_cartola: ownerName,
    slug: toSlug(name),
    url_escudo_png: shieldUrl,
    url_escudo_svg: shieldUrl,
    url_camisa_png: shieldUrl,
    url_camisa_svg: shieldUrl,
    foto_perfil: shieldUrl,
    facebook_id: null,
    assinante: false,
    lgpd_removido: false,
    lgpd_quarentena: false,
  };
}

function buildLineupPlayer(context: SimulatorContext, round: Round, player: Player): object {
  return {
    ...buildMarketPlayer(context, round, player),
    scout: Object.fromEntries((round.result && round.scouts.get(player)) ?? []),
  };
}

/** Until `round` is consolidated, the lineup is as saved and the totals are the previous round's. */
export function buildTeamRound(
  context: SimulatorContext,
  teamId: number,
  round: Round,
  savedLineup: Lineup | null,
): object {
  const { game } = context;
  const lineup = savedLineup && round.result ? applySubstitutions(round, savedLineup) : savedLineup;
  const formationId = lineup?.formationId ?? DEFAULT_FORMATION.id;
  const results = listTeamResults(game, teamId).slice(0, round.number);
  const roundTotals = results.flatMap(({ points }) => points ?? []);
  return {
    time: {
      ...CONSTANT_PROFILE_FIELDS,
      ...buildTeamSummary(context, teamId),
      esquema_id: formationId,
      rodada_time_id: lineup ? getRound(game).number : 1,
    },
    atletas: lineup?.starters.map((player) => buildLineupPlayer(context, round, player)) ?? [],
    reservas: lineup?.reserves.map((player) => buildLineupPlayer(context, round, player)),
    capitao_id: lineup?.captain.id ?? null,
    reserva_luxo_id: lineup?.luxuryReserve?.id ?? null,
    esquema_id: formationId,
    rodada_atual: round.number,
    pontos: toStoredTotal(results.at(-1)?.points),
    pontos_campeonato: roundTotals.length > 0 ? toStoredTotal(sum(roundTotals)) : null,
    patrimonio: toDecimal(getLatestValue(results)),
    variacao_patrimonio: toDecimal(results.at(-1)?.valueChange ?? 0),
    valor_time: 0,
    extra_id: null,
    ranking: { atual: OWNER_LEVEL, anterior: OWNER_LEVEL, melhor_ranking_id: 1 },
  };
}
