import { POSITION } from './data/gameRules';
import { advanceMarket, findLastFinalRound, getRound } from './model/game';
import { addGoal } from './model/match';
import { findPlayer } from './model/players';
import { listMatches, playRound } from './model/round';
import { addScout, computePoints } from './model/scoring';
import { computeLineupPoints, getSavedLineup, listTeamResults } from './model/teams';
import type { Game, MarketState } from './model/types';
import { toDecimal } from './responses/format';

interface Market {
  season: number;
  round: number;
  state: MarketState;
  closesAt: Date;
}

interface PlayerInPlay {
  playerId: number;
  nickname: string;
  clubId: number;
  matchId: number;
}

interface SavedLineup {
  formationId: number;
  starterIds: number[];
  captainId: number;
  reserveIds: number[];
  luxuryReserveId: number | null;
}

interface OfficialResult {
  /** Null for a team without a lineup. */
  points: number | null;
  value: number;
  valueChange: number;
}

export interface GameControls {
  getMarket: () => Market;
  /** Open, closed, maintenance, open; after the last round, season over and then a new season. */
  advanceMarket: () => Market;
  setDeadline: (deadline: Date) => void;
  playMinutes: (minuteCount?: number) => void;
  /** Lists the players now on the field; with `teamId`, only that team's starters. */
  listPlayersInPlay: (teamId?: number) => PlayerInPlay[];
  scoreGoal: (playerId: number) => void;
  annulGoal: (playerId: number) => void;
  /** Adds one tackle (1.5 points) in the last consolidated round. Prices stay. */
  correctFinalScore: (playerId: number) => void;
  getLineup: (teamId: number, round?: number) => SavedLineup | null;
  /** Sums the starters of the current round, without substitutions. */
  getLivePoints: (teamId: number) => number | null;
  getOfficialResult: (teamId: number, round: number) => OfficialResult;
}

function getMarket(game: Game): Market {
  const { number, deadlineMs } = getRound(game);
  return { season: game.season, round: number, state: game.state, closesAt: new Date(deadlineMs) };
}

function getLineup(game: Game, teamId: number, roundNumber?: number): SavedLineup | null {
  const lineup = getSavedLineup(game, teamId, getRound(game, roundNumber));
  return (
    lineup && {
      formationId: lineup.formationId,
      starterIds: lineup.starters.map(({ id }) => id),
      captainId: lineup.captain.id,
      reserveIds: lineup.reserves.map(({ id }) => id),
      luxuryReserveId: lineup.luxuryReserve?.id ?? null,
    }
  );
}

function listPlayersInPlay(game: Game, teamId?: number): PlayerInPlay[] {
  const round = getRound(game);
  const candidates =
    teamId === undefined ? game.players : getSavedLineup(game, teamId, round)?.starters;
  return listMatches(round, 'inPlay').flatMap((match) =>
    [...match.home.activePlayers, ...match.away.activePlayers]
      .filter((player) => player.positionId !== POSITION.COACH && candidates?.includes(player))
      .map(({ id, nickname, club }) => ({
        playerId: id,
        nickname,
        clubId: club.id,
        matchId: match.id,
      })),
  );
}

function changeGoalCount(game: Game, playerId: number, increment: 1 | -1): void {
  const round = getRound(game);
  const player = findPlayer(game, playerId);
  const match = round.matches.find(
    ({ home, away }) => home.club === player?.club || away.club === player?.club,
  );
  if (!player || !match || !round.scouts.has(player)) {
    throw new RangeError(`playerId ${playerId} has not played in round ${round.number}`);
  }
  if (increment < 0 && !round.scouts.get(player)?.has('G')) {
    throw new RangeError(`playerId ${playerId} has no goal in round ${round.number}`);
  }
  addGoal(round, match, player, increment);
}

function correctFinalScore(game: Game, playerId: number): void {
  const round = findLastFinalRound(game);
  const player = findPlayer(game, playerId);
  if (!player || !round?.result || !round.scouts.has(player)) {
    throw new RangeError(`playerId ${playerId} did not play in the last consolidated round`);
  }
  addScout(round.scouts.get(player), 'DS');
  round.result.points.set(player, computePoints(round, player));
  game.teamResults.clear();
  game.leagueRankings.clear();
}

function getOfficialResult(game: Game, teamId: number, roundNumber: number): OfficialResult {
  const result = listTeamResults(game, teamId)[roundNumber - 1];
  if (!result) {
    throw new RangeError(`round ${roundNumber} is not consolidated`);
  }
  return {
    points: result.points === null ? null : toDecimal(result.points),
    value: toDecimal(result.value),
    valueChange: toDecimal(result.valueChange),
  };
}

export function createGameControls(game: Game): GameControls {
  return {
    getMarket: () => getMarket(game),
    advanceMarket: () => {
      advanceMarket(game);
      return getMarket(game);
    },
    setDeadline: (deadline) => {
      getRound(game).deadlineMs = deadline.getTime();
    },
    playMinutes: (minuteCount = 1) => playRound(getRound(game), minuteCount * 60),
    listPlayersInPlay: (teamId) => listPlayersInPlay(game, teamId),
    scoreGoal: (playerId) => changeGoalCount(game, playerId, 1),
    annulGoal: (playerId) => changeGoalCount(game, playerId, -1),
    correctFinalScore: (playerId) => correctFinalScore(game, playerId),
    getLineup: (teamId, round) => getLineup(game, teamId, round),
    getLivePoints: (teamId) => {
      const lineup = getSavedLineup(game, teamId, getRound(game));
      return lineup && toDecimal(computeLineupPoints(getRound(game), lineup));
    },
    getOfficialResult: (teamId, round) => getOfficialResult(game, teamId, round),
  };
}
