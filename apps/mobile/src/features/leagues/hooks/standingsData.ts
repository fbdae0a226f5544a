import type { DataState, TeamResult, TeamRoundsResult } from '@/state';
import type { StandingsTable } from '../services/standingsTable';
import type { NextPage } from './useStandingsPages';

/** What a standings screen shows, whether of a league or of a group. */
export interface StandingsData extends DataState {
  table: StandingsTable | null;
  teamRounds: TeamRoundsResult;
  nextPage: NextPage | null;
  refresh: () => unknown;
}

export function isEveryTeamLoading(results: readonly TeamResult[]): boolean {
  return results.length > 0 && results.every(({ status }) => status === 'loading');
}
