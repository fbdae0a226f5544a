import type { LineupEntry, TeamRound } from '@parciometro/domain';
import { useNavigation } from '@react-navigation/native';

export type LineupOwner = Pick<TeamRound, 'team' | 'round' | 'isFinal'>;

/** Returns a function that opens the player's sheet. */
export function usePlayerLink({ player }: LineupEntry, { team, round }: LineupOwner): () => void {
  const navigation = useNavigation();
  return () =>
    navigation.navigate('PlayerDetail', { playerId: player.playerId, teamId: team.teamId, round });
}
