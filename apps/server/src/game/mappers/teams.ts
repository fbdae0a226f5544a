import { idSchema, type Team } from '@parciometro/domain';
import * as z from 'zod';
import { createLenientArray, imageUrlField, textField } from '../fields';

export const gameTeamSchema = z
  .object({
    time_id: idSchema,
    nome: textField,
    nome_cartola: textField.catch(''),
    url_escudo_png: imageUrlField,
  })
  .transform((team): Team => ({
    teamId: team.time_id,
    name: team.nome,
    ownerNickname: team.nome_cartola,
    shieldUrl: team.url_escudo_png,
  }));

export const gameTeamSearchSchema = createLenientArray(gameTeamSchema)
  .nullable()
  .transform((teams) => teams ?? []);
