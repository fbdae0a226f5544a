import type { KnockoutLeague, KnockoutMatch } from '../model';
import { getStageCount } from './schedule';

type BracketDefinition = Pick<KnockoutLeague, 'id' | 'size' | 'startRound' | 'seeding'>;

export type KnockoutDefinition = Omit<KnockoutLeague, 'teamIds' | 'seeding' | 'status' | 'matches'>;

export function getOpponentSeed(seed: number, size: number): number {
  return size + 1 - seed;
}

/** The seeds from the top of the bracket to its bottom: 1, 8, 4, 5, 2, 7, 3, 6 for 8 teams. */
function listSeedsInBracketOrder(size: number): number[] {
  if (size === 1) return [1];
  return listSeedsInBracketOrder(size / 2).flatMap((seed) => [seed, getOpponentSeed(seed, size)]);
}

/** Every match, ordered by stage and slot. Only those of the first stage have teams. */
export function generateBracket({
  id,
  size,
  startRound,
  seeding,
}: BracketDefinition): KnockoutMatch[] {
  if (seeding.length !== size || new Set(seeding).size !== size) {
    throw new RangeError(
      `seeding must hold ${size} distinct team ids, received [${seeding.join()}]`,
    );
  }
  const orderedTeamIds = listSeedsInBracketOrder(size).map((seed) => seeding[seed - 1]);

  function generateStage(stage: number): KnockoutMatch[] {
    const teamIds = stage === 0 ? orderedTeamIds : [];
    return Array.from({ length: size / 2 ** (stage + 1) }, (_, slot) => ({
      leagueId: id,
      stage,
      slot,
      round: startRound + stage,
      homeTeamId: teamIds[2 * slot] ?? null,
      awayTeamId: teamIds[2 * slot + 1] ?? null,
      homeResult: null,
      awayResult: null,
      winnerId: null,
      isConfirmed: false,
    }));
  }

  return Array.from({ length: getStageCount(size) }, (_, stage) => generateStage(stage)).flat();
}

export function createKnockout(definition: KnockoutDefinition): KnockoutLeague {
  const seeding = definition.teams.map(({ teamId }) => teamId);
  return {
    ...definition,
    teamIds: seeding,
    seeding,
    status: 'pending',
    matches: generateBracket({ ...definition, seeding }),
  };
}
