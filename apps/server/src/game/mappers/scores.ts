import { idSchema, roundSchema, type Club, type LivePlayerScore } from '@parciometro/domain';
import * as z from 'zod';
import { decimalField, parseValidItems, scoutsField, textField } from '../fields';
import { gameClubsSchema } from './clubs';

export interface ScoredPlayer extends Omit<LivePlayerScore, 'round'> {
  nickname: string;
  clubId: number;
}

export interface GameScores {
  round: number;
  players: ScoredPlayer[];
  clubs: Club[];
}

const scoreEntrySchema = z
  .tuple([
    z.string().transform(Number).pipe(idSchema),
    z.object({
      apelido: textField.catch(''),
      clube_id: idSchema,
      pontuacao: decimalField,
      // Being listed is not enough: coaches are listed before their match.
      entrou_em_campo: z.boolean(),
      scout: scoutsField,
    }),
  ])
  .transform(([playerId, entry]): ScoredPlayer => ({
    playerId,
    nickname: entry.apelido,
    clubId: entry.clube_id,
    hasPlayed: entry.entrou_em_campo,
    points: entry.pontuacao,
    scouts: entry.scout,
  }));

const scoresSchema = z
  .object({
    rodada: roundSchema,
    atletas: z.record(z.string(), z.unknown()),
    clubes: gameClubsSchema,
  })
  .transform((body): GameScores => ({
    round: body.rodada,
    players: parseValidItems(scoreEntrySchema, Object.entries(body.atletas)),
    clubs: body.clubes,
  }));

/** Outside a round's matches the body is empty, `null`, `{}` or `{ mensagem }`. */
const noScoresSchema = z
  .object({ atletas: z.union([z.tuple([]), z.strictObject({})]).nullish() })
  .nullable()
  .transform(() => null);

export const gameScoresSchema = z.union([scoresSchema, noScoresSchema], {
  error: 'expected rodada and a map atletas, or no atletas',
});
