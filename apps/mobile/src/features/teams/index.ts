export { TeamActions } from './components/TeamActions';
export { TeamDetailScreen } from './components/TeamDetailScreen';
export { TeamSearchFeedback } from './components/TeamSearchFeedback';
export { TeamSearchScreen } from './components/TeamSearchScreen';
export { useTeamCandidates } from './hooks/useTeamCandidates';
export { useTeamsByName } from './hooks/useTeamsByName';
export { useTeamSearch } from './hooks/useTeamSearch';
export { useUnfollowTeam } from './hooks/useTeamFollowing';
