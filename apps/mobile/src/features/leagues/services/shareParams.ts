import type { Staleness } from '@/shared/api/staleness';
import {
  countRows,
  getRankingCoverage,
  type RankingCoverage,
  type StandingsTable,
  type TableRow,
} from './standingsTable';

/** Chat apps scale an image to about 1,600 px of height, where more rows would be illegible. */
const MAX_SHARED_ROW_COUNT = 25;

/** A copy of the table, so that no score changes between the preview and its capture. */
export interface StandingsShareParams {
  name: string;
  table: StandingsTable;
  coverage: RankingCoverage | null;
  updatedAt: string;
}

export function isShareable(table: StandingsTable): boolean {
  return (
    table.round !== null &&
    countRows(table, 'loading') === 0 &&
    table.rows.some(({ points }) => points !== null)
  );
}

/** The top rows, followed by the user's when it is not among them. */
function selectSharedRows({ rows, userRow }: StandingsTable): TableRow[] {
  const topRows = rows.slice(0, MAX_SHARED_ROW_COUNT);
  return userRow === null || topRows.includes(userRow) ? topRows : [...topRows, userRow];
}

export function buildShareParams(
  name: string,
  table: StandingsTable,
  staleness: Staleness | null,
): StandingsShareParams {
  return {
    name,
    table: { ...table, rows: selectSharedRows(table) },
    coverage: getRankingCoverage(table),
    updatedAt: staleness?.lastUpdatedAt ?? new Date().toISOString(),
  };
}
