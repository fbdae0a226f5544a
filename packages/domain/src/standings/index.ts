export * from './captainBonus';
export * from './groupStandings';
export * from './liveStandings';
export * from './rankTeams';
export * from './standing';
