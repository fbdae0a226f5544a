export * from './rankTeams';
