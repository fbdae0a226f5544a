import { useNavigation } from '@react-navigation/native';
import type { MatchProps } from './useMatchView';

/** Opens Compare for the round of `match`. Undefined while the game serves no lineups for it. */
export function useCompareLink({ bracket, match }: MatchProps): (() => void) | undefined {
  const navigation = useNavigation();
  const { homeTeamId, awayTeamId, round } = match;
  if (homeTeamId === null || awayTeamId === null || round > bracket.lastScoredRound)
    return undefined;
  return () =>
    navigation.navigate('Compare', { teamId: homeTeamId, opponentId: awayTeamId, round });
}
