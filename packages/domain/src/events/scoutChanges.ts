import type { LivePlayerScore, RoundEvent, RoundEventType } from '../model';
import { SCOUT_POINTS } from '../scoring';

type Scouts = LivePlayerScore['scouts'];
export type ScoutChange = Pick<RoundEvent, 'type' | 'ordinal' | 'points'>;

interface EventRule {
  type: RoundEventType;
  scout: string;
  /** Whether the event is a decrease of the scout's count. */
  isRemoval?: boolean;
}

/** In the order given to the events of one poll: a newest-first timeline starts with the goal. */
const EVENT_RULES: readonly EventRule[] = [
  { type: 'annulledGoal', scout: 'G', isRemoval: true },
  { type: 'penaltyCommitted', scout: 'PC' },
  { type: 'penaltyWon', scout: 'PS' },
  { type: 'yellowCard', scout: 'CA' },
  { type: 'redCard', scout: 'CV' },
  { type: 'penaltyMissed', scout: 'PP' },
  { type: 'penaltySaved', scout: 'DP' },
  { type: 'cleanSheetLost', scout: 'SG', isRemoval: true },
  { type: 'assist', scout: 'A' },
  { type: 'ownGoal', scout: 'GC' },
  { type: 'goal', scout: 'G' },
];

const EVENT_ORDER = EVENT_RULES.map(({ type }) => type);

// A higher count of any scout in EVENT_RULES is a fault in the game's response.
const MAX_SCOUT_COUNT = 20;

function isPlausibleCount(count: number): boolean {
  return count >= 0 && count <= MAX_SCOUT_COUNT;
}

export function compareEventTypes(first: ScoutChange, second: ScoutChange): number {
  return EVENT_ORDER.indexOf(first.type) - EVENT_ORDER.indexOf(second.type);
}

/** One change per unit of difference: a goal count that goes from 0 to 2 gives two goals. */
export function listScoutChanges(previousScouts: Scouts, scouts: Scouts): ScoutChange[] {
  return EVENT_RULES.flatMap(({ type, scout, isRemoval }) => {
    const previousCount = previousScouts[scout] ?? 0;
    const count = scouts[scout] ?? 0;
    const sign = isRemoval ? -1 : 1;
    const changeCount = Math.max(0, sign * (count - previousCount));
    const isPlausible = [previousCount, count].every(isPlausibleCount);
    return Array.from({ length: isPlausible ? changeCount : 0 }, (_, index) => ({
      type,
      ordinal: Math.min(previousCount, count) + index + 1,
      points: sign * (SCOUT_POINTS[scout] ?? 0),
    }));
  });
}
