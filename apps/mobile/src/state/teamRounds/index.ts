export { loadTeamRounds } from './loadTeamRounds';
export type { TeamResult } from './teamResults';
export * from './useTeamRounds';
