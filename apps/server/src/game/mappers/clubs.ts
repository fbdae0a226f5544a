import { idSchema, type Club } from '@parciometro/domain';
import * as z from 'zod';
import { imageUrlField, parseValidItems, textField } from '../fields';

const gameClubSchema = z
  .object({
    id: idSchema,
    nome: textField.catch(''),
    apelido: textField.catch(''),
    abreviacao: textField,
    escudos: z.object({ '60x60': imageUrlField }).nullable().catch(null),
  })
  .transform((club): Club => ({
    clubId: club.id,
    // Since 2026 `nome` holds the three-letter code.
    name: club.apelido || club.nome || club.abreviacao,
    abbreviation: club.abreviacao,
    shieldUrl: club.escudos?.['60x60'] ?? null,
  }));

export const gameClubsSchema = z
  .record(z.string(), z.unknown())
  .catch({})
  .transform((clubsById) => parseValidItems(gameClubSchema, Object.values(clubsById)));
