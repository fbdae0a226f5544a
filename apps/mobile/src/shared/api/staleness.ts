/** Why the data on a screen may be out of date, and since when. */
export interface Staleness {
  lastUpdatedAt: string | null;
  cause: 'offline' | 'unreachable' | 'maintenance' | 'gameUnreachable';
}
