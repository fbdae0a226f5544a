import type { LineupEntry } from '@parciometro/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  listScouts,
  PlayerRow,
  ScoutTags,
  Tag,
  Text,
  useLineupEntryLabel,
} from '@/shared/components';
import { useFormatters, useScoutName } from '@/shared/i18n';
import type { ColorToken } from '@/shared/styles';

import { useMatchCaption } from '../hooks/useMatchCaption';

function getPointsColor({ countedPoints, isCaptain }: LineupEntry): ColorToken {
  if (countedPoints === null) return 'textSecondary';
  if (countedPoints < 0) return 'negative';
  return isCaptain ? 'accentText' : 'textPrimary';
}

function EntryPoints({
  entry,
  captainFactor,
}: {
  entry: LineupEntry;
  captainFactor: number;
}): ReactElement {
  const { formatNumber, formatPoints } = useFormatters();
  return (
    <>
      <Text variant="points" color={getPointsColor(entry)}>
        {formatPoints(entry.countedPoints)}
      </Text>
      {entry.isCaptain && entry.points !== null && (
        <Text
          variant="caption"
          color="textSecondary"
        >{`${formatPoints(entry.points)} × ${formatNumber(captainFactor)}`}</Text>
      )}
    </>
  );
}

function NotPlayedBadge({ isFinal }: { isFinal: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <Tag
      isOutlined
      tone="warning"
      icon={isFinal ? 'close' : 'time-outline'}
      label={t(isFinal ? 'common.didNotPlay' : 'common.notPlayedYet')}
    />
  );
}

interface LineupEntryRowProps {
  entry: LineupEntry;
  captainFactor: number;
  isFinal: boolean;
  isReserve?: boolean;
  onPressPlayer: (playerId: number) => void;
}

export function LineupEntryRow({
  entry,
  captainFactor,
  isFinal,
  isReserve = false,
  onPressPlayer,
}: LineupEntryRowProps): ReactElement {
  const getScoutName = useScoutName();
  const entryLabel = useLineupEntryLabel(entry, { isFinal, isReserve });
  const matchCaption = useMatchCaption(entry, isFinal);
  const scoutLabels = listScouts(entry.scouts).map(
    ([code, count]) => `${getScoutName(code)}: ${count}`,
  );
  const isHighlighted = !entry.hasPlayed && !isReserve;
  return (
    <PlayerRow
      player={entry.player}
      accessibilityLabel={[entryLabel, matchCaption, ...scoutLabels].filter(Boolean).join(', ')}
      isCaptain={entry.isCaptain}
      isLuxuryReserve={entry.isLuxuryReserve}
      tone={isHighlighted ? 'warning' : undefined}
      onPress={() => onPressPlayer(entry.player.playerId)}
      trailing={<EntryPoints entry={entry} captainFactor={captainFactor} />}
      detail={
        <View className="flex-row flex-wrap items-center gap-x-1.5 gap-y-0.5">
          {isHighlighted && <NotPlayedBadge isFinal={isFinal} />}
          {matchCaption !== null && (
            <Text variant="caption" color="textSecondary">
              {matchCaption}
            </Text>
          )}
          {scoutLabels.length > 0 && <ScoutTags scouts={entry.scouts} />}
        </View>
      }
    />
  );
}
