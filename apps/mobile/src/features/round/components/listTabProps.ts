import type { FollowedRound } from '../hooks/useFollowedRound';

export interface ListTabProps {
  followedRound: FollowedRound;
  emptyTitle: string;
  onRefresh: () => unknown;
}
