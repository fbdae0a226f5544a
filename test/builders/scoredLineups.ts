import type { LineupSelection, Position, ScoredLineup } from '@parciometro/domain';
import { boolean, constantFrom, integer, record, tuple, type Arbitrary } from 'fast-check';
import { buildMatch, buildPlayer, buildScore, buildScoringContext } from './players';

const CLUB_IDS_BY_MATCH = { finished: 1, inPlay: 3, scheduled: 5, invalid: 7 };

const MATCHES = [
  buildMatch({ matchId: 1, homeClubId: 1, awayClubId: 2, status: 'finished' }),
  buildMatch({ matchId: 2, homeClubId: 3, awayClubId: 4, status: 'inPlay' }),
  buildMatch({
    matchId: 3,
    homeClubId: 5,
    awayClubId: 6,
    status: 'scheduled',
    homeScore: null,
    awayScore: null,
  }),
  buildMatch({ matchId: 4, homeClubId: 7, awayClubId: 8, status: 'scheduled', isValid: false }),
];

export interface PlayerDescription {
  position?: Position;
  /** Omitted for a player who is not in the scored list. */
  points?: number;
  hasPlayed?: boolean;
  scouts?: Record<string, number>;
  match?: keyof typeof CLUB_IDS_BY_MATCH;
  role?: 'starter' | 'captain' | 'reserve' | 'luxuryReserve';
}

/** Player ids count from 1 in the given order. Defaults: a starting midfielder whose match has finished. */
export function buildScoredLineup(descriptions: PlayerDescription[]): ScoredLineup {
  const entries = descriptions.map((description, index) => ({
    playerId: index + 1,
    role: 'starter',
    ...description,
  }));
  const findIds = (...roles: string[]): number[] =>
    entries.filter(({ role }) => roles.includes(role)).map(({ playerId }) => playerId);
  const selection: LineupSelection = {
    lineup: findIds('starter', 'captain'),
    captainId: findIds('captain')[0] ?? null,
    reserves: findIds('reserve', 'luxuryReserve'),
    luxuryReserveId: findIds('luxuryReserve')[0] ?? null,
  };
  const players = entries.map(({ playerId, position = 'MID', match = 'finished' }) =>
    buildPlayer({ playerId, position, clubId: CLUB_IDS_BY_MATCH[match] }),
  );
  const scores = entries.flatMap(({ playerId, points, hasPlayed = true, scouts = {} }) =>
    points === undefined ? [] : buildScore({ playerId, points, hasPlayed, scouts }),
  );
  return { selection, context: buildScoringContext({ players, scores, matches: MATCHES }) };
}

/** A 4-3-3, then one reserve per position. */
export const SQUAD_POSITIONS: Position[] = [
  ...(['GK', 'FB', 'FB', 'DEF', 'DEF', 'MID', 'MID', 'MID', 'FWD', 'FWD', 'FWD', 'COACH'] as const),
  ...(['GK', 'FB', 'DEF', 'MID', 'FWD'] as const),
];
const FIRST_RESERVE_INDEX = 12;

function createPlayerArbitrary(position: Position): Arbitrary<PlayerDescription> {
  return record({
    hasPlayed: boolean(),
    tenths: integer({ min: -60, max: 250 }),
    tackleCount: integer({ min: 0, max: 3 }),
    match: constantFrom('finished', 'finished', 'finished', 'inPlay'),
  }).map(({ hasPlayed, tenths, tackleCount, match }) =>
    hasPlayed
      ? { position, match, points: tenths / 10, scouts: { DS: tackleCount } }
      : { position, match },
  );
}

/** Full squads with arbitrary scores, captain and luxury reserve. */
export const squadArbitrary: Arbitrary<PlayerDescription[]> = tuple(
  tuple(...SQUAD_POSITIONS.map(createPlayerArbitrary)),
  integer({ min: 0, max: 10 }),
  integer({ min: FIRST_RESERVE_INDEX, max: SQUAD_POSITIONS.length - 1 }),
).map(([players, captainIndex, luxuryReserveIndex]) =>
  players.map((player, index): PlayerDescription => {
    if (index < FIRST_RESERVE_INDEX)
      return { ...player, role: index === captainIndex ? 'captain' : 'starter' };
    return { ...player, role: index === luxuryReserveIndex ? 'luxuryReserve' : 'reserve' };
  }),
);
