import {
  roundSchema,
  seasonSchema,
  type MarketState,
  type MarketStatus,
} from '@parciometro/domain';
import * as z from 'zod';
import { epochSecondsField } from '../fields';

const DEFAULT_ROUND_COUNT = 38;

/** Any other code (3 is "updating", 4 "maintenance") counts as maintenance. */
const MARKET_STATES: Record<number, MarketState> = { 1: 'open', 2: 'closed', 6: 'seasonOver' };

export type GameMarket = Omit<MarketStatus, 'fetchedAt' | 'captainFactor'>;

export const gameMarketSchema = z
  .object({
    temporada: seasonSchema,
    rodada_atual: roundSchema,
    rodada_final: roundSchema.catch(DEFAULT_ROUND_COUNT),
    status_mercado: z.int(),
    fechamento: z.object({ timestamp: epochSecondsField }),
    game_over: z.boolean().catch(false),
    novo_mes_ranking: z.boolean().catch(false),
  })
  .transform((body): GameMarket => {
    // Between seasons `game_over` comes with the maintenance code.
    const status = body.game_over
      ? 'seasonOver'
      : (MARKET_STATES[body.status_mercado] ?? 'maintenance');
    // `rodada_atual` does not advance past the last round.
    const finalRoundCount = status === 'seasonOver' ? body.rodada_atual : body.rodada_atual - 1;
    return {
      season: body.temporada,
      round: body.rodada_atual,
      status,
      closesAt: body.fechamento.timestamp,
      lastFinalRound: finalRoundCount === 0 ? null : finalRoundCount,
      roundCount: body.rodada_final,
      isFirstRoundOfMonth: body.novo_mes_ranking,
    };
  });
