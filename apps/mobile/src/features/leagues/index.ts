export { GroupDetailScreen } from './components/GroupDetailScreen';
export { LeagueDetailScreen } from './components/LeagueDetailScreen';
export { LeaguesScreen } from './components/LeaguesScreen';
export { StandingsShareScreen } from './components/StandingsShareScreen';
export type { StandingsShareParams } from './services/shareParams';
