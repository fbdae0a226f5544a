import type { DifferingPair, LineupEntry } from '@parciometro/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  CaptainMark,
  PlayerPhoto,
  Text,
  Touchable,
  useLineupEntryLabel,
} from '@/shared/components';
import { usePlayerLink, type LineupOwner } from '../hooks/usePlayerLink';
import { EntryPoints } from './EntryPoints';

interface DifferingPlayerProps {
  entry: LineupEntry;
  teamRound: LineupOwner;
  isMirrored?: boolean;
}

function DifferingPlayer({
  entry,
  teamRound,
  isMirrored = false,
}: DifferingPlayerProps): ReactElement {
  const playerLabel = useLineupEntryLabel(entry, teamRound.isFinal);
  const openPlayer = usePlayerLink(entry, teamRound);
  return (
    <Touchable
      accessibilityLabel={`${teamRound.team.name}: ${playerLabel}`}
      onPress={openPlayer}
      className={`min-h-12 items-center gap-1.5 py-1 ${isMirrored ? 'flex-row-reverse' : 'flex-row'}`}
    >
      <View className="w-6 items-center">
        {entry.isCaptain ? <CaptainMark /> : <PlayerPhoto player={entry.player} size={24} />}
      </View>
      <Text
        variant="label"
        numberOfLines={2}
        className={`flex-1 ${isMirrored ? 'text-right' : ''}`}
      >
        {entry.player.nickname}
      </Text>
      <EntryPoints entry={entry} />
    </Touchable>
  );
}

interface DifferingRowProps {
  pair: DifferingPair;
  own: LineupOwner;
  opponent: LineupOwner;
}

export function DifferingRow({ pair, own, opponent }: DifferingRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-1 px-2">
      <View className="flex-1">
        {pair.own && <DifferingPlayer entry={pair.own} teamRound={own} />}
      </View>
      <Text aria-hidden isFitted variant="tag" color="textTertiary" className="w-8 text-center">
        {t(`common.positionAbbreviations.${pair.position}`)}
      </Text>
      <View className="flex-1">
        {pair.opponent && <DifferingPlayer entry={pair.opponent} teamRound={opponent} isMirrored />}
      </View>
    </View>
  );
}
