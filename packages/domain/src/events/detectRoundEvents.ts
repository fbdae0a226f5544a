import type { Club, LivePlayerScore, Match, Player, RoundEvent } from '../model';
import { indexByPlayerId, indexMatchesByClubId } from '../scoring';
import { estimateMatchMinute } from './matchMinute';
import { buildScoreline } from './scoreline';
import { compareEventTypes, listScoutChanges } from './scoutChanges';

export type DetectedEvent = Omit<RoundEvent, 'eventId'>;

export interface EventDetectionInput {
  season: number;
  round: number;
  /** The stored scores of `round`. Null when they were never read, so no event is known to be new. */
  previousScores: readonly LivePlayerScore[] | null;
  /** The polled scores. A player who is missing from them keeps his previous score. */
  scores: readonly LivePlayerScore[];
  players: readonly Pick<Player, 'playerId' | 'nickname' | 'clubId'>[];
  clubs: readonly Pick<Club, 'clubId' | 'abbreviation'>[];
  matches: readonly Match[];
  /** Time of the poll. */
  at: string;
}

/** The events that explain the difference between two polls of one round. */
export function detectRoundEvents(input: EventDetectionInput): DetectedEvent[] {
  const { season, round, previousScores, clubs, at } = input;
  if (previousScores === null) return [];

  const previousScoresById = indexByPlayerId(previousScores);
  const scoresById = indexByPlayerId([...previousScores, ...input.scores]);
  const matchesByClubId = indexMatchesByClubId(input.matches);
  const scoredPlayers = [...indexByPlayerId(input.players).values()].map((player) => ({
    ...player,
    previousScouts: previousScoresById.get(player.playerId)?.scouts ?? {},
    scouts: scoresById.get(player.playerId)?.scouts ?? {},
  }));

  const events = scoredPlayers.flatMap(({ playerId, nickname, clubId, previousScouts, scouts }) => {
    const match = matchesByClubId.get(clubId);
    if (!match) return [];
    return listScoutChanges(previousScouts, scouts).map((change) => ({
      ...change,
      season,
      round,
      matchId: match.matchId,
      clubId,
      playerId,
      playerName: nickname,
      minute: estimateMatchMinute(match, Date.parse(at)),
      scoreline: buildScoreline({ match, clubId, clubScouts: scoredPlayers, clubs }),
      at,
    }));
  });
  return events.sort(compareEventTypes);
}
