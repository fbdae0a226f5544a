import type { PlayersResponse } from '@parciometro/contract';
import { FORMATIONS, idSchema, type Availability, type MarketPlayer } from '@parciometro/domain';
import * as z from 'zod';
import {
  createLenientArray,
  decimalField,
  imageUrlField,
  positionField,
  textField,
} from '../fields';
import { gameClubsSchema } from './clubs';

const AVAILABILITIES_BY_STATUS_ID: Record<number, Availability> = {
  2: 'doubtful',
  3: 'suspended',
  5: 'injured',
  7: 'probable',
};

export const gameMarketPlayerSchema = z
  .object({
    atleta_id: idSchema,
    clube_id: idSchema,
    posicao_id: positionField,
    apelido: textField,
    preco_num: decimalField,
    foto: imageUrlField,
    status_id: z.int().catch(0),
    variacao_num: decimalField.catch(0),
    media_num: decimalField.catch(0),
  })
  .transform((player): MarketPlayer => ({
    playerId: player.atleta_id,
    nickname: player.apelido,
    clubId: player.clube_id,
    position: player.posicao_id,
    price: player.preco_num,
    photoUrl: player.foto,
    averagePoints: player.media_num,
    availability: AVAILABILITIES_BY_STATUS_ID[player.status_id] ?? 'unlikely',
    priceChange: player.variacao_num,
  }));

export const gamePlayerMarketSchema = z
  .object({
    atletas: createLenientArray(gameMarketPlayerSchema).refine(
      (players) => players.length > 0,
      'expected at least one valid player',
    ),
    clubes: gameClubsSchema,
  })
  .transform((body): PlayersResponse => ({
    players: body.atletas,
    clubs: body.clubes,
    formations: [...FORMATIONS],
  }));
