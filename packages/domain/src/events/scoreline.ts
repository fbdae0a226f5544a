import type { Club, LivePlayerScore, Match } from '../model';

export interface ClubScouts {
  clubId: number;
  scouts: LivePlayerScore['scouts'];
}

interface ScorelineInput {
  match: Match;
  /** The club of the player whom the event names. */
  clubId: number;
  /** One entry per scored player. */
  clubScouts: readonly ClubScouts[];
  clubs: readonly Pick<Club, 'clubId' | 'abbreviation'>[];
}

function countScout(clubScouts: readonly ClubScouts[], clubId: number, scout: string): number {
  return clubScouts
    .filter((entry) => entry.clubId === clubId)
    .reduce((total, { scouts }) => total + (scouts[scout] ?? 0), 0);
}

/**
 * The game updates scouts and match scores separately. A side's score lags when it is below the
 * goals in the scouts; for the event's club, also when it still includes an annulled goal.
 */
function isSideCurrent(input: ScorelineInput, sideClubId: number, score: number | null): boolean {
  const { match, clubScouts } = input;
  const opponentId = sideClubId === match.homeClubId ? match.awayClubId : match.homeClubId;
  const goalCount =
    countScout(clubScouts, sideClubId, 'G') + countScout(clubScouts, opponentId, 'GC');
  if (score === null) return false;
  return sideClubId === input.clubId ? score === goalCount : score >= goalCount;
}

/** Such as "PAL 2 × 1 GRE"; null when the match score lags or a club is unknown. */
export function buildScoreline(input: ScorelineInput): string | null {
  const { homeClubId, homeScore, awayClubId, awayScore } = input.match;
  const homeClub = input.clubs.find(({ clubId }) => clubId === homeClubId);
  const awayClub = input.clubs.find(({ clubId }) => clubId === awayClubId);
  const isCurrent =
    isSideCurrent(input, homeClubId, homeScore) && isSideCurrent(input, awayClubId, awayScore);
  if (!homeClub || !awayClub || !isCurrent) return null;
  return `${homeClub.abbreviation} ${homeScore} × ${awayScore} ${awayClub.abbreviation}`;
}
