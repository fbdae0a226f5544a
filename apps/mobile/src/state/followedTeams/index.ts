export * from './followedTeamsSlice';
export * from './followTeams';
