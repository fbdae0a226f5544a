import type { LineupBreakdown } from '@parciometro/domain';

export interface LineupViewProps {
  breakdown: LineupBreakdown;
  isFinal: boolean;
  onPressPlayer: (playerId: number) => void;
}
