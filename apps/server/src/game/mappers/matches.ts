import { idSchema, roundSchema, type Match } from '@parciometro/domain';
import * as z from 'zod';
import { createLenientArray, epochSecondsField } from '../fields';

const MAX_MATCH_DURATION_MS = 3 * 60 * 60_000;

const PERIODS = new Map<string, Match['period']>([
  ['PRIMEIRO_TEMPO', 'firstHalf'],
  ['INTERVALO', 'halfTime'],
  ['SEGUNDO_TEMPO', 'secondHalf'],
]);

export interface GameMatches {
  round: number;
  matches: Match[];
}

const goalCountField = z.int32().nonnegative().nullable().default(null);

const matchFieldsSchema = z.object({
  partida_id: idSchema,
  clube_casa_id: idSchema,
  clube_visitante_id: idSchema,
  timestamp: epochSecondsField,
  valida: z.boolean(),
  placar_oficial_mandante: goalCountField,
  placar_oficial_visitante: goalCountField,
  status_transmissao_tr: z.string().catch(''),
  periodo_tr: z.string().catch(''),
  status_cronometro_tr: z.string().catch(''),
  inicio_cronometro_tr: z.iso.datetime().nullable().catch(null),
});
type MatchFields = z.infer<typeof matchFieldsSchema>;

function getMatchStatus(match: MatchFields, nowMs: number): Match['status'] {
  const { periodo_tr: period, status_transmissao_tr: broadcast } = match;
  if (period === 'POS_JOGO' || broadcast === 'ENCERRADA') return 'finished';
  if (match.placar_oficial_mandante === null && !PERIODS.has(period)) return 'scheduled';
  // The broadcast fields are empty for past rounds, and at times for every match in mid-round.
  const hasBroadcastFields = period !== '' || broadcast !== '';
  const elapsedMs = nowMs - Date.parse(match.timestamp);
  return !hasBroadcastFields && elapsedMs > MAX_MATCH_DURATION_MS ? 'finished' : 'inPlay';
}

function mapMatch(match: MatchFields, nowMs: number): Match {
  const status = getMatchStatus(match, nowMs);
  const period = status === 'inPlay' ? (PERIODS.get(match.periodo_tr) ?? null) : null;
  const isClockRunning =
    period !== null && period !== 'halfTime' && match.status_cronometro_tr === 'INICIADO';
  return {
    matchId: match.partida_id,
    homeClubId: match.clube_casa_id,
    awayClubId: match.clube_visitante_id,
    kickoffAt: match.timestamp,
    homeScore: match.placar_oficial_mandante,
    awayScore: match.placar_oficial_visitante,
    isValid: match.valida,
    status,
    period,
    periodStartedAt: isClockRunning ? match.inicio_cronometro_tr : null,
  };
}

export const gameMatchesSchema = z
  .object({ rodada: roundSchema, partidas: createLenientArray(matchFieldsSchema) })
  .transform((body): GameMatches => ({
    round: body.rodada,
    matches: body.partidas.map((match) => mapMatch(match, Date.now())),
  }));
