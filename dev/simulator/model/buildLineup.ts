import { sumBy, uniq } from 'es-toolkit';
import { z } from 'zod';
import { FORMATIONS, POSITION, POSITION_IDS } from '../data/gameRules';
import { getRound } from './game';
import { getMaxReservePrice } from './generateLineup';
import { filterByPosition, findPlayer } from './players';
import { getOpeningPrice } from './scoring';
import { getBudget } from './teams';
import type { Game, Lineup, Player } from './types';

export const lineupRequestSchema = z.object({
  esquema: z.int(),
  atletas: z.array(z.int()).length(12),
  capitao: z.int(),
  reservas: z.record(z.string(), z.int()).default({}),
  reserva_luxo_id: z.int().nullish(),
});
type LineupRequest = z.infer<typeof lineupRequestSchema>;

function matchesFormation(starters: Player[], formationId: number): boolean {
  const slotCounts = FORMATIONS.find(({ id }) => id === formationId)?.slotCounts;
  return POSITION_IDS.every((id) => filterByPosition(starters, id).length === slotCounts?.[id]);
}

function listValidReserves(game: Game, request: LineupRequest, starters: Player[]): Player[] {
  const round = getRound(game);
  return Object.entries(request.reservas).flatMap(([positionKey, playerId]) => {
    const player = findPlayer(game, playerId);
    const isValid =
      player?.positionId === Number(positionKey) &&
      player.positionId !== POSITION.COACH &&
      !starters.includes(player) &&
      filterByPosition(starters, player.positionId).length > 0 &&
      getOpeningPrice(round, player) <= getMaxReservePrice(round, starters, player.positionId);
    return isValid ? [player] : [];
  });
}

/** Returns the requested lineup, or the text with which the game refuses it. */
export function buildLineup(
  game: Game,
  teamId: number,
  request: LineupRequest,
): Lineup | { refusal: string } {
  const round = getRound(game);
  const starters = uniq(request.atletas).flatMap((playerId) => findPlayer(game, playerId) ?? []);
  const captain = starters.find(({ id }) => id === request.capitao);
  const reserves = listValidReserves(game, request, starters);
  const luxuryReserve = reserves.find(({ id }) => id === request.reserva_luxo_id);
  if (game.state !== 'open') {
    return { refusal: 'O mercado está fechado.' };
  }
  if (!matchesFormation(starters, request.esquema)) {
    return { refusal: 'A escalação não corresponde ao esquema escolhido.' };
  }
  if (!captain || captain.positionId === POSITION.COACH) {
    return { refusal: 'Escolha um capitão entre os jogadores titulares.' };
  }
  if (
    sumBy(starters, (player) => getOpeningPrice(round, player)) > getBudget(game, teamId, round)
  ) {
    return { refusal: 'Você não tem cartoletas suficientes.' };
  }
  if (reserves.length !== Object.keys(request.reservas).length) {
    return { refusal: 'Cada reserva deve ser da posição e custar até o titular mais barato dela.' };
  }
  if (request.reserva_luxo_id && !luxuryReserve) {
    return { refusal: 'O Reserva de Luxo deve estar no banco.' };
  }
  return { formationId: request.esquema, starters, captain, reserves, luxuryReserve };
}
