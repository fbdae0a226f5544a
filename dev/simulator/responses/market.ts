import { keyBy } from 'es-toolkit';
import type { SimulatorContext } from '../context';
import { CLUBS } from '../data/clubs';
import {
  AVAILABILITY,
  DEFAULT_FORMATION,
  FIRST_ROUNDS_OF_MONTHS,
  INITIAL_BUDGET_HUNDREDTHS,
  POSITION,
  ROUND_COUNT,
} from '../data/gameRules';
import { findLastFinalRound, getRound } from '../model/game';
import { listMatches } from '../model/round';
import { getPoints, getStats } from '../model/scoring';
import type { Game, Player, Round } from '../model/types';
import { toBrasiliaDate, toDecimal, toSlug, toUnixSeconds } from './format';

/** As long as the game's own image path, which is a fifth of a scores response. */
export const CLUB_IMAGE_PATH = '/images/v1/AUTH_00000000000000000000000000000000/clubes';

const MARKET_STATE_CODES = { open: 1, closed: 2, maintenance: 4, seasonOver: 6 };

const POSITIONS = [
  { id: POSITION.GK, nome: 'Goleiro', abreviacao: 'gol' },
  { id: POSITION.FB, nome: 'Lateral', abreviacao: 'lat' },
  { id: POSITION.DEF, nome: 'Zagueiro', abreviacao: 'zag' },
  { id: POSITION.MID, nome: 'Meia', abreviacao: 'mei' },
  { id: POSITION.FWD, nome: 'Atacante', abreviacao: 'ata' },
  { id: POSITION.COACH, nome: 'Técnico', abreviacao: 'tec' },
];

const AVAILABILITIES = [
  { id: AVAILABILITY.doubtful, nome: 'Dúvida' },
  { id: AVAILABILITY.suspended, nome: 'Suspenso' },
  { id: AVAILABILITY.injured, nome: 'Contundido' },
  { id: AVAILABILITY.unlikely, nome: 'Nulo' },
  { id: AVAILABILITY.probable, nome: 'Provável' },
];

const CONSTANT_STATUS_FIELDS = {
  esquema_default_id: DEFAULT_FORMATION.id,
  cartoleta_inicial: toDecimal(INITIAL_BUDGET_HUNDREDTHS),
  rodada_final: ROUND_COUNT,
  max_ligas_free: 1,
  max_ligas_pro: 10,
  max_ligas_matamata_free: 5,
  max_criar_ligas_matamata_free: 5,
  max_ligas_matamata_pro: 10,
  max_ligas_patrocinadas_free: 2,
  max_ligas_patrocinadas_pro_num: 2,
  max_atletas_favoritos_free: 5,
  max_atletas_favoritos_pro: 20,
  max_amigos_free: 10,
  max_amigos_pro: 20,
  reativar: true,
  exibe_sorteio_pro: false,
  degustacao_gatomestre: false,
  limites_competicao: {},
  limites_competicoes: {
    pontos_corridos: {
      free: { criacao: 3, participacao: 4 },
      pro: { criacao: 10, participacao: 10 },
    },
  },
};

function keyById(entries: { id: number }[]): object {
  return keyBy(entries, ({ id }) => id);
}

export function buildMarketStatus(game: Game): object {
  const round = getRound(game);
  const deadline = toBrasiliaDate(round.deadlineMs);
  return {
    ...CONSTANT_STATUS_FIELDS,
    temporada: game.season,
    rodada_atual: round.number,
    nome_rodada: `Rodada ${round.number}`,
    status_mercado: MARKET_STATE_CODES[game.state],
    game_over: game.state === 'seasonOver',
    fechamento: {
      dia: deadline.getUTCDate(),
      mes: deadline.getUTCMonth() + 1,
      ano: deadline.getUTCFullYear(),
      hora: deadline.getUTCHours(),
      minuto: deadline.getUTCMinutes(),
      timestamp: toUnixSeconds(round.deadlineMs),
    },
    times_escalados: game.teamCount,
    mercado_pos_rodada: game.state === 'open' && round.number > 1,
    novo_mes_ranking: FIRST_ROUNDS_OF_MONTHS.includes(round.number),
    bola_rolando: listMatches(round, 'inPlay').length > 0,
  };
}

export function buildClubs({ publicUrl }: SimulatorContext): object {
  const clubs = CLUBS.map(({ id, abbreviation, name }) => ({
    id,
    nome: abbreviation,
    abreviacao: abbreviation,
    nome_fantasia: abbreviation,
    apelido: name,
    slug: toSlug(name),
    url_editoria: `${publicUrl}/futebol/times/${toSlug(name)}/`,
    escudos: Object.fromEntries(
      ['60x60', '45x45', '30x30'].map((size) => [
        size,
        `${publicUrl}${CLUB_IMAGE_PATH}/escudos/${abbreviation}/${size}.svg`,
      ]),
    ),
  }));
  return keyById(clubs);
}

function buildPlayerIdentity({ publicUrl }: SimulatorContext, player: Player): object {
  return {
    apelido: player.nickname,
    foto: `${publicUrl}${CLUB_IMAGE_PATH}/silhuetas/${player.club.abbreviation}/FORMATO.svg`,
    clube_id: player.club.id,
    posicao_id: player.positionId,
  };
}

/** The figures are those of `round` once it is consolidated, else of the round before it. */
export function buildMarketPlayer(context: SimulatorContext, round: Round, player: Player): object {
  const finalRound = round.result ? round : findLastFinalRound(context.game);
  const stats = getStats(round.result?.stats ?? round.openingStats, player);
  const hasPoints = finalRound && (finalRound === round || context.game.state === 'open');
  return {
    ...buildPlayerIdentity(context, player),
    atleta_id: player.id,
    nome: player.fullName,
    apelido_abreviado: player.nickname.replace(/^(.)\S* /, '$1. '),
    slug: toSlug(player.nickname),
    status_id: round.availabilities.get(player),
    rodada_id: finalRound?.number ?? 0,
    pontos_num: hasPoints ? toDecimal(getPoints(finalRound, player)) : 0,
    entrou_em_campo: finalRound?.scouts.has(player) ?? false,
    preco_num: toDecimal(stats.price),
    variacao_num: toDecimal(stats.priceChange),
    media_num: toDecimal(Math.round(stats.totalPoints / Math.max(1, stats.matchCount))),
    jogos_num: stats.matchCount,
    scout: Object.fromEntries(stats.scouts),
    craque: 0,
  };
}

export function buildPlayerMarket(context: SimulatorContext): object {
  const round = getRound(context.game);
  return {
    clubes: buildClubs(context),
    posicoes: keyById(POSITIONS),
    status: keyById(AVAILABILITIES),
    atletas: context.game.players.map((player) => buildMarketPlayer(context, round, player)),
  };
}

export function buildScores(context: SimulatorContext, round: Round): object {
  // The game lists coaches before their match has started.
  const entries = context.game.players
    .filter((player) => round.scouts.has(player) || player.positionId === POSITION.COACH)
    .map((player) => {
      const scouts = round.scouts.get(player);
      const score = {
        ...buildPlayerIdentity(context, player),
        scout: scouts?.size ? Object.fromEntries(scouts) : null,
        pontuacao: toDecimal(getPoints(round, player)),
        entrou_em_campo: scouts !== undefined,
      };
      return [player.id, score] as const;
    });
  return {
    atletas: Object.fromEntries(entries),
    clubes: buildClubs(context),
    posicoes: keyById(POSITIONS),
    rodada: round.number,
    total_atletas: entries.length,
  };
}
