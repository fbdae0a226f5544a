import {
  idSchema,
  type LivePlayerScore,
  type Player,
  type TeamRound,
  type TeamScore,
} from '@parciometro/domain';
import { omit } from 'es-toolkit';
import * as z from 'zod';
import {
  createLenientArray,
  decimalField,
  formationField,
  optionalIdField,
  parseGameBody,
  parseValidItems,
  scoutsField,
  textField,
} from '../fields';
import { gameMarketPlayerSchema } from './players';
import { gameTeamSchema } from './teams';

export type TeamRoundKey = Pick<TeamRound, 'season' | 'round' | 'teamId' | 'isFinal'>;

/** A team round without the totals that depend on live scores. */
export interface TeamRecord {
  teamRound: Omit<TeamRound, keyof TeamScore>;
  players: Player[];
}

/** Loose, so that the same object can be parsed as a market player. */
const lineupEntrySchema = z.looseObject({
  atleta_id: idSchema,
  // Substitutions need every player, so a field that no total depends on must not drop one.
  apelido: textField.catch(''),
  preco_num: decimalField.catch(0),
  pontos_num: decimalField.catch(0),
  entrou_em_campo: z.boolean().catch(false),
  scout: scoutsField.catch({}),
});
type LineupEntry = z.infer<typeof lineupEntrySchema>;

const optionalDecimalField = decimalField.nullable().default(null);

const teamResponseSchema = z.object({
  time: gameTeamSchema,
  // Not lenient: a lineup without one of its starters would give a wrong total.
  atletas: z.array(lineupEntrySchema),
  reservas: createLenientArray(lineupEntrySchema).catch([]),
  capitao_id: optionalIdField,
  reserva_luxo_id: optionalIdField,
  esquema_id: formationField,
  pontos: optionalDecimalField,
  pontos_campeonato: optionalDecimalField,
  patrimonio: decimalField,
  variacao_patrimonio: optionalDecimalField,
});

const finalResponseSchema = teamResponseSchema.refine(
  ({ atletas, pontos }) => atletas.length === 0 || pontos !== null,
  { path: ['pontos'], error: 'expected the total of a final lineup' },
);

function mapOfficialScore(entry: LineupEntry, round: number): LivePlayerScore {
  return {
    playerId: entry.atleta_id,
    round,
    hasPlayed: entry.entrou_em_campo,
    points: entry.pontos_num,
    scouts: entry.scout,
  };
}

export function mapTeamRecord(body: unknown, key: TeamRoundKey): TeamRecord {
  const schema = key.isFinal ? finalResponseSchema : teamResponseSchema;
  const response = parseGameBody(schema, body, `team ${key.teamId}`);
  const entries = [...response.atletas, ...response.reservas];
  const lineup = response.atletas.map((entry) => entry.atleta_id);
  const reserves = response.reservas.map((entry) => entry.atleta_id);
  return {
    teamRound: {
      ...key,
      team: response.time,
      formation: response.esquema_id,
      lineup,
      captainId: response.capitao_id,
      reserves,
      // A lineup carried over from an earlier round keeps this id, but has no bench.
      luxuryReserveId: reserves.find((id) => id === response.reserva_luxo_id) ?? null,
      expiresAt: null,
      championshipPoints: response.pontos_campeonato,
      value: response.patrimonio,
      // Until the round is final, these fields describe the previous round.
      finalPoints: key.isFinal && lineup.length > 0 ? response.pontos : null,
      valueChange: key.isFinal ? response.variacao_patrimonio : null,
      scores: key.isFinal ? entries.map((entry) => mapOfficialScore(entry, key.round)) : null,
    },
    players: parseValidItems(gameMarketPlayerSchema, entries).map((player) =>
      omit(player, ['availability', 'priceChange']),
    ),
  };
}
