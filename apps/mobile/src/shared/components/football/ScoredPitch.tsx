import type { LineupEntry } from '@parciometro/domain';
import type { ReactElement } from 'react';

import { useFormatters } from '../../i18n';
import { Pitch } from './Pitch';
import { PitchPlayer } from './PitchPlayer';
import { useLineupEntryLabel } from './useLineupEntryLabel';

interface ScoredPitchPlayerProps {
  entry: LineupEntry;
  isFinal?: boolean;
  isReserve?: boolean;
  onPress?: () => void;
}

export function ScoredPitchPlayer({
  entry,
  isFinal = false,
  isReserve = false,
  onPress,
}: ScoredPitchPlayerProps): ReactElement {
  const { formatPoints, formatTimeOrWeekday } = useFormatters();
  const accessibilityLabel = useLineupEntryLabel(entry, { isFinal, isReserve });
  const { match, hasPlayed, isMatchOver, countedPoints } = entry;
  const showsKickoff = countedPoints === null && match !== null && !isMatchOver;
  const notPlayedIcon = isMatchOver ? 'close-circle-outline' : 'time-outline';
  return (
    <PitchPlayer
      player={entry.player}
      label={showsKickoff ? formatTimeOrWeekday(match.kickoffAt) : formatPoints(countedPoints)}
      accessibilityLabel={accessibilityLabel}
      isCaptain={entry.isCaptain}
      isLuxuryReserve={entry.isLuxuryReserve}
      tone={hasPlayed || isReserve ? undefined : 'warning'}
      icon={hasPlayed ? undefined : notPlayedIcon}
      isCompact={isReserve}
      onPress={onPress}
    />
  );
}

interface ScoredPitchProps {
  entries: readonly LineupEntry[];
  isFinal?: boolean;
  onPressPlayer?: (playerId: number) => void;
}

export function ScoredPitch({ entries, isFinal, onPressPlayer }: ScoredPitchProps): ReactElement {
  return (
    <Pitch
      slots={entries.map((entry) => ({ position: entry.player.position, entry }))}
      getKey={({ entry }) => entry.player.playerId}
      renderSlot={({ entry }) => (
        <ScoredPitchPlayer
          entry={entry}
          isFinal={isFinal}
          onPress={onPressPlayer && (() => onPressPlayer(entry.player.playerId))}
        />
      )}
    />
  );
}
