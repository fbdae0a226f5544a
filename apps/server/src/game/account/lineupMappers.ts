import {
  FORMATIONS,
  POSITIONS,
  type Formation,
  type LineupDraft,
  type MarketPlayer,
} from '@parciometro/domain';
import * as z from 'zod';
import { ApiError } from '../../shared/apiError';
import {
  createLenientArray,
  decimalField,
  formationField,
  optionalIdField,
  parseGameBody,
} from '../fields';
import { gameMarketPlayerSchema } from '../mappers/players';
import type { GameResponse } from '../transport';

const DEFAULT_FORMATION: Formation = '4-3-3';
const SAVE_CONFIRMATION_PATTERN = /^\s*time escalado/i;

export interface OwnLineup extends LineupDraft {
  budget: number;
  /** The starters and reserves. */
  players: MarketPlayer[];
}

function findPlayerId(players: MarketPlayer[], playerId: number | null): number | null {
  return players.find((player) => player.playerId === playerId)?.playerId ?? null;
}

export const gameOwnLineupSchema = z
  .object({
    atletas: createLenientArray(gameMarketPlayerSchema).nullish(),
    reservas: createLenientArray(gameMarketPlayerSchema).nullish(),
    capitao_id: optionalIdField,
    reserva_luxo_id: optionalIdField,
    esquema_id: formationField,
    patrimonio: decimalField,
  })
  .transform((team): OwnLineup => {
    const starters = team.atletas ?? [];
    const reserves = team.reservas ?? [];
    return {
      formation: team.esquema_id ?? DEFAULT_FORMATION,
      lineup: starters.map(({ playerId }) => playerId),
      reserves: reserves.map(({ playerId }) => playerId),
      // The game keeps these two ids after their players have left the lineup.
      captainId: findPlayerId(starters, team.capitao_id),
      luxuryReserveId: findPlayerId(reserves, team.reserva_luxo_id),
      budget: team.patrimonio,
      players: [...starters, ...reserves],
    };
  });

export function buildSaveRequestBody(ownLineup: OwnLineup): object {
  const { formation, lineup, captainId, reserves, luxuryReserveId, players } = ownLineup;
  const reserveIdsByPositionId = Object.fromEntries(
    players
      .filter(({ playerId }) => reserves.includes(playerId))
      .map(({ position, playerId }) => [POSITIONS.indexOf(position) + 1, playerId]),
  );
  return {
    esquema: FORMATIONS.indexOf(formation) + 1,
    atletas: lineup,
    capitao: captainId,
    reservas: reserveIdsByPositionId,
    reserva_luxo_id: luxuryReserveId ?? undefined,
  };
}

/** A refusal can have a 2xx status too, so only the message identifies a success. */
export function assertSaveConfirmed({ status, body }: GameResponse): void {
  const responseSchema = z.object({ mensagem: z.string().regex(/\S/) });
  const { mensagem } = parseGameBody(responseSchema, body, 'lineup save response');
  if (status >= 300 || !SAVE_CONFIRMATION_PATTERN.test(mensagem)) {
    throw new ApiError('lineup_refused', mensagem);
  }
}
