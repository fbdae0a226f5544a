import { idSchema, normalizeText, type Club } from '@parciometro/domain';
import { capitalize } from 'es-toolkit';
import * as z from 'zod';
import { imageUrlField, parseValidItems, textField } from '../fields';

const STATE_SUFFIX_PATTERN = / (\w\w)$/;

/** The words of club names that a slug spells without their accents. */
const ACCENTED_WORDS =
  'América Atlético Avaí Ceará Criciúma Cuiabá Goiás Grêmio Náutico Operário São Vitória'.split(
    ' ',
  );

/** "atletico-mg" gives "Atlético-MG". The slug of Athletico-PR has its former spelling. */
function formatClubName(slug: string): string {
  return slug
    .replace('atletico-pr', 'athletico-pr')
    .split('-')
    .map((word) => ACCENTED_WORDS.find((name) => normalizeText(name) === word) ?? capitalize(word))
    .join(' ')
    .replace(STATE_SUFFIX_PATTERN, (_, state: string) => `-${state.toUpperCase()}`);
}

const gameClubSchema = z
  .object({
    id: idSchema,
    slug: textField.catch(''),
    nome: textField.catch(''),
    apelido: textField.catch(''),
    abreviacao: textField,
    escudos: z.object({ '60x60': imageUrlField }).nullable().catch(null),
  })
  .transform((club): Club => ({
    clubId: club.id,
    // Since 2026 `nome` is the three-letter code, and `apelido` a nickname that clubs can share.
    name: formatClubName(club.slug) || club.apelido || club.nome || club.abreviacao,
    abbreviation: club.abreviacao,
    shieldUrl: club.escudos?.['60x60'] ?? null,
  }));

export const gameClubsSchema = z
  .record(z.string(), z.unknown())
  .catch({})
  .transform((clubsById) => parseValidItems(gameClubSchema, Object.values(clubsById)));
