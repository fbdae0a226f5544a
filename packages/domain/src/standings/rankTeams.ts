export interface RankableTeam {
  teamId: number;
  /** Rounded to hundredths; null when unknown or without a lineup. */
  points: number | null;
}

export type Ranked<Entry> = Entry & { position: number | null };

function compareTeams(first: RankableTeam, second: RankableTeam): number {
  if (first.points === second.points) return first.teamId - second.teamId;
  if (first.points === null) return 1;
  if (second.points === null) return -1;
  return second.points - first.points;
}

/**
 * Sorts by points, highest first. Ties get competition ranking (1, 2, 2, 4) and are ordered by
 * `teamId`, so their order is stable between refreshes. Null points go last, with no position.
 */
export function rankTeams<Entry extends RankableTeam>(entries: readonly Entry[]): Ranked<Entry>[] {
  const rankedEntries: Ranked<Entry>[] = [];
  for (const entry of [...entries].sort(compareTeams)) {
    const previous = rankedEntries.at(-1);
    const position =
      previous?.points === entry.points ? previous.position : rankedEntries.length + 1;
    rankedEntries.push({ ...entry, position: entry.points === null ? null : position });
  }
  return rankedEntries;
}
