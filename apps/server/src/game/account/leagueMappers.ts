import { leagueParamsSchema } from '@parciometro/contract';
import type { League, StandingFilter, Team } from '@parciometro/domain';
import { mapValues } from 'es-toolkit';
import * as z from 'zod';
import {
  createLenientArray,
  decimalField,
  imageUrlField,
  parseValidItems,
  textField,
} from '../fields';
import { gameTeamSchema } from '../mappers/teams';

/** The game's `orderBy` values, which are also the keys of a row's totals and positions. */
export const GAME_FILTER_KEYS = {
  championship: 'campeonato',
  half: 'turno',
  month: 'mes',
  round: 'rodada',
  patrimony: 'patrimonio',
} as const satisfies Record<StandingFilter, string>;

export type LeagueSummary = Pick<
  League,
  'leagueId' | 'name' | 'imageUrl' | 'teamCount' | 'hasCaptainBonus'
>;

interface Standing {
  points: number | null;
  position: number | null;
  /** Positions gained in the round. */
  positionChange: number | null;
}

export interface LeagueMember {
  team: Team;
  /** After the last final round. */
  standings: Record<StandingFilter, Standing>;
}

export interface LeaguePage extends Pick<League, 'teamCount' | 'hasCaptainBonus'> {
  members: LeagueMember[];
  /** Includes the malformed rows that `members` omits. */
  rowCount: number;
  userMember: LeagueMember | null;
}

function createFilterRecord(
  valueSchema: z.ZodType<number>,
): z.ZodType<Record<string, number | null>> {
  return z.record(z.string(), valueSchema.nullable().catch(null)).catch({});
}

const gameStandingsSchema = z
  .object({
    patrimonio: decimalField.nullable().catch(null),
    pontos: createFilterRecord(decimalField),
    ranking: createFilterRecord(z.int32().positive()),
    variacao: createFilterRecord(z.int32()),
  })
  .transform((row) =>
    mapValues(GAME_FILTER_KEYS, (key): Standing => ({
      points: key === 'patrimonio' ? row.patrimonio : (row.pontos[key] ?? null),
      position: row.ranking[key] ?? null,
      positionChange: row.variacao[key] ?? null,
    })),
  );

/** A row holds the fields of the team and those of its standings at the same level. */
const gameMemberSchema: z.ZodType<LeagueMember> = z.preprocess(
  (row) => ({ team: row, standings: row }),
  z.object({ team: gameTeamSchema, standings: gameStandingsSchema }),
);

const leagueSettingsSchema = z.object({
  total_times_liga: z.int32().nonnegative().catch(0),
  sem_capitao: z.boolean().catch(false),
});

const gameLeagueSchema = leagueSettingsSchema.extend({
  slug: leagueParamsSchema.shape.id,
  nome: textField,
  mata_mata: z.boolean().catch(false),
  url_flamula_png: imageUrlField,
  imagem: imageUrlField,
});

/** Omits the game's knockout leagues, which have no points table. */
export const gameLeaguesSchema = z
  .object({ ligas: createLenientArray(gameLeagueSchema).nullable() })
  .transform(({ ligas }) =>
    (ligas ?? [])
      .filter((league) => !league.mata_mata)
      .map((league): LeagueSummary => ({
        leagueId: league.slug,
        name: league.nome,
        imageUrl: league.url_flamula_png ?? league.imagem,
        teamCount: league.total_times_liga,
        hasCaptainBonus: !league.sem_capitao,
      })),
  );

export const gameLeaguePageSchema = z
  .object({
    liga: leagueSettingsSchema,
    times: z.array(z.unknown()).nullable(),
    time_usuario: gameMemberSchema.nullable().catch(null),
  })
  .transform((page): LeaguePage => {
    const rows = page.times ?? [];
    return {
      teamCount: Math.max(page.liga.total_times_liga, rows.length),
      hasCaptainBonus: !page.liga.sem_capitao,
      members: parseValidItems(gameMemberSchema, rows),
      rowCount: rows.length,
      userMember: page.time_usuario,
    };
  });
